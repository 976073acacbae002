import {radii, sizes, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext';
import {AppText} from './AppText';
import type {OptionGroupProps} from './Chips';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'buttonText' : 'secondaryText';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText variant="captionStrong" color={color} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control + spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  selected: {backgroundColor: colors.button},
}));
