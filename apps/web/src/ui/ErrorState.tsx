import {isNetworkError, useErrorMessage} from '@counterfoil/client/services';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoAlertCircleOutline,
  IoCloudOfflineOutline,
  IoRefresh,
} from 'react-icons/io5';
import {Banner} from './Banner';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorProps {
  error: unknown;
  onRetry?: () => void;
}

export function ErrorState({error, onRetry}: ErrorProps): ReactElement {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = isNetworkError(error);
  return (
    <div role="alert" className="flex grow">
      <EmptyState
        icon={isOffline ? IoCloudOfflineOutline : IoAlertCircleOutline}
        tone={isOffline ? 'warning' : 'danger'}
        title={t('states.loadFailed')}
        message={getErrorMessage(error)}
        action={
          onRetry && (
            <Button icon={IoRefresh} onClick={() => onRetry()}>
              {t('actions.retry')}
            </Button>
          )
        }
      />
    </div>
  );
}

/** Renders nothing while there is no error. */
export function ErrorBanner({error, onRetry}: ErrorProps): ReactElement | null {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      action={
        onRetry && (
          <Button size="small" onClick={() => onRetry()}>
            {t('actions.retry')}
          </Button>
        )
      }>
      {getErrorMessage(error)}
    </Banner>
  );
}
