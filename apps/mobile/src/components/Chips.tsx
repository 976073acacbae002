import {radii, sizes, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface OptionGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
}: Action & {isSelected?: boolean}): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'buttonText' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchTarget}>
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="captionStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** A single-choice row of chips that scrolls through the page gutter. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.groupContent}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.button, backgroundColor: colors.button},
  group: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  groupContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
