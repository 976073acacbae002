import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';

interface DeviceOnlyBannerProps {
  message: string;
  onRetry: (() => void) | undefined;
}

export function DeviceOnlyBanner({
  message,
  onRetry,
}: DeviceOnlyBannerProps): ReactElement {
  const {t} = useTranslation('common');
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={message}
      action={onRetry && {label: t('actions.retry'), onPress: onRetry}}
    />
  );
}
