import type {PushResponse, RejectionCode} from '@counterfoil/domain/schemas';
import {
  canRolePush,
  getAllRows,
  getRow,
  replicaUpdated,
  updateTable,
  type OutboxEntry,
  type OutboxRecord,
} from '../replica';
import {selectRole} from '../features/session';
import {ClientError, sendRequest, toApiError} from '../services';
import type {AppThunk, RootState} from '../store';
import {
  createPushRequest,
  PUSH_BATCH_SIZE,
  selectPushBatch,
} from './pushRequests';

const PUSH_TIMEOUT_MS = 120_000;
/** An entry with one of these stays pending: it waits for another row, or for an owner to sign in. */
const DEFERRAL_CODES: RejectionCode[] = ['UNKNOWN_REFERENCE', 'FORBIDDEN'];

export interface PushOptions {
  /** Whether to send the entries that have one of the DEFERRAL_CODES again. */
  retriesDeferred: boolean;
}

function sendRecords(
  records: readonly OutboxRecord[],
): AppThunk<Promise<PushResponse>> {
  return sendRequest({
    url: '/sync/push',
    method: 'POST',
    data: createPushRequest(records),
    timeout: PUSH_TIMEOUT_MS,
  });
}

/** Items and customers go before the records that refer to them. */
function comparePushOrder(left: OutboxEntry, right: OutboxEntry): number {
  const getRank = ({kind}: OutboxEntry): number =>
    kind === 'item' || kind === 'customer' ? 0 : 1;
  return getRank(left) - getRank(right) || left.sequence - right.sequence;
}

function selectSendableEntries(state: RootState): OutboxEntry[] {
  const {outbox} = state.replica.data;
  const role = selectRole(state);
  const isWaitingForSale = ({kind, row}: OutboxEntry): boolean =>
    kind === 'cancellation' &&
    (getRow(outbox, row.id)?.status ?? 'acknowledged') !== 'acknowledged';
  return getAllRows(outbox)
    .filter(
      entry =>
        entry.status === 'pending' &&
        canRolePush(role, entry) &&
        !isWaitingForSale(entry),
    )
    .sort(comparePushOrder);
}

function acknowledgeEntry(entry: OutboxEntry): OutboxEntry {
  const result = {status: 'acknowledged', rejection: undefined} as const;
  return entry.kind === 'bill' || entry.kind === 'cancellation'
    ? {...entry, ...result, row: {...entry.row, syncState: 'synced'}}
    : {...entry, ...result};
}

/** Returns the entries that response changes. */
function applyPushResponse(
  entries: OutboxEntry[],
  response: PushResponse,
): OutboxEntry[] {
  const acceptedIds = new Set(response.acceptedIds);
  const rejectionsById = new Map(response.rejected.map(row => [row.id, row]));
  return entries.flatMap(entry => {
    const rejection = rejectionsById.get(entry.row.id);
    if (!rejection) {
      return acceptedIds.has(entry.row.id) ? [acknowledgeEntry(entry)] : [];
    }
    const {code, message} = rejection;
    const status = DEFERRAL_CODES.includes(code) ? 'pending' : 'rejected';
    return code === entry.rejection?.code
      ? []
      : [{...entry, status, rejection: {code, message}}];
  });
}

/** Resolves to null when the server or a proxy refuses the size of a batch that can be split. */
function sendBatch(
  batch: OutboxEntry[],
): AppThunk<Promise<PushResponse | null>> {
  return dispatch =>
    dispatch(sendRecords(batch)).catch(error => {
      const {status, message} = toApiError(error);
      if (status !== 413) {
        throw error;
      }
      const rejected = batch.map(
        ({row}) =>
          ({table: 'bills', id: row.id, code: 'INVALID_ROW', message}) as const,
      );
      return batch.length > 1 ? null : {acceptedIds: [], rejected};
    });
}

function saveBatchResult(
  batch: OutboxEntry[],
  response: PushResponse,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {persistence}) =>
    persistence.commit(({replica: {data}}) => {
      // An entry that was replaced while its request was in flight stays pending.
      const unchangedEntries = batch.filter(
        entry => getRow(data.outbox, entry.id) === entry,
      );
      const entries = applyPushResponse(unchangedEntries, response);
      return [
        replicaUpdated({...data, outbox: updateTable(data.outbox, entries)}),
      ];
    });
}

/**
 * Pushes until the server has answered every entry once, and resolves to the number that it accepted.
 * A bill completed meanwhile is left to the sync that it requested, so that billing cannot block the pull.
 */
export function pushPendingEntries({
  retriesDeferred,
}: PushOptions): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const {nextEntrySequence} = getState().replica.data;
    const isLaterBill = ({kind, sequence}: OutboxEntry): boolean =>
      kind === 'bill' && sequence >= nextEntrySequence;
    const processedSequences = new Set<number>();
    let batchSize = PUSH_BATCH_SIZE;
    let acceptedCount = 0;
    const getNextBatch = (): OutboxEntry[] => {
      const entries = selectSendableEntries(getState()).filter(
        entry =>
          !processedSequences.has(entry.sequence) &&
          (retriesDeferred || !entry.rejection),
      );
      return entries.every(isLaterBill)
        ? []
        : selectPushBatch(entries, batchSize);
    };
    for (let batch = getNextBatch(); batch.length > 0; batch = getNextBatch()) {
      const response = await dispatch(sendBatch(batch));
      if (response) {
        await dispatch(saveBatchResult(batch, response));
        batch.forEach(entry => processedSequences.add(entry.sequence));
        acceptedCount += response.acceptedIds.length;
      } else {
        batchSize = Math.floor(batch.length / 2);
      }
    }
    return acceptedCount;
  };
}

/** Pushes records without queueing them, for a tab that may not write storage. */
export function pushRecordsDirectly(
  records: readonly OutboxRecord[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    for (let sentCount = 0; sentCount < records.length;) {
      const batch = selectPushBatch(records.slice(sentCount));
      const [rejection] = (await dispatch(sendRecords(batch))).rejected;
      if (rejection) {
        throw new ClientError(rejection.code, rejection.message);
      }
      sentCount += batch.length;
    }
  };
}
