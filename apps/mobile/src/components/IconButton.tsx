import {radii, sizes, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  type ColorName,
} from '../context/ThemeContext';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'outlined' | 'filled' | 'plain';
  color?: ColorName;
  /** Hidden when 0. */
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'filled' ? 'buttonText' : 'text',
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant]]}>
      <Icon name={icon} size={22} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="label"
            color="buttonText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

/** Floats over the bottom right corner of a Screen with `scroll={false}`. */
export function FloatingButton({
  icon = 'add',
  label,
  onPress,
}: Action): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles.filled, styles.floating]}>
      <Icon name={icon} size={28} color="buttonText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filled: {backgroundColor: colors.button},
  floating: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.pill,
    boxShadow: FLOATING_SHADOW,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.button,
  },
}));
