import {selectUnsyncedBillCount} from '@counterfoil/client/features/outbox';
import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import {
  selectIsOnline,
  syncNow,
  useSyncSummary,
} from '@counterfoil/client/sync';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TONE_COLORS} from '../context/ThemeContext';
import {Banner} from './Banner';
import {useToast} from './feedback/FeedbackProvider';
import {IconButton} from './IconButton';

export const SYNC_STATUS_APPEARANCE = {
  idle: {icon: 'cloud-done-outline', tone: 'success'},
  syncing: {icon: 'cloud-upload-outline', tone: 'accent'},
  offline: {icon: 'cloud-offline-outline', tone: 'warning'},
  failed: {icon: 'alert-circle-outline', tone: 'warning'},
} as const;

/** Shows the number of unsynced bills. A tap states the sync status and starts a sync. */
export function SyncBadge(): ReactElement {
  const {t} = useTranslation('common');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const count = useAppSelector(selectUnsyncedBillCount);
  const {status, label} = useSyncSummary();
  const {icon, tone} =
    SYNC_STATUS_APPEARANCE[status === 'idle' && count > 0 ? 'syncing' : status];
  return (
    <IconButton
      icon={icon}
      color={TONE_COLORS[tone]}
      badgeCount={count}
      label={
        count > 0 ? t('syncBadge.unsynced', {count}) : t('syncBadge.synced')
      }
      onPress={() => {
        showToast(label, tone);
        dispatch(syncNow());
      }}
    />
  );
}

/** Renders only while the device is offline. */
export function OfflineBanner({
  message,
}: {
  message?: string;
}): ReactElement | null {
  const {t} = useTranslation('common');
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={message ?? t('states.needsConnection')}
    />
  );
}
