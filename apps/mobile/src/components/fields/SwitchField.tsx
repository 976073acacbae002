import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {IconName} from '../Icon';
import {ListRow} from '../ListRow';
import {Touchable} from '../Touchable';
import type {BoundFieldProps} from './FieldFrame';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row for a RowGroup. The whole row is the touch target. */
export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <ListRow
        title={label}
        subtitle={hint}
        icon={icon}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              thumbColor={colors.buttonText}
              trackColor={{false: colors.secondaryText, true: colors.accent}}
            />
          </View>
        }
      />
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: BoundFieldProps<SwitchRowProps, Values, Output>): ReactElement {
  const {field} = useController({control, name});
  return (
    <SwitchRow
      {...rowProps}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
