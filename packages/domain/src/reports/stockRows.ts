import {isPositive, multiplyMoney, toDecimal} from '../money';
import type {Item} from '../schemas';
import {getStockStatus} from '../stock';
import {STOCK_REPORT_STATUSES, type ReportRow} from './schemas';

type StockRow = ReportRow<'stock'>;
type StockedItem = Pick<
  Item,
  | 'id'
  | 'name'
  | 'code'
  | 'unit'
  | 'active'
  | 'stockQty'
  | 'reorderLevel'
  | 'stockTracking'
  | 'cost'
>;

/** Returns null for an item that the report omits: one without stock tracking, or an inactive one at zero. */
export function createStockRow(item: StockedItem): StockRow | null {
  const {id, name, code, unit, active, stockQty, reorderLevel, cost} = item;
  const status = getStockStatus(item);
  if (status === 'untracked' || (status === 'out' && !active)) {
    return null;
  }
  return {
    itemId: id,
    name,
    code: code ?? null,
    unit,
    stockQty: toDecimal(stockQty),
    reorderLevel: toDecimal(reorderLevel),
    stockValue:
      cost && isPositive(stockQty) ? multiplyMoney(stockQty, cost) : null,
    status,
    isNegative: status === 'negative',
    isBelowReorderLevel: status !== 'available',
  };
}

/** Drops null rows and puts the most urgent status first. Rows of one status keep their order. */
export function sortStockRows(rows: readonly (StockRow | null)[]): StockRow[] {
  return STOCK_REPORT_STATUSES.flatMap(status =>
    rows.filter((row): row is StockRow => row?.status === status),
  );
}
