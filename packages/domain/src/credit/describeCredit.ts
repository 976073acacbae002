import {
  formatMoney,
  getAbsoluteDecimal,
  isNegative,
  negateDecimal,
  type Decimal,
} from '../money';
import {
  describeBuyer,
  describeSeller,
  formatDocumentDate,
  formatDocumentTime,
  formatFigure,
  removeEmpty,
  type DocumentContent,
  type DocumentRow,
} from '../receipt';
import type {Buyer, Seller, SettlementMode} from '../schemas';
import {getEntryNumber, type LedgerEntry} from './ledger';
import {sumStatement, type Statement, type StatementEntry} from './statement';

type Issuer = Seller & {timeZone: string};

export const BROUGHT_FORWARD_LABEL = 'Brought forward';

export const ENTRY_KIND_LABELS: Record<LedgerEntry['kind'], string> = {
  opening: 'Opening balance',
  sale: 'Bill',
  return: 'Return',
  payment: 'Payment',
  refund: 'Paid back',
};

export const SETTLEMENT_MODE_LABELS: Record<SettlementMode, string> = {
  cash: 'Cash',
  card: 'Card',
  upi: 'UPI',
};

function describeBalance(balance: Decimal, currency: string): DocumentRow {
  return isNegative(balance)
    ? {
        label: 'Advance',
        value: formatMoney(negateDecimal(balance), currency, {fixed: true}),
      }
    : {
        label: 'Balance due',
        value: formatMoney(balance, currency, {fixed: true}),
      };
}

function describeEntry(entry: StatementEntry, currency: string): DocumentRow {
  const {kind, amount, paymentMode, note} = entry;
  const date = formatDocumentDate(entry.date);
  const isCredit = isNegative(amount);
  const figure = formatFigure(getAbsoluteDecimal(amount), currency);
  return {
    label: `${ENTRY_KIND_LABELS[kind]} ${getEntryNumber(entry)}`.trim(),
    cells: isCredit ? [date, '', figure] : [date, figure, ''],
    details: [`${date}, ${isCredit ? '-' : '+'}${figure}, balance`],
    notes: removeEmpty([
      removeEmpty([
        paymentMode && SETTLEMENT_MODE_LABELS[paymentMode],
        note,
      ]).join(', '),
    ]),
    value: formatFigure(entry.balance, currency),
  };
}

export function describeStatement(
  statement: Statement,
  customer: Buyer,
  store: Issuer,
): DocumentContent {
  const {currency} = store;
  const {from, to, openingBalance, entries, closingBalance} = statement;
  const {debit, credit} = sumStatement(statement);
  return {
    title: 'Statement of Account',
    issuer: describeSeller(store),
    recipient: describeBuyer(customer, store),
    fields: [
      {label: 'From', value: formatDocumentDate(from)},
      {label: 'To', value: formatDocumentDate(to)},
    ],
    sections: [
      {
        columns: ['Entry', 'Date', 'Debit', 'Credit', 'Balance'],
        rows: [
          {
            label: BROUGHT_FORWARD_LABEL,
            value: formatFigure(openingBalance, currency),
          },
          ...entries.map(entry => describeEntry(entry, currency)),
        ],
      },
      {
        rows: [
          {label: 'Total debit', value: formatFigure(debit, currency)},
          {label: 'Total credit', value: formatFigure(credit, currency)},
          {...describeBalance(closingBalance, currency), isEmphasized: true},
        ],
      },
    ],
    notes: removeEmpty([
      statement.isTruncated &&
        `The latest ${entries.length} entries are listed. Earlier ones are in the balance brought forward.`,
    ]),
  };
}

export function describePaymentReceipt(
  payment: LedgerEntry,
  customer: Buyer,
  store: Issuer,
): DocumentContent {
  const {currency, timeZone} = store;
  const {createdAt, paymentMode, amount, balance, note} = payment;
  const isRefund = payment.kind === 'refund';
  return {
    title: isRefund ? 'Refund Receipt' : 'Payment Receipt',
    issuer: describeSeller(store),
    recipient: describeBuyer(customer, store),
    fields: removeEmpty([
      {label: 'Receipt no', value: getEntryNumber(payment)},
      {label: 'Date', value: formatDocumentTime(createdAt, timeZone)},
      paymentMode && {
        label: 'Paid by',
        value: SETTLEMENT_MODE_LABELS[paymentMode],
      },
    ]),
    sections: [
      {
        rows: removeEmpty([
          {
            label: isRefund ? ENTRY_KIND_LABELS.refund : 'Received',
            value: formatMoney(getAbsoluteDecimal(amount), currency, {
              fixed: true,
            }),
            isEmphasized: true,
          },
          balance && describeBalance(balance, currency),
        ]),
      },
    ],
    notes: removeEmpty([note]),
  };
}
