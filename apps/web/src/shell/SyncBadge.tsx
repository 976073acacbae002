import {selectRejectedCount} from '@counterfoil/client/features/attention';
import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import {syncNow, useSyncSummary} from '@counterfoil/client/sync';
import clsx from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoCloudDoneOutline,
  IoCloudOfflineOutline,
  IoSync,
  IoWarningOutline,
} from 'react-icons/io5';
import {useNavigate} from 'react-router';
import {TONE_CLASSES} from '../ui';

const STATUS_ICONS = {
  idle: IoCloudDoneOutline,
  syncing: IoSync,
  offline: IoCloudOfflineOutline,
  failed: IoWarningOutline,
};

/** Shows the sync status and the count of unsynced bills. A click syncs now, and opens any rejected rows. */
export function SyncBadge({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const {t} = useTranslation('settings');
  const {status, unsyncedCount, label: statusLabel} = useSyncSummary();
  const hasRejectedRows = useAppSelector(selectRejectedCount) > 0;
  const label = hasRejectedRows ? t('rows.attention') : statusLabel;
  const Icon = STATUS_ICONS[hasRejectedRows ? 'failed' : status];
  const needsAttention =
    hasRejectedRows ||
    unsyncedCount > 0 ||
    status === 'offline' ||
    status === 'failed';

  function handleClick(): void {
    void dispatch(syncNow());
    if (hasRejectedRows) {
      void navigate('/attention');
    }
  }

  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      onClick={handleClick}
      className={clsx(
        'flex min-h-8 min-w-0 items-center rounded-control px-3 text-left text-xs font-bold tabular-nums transition active:scale-[0.97] pointer-coarse:min-h-11',
        isCompact ? 'gap-1.5' : 'flex-1 gap-3',
        TONE_CLASSES[needsAttention ? 'warning' : 'success'],
      )}>
      <Icon
        aria-hidden
        className={clsx(
          'size-4.5 shrink-0',
          status === 'syncing' && 'motion-safe:animate-spin',
        )}
      />
      {isCompact ? (
        unsyncedCount > 0 && unsyncedCount
      ) : (
        <span className="py-1 wrap-anywhere">{label}</span>
      )}
    </button>
  );
}
