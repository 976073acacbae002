import {
  createStockRow,
  sortStockRows,
  type ReportRow,
} from '@counterfoil/domain/reports';
import type {Item} from '@counterfoil/domain/schemas';
import {createSelector} from '@reduxjs/toolkit';
import {selectAllItems} from '../catalog';

type ItemRows = (ReportRow<'stock'> | null)[];

let previous: {items: Item[]; rows: ItemRows} = {items: [], rows: []};

/**
 * A sale moves no item, so it recalculates only the rows of its own items. They are
 * matched by index, because filling a WeakMap with a whole catalog delays the report.
 */
function createItemRows(items: Item[]): ItemRows {
  const rows = items.map((item, index) =>
    item === previous.items[index]
      ? (previous.rows[index] ?? null)
      : createStockRow(item),
  );
  previous = {items, rows};
  return rows;
}

/** The rows of GET /reports/stock, from the device's catalog: available offline, and with unsynced sales. */
export const selectStockRows = createSelector([selectAllItems], items =>
  sortStockRows(createItemRows(items)),
);
