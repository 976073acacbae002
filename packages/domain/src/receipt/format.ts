import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import type {IsoDate} from '../dates';
import {formatMoney, toDecimal, type Decimal} from '../money';

const ASCII_CURRENCY_SYMBOLS: Record<string, string> = {
  '₹': 'Rs ',
  '€': 'EUR ',
  '£': 'GBP ',
};

export function formatDocumentDate(date: IsoDate): string {
  return formatInTimeZone(new Date(date), 'UTC', 'd MMM yyyy');
}

export function formatDocumentTime(instant: string, timeZone: string): string {
  return formatInTimeZone(new Date(instant), timeZone, 'd MMM yyyy, h:mm a');
}

/** Formats an amount for a column, without the currency symbol. */
export function formatFigure(amount: Decimal, currency: string): string {
  return formatMoney(amount, currency, {fixed: true, symbol: ''});
}

export function formatLineQty(line: {qty: Decimal; unit: string}): string {
  return `${toDecimal(line.qty)} ${line.unit}`;
}

/** No printer code page has ₹, and one ₹ more than doubles the segment count of an SMS. */
export function replaceCurrencySymbols(text: string): string {
  return text.replace(
    /([₹€£]) ?/g,
    (match, symbol: string) => ASCII_CURRENCY_SYMBOLS[symbol] ?? match,
  );
}

/** Drops the entries whose condition failed, as in `[isShown && entry]`. */
export function removeEmpty<Entry>(
  entries: (Entry | false | '' | null | undefined)[],
): Entry[] {
  return entries.filter((entry): entry is Entry => Boolean(entry));
}
