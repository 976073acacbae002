import {
  calculateCashReceived,
  calculateChange,
  calculateSavings,
  calculateTaxSplit,
  getBillPayments,
  listPaymentParts,
  type BillParties,
  type PaymentPart,
} from '../billing';
import {
  formatMoney,
  isPositive,
  isZero,
  sumMoney,
  type Decimal,
} from '../money';
import type {BillWithLines, DocumentTotals, Payment} from '../schemas';
import {getLineDiscount, type SaleLine} from './describeLines';
import type {DocumentRow} from './documentContent';
import {formatFigure} from './format';

export interface Sale extends BillParties, DocumentTotals {
  lines: readonly SaleLine[];
  createdAt: string;
}

type Figure = [label: string, amount: Decimal];
type PaymentLabels = Record<PaymentPart['mode'], string>;

const PAYMENT_LABELS: PaymentLabels = {
  cash: 'Paid in cash',
  card: 'Paid by card',
  upi: 'Paid by UPI',
  credit: 'Due on credit',
  exchange: 'Paid by exchange',
};

const REFUND_LABELS: PaymentLabels = {
  cash: 'Refunded in cash',
  card: 'Refunded to card',
  upi: 'Refunded by UPI',
  credit: 'Credited to account',
  exchange: 'Used in exchange',
};

function describeNonZeroFigures(
  figures: Figure[],
  currency: string,
): DocumentRow[] {
  return figures
    .filter(([, amount]) => !isZero(amount))
    .map(([label, amount]) => ({label, value: formatFigure(amount, currency)}));
}

function listTaxFigures(sale: Sale): Figure[] {
  const split = calculateTaxSplit(sale.lines, sale);
  return split.flatMap(({taxPercent, taxableAmount, taxAmount, components}) => {
    const base =
      split.length > 1
        ? ` on ${formatFigure(taxableAmount, sale.seller.currency)}`
        : '';
    const parts = components.length
      ? components
      : [{name: 'Tax', percent: taxPercent, amount: taxAmount}];
    return parts.map(({name, percent, amount}): Figure => [
      `${name} ${percent}%${base}`,
      amount,
    ]);
  });
}

export function describeTotals(sale: Sale): DocumentRow[] {
  const {currency} = sale.seller;
  const additions = describeNonZeroFigures(
    [...listTaxFigures(sale), ['Round off', sale.roundOff]],
    currency,
  );
  const subtotal = {
    label: isPositive(sale.taxTotal) ? 'Total before tax' : 'Subtotal',
    value: formatFigure(sale.subtotal, currency),
  };
  const total = {
    label: 'Total',
    value: formatMoney(sale.grandTotal, currency, {fixed: true}),
    isEmphasized: true,
  };
  return additions.length ? [subtotal, ...additions, total] : [total];
}

function listPaymentFigures(
  payments: readonly Payment[],
  labels: PaymentLabels,
): Figure[] {
  return listPaymentParts(payments).map(({mode, amount}) => [
    labels[mode],
    amount,
  ]);
}

/** Describes how a bill was paid, and what the customer saved. */
export function describeSettlement(bill: BillWithLines): DocumentRow[] {
  const change = calculateChange(bill);
  const cashReceived = isPositive(change) ? calculateCashReceived(bill) : '0';
  return describeNonZeroFigures(
    [
      ...listPaymentFigures(getBillPayments(bill), PAYMENT_LABELS),
      ['Cash received', cashReceived],
      ['Change', change],
      ['Total discount', sumMoney(bill.lines.map(getLineDiscount))],
      ['You saved', calculateSavings(bill.lines)],
    ],
    bill.seller.currency,
  );
}

export function describeRefunds(
  refunds: readonly Payment[],
  currency: string,
): DocumentRow[] {
  return describeNonZeroFigures(
    listPaymentFigures(refunds, REFUND_LABELS),
    currency,
  );
}
