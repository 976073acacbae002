import {getStartOfLocalDate, type IsoDate} from '@counterfoil/domain/dates';
import type {Decimal} from '@counterfoil/domain/money';
import type {
  CountedItemsQuery,
  ItemCount,
  Purchase,
  PurchaseDetail,
  PurchaseDetailLine,
  PurchaseFilter,
  PurchaseLine,
} from '@counterfoil/domain/purchases';
import {sql} from 'kysely';
import {
  matchAny,
  prepareBulkInsert,
  prepareStatement,
  type Db,
  type StoreScoped,
  type StoreTransaction,
} from '../database';
import {loadSerialNumberStatuses} from '../stock/serialNumberRepository';
import {getStoreRow} from '../stores/repository';

type PurchaseRow = StoreScoped<Purchase> & {
  requestHash: string;
  createdBy: string;
  receivedAt: string;
};

export type NewPurchase = Purchase & {lines: PurchaseLine[]};

declare module '../database/tables' {
  interface Tables {
    purchase: PurchaseRow;
    purchaseLine: StoreScoped<PurchaseLine> & {
      purchaseId: string;
      lineIndex: number;
    };
  }
}

const insertPurchaseLines = prepareBulkInsert('purchase_line', {
  purchaseId: 'uuid',
  lineIndex: 'integer',
  id: 'uuid',
  itemId: 'uuid',
  purchaseLineId: 'uuid',
  name: 'text',
  hsn: 'text',
  zeroTaxKind: 'text',
  unit: 'text',
  stockUnit: 'text',
  packSize: 'numeric',
  qty: 'numeric',
  cost: 'numeric',
  taxPercent: 'numeric',
  taxAmount: 'numeric',
  lineTotal: 'numeric',
  batchNo: 'text',
  expiryDate: 'date',
  serialNumbers: 'jsonb',
});

const selectDetailLines = prepareStatement<
  Omit<PurchaseDetailLine, 'soldSerialNumbers'>
>(`
  WITH returned AS (
    SELECT purchase_line_id, sum(qty) AS qty,
      jsonb_path_query_array(jsonb_agg(serial_numbers), 'strict $[*][*]') AS serial_numbers
    FROM purchase JOIN purchase_line line ON line.store_id = $1 AND line.purchase_id = purchase.id
    WHERE purchase.store_id = $1 AND purchase.linked_purchase_id = $2
    GROUP BY purchase_line_id
  )
  SELECT line.id, item_id, line.purchase_line_id, line.name, line.hsn, line.zero_tax_kind, line.unit, pack_size,
    line.qty, line.cost, tax_percent, tax_amount, line_total, batch_no, expiry_date, line.serial_numbers,
    CASE WHEN pack_size IS NULL THEN line.unit ELSE COALESCE(stock_unit, item.unit) END AS stock_unit,
    COALESCE(returned.qty, 0) AS returned_qty,
    COALESCE(returned.serial_numbers, '[]') AS returned_serial_numbers
  FROM purchase_line line
  JOIN item ON item.store_id = $1 AND item.id = line.item_id
  LEFT JOIN returned ON returned.purchase_line_id = line.id
  WHERE line.store_id = $1 AND line.purchase_id = $2
  ORDER BY line.line_index`);

const setItemCosts = prepareStatement(`
  UPDATE item SET cost = source.cost, changed_at = $2
  FROM unnest($3::uuid[], $4::numeric[]) AS source (id, cost)
  WHERE item.store_id = $1 AND item.id = source.id`);

const selectItemCounts = prepareStatement<ItemCount>(`
  SELECT item.id, item.name, counted_at FROM item
  WHERE store_id = $1 AND id = ANY($2::uuid[]) AND counted_at >= $3
  ORDER BY counted_at DESC, item.id`);

/** Returns those of itemIds that were counted on or after date, latest count first. */
export async function listItemCounts(
  db: Db,
  storeId: string,
  {date, itemIds}: CountedItemsQuery,
): Promise<ItemCount[]> {
  const {timeZone} = await getStoreRow(db, storeId);
  const dayStart = getStartOfLocalDate(date, timeZone).toISOString();
  return selectItemCounts(db, [storeId, itemIds, dayStart]);
}

export function findPurchase(
  db: Db,
  storeId: string,
  id: string,
): Promise<PurchaseRow | undefined> {
  return db
    .selectFrom('purchase')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('id', '=', id)
    .executeTakeFirst();
}

async function listDetailLines(
  db: Db,
  storeId: string,
  purchaseId: string,
): Promise<PurchaseDetailLine[]> {
  const lines = await selectDetailLines(db, [storeId, purchaseId]);
  const getStatus = await loadSerialNumberStatuses(db, storeId, lines);
  return lines.map(line => ({
    ...line,
    soldSerialNumbers: line.serialNumbers.filter(
      serialNumber =>
        getStatus(line.itemId, serialNumber) !== 'inStock' &&
        !line.returnedSerialNumbers.includes(serialNumber),
    ),
  }));
}

export async function findPurchaseDetail(
  db: Db,
  storeId: string,
  id: string,
): Promise<PurchaseDetail | undefined> {
  const purchase = await findPurchase(db, storeId, id);
  return (
    purchase && {
      ...purchase,
      lines: await listDetailLines(db, storeId, id),
      returns: await db
        .selectFrom('purchase')
        .selectAll()
        .where('storeId', '=', storeId)
        .where('linkedPurchaseId', '=', id)
        .orderBy('receivedAt')
        .execute(),
    }
  );
}

/** Returns the newest purchases and returns first, starting after the one with afterId. */
export function listPurchases(
  db: Db,
  storeId: string,
  {
    from,
    to,
    kind,
    search,
    afterId,
    limit,
  }: PurchaseFilter & {afterId: string | undefined; limit: number},
): Promise<Purchase[]> {
  const conditions = [
    sql`store_id = ${storeId}`,
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
    kind && sql`kind = ${kind}`,
    search &&
      sql`strpos(lower(supplier || ' ' || invoice_no), lower(${search})) > 0`,
    afterId &&
      sql`(date, received_at, id) < (
        SELECT date, received_at, id FROM purchase WHERE store_id = ${storeId} AND id = ${afterId}
      )`,
  ];
  return db
    .selectFrom('purchase')
    .selectAll()
    .where(sql<boolean>`${sql.join(conditions.filter(Boolean), sql` AND `)}`)
    .orderBy(sql`date DESC, received_at DESC, id DESC`)
    .limit(limit)
    .execute();
}

export async function insertPurchase(
  transaction: StoreTransaction,
  {lines, ...purchase}: NewPurchase,
  requestHash: string,
): Promise<void> {
  const {db, storeId, actor, changedAt} = transaction;
  await db
    .insertInto('purchase')
    .values({
      ...purchase,
      storeId,
      requestHash,
      createdBy: actor.userId,
      receivedAt: changedAt,
    })
    .execute();
  await insertPurchaseLines(
    transaction,
    lines.map((line, lineIndex) => ({
      ...line,
      purchaseId: purchase.id,
      lineIndex,
    })),
  );
}

/** Returns those of itemIds that were bought at a cost after date, on a line that was not returned in full. */
export async function findItemsPurchasedAfter(
  {db, storeId}: StoreTransaction,
  date: IsoDate,
  itemIds: readonly string[],
): Promise<Set<string>> {
  const {rows} = await sql<{itemId: string}>`
    SELECT DISTINCT item_id
    FROM purchase JOIN purchase_line AS line ON line.store_id = ${storeId} AND line.purchase_id = purchase.id
    WHERE purchase.store_id = ${storeId} AND date > ${date} AND kind = 'purchase' AND cost > 0
      AND item_id = ${matchAny(itemIds)} AND round(qty * coalesce(pack_size, 1), 3) > (
        SELECT coalesce(sum(qty), 0) FROM purchase AS note
        JOIN purchase_line AS returned ON returned.store_id = ${storeId} AND returned.purchase_id = note.id
        WHERE note.store_id = ${storeId} AND note.linked_purchase_id = purchase.id AND purchase_line_id = line.id)`.execute(
    db,
  );
  return new Set(rows.map(({itemId}) => itemId));
}

/** Leaves updatedAt unchanged, so that an edit that is still queued on a device does not lose to this. */
export async function updateItemCosts(
  {db, storeId, changedAt}: StoreTransaction,
  costsByItemId: ReadonlyMap<string, Decimal>,
): Promise<void> {
  await setItemCosts(db, [
    storeId,
    changedAt,
    [...costsByItemId.keys()],
    [...costsByItemId.values()],
  ]);
}
