import {useTranslation} from 'react-i18next';
import {selectUnsyncedCount} from '../features/outbox/outboxSelectors';
import {useAppSelector} from '../store';
import {selectSyncStatus, type SyncStatus} from './syncSlice';

export interface SyncSummary {
  status: SyncStatus;
  unsyncedCount: number;
  label: string;
}

export function useSyncSummary(): SyncSummary {
  const {t} = useTranslation('sync');
  const status = useAppSelector(selectSyncStatus);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const label =
    unsyncedCount > 0
      ? t(`statusWithUnsynced.${status}`, {unsyncedCount})
      : t(`status.${status}`);
  return {status, unsyncedCount, label};
}
