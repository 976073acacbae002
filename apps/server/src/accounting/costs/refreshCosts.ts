import {
  calculateItemDays,
  createPostings,
  sumPostings,
  type ItemDay,
  type ItemMovement,
} from '@counterfoil/domain/accounting';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import {groupBy, type Db} from '../../database';
import {iterateWithoutBlocking} from '../../scheduling/iterateWithoutBlocking';
import {
  deleteItemDays,
  dequeueStaleItems,
  insertItemDays,
  listMovementRows,
  type MovementRow,
} from './repository';

/** Bounds the memory of a batch that recalculates whole histories. */
const ITEMS_PER_BATCH = 10;

/** Purchased goods cost what their lines post to the purchase accounts. */
function createMovement(row: MovementRow): ItemMovement {
  if (!row.purchase) {
    return row;
  }
  const postings = createPostings({
    ...row.purchase,
    roundOff: '0',
    gstComponentNames: [],
  });
  return {...row, cost: sumPostings(postings, 'purchases', 'purchaseReturns')};
}

/** Returns the number of items that it recalculated. */
async function refreshNextBatch(db: Db, storeId: string): Promise<number> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${`costs ${storeId}`}, 0))`.execute(
    db,
  );
  const items = await dequeueStaleItems(db, [storeId, ITEMS_PER_BATCH]);
  const parameters = [
    storeId,
    items.map(item => item.itemId),
    items.map(item => item.fromDate),
  ];
  const rowsByItemId = groupBy(
    await listMovementRows(db, parameters),
    row => row.itemId,
  );
  const days: (ItemDay & {itemId: string})[] = [];
  for await (const {
    itemId,
    listCost,
    earlierPosition,
  } of iterateWithoutBlocking(items)) {
    const movements = (rowsByItemId.get(itemId) ?? []).map(createMovement);
    for (const day of calculateItemDays(movements, listCost, earlierPosition)) {
      days.push(Object.assign(day, {itemId}));
    }
  }
  await deleteItemDays(db, parameters);
  await insertItemDays(db, [storeId, JSON.stringify(days)]);
  return items.length;
}

async function hasStaleItems(db: Db, storeId: string): Promise<boolean> {
  const rows = await db
    .selectFrom('costSummaryQueue')
    .select('storeId')
    .where('storeId', '=', storeId)
    .limit(1)
    .execute();
  return rows.length > 0;
}

/** Recalculates each item from its earliest change. Sales count once refreshSummaries has seen them. */
export async function refreshCosts(
  db: Db,
  storeId: string,
  signal?: AbortSignal,
): Promise<void> {
  let hasMore = await hasStaleItems(db, storeId);
  while (hasMore && !signal?.aborted) {
    const itemCount = await db
      .transaction()
      .execute(transaction => refreshNextBatch(transaction, storeId));
    hasMore = itemCount >= ITEMS_PER_BATCH;
  }
}

/** Refreshes every stale store, so that no request meets a long queue. */
export async function refreshAllCosts(
  {db, log}: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const stores = await db
    .selectFrom('costSummaryQueue')
    .select('storeId')
    .distinct()
    .execute();
  for (const {storeId} of stores) {
    await refreshCosts(db, storeId, signal).catch(error =>
      log.warn({err: error, storeId}, 'refreshCosts failed'),
    );
  }
}
