import type {Dashboard} from '@counterfoil/domain/dashboard';
import {
  createStockRow,
  sortStockRows,
  type ReportRow,
} from '@counterfoil/domain/reports';
import {sql} from 'kysely';
import {EXPORT_FETCH_SIZE} from '../exports/download';
import type {ReportQuery} from './reportQuery';

const STOCK_FIELDS = [
  'id',
  'name',
  'code',
  'unit',
  'active',
  'stockQty',
  'reorderLevel',
  'stockTracking',
  'cost',
] as const;

/** Yields the rows in the order of sortStockRows, and by name within a status. */
export async function* generateStockRows({
  db,
  storeId,
}: ReportQuery): AsyncGenerator<ReportRow<'stock'>> {
  const items = db
    .selectFrom('item')
    .select(STOCK_FIELDS)
    .where('storeId', '=', storeId)
    .orderBy(sql`sign(stock_qty), stock_qty > reorder_level, name`)
    .stream(EXPORT_FETCH_SIZE);
  for await (const item of items) {
    const row = createStockRow(item);
    if (row) {
      yield row;
    }
  }
}

/** Counts the stock report's rows at or below their reorder level, and lists those with the least stock. */
export async function getStockAlerts({
  db,
  storeId,
  limit,
}: ReportQuery): Promise<Dashboard['stockAlerts']> {
  const items = await db
    .selectFrom('item')
    .select(STOCK_FIELDS)
    .select(({fn}) => [
      fn
        .countAll<number>()
        .filterWhere('stockQty', '<', '0')
        .over()
        .as('negativeCount'),
      fn
        .countAll<number>()
        .filterWhere('stockQty', '>=', '0')
        .over()
        .as('lowCount'),
    ])
    .where('storeId', '=', storeId)
    .where('stockTracking', 'is distinct from', 'none')
    .where(eb => eb('active', '=', true).or('stockQty', '<>', '0'))
    .whereRef('stockQty', '<=', 'reorderLevel')
    .orderBy('stockQty')
    .orderBy('reorderLevel', 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
  const {negativeCount = 0, lowCount = 0} = items[0] ?? {};
  return {
    negativeCount,
    lowCount,
    rows: sortStockRows(items.map(createStockRow)),
  };
}
