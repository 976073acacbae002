import {useErrorMessage} from '@counterfoil/client/services';
import {spacing} from '@counterfoil/client/theme';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Tone} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Button, type Action} from './Button';
import {IconBox, type IconName} from './Icon';
import {Column} from './layout';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconBox name={icon} tone={tone} size={72} />
      <Column gap="xs">
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
}

export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  const {t} = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('states.loadFailed')}
      message={getErrorMessage(error)}
      action={
        onRetry && {
          label: t('actions.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, padding: spacing.xl},
  action: {minWidth: 180},
});
