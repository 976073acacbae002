import {isZero} from '@counterfoil/domain/money';
import type {PurchaseTotals} from '@counterfoil/domain/purchases';
import {useTranslation} from 'react-i18next';
import {useFormatters, type LabeledValue} from '../formatting';

type LabeledAmount = [label: string, amount: string];

/** Returns a function that lists the totals. taxAmounts replaces the single tax row. */
export function useListTotals(): (
  totals: PurchaseTotals,
  taxAmounts?: LabeledAmount[],
) => LabeledValue[] {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatMoney} = useFormatters();
  const createRow = ([label, amount]: LabeledAmount): LabeledValue => ({
    label,
    value: formatMoney(amount, {fixed: true}),
  });

  return ({subtotal, taxTotal, roundOff, total}, taxAmounts = []) => [
    createRow([t('totals.subtotal'), subtotal]),
    ...(taxAmounts.length > 0
      ? taxAmounts.map(createRow)
      : [createRow([t('common:fields.tax'), taxTotal])]),
    ...(isZero(roundOff) ? [] : [createRow([t('totals.roundOff'), roundOff])]),
    {...createRow([t('common:fields.total'), total]), isTotal: true},
  ];
}
