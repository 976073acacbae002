import {createStockRow, sortStockRows} from '@counterfoil/domain/reports';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {selectAllItems} from '../catalog';

// An unchanged item keeps its reference, so a sale recalculates only the rows of its own items.
const getStockRow = weakMapMemoize(createStockRow);

/** The rows of GET /reports/stock, from the device's catalog: available offline, and with unsynced sales. */
export const selectStockRows = createSelector([selectAllItems], items =>
  sortStockRows(items.map(item => getStockRow(item))),
);
