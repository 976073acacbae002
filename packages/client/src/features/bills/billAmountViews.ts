import {
  calculateCashReceived,
  calculateChange,
  calculateLineDiscount,
  calculateSavings,
  calculateTaxSplit,
  getBillPayments,
  listPaymentParts,
} from '@counterfoil/domain/billing';
import type {BillDetail} from '@counterfoil/domain/bills';
import {
  isPositive,
  isZero,
  subtractDecimals,
  sumMoney,
} from '@counterfoil/domain/money';
import {omitVoidNotes, type DocumentTotals} from '@counterfoil/domain/schemas';
import {listLabeledValues, type LabeledValue} from '../formatting';
import type {ViewContext} from './viewContext';

export function listTotals(
  {subtotal, taxTotal, roundOff, grandTotal}: DocumentTotals,
  {t, formatAmount}: ViewContext,
): LabeledValue[] {
  return [
    ...listLabeledValues([
      {label: t('amounts.subtotal'), value: formatAmount(subtotal)},
      {label: t('common:fields.tax'), value: formatAmount(taxTotal)},
      {
        label: t('amounts.roundOff'),
        value: !isZero(roundOff) && formatAmount(roundOff),
      },
    ]),
    {
      label: t('common:fields.total'),
      value: formatAmount(grandTotal),
      isTotal: true,
    },
  ];
}

/** Lists how the bill was paid, what the customer saved and what is left after returns. */
export function listPayments(
  bill: BillDetail,
  {t, formatAmount}: ViewContext,
): LabeledValue[] {
  const change = calculateChange(bill);
  const discount = sumMoney(bill.lines.map(calculateLineDiscount));
  const savings = calculateSavings(bill.lines);
  const refundTotal = sumMoney(
    omitVoidNotes(bill.creditNotes).map(note => note.grandTotal),
  );
  return [
    ...listPaymentParts(getBillPayments(bill)).map(({mode, amount}) => ({
      label: t(`common:paymentModes.${mode}`),
      value: formatAmount(amount),
    })),
    ...listLabeledValues([
      {
        label: t('amounts.cashTendered'),
        value: isPositive(change) && formatAmount(calculateCashReceived(bill)),
      },
      {
        label: t('amounts.change'),
        value: isPositive(change) && formatAmount(change),
      },
      {
        label: t('amounts.discount'),
        value: isPositive(discount) && formatAmount(discount),
      },
      {
        label: t('amounts.savings'),
        value: isPositive(savings) && formatAmount(savings),
      },
      {
        label: t('amounts.afterReturns'),
        value:
          isPositive(refundTotal) &&
          formatAmount(subtractDecimals(bill.grandTotal, refundTotal)),
      },
    ]),
  ];
}

export function listTaxSplit(
  bill: BillDetail,
  {t, formatAmount}: ViewContext,
): LabeledValue[] {
  return calculateTaxSplit(bill.lines, bill)
    .filter(({taxPercent}) => isPositive(taxPercent))
    .flatMap(({taxPercent, taxableAmount, taxAmount, components}) => {
      const parts =
        components.length > 0
          ? components
          : [
              {
                name: t('common:fields.tax'),
                percent: taxPercent,
                amount: taxAmount,
              },
            ];
      return parts.map(({name, percent, amount}) => ({
        label: t('amounts.taxOn', {
          name,
          percent,
          amount: formatAmount(taxableAmount),
        }),
        value: formatAmount(amount),
      }));
    });
}
