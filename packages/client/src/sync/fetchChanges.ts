import type {
  BillLine,
  BillWithLines,
  PullQuery,
  PullResponse,
  Role,
} from '@counterfoil/domain/schemas';
import {getCurrentTime} from '../features/session';
import type {ReplicaData} from '../replica';
import {sendRequest} from '../services';
import type {AppThunk} from '../store';
import {createPullQuery} from './history';
import {clockCorrected} from './syncSlice';

const PULL_TIMEOUT_MS = 120_000;
const CLOCK_TOLERANCE_MS = 1000;

/** Every page of one pull. */
export interface PulledChanges extends Omit<PullResponse, 'billLines'> {
  bills: BillWithLines[];
  /** True when the rows are all that the server has, not only the changed ones. */
  isSnapshot: boolean;
}

function fetchPage(params: PullQuery): AppThunk<Promise<PullResponse>> {
  return async (dispatch, getState, {clock}) => {
    const sentAt = clock.now();
    const page = await dispatch(
      sendRequest<PullResponse>({
        url: '/sync/pull',
        params,
        timeout: PULL_TIMEOUT_MS,
      }),
    );
    const uncertaintyMs = Math.round((clock.now() - sentAt) / 2);
    const offsetMs = Date.parse(page.serverTime) - (sentAt + uncertaintyMs);
    const errorMs = Math.abs(offsetMs - getState().sync.clockOffsetMs);
    if (errorMs > Math.abs(uncertaintyMs) + CLOCK_TOLERANCE_MS) {
      dispatch(clockCorrected(offsetMs));
    }
    return page;
  };
}

function attachLines({bills, billLines}: PullResponse): BillWithLines[] {
  const linesByBillId = new Map(bills.map(({id}) => [id, [] as BillLine[]]));
  billLines.forEach(line => linesByBillId.get(line.billId)?.push(line));
  return bills.map(bill => ({
    ...bill,
    lines: linesByBillId.get(bill.id) ?? [],
  }));
}

/** Fetches the rows changed after since. If the database's epoch has changed, it fetches all rows instead. */
function fetchPages(
  data: ReplicaData,
  since: string | null,
): AppThunk<Promise<PulledChanges>> {
  return async dispatch => {
    const query = createPullQuery(data, since, dispatch(getCurrentTime()));
    let lastPage = await dispatch(fetchPage(query));
    const expectedEpoch = (since ? data.checkpoint : lastPage).databaseEpoch;
    const pages = [lastPage];
    while (lastPage.nextCursor && lastPage.databaseEpoch === expectedEpoch) {
      lastPage = await dispatch(
        fetchPage({...query, cursor: lastPage.nextCursor}),
      );
      pages.push(lastPage);
    }
    if (lastPage.databaseEpoch !== expectedEpoch) {
      return dispatch(fetchPages(data, null));
    }
    return {
      ...lastPage,
      items: pages.flatMap(page => page.items),
      customers: pages.flatMap(page => page.customers),
      bills: pages.flatMap(attachLines),
      creditNotes: pages.flatMap(page => page.creditNotes),
      isSnapshot: !since,
    };
  };
}

/** Fetches what changed since the last pull, or all rows for a member whose role differs from that pull's. */
export function fetchChanges(
  data: ReplicaData,
  role: Role | null,
): AppThunk<Promise<PulledChanges>> {
  return async dispatch => {
    const changes = await dispatch(fetchPages(data, data.checkpoint.since));
    if (changes.isSnapshot || role === data.checkpoint.role) {
      return changes;
    }
    const snapshot = await dispatch(fetchPages(data, null));
    // The snapshot has only the recent bills, so it can miss the cancellation of a held one.
    return {
      ...changes,
      items: snapshot.items,
      customers: snapshot.customers,
      isSnapshot: true,
    };
  };
}
