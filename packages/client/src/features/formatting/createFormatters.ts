import {
  formatMoney,
  getCurrencySymbol,
  toDecimal,
  type Decimal,
  type MoneyFormatOptions,
} from '@counterfoil/domain/money';
import type {Language} from '../../locales';

const CALENDAR_DATE = /^\d{4}-\d{2}(-\d{2})?$/;

/** Accepts a calendar date, which is shown as it is, or an instant, which is shown in the store's time zone. */
type DateFormatter = (dateOrInstant: string) => string;

export interface Formatters {
  currencySymbol: string;
  formatMoney: (amount: Decimal, options?: MoneyFormatOptions) => string;
  formatQty: (qty: Decimal, unit?: string | null) => string;
  formatCount: (count: number) => string;
  /** 7 Jan 2027 */
  formatDate: DateFormatter;
  /** 7 Jan */
  formatShortDate: DateFormatter;
  /** January 2027. It also accepts YYYY-MM. */
  formatMonth: DateFormatter;
  /** 4:05 pm */
  formatTime: DateFormatter;
  /** 7 Jan 2027, 4:05 pm */
  formatDateTime: DateFormatter;
}

const DATE_PARTS = {day: 'numeric', month: 'short', year: 'numeric'} as const;
const TIME_PARTS = {hour: 'numeric', minute: '2-digit'} as const;

export function createFormatters(
  language: Language,
  currency: string,
  timeZone: string,
): Formatters {
  // Constructing a DateTimeFormat is slow, so each is made on first use and kept.
  const createDateFormatter = (
    parts: Intl.DateTimeFormatOptions,
  ): DateFormatter => {
    const formatsByZone: Record<string, Intl.DateTimeFormat> = {};
    return value => {
      const zone = CALENDAR_DATE.test(value) ? 'UTC' : timeZone;
      formatsByZone[zone] ??= new Intl.DateTimeFormat(`${language}-IN`, {
        ...parts,
        timeZone: zone,
      });
      return formatsByZone[zone].format(new Date(value));
    };
  };
  return {
    currencySymbol: getCurrencySymbol(currency).trim(),
    formatMoney: (amount, options) => formatMoney(amount, currency, options),
    formatQty: (qty, unit) =>
      unit ? `${toDecimal(qty)} ${unit}` : toDecimal(qty),
    formatCount: count => formatMoney(String(count), currency, {symbol: ''}),
    formatDate: createDateFormatter(DATE_PARTS),
    formatShortDate: createDateFormatter({day: 'numeric', month: 'short'}),
    formatMonth: createDateFormatter({month: 'long', year: 'numeric'}),
    formatTime: createDateFormatter(TIME_PARTS),
    formatDateTime: createDateFormatter({...DATE_PARTS, ...TIME_PARTS}),
  };
}
