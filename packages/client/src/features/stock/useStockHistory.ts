import type {Item} from '@counterfoil/domain/schemas';
import type {StockHistoryRow} from '@counterfoil/domain/stock';
import {useTranslation} from 'react-i18next';
import {joinDetails, useFormatters, type StatusBadge} from '../formatting';
import {useDescribeBatch} from '../items';
import {usePagedRows, type PagedRows} from '../paging';
import {createDeltaBadge} from './createDeltaBadge';
import {stockApi} from './stockApi';

export interface StockMoveView extends StockHistoryRow {
  title: string;
  time: string;
  details: string;
  badge: StatusBadge;
}

export function useStockHistory(item: Item): PagedRows<StockMoveView> {
  const {t} = useTranslation('stock');
  const {formatDateTime, formatQty} = useFormatters();
  const describeBatch = useDescribeBatch();
  const history = usePagedRows(
    stockApi.useListStockMovesInfiniteQuery(item.id),
  );
  return {
    ...history,
    rows: history.rows?.map(move => ({
      ...move,
      title: t(`reasons.${move.adjustmentReason ?? move.reason}`),
      time: formatDateTime(move.at),
      details: joinDetails([
        move.reference,
        move.countedQty &&
          t('history.counted', {qty: formatQty(move.countedQty, item.unit)}),
        describeBatch(move),
      ]),
      badge: createDeltaBadge(move.delta, item.unit),
    })),
  };
}
