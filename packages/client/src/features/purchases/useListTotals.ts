import {isZero} from '@counterfoil/domain/money';
import type {PurchaseTotals} from '@counterfoil/domain/purchases';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../formatting';
import type {Fact} from '../items';

type LabeledAmount = [label: string, amount: string];

/** Returns a function that lists the totals. taxAmounts replaces the single tax row. */
export function useListTotals(): (
  totals: PurchaseTotals,
  taxAmounts?: LabeledAmount[],
) => Fact[] {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatMoney} = useFormatters();
  const createFact = ([label, amount]: LabeledAmount): Fact => ({
    label,
    value: formatMoney(amount, {fixed: true}),
  });

  return ({subtotal, taxTotal, roundOff, total}, taxAmounts = []) => [
    createFact([t('totals.subtotal'), subtotal]),
    ...(taxAmounts.length > 0
      ? taxAmounts.map(createFact)
      : [createFact([t('common:fields.tax'), taxTotal])]),
    ...(isZero(roundOff) ? [] : [createFact([t('totals.roundOff'), roundOff])]),
    {...createFact([t('common:fields.total'), total]), isTotal: true},
  ];
}
