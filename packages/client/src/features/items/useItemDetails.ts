import {listBatchesInStock} from '@counterfoil/domain/cart';
import {isIndianStore} from '@counterfoil/domain/india';
import {isPositive} from '@counterfoil/domain/money';
import type {Item} from '@counterfoil/domain/schemas';
import {
  getStockStatus,
  isExpiryOnlyBatch,
  type StockStatus,
} from '@counterfoil/domain/stock';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectTaxRateById, useCurrentStore} from '../catalog';
import {
  joinDetails,
  listLabeledValues,
  useFormatters,
  type LabeledValue,
  type StatusBadge,
} from '../formatting';
import {selectRole} from '../session';
import {selectNeedsZeroTaxKind} from './selectors';

const TONE_BY_STOCK_STATUS: Record<StockStatus, StatusBadge['tone']> = {
  untracked: 'neutral',
  negative: 'danger',
  out: 'danger',
  low: 'warning',
  available: 'success',
};

export function useDescribeBatch(): (batch: {
  batchNo?: string | null;
  expiryDate?: string | null;
}) => string {
  const {t} = useTranslation('items');
  const {formatDate} = useFormatters();
  return ({batchNo, expiryDate}) =>
    joinDetails([
      batchNo &&
        !isExpiryOnlyBatch({batchNo, expiryDate}) &&
        t('detail.batch', {batchNo}),
      expiryDate && t('detail.expires', {date: formatDate(expiryDate)}),
    ]);
}

export function useStockBadge(item: Item): StatusBadge {
  const {t} = useTranslation('items');
  const {formatQty} = useFormatters();
  const status = getStockStatus(item);
  return {
    label: t(`stockStatus.${status}`, {
      qty: formatQty(item.stockQty, item.unit),
    }),
    tone: TONE_BY_STOCK_STATUS[status],
  };
}

/** Returns the item's details that have a value. */
export function useItemDetails(item: Item): LabeledValue[] {
  const {t} = useTranslation('items');
  const {formatMoney, formatQty} = useFormatters();
  const store = useCurrentStore();
  const taxRate = useAppSelector(state =>
    selectTaxRateById(state, item.taxRateId),
  );
  const hasZeroTaxKind = useAppSelector(state =>
    selectNeedsZeroTaxKind(state, item.taxRateId),
  );
  // A shared device can still hold the costs that an owner pulled.
  const isBiller = useAppSelector(selectRole) === 'biller';
  const describeBatch = useDescribeBatch();
  const {unit, mrp, cost, reorderLevel} = item;

  return listLabeledValues([
    {
      label: t('fields.code'),
      value: joinDetails([item.code, ...(item.extraCodes ?? [])]),
    },
    {
      label: t('fields.taxRate'),
      value: joinDetails([
        taxRate?.label,
        hasZeroTaxKind && t(`zeroTaxKinds.${item.zeroTaxKind ?? 'nilRated'}`),
      ]),
    },
    {label: t('fields.mrp'), value: mrp && formatMoney(mrp)},
    {label: t('fields.cost'), value: !isBiller && cost && formatMoney(cost)},
    {
      label: t('fields.reorderLevel'),
      value: isPositive(reorderLevel) && formatQty(reorderLevel, unit),
    },
    {label: t('fields.category'), value: item.category},
    {label: t('fields.hsn'), value: isIndianStore(store) && item.hsn},
    {label: t('fields.brand'), value: item.brand},
    {label: t('fields.author'), value: item.author},
    {label: t('fields.warrantyMonths'), value: item.warrantyMonths?.toString()},
    ...(item.packs ?? []).map(pack => ({
      label: formatQty('1', pack.unit),
      value: joinDetails([
        formatQty(pack.size, unit),
        pack.price && formatMoney(pack.price),
        pack.code,
      ]),
    })),
    ...(item.priceRules ?? []).map(({priceList, minQty, price}) => ({
      label: joinDetails([
        priceList ?? t('priceRules.everyone'),
        isPositive(minQty) &&
          t('priceRules.fromQty', {qty: formatQty(minQty, unit)}),
      ]),
      value: formatMoney(price),
    })),
    ...listBatchesInStock(item).map(batch => ({
      label: describeBatch(batch),
      value: formatQty(batch.qty, unit),
    })),
  ]);
}
