import {sizes, spacing} from '@counterfoil/client/theme';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import type {Tone} from '../context/ThemeContext';
import {AppText} from './AppText';
import {useCardStyle} from './Card';
import {Icon, IconBox, type IconName} from './Icon';
import {Column} from './layout';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  /** Absent, the whole title shows: the end of an item's name holds its size and colour. */
  titleLineLimit?: number;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon box. */
  leading?: ReactNode;
  /** Bold text at the end of the row, such as an amount. */
  value?: string;
  /** Shown below value. A pressable row with neither shows a chevron. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  /** When defined, the row is an option and shows a selection mark. */
  isSelected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  disabled?: boolean;
  onPress?: () => void;
}

const SELECTION_ICONS = {
  radio: {selected: 'checkmark-circle', unselected: 'ellipse-outline'},
  checkbox: {selected: 'checkbox', unselected: 'square-outline'},
} as const;

export function ListRow({
  title,
  titleLineLimit,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  children,
  isSelected,
  selectionRole = 'radio',
  disabled,
  onPress,
  style,
}: ListRowProps & {style?: ViewStyle}): ReactElement {
  const isOption = isSelected !== undefined;
  const hasTrailing = Boolean(value || trailing);
  const content = (
    <>
      {leading ?? (icon && <IconBox name={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={titleLineLimit}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {children}
      </View>
      {hasTrailing && (
        <Column gap="xs" align="flex-end" style={styles.trailing}>
          {value ? (
            <AppText variant="strong" align="right">
              {value}
            </AppText>
          ) : null}
          {trailing}
        </Column>
      )}
      {isOption && (
        <Icon
          name={
            SELECTION_ICONS[selectionRole][
              isSelected ? 'selected' : 'unselected'
            ]
          }
          size={24}
          color={isSelected ? 'accentText' : 'secondaryText'}
        />
      )}
      {onPress && !hasTrailing && !isOption && (
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      )}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      role={isOption ? selectionRole : 'button'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

/** A ListRow in a card of its own, for the rows of a List. */
export function ListCard(props: ListRowProps): ReactElement {
  return <ListRow {...props} style={useCardStyle()} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, gap: 2},
  trailing: {maxWidth: '55%'},
});
