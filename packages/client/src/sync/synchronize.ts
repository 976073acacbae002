import {claimSeries, selectRole, updateMember} from '../features/session';
import {replicaUpdated} from '../replica';
import {toApiError} from '../services';
import {selectIsWriter, type AppThunk} from '../store';
import {applyChanges} from './applyChanges';
import {fetchChanges} from './fetchChanges';
import {pushPendingEntries, type PushOptions} from './pushRecords';
import {applyRestoredSnapshot, uploadLostSettings} from './restoreRecovery';

/** Statuses of a claim that only an owner's action can fix. They must not block the queue. */
const DEFERRED_CLAIM_STATUSES: (number | null)[] = [403, 404, 409];
/** After a larger correction, the billsFrom of the pull that brought it was wrong. */
const MAX_CLOCK_CORRECTION_MS = 3_600_000;

function registerSeries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsWriter(getState())) {
      return;
    }
    const {unregisteredCounterIds} = getState().replica.data.installation;
    for (const counterId of unregisteredCounterIds) {
      await dispatch(claimSeries(counterId)).catch(error => {
        if (!DEFERRED_CLAIM_STATUSES.includes(toApiError(error).status)) {
          throw error;
        }
      });
    }
  };
}

/** Resolves to false when what it learned calls for another push and pull. */
function pullChanges(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {createId, persistence}) => {
    const {data, storeId} = getState().replica;
    const {checkpoint} = data;
    const role = selectRole(getState());
    const {clockOffsetMs} = getState().sync;
    const changes = await dispatch(fetchChanges(data, role));
    const correctionMs = getState().sync.clockOffsetMs - clockOffsetMs;
    if (Math.abs(correctionMs) > MAX_CLOCK_CORRECTION_MS) {
      return false;
    }
    if (changes.member.role !== role || changes.member.storeId !== storeId) {
      await dispatch(updateMember(changes.member));
      return false;
    }
    await dispatch(uploadLostSettings(changes));

    const isRestored =
      checkpoint.databaseEpoch !== null &&
      checkpoint.databaseEpoch !== changes.databaseEpoch;
    await persistence.commit(({replica}) => {
      // The changes apply only to the state that they were requested for, not to one loaded since.
      if (replica.data.checkpoint !== checkpoint) {
        return [];
      }
      return [
        replicaUpdated(
          isRestored
            ? applyRestoredSnapshot(replica.data, changes, createId)
            : applyChanges(replica.data, changes),
        ),
      ];
    });
    return !isRestored;
  };
}

/** Pushes the queued entries, then pulls. Only one may run at a time. Resolves to the number of accepted rows. */
export function synchronize(options: PushOptions): AppThunk<Promise<number>> {
  return async dispatch => {
    await dispatch(registerSeries());
    const acceptedCount = await dispatch(pushPendingEntries(options));
    return (await dispatch(pullChanges()))
      ? acceptedCount
      : acceptedCount + (await dispatch(synchronize({retriesDeferred: true})));
  };
}
