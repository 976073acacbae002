import {Picker} from '@react-native-picker/picker';
import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import type {Option} from '../Chips';
import {Touchable} from '../Touchable';
import {
  FieldFrame,
  ValueBox,
  type BoundFieldProps,
  type FieldFrameProps,
} from './FieldFrame';

const EMPTY_VALUE = '';

interface SelectProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  /** Adds a first option with this label, which selects null. */
  emptyLabel?: string;
  /** Hides the label, which remains the accessibility label, and lowers the box. */
  isCompact?: boolean;
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  emptyLabel,
  isCompact,
  ...frameProps
}: SelectProps<Value>): ReactElement {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const {label, error} = frameProps;
  const selectedOption = options.find(option => option.value === value);
  const valueText = selectedOption?.label ?? emptyLabel;
  const placeholder = emptyLabel ?? t('fields.choose');
  const isWheel = Platform.OS === 'ios';

  const valueBox = (
    <ValueBox
      text={valueText}
      placeholder={placeholder}
      icon="chevron-down"
      isCompact={isCompact}
      isInvalid={Boolean(error)}
    />
  );
  const items =
    emptyLabel || !selectedOption
      ? [{value: EMPTY_VALUE, label: placeholder}, ...options]
      : options;
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(selectedOption?.value ?? EMPTY_VALUE)}
      onValueChange={itemValue =>
        onChange(
          options.find(option => String(option.value) === itemValue)?.value ??
            null,
        )
      }
      itemStyle={{color: colors.text}}
      style={!isWheel && styles.transparentOverlay}>
      {items.map(item => (
        <Picker.Item
          key={item.value}
          label={item.label}
          value={String(item.value)}
        />
      ))}
    </Picker>
  );

  const control = isWheel ? (
    <WheelSheet label={label} valueText={valueText} trigger={valueBox}>
      {picker}
    </WheelSheet>
  ) : (
    <View>
      {valueBox}
      {picker}
    </View>
  );

  return isCompact ? (
    control
  ) : (
    <FieldFrame {...frameProps}>{control}</FieldFrame>
  );
}

interface WheelSheetProps {
  label: string;
  valueText: string | undefined;
  trigger: ReactElement;
  children: ReactElement;
}

/** The iOS picker is an inline wheel, so it opens in a sheet. Android's opens its own dialog. */
function WheelSheet({
  label,
  valueText,
  trigger,
  children,
}: WheelSheetProps): ReactElement {
  const {t} = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={() => setIsOpen(true)}>
        {trigger}
      </Touchable>
      {isOpen && (
        <BottomSheet
          title={label}
          onClose={closeSheet}
          footer={<Button label={t('actions.done')} onPress={closeSheet} />}>
          {children}
        </BottomSheet>
      )}
    </>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: BoundFieldProps<
  SelectProps<string | number>,
  Values,
  Output
>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <Select<string | number>
      {...selectProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  transparentOverlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: 'transparent',
  },
});
