import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCloudOfflineOutline} from 'react-icons/io5';
import {Banner, Button} from '../../ui';

interface DeviceOnlyBannerProps {
  onRetry: (() => void) | undefined;
  children: string;
}

export function DeviceOnlyBanner({
  onRetry,
  children,
}: DeviceOnlyBannerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={IoCloudOfflineOutline}
      action={
        onRetry && (
          <Button size="small" onClick={onRetry}>
            {t('actions.retry')}
          </Button>
        )
      }>
      {children}
    </Banner>
  );
}
