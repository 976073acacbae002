import {selectUnsyncedCount} from '@counterfoil/client/features/outbox';
import {selectHasWriteError, useAppSelector} from '@counterfoil/client/store';
import {selectIsOnline} from '@counterfoil/client/sync';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCloudOfflineOutline} from 'react-icons/io5';
import {usePersistentStorage} from '../platform/usePersistentStorage';
import {Banner} from '../ui';

export function StatusBanners(): ReactElement {
  const {t} = useTranslation('web');
  const isOnline = useAppSelector(selectIsOnline);
  const hasWriteError = useAppSelector(selectHasWriteError);
  const hasUnsyncedRows = useAppSelector(
    state => selectUnsyncedCount(state) > 0,
  );
  const isEvictable = usePersistentStorage() === false;
  return (
    <div className="space-y-2 px-4 pt-3 empty:hidden lg:px-6 print:hidden">
      {hasWriteError && (
        <Banner tone="danger">{t('storage.writeFailed')}</Banner>
      )}
      {!isOnline && (
        <Banner tone="warning" icon={IoCloudOfflineOutline}>
          <p>{t('offline.message')}</p>
          {isEvictable && hasUnsyncedRows && <p>{t('storage.evictable')}</p>}
        </Banner>
      )}
    </div>
  );
}
