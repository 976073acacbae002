import {
  formatBillNumber,
  getBillPayments,
  parseBillNumber,
  sumPaymentsByMode,
} from '../billing';
import {sumMoney} from '../money';
import type {Bill} from '../schemas';
import type {BillFilter, BillListTotals} from './schemas';

// Shorter numbers are bill sequences, which would also match many phone numbers.
const MIN_PHONE_DIGIT_COUNT = 5;

/** A bill matches when any of the terms does. */
export interface BillSearchTerms {
  billNo: string;
  /** The last part of a bill number, without leading zeros. */
  sequence: string | null;
  /** The text that a number with that sequence must end with. */
  billNoSuffix: string;
  /** Lowercase. */
  namePart: string;
  phoneDigits: string | null;
}

function trimLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '');
}

export function parseBillSearch(search: string): BillSearchTerms {
  const text = search.trim();
  const digits = /^\+?[\d\s-]+$/.test(text)
    ? trimLeadingZeros(text.replace(/\D/g, ''))
    : '';
  const billNo = text.toUpperCase();
  const numberParts = parseBillNumber(billNo);
  return {
    billNo,
    sequence: numberParts ? String(numberParts.sequence) : digits || null,
    billNoSuffix: numberParts ? formatBillNumber(numberParts) : '',
    namePart: text.toLowerCase(),
    phoneDigits: digits.length >= MIN_PHONE_DIGIT_COUNT ? digits : null,
  };
}

export function matchesDocumentNumber(
  documentNo: string,
  {billNo, sequence, billNoSuffix}: BillSearchTerms,
): boolean {
  return (
    documentNo === billNo ||
    (trimLeadingZeros(documentNo.replace(/^.*-/, '')) === sequence &&
      documentNo.endsWith(billNoSuffix))
  );
}

function matchesSearch({billNo, buyer}: Bill, search: string): boolean {
  const terms = parseBillSearch(search);
  const phoneDigits = buyer?.phone?.replace(/\D/g, '') ?? '';
  return (
    matchesDocumentNumber(billNo, terms) ||
    (buyer?.name ?? '').toLowerCase().includes(terms.namePart) ||
    (terms.phoneDigits !== null && phoneDigits.includes(terms.phoneDigits))
  );
}

/** Applies the filter of GET /bills to a bill that a device holds. */
export function matchesBillFilter(bill: Bill, filter: BillFilter): boolean {
  const {from, to, counterId, customerId, status, paymentMode, search} = filter;
  return (
    (!from || bill.businessDate >= from) &&
    (!to || bill.businessDate <= to) &&
    (!counterId || bill.counterId === counterId) &&
    (!customerId || bill.customerId === customerId) &&
    (!status || bill.status === status) &&
    (!paymentMode ||
      getBillPayments(bill).some(({mode}) => mode === paymentMode)) &&
    (!search || matchesSearch(bill, search))
  );
}

/** Adds up the bills that match the filter, as GET /bills does. */
export function calculateBillListTotals(
  bills: readonly Bill[],
  filter: BillFilter,
): BillListTotals {
  const {status = 'completed', paymentMode} = filter;
  const amounts = bills
    .filter(bill => matchesBillFilter(bill, {...filter, status}))
    .map(bill =>
      paymentMode
        ? sumPaymentsByMode(getBillPayments(bill), paymentMode)
        : bill.grandTotal,
    );
  return {billCount: amounts.length, amount: sumMoney(amounts)};
}
