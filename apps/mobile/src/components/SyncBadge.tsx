import {selectAttentionCount} from '@counterfoil/client/features/attention';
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
import {useAppNavigation} from '../navigation';
import {Banner} from './Banner';
import {useToast} from './feedback/FeedbackProvider';
import {IconButton} from './IconButton';

const SYNC_STATUS_APPEARANCE = {
  idle: {icon: 'cloud-done-outline', tone: 'success'},
  syncing: {icon: 'cloud-upload-outline', tone: 'accent'},
  offline: {icon: 'cloud-offline-outline', tone: 'warning'},
  failed: {icon: 'alert-circle-outline', tone: 'warning'},
} as const;

/** Shows the number of unsynced bills. A tap starts a sync and states the sync status, or opens Needs attention when it has entries. */
export function SyncBadge(): ReactElement {
  const {t} = useTranslation('common');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const count = useAppSelector(selectUnsyncedBillCount);
  const attentionCount = useAppSelector(selectAttentionCount);
  const {status, label} = useSyncSummary();
  const queueStatus = status === 'idle' && count > 0 ? 'syncing' : status;
  // The offline icon takes precedence, because it explains the unsynced count.
  const needsAttention = attentionCount > 0 && status !== 'offline';
  const {icon, tone} =
    SYNC_STATUS_APPEARANCE[needsAttention ? 'failed' : queueStatus];
  return (
    <IconButton
      icon={icon}
      color={TONE_COLORS[tone]}
      badgeCount={count}
      label={
        count > 0 ? t('syncBadge.unsynced', {count}) : t('syncBadge.synced')
      }
      onPress={() => {
        dispatch(syncNow());
        if (needsAttention) {
          navigation.navigate('Attention');
        } else {
          showToast(label, tone);
        }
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
