import Big from 'big.js';
import type {Decimal} from './decimal';

const CURRENCY_SYMBOLS: Record<string, string> = {
  INR: '₹',
  USD: '$',
  EUR: '€',
  GBP: '£',
};
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const LAKH_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;

export interface MoneyFormatOptions {
  /** Keeps ".00" on a whole amount, for columns and documents. */
  fixed?: boolean;
  /** Replaces the currency symbol: "Rs " for a printer, "" for none. */
  symbol?: string;
}

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency} `;
}

/**
 * Formats an amount for display: ₹1,05,450 or $1,250.50. It never rounds, so a
 * GST half such as 7.625 keeps its third digit. Intl.NumberFormat is not used
 * because Hermes converts its argument to a binary float.
 */
export function formatMoney(
  amount: Decimal,
  currency: string,
  {
    fixed = false,
    symbol = getCurrencySymbol(currency),
  }: MoneyFormatOptions = {},
): string {
  const value = new Big(amount);
  const [integerDigits = '0', fractionDigits = ''] = value
    .abs()
    .toFixed()
    .split('.');
  const boundary = currency === 'INR' ? LAKH_BOUNDARY : THOUSANDS_BOUNDARY;
  const fraction =
    fixed || fractionDigits ? `.${fractionDigits.padEnd(2, '0')}` : '';
  return `${value.lt(0) ? '-' : ''}${symbol}${integerDigits.replace(boundary, ',')}${fraction}`;
}

/** Adds zeros up to 2 decimal places, and never rounds. */
export function padDecimalPlaces(amount: Decimal): string {
  const [integerDigits, fractionDigits = ''] = amount.split('.');
  return `${integerDigits}.${fractionDigits.padEnd(2, '0')}`;
}
