import {radii, sizes, spacing} from '@counterfoil/client/theme';
import type {ReactElement, ReactNode} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Column, Row} from '../layout';

/** Fits a date or a unit's name at the default font size. */
const MIN_FIELD_WIDTH = 136;

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of a FieldRow equally with its siblings. */
  flex?: boolean;
}

/** The props of an input, with its value, change handler and error supplied by react-hook-form. */
export type BoundFieldProps<
  InputProps,
  Values extends FieldValues,
  Output,
> = Omit<InputProps, 'value' | 'onChange' | 'onChangeText' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** Puts `flex` fields side by side, or below each other when the font is too large for that. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  return (
    <Row wrap align="flex-start">
      {children}
    </Row>
  );
}

export function FieldFrame({
  label,
  hint,
  error,
  flex,
  children,
}: FieldFrameProps & {children: ReactNode}): ReactElement {
  const styles = useFieldStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Column
      style={[
        styles.frame,
        flex && [styles.flexible, {flexBasis: MIN_FIELD_WIDTH * fontScale}],
      ]}>
      <AppText variant="label" color="accentText" style={styles.inset}>
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="dangerText"
          style={styles.inset}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" style={styles.inset}>
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

interface ValueBoxProps {
  text: string | null | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  isCompact?: boolean;
}

/** Shows the value of a field that is edited in a picker. */
export function ValueBox({
  text,
  placeholder,
  icon,
  isInvalid,
  isCompact,
}: ValueBoxProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <View
      style={[
        styles.box,
        isInvalid && styles.invalid,
        isCompact && styles.compact,
      ]}>
      <AppText
        numberOfLines={1}
        color={text ? 'text' : 'secondaryText'}
        style={[styles.value, isCompact && styles.compactValue]}>
        {text || placeholder}
      </AppText>
      <Icon name={icon} size={18} color="secondaryText" />
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  frame: {gap: 6},
  flexible: {flexGrow: 1, flexShrink: 1},
  inset: {marginHorizontal: spacing.xs},
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accentText,
    boxShadow: `0 0 0 3px ${colors.accent}40`,
  },
  compact: {minHeight: sizes.touchTarget},
  // Lets the box take the width of its text.
  compactValue: {flex: 0, flexGrow: 1, flexShrink: 1, flexBasis: 'auto'},
  invalid: {borderColor: colors.dangerText},
  value: {flex: 1, fontSize: 16, fontWeight: '500'},
  input: {minWidth: 0, alignSelf: 'stretch', padding: 0, color: colors.text},
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
