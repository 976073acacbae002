import {toDecimal, type Decimal} from '../money';
import type {DecimalSeparator} from './schemas';

const MAX_NUMBER_LENGTH = 40;
const RUPEE_MARK = /₹|₨|rs\.?|inr|\/-$/gi;
const OTHER_CURRENCY_MARK = /[$€£¥₱₦৳]|^[A-Z]{3} | [A-Z]{3}$/g;

// Groups have 3 digits or, as in 1,05,450, 2 digits before the last.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(-?)(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?$/,
  ',': /^(-?)(\d*|[1-9]\d{0,2}(?:[. ']\d{2,3})*[. ']\d{3})(?:,(\d*))?$/,
};

/** The value of a cell under each decimal separator, or null where that reading is impossible. */
export type NumberReadings = Record<DecimalSeparator, Decimal | null>;

function parseWithSeparator(
  text: string,
  separator: DecimalSeparator,
): Decimal | null {
  const [, sign, integerPart, fractionDigits] =
    NUMBER_PATTERNS[separator].exec(text) ?? [];
  return integerPart || fractionDigits
    ? toDecimal(
        `${sign}0${integerPart?.replace(/\D/g, '')}.${fractionDigits ?? ''}0`,
      )
    : null;
}

/** Reads a number as people write it: ₹1,05,450.00, Rs. 20/-, 1.234,50, (12) or 12-. */
export function parseNumber(cell: string): NumberReadings {
  if (cell.length > MAX_NUMBER_LENGTH) {
    return {'.': null, ',': null};
  }
  const withoutRupeeMark = cell.replace(RUPEE_MARK, '');
  const text = withoutRupeeMark
    .replace(OTHER_CURRENCY_MARK, '')
    .trim()
    .replace(/^\(([^-]+)\)$|^(.+)-$/, '-$1$2')
    .replace(/^(\(-\)|[-−]) */, '-')
    .replace(/^\+/, '');
  const pointReading = parseWithSeparator(text, '.');
  // In a rupee amount, a comma before three digits is never a decimal separator.
  const isRupeeAmount = withoutRupeeMark !== cell && pointReading !== null;
  return {
    '.': pointReading,
    ',': isRupeeAmount ? null : parseWithSeparator(text, ','),
  };
}

/** Returns the separator that the unambiguous cells agree on, or null when they show both or neither. */
export function inferDecimalSeparator(
  cells: readonly string[],
): DecimalSeparator | null {
  const readings = [...new Set(cells)]
    .filter(cell => /\d[.,]\d/.test(cell))
    .map(parseNumber);
  const hasPoint = readings.some(
    reading => reading['.'] !== null && reading[','] === null,
  );
  const hasComma = readings.some(
    reading => reading[','] !== null && reading['.'] === null,
  );
  if (hasPoint === hasComma) {
    return null;
  }
  return hasPoint ? '.' : ',';
}

/** A spreadsheet shows a long number as 9.78E+12, and saves only those digits. */
export function isScientificNotation(cell: string): boolean {
  return /^\d([.,]\d+e\+?|e\+)\d{1,2}$/i.test(cell);
}
