import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectSyncStatus} from '../../sync';
import {selectUnsyncedBillCount} from '../outbox';

/** Returns the reason why figures from the server may be incomplete, or null. */
export function useReportNotice(): string | null {
  const {t} = useTranslation('reports');
  const syncStatus = useAppSelector(selectSyncStatus);
  const count = useAppSelector(selectUnsyncedBillCount);
  if (count > 0 && syncStatus !== 'syncing') {
    return t('unsynced', {count});
  }
  return syncStatus === 'offline' ? t('stale') : null;
}
