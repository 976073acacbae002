import {useErrorMessage} from '@counterfoil/client/services';
import {radii, sizes, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  getTint,
  TONE_COLORS,
  useTheme,
  type Tone,
} from '../context/ThemeContext';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Touchable} from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row
      gap="sm"
      style={[styles.banner, {backgroundColor: getTint(colors, tone)}]}>
      <Icon name={icon} color={TONE_COLORS[tone]} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        color="text"
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="captionStrong"
            align="center"
            style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

interface ErrorBannerProps {
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorBanner({
  error,
  onRetry,
}: ErrorBannerProps): ReactElement | null {
  const {t} = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={typeof error === 'string' ? error : getErrorMessage(error)}
      action={onRetry && {label: t('actions.retry'), onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.md, borderRadius: radii.control},
  message: {flex: 1, paddingVertical: spacing.md},
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: {textDecorationLine: 'underline'},
});
