import {calculateTaxSplit, type BillParties} from '@counterfoil/domain/billing';
import type {SaleLine} from '@counterfoil/domain/cart';
import {isPositive, isZero, type Decimal} from '@counterfoil/domain/money';
import type {DocumentTotals} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../store';
import {useFormatters} from '../../formatting';
import {selectCartParties, selectPricedCart} from '../state/cartSelectors';
import {summarizeLines} from '../state/priceCart';

type Sale = DocumentTotals & BillParties & {lines: SaleLine[]};

export interface SummaryRow {
  label: string;
  value: string;
  isTotal?: boolean;
  isSaving?: boolean;
}

/** Returns the net amount, tax split, round-off, total and savings. A row whose amount is zero is omitted. */
export function useSummaryRows(sale: Sale | null): SummaryRow[] {
  const {t} = useTranslation(['billing', 'common']);
  const {formatMoney} = useFormatters();
  if (!sale) {
    return [];
  }
  const {lines, subtotal, taxTotal, roundOff, grandTotal} = sale;
  const {rateTotals, billDiscount, savings} = summarizeLines(lines);
  const createRows = (
    label: string,
    amount: Decimal,
    isSaving = false,
  ): SummaryRow[] =>
    isZero(amount)
      ? []
      : [{label, value: formatMoney(amount, {fixed: true}), isSaving}];

  const taxRows = calculateTaxSplit(rateTotals, sale).flatMap(
    ({components, taxPercent, taxAmount}) =>
      components.length > 0
        ? components.flatMap(({name, percent, amount}) =>
            createRows(`${name} ${percent}%`, amount),
          )
        : createRows(t('summary.taxAtRate', {percent: taxPercent}), taxAmount),
  );
  const roundOffSign = isPositive(roundOff) ? '+' : '';
  return [
    ...createRows(
      isZero(taxTotal) ? t('summary.subtotal') : t('summary.net'),
      subtotal,
    ),
    ...taxRows,
    ...(taxRows.length > 1 ? createRows(t('summary.taxTotal'), taxTotal) : []),
    ...createRows(t('summary.roundOff'), roundOff).map(row => ({
      ...row,
      value: roundOffSign + row.value,
    })),
    {
      label: t('common:fields.total'),
      value: formatMoney(grandTotal),
      isTotal: true,
    },
    ...createRows(t('summary.billDiscount'), billDiscount, true),
    ...createRows(t('summary.savings'), savings, true),
  ];
}

export function useCartSummaryRows(): SummaryRow[] {
  const cart = useAppSelector(selectPricedCart);
  const parties = useAppSelector(selectCartParties);
  return useSummaryRows(parties && {...cart, ...parties});
}
