import {useAppDispatch} from '@counterfoil/client/store';
import {syncNow, useSyncSummary} from '@counterfoil/client/sync';
import clsx from 'clsx';
import type {ReactElement} from 'react';
import {
  IoCloudDoneOutline,
  IoCloudOfflineOutline,
  IoSync,
  IoWarningOutline,
} from 'react-icons/io5';
import {TONE_CLASSES} from '../ui';

const STATUS_ICONS = {
  idle: IoCloudDoneOutline,
  syncing: IoSync,
  offline: IoCloudOfflineOutline,
  failed: IoWarningOutline,
};

/** Shows the sync status and the count of unsynced bills. A click syncs now. */
export function SyncBadge({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const {status, unsyncedCount, label} = useSyncSummary();
  const Icon = STATUS_ICONS[status];
  const needsAttention =
    unsyncedCount > 0 || status === 'offline' || status === 'failed';
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      onClick={() => dispatch(syncNow())}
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
