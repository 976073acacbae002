import type {ServerContext} from '../../context';
import {
  formatChangedAt,
  NEXT_CHANGED_AT,
  prepareJsonQuery,
  type StoreSnapshot,
} from '../../database';
import {requireFound, type Actor} from '../../http';
import {STORE_JSON} from '../../stores/repository';
import {checkNewBill} from './checkBills';
import {flagBills} from './flagBills';
import type {ParsedPush, PushedBill} from './parsePush';
import {
  indexReferences,
  listReferenceParameters,
  REFERENCE_COLUMNS,
  type ReferencedRowLists,
} from './references';
import {checkRows} from './rejections';
import {listCountedItems, saveBillsIfUnchanged} from './saveBills';

const selectSnapshot = prepareJsonQuery<
  Pick<StoreSnapshot, 'store' | 'changedAt' | 'lastChangedAt'> &
    ReferencedRowLists
>(`
  SELECT ${STORE_JSON} AS store, ${formatChangedAt(NEXT_CHANGED_AT)} AS "changedAt",
    ${formatChangedAt('changed_at')} AS "lastChangedAt", ${REFERENCE_COLUMNS}
  FROM store_clock WHERE store_id = $1`);

/** Returns the bill of a push that holds one completed sale, without serial numbers, and nothing else. */
export function findSingleSale({
  rows,
  rejections,
}: ParsedPush): PushedBill | undefined {
  const rowCount = Object.values(rows).reduce(
    (count, {length}) => count + length,
    rejections.length,
  );
  if (rowCount !== 1) {
    return undefined;
  }
  return rows.bills.find(
    ({status, lines}) =>
      status === 'completed' && lines.every(line => !line.serialNumbers),
  );
}

async function saveUnflaggedSale(
  {db, clock}: ServerContext,
  actor: Actor,
  pushed: PushedBill,
): Promise<boolean> {
  const {storeId} = actor;
  const row = requireFound(
    await selectSnapshot(db, listReferenceParameters(actor, [pushed])),
    'store',
    storeId,
  );
  const {store, changedAt, lastChangedAt} = row;
  const now = clock.now().toISOString();
  const snapshot = {db, actor, storeId, store, changedAt, lastChangedAt, now};
  const references = indexReferences(row);
  const {results: bills} = checkRows('bills', [pushed], bill =>
    references.bills.has(bill.id)
      ? null
      : checkNewBill(snapshot, references, bill),
  );
  return (
    bills.length > 0 &&
    flagBills(snapshot, references, bills).length === 0 &&
    listCountedItems(snapshot, references, bills).length === 0 &&
    saveBillsIfUnchanged(snapshot, bills)
  );
}

/**
 * Stores what an online counter pushes with one read and one write, where writeToStore needs five statements.
 * It writes nothing and returns false if the bill is a replay or invalid, needs a notice or
 * a count correction, or if another instance wrote to the store between the two statements.
 */
export async function pushSingleSale(
  context: ServerContext,
  actor: Actor,
  pushed: PushedBill,
): Promise<boolean> {
  const isSaved = await context.storeWriteQueue.runTask(actor.storeId, () =>
    saveUnflaggedSale(context, actor, pushed),
  );
  if (isSaved) {
    context.changePublisher.publishStoreChange(actor.storeId);
  }
  return isSaved;
}
