import * as z from 'zod';
import {getBillPayments, sumPaymentsByMode} from '../billing';
import {getLocalDate} from '../dates';
import {isZero, negateDecimal} from '../money';
import {
  getBalanceChange,
  SETTLEMENT_MODES,
  type Bill,
  type CreditNote,
  type CustomerEntry,
} from '../schemas';
import {
  dateSchema,
  idSchema,
  signedAmountSchema,
  timestampSchema,
} from '../validation';

const RECEIPT_NUMBER_LENGTH = 8;

/** One change of a customer's balance. id is that of its bill, credit note or customer entry. */
export const ledgerEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['opening', 'sale', 'return', 'payment', 'refund']),
  date: dateSchema,
  createdAt: timestampSchema,
  /** Set for a sale and a return, as is documentNo. */
  billId: idSchema.nullish(),
  documentNo: z.string().nullish(),
  /** Set for a payment and a refund, which have a receipt. */
  paymentMode: z.enum(SETTLEMENT_MODES).nullish(),
  note: z.string().nullish(),
  /** True for a payment that the server holds an undo of. */
  isUndone: z.boolean().optional(),
  /** Positive when the customer owes more. */
  amount: signedAmountSchema,
  /** The balance after this entry. Absent when the earlier entries are unknown. */
  balance: signedAmountSchema.optional(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** Returns the bill, credit note or receipt number. A receipt number is the random end of the entry's id. */
export function getEntryNumber({
  id,
  paymentMode,
  documentNo,
}: LedgerEntry): string {
  return paymentMode
    ? `R-${id.slice(-RECEIPT_NUMBER_LENGTH).toUpperCase()}`
    : (documentNo ?? '');
}

export function toLedgerEntry(
  entry: CustomerEntry,
  timeZone: string,
): LedgerEntry {
  const {id, kind, createdAt, note} = entry;
  return {
    id,
    kind,
    createdAt,
    note,
    date: getLocalDate(createdAt, timeZone),
    amount: getBalanceChange(entry),
    ...(kind !== 'opening' && {paymentMode: entry.paymentMode}),
  };
}

interface CustomerRecords {
  bills: readonly Bill[];
  creditNotes: readonly CreditNote[];
  customerEntries: readonly CustomerEntry[];
}

/** The device's counterpart of the server's customer_ledger view. Returns the newest entry first. */
export function listLedgerEntries(
  {bills, creditNotes, customerEntries}: CustomerRecords,
  timeZone: string,
): LedgerEntry[] {
  const sales = bills
    .filter(bill => bill.status === 'completed')
    .map((bill): LedgerEntry => ({
      id: bill.id,
      kind: 'sale',
      date: bill.businessDate,
      createdAt: bill.createdAt,
      billId: bill.id,
      documentNo: bill.billNo,
      amount: sumPaymentsByMode(getBillPayments(bill), 'credit'),
    }));
  const returns = creditNotes.map((note): LedgerEntry => ({
    id: note.id,
    kind: 'return',
    date: note.businessDate,
    createdAt: note.createdAt,
    billId: note.billId,
    documentNo: note.noteNo,
    amount: negateDecimal(sumPaymentsByMode(note.refunds, 'credit')),
  }));
  return [
    ...sales,
    ...returns,
    ...customerEntries.map(entry => toLedgerEntry(entry, timeZone)),
  ]
    .filter(entry => !isZero(entry.amount))
    .sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1));
}
