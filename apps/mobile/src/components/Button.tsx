import {radii, sizes, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {
  createThemedStyles,
  useTheme,
  type ColorName,
} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'buttonText',
  secondary: 'accentText',
  danger: 'dangerText',
  ghost: 'accentText',
} satisfies Record<string, ColorName>;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares the width of a Row equally with its siblings. */
  flex?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  flex,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], flex && styles.flex, style]}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="strong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  flex: {flex: 1, paddingHorizontal: spacing.sm},
  primary: {backgroundColor: colors.button, borderColor: colors.button},
  secondary: {backgroundColor: colors.card, borderColor: colors.border},
  danger: {backgroundColor: colors.card, borderColor: colors.dangerText},
  ghost: {minHeight: sizes.touchTarget, borderColor: 'transparent'},
}));
