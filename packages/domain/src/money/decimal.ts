import Big from 'big.js';

/** A decimal number as text, such as "118.00". State and JSON hold no other form. */
export type Decimal = string;
export type DecimalSource = Decimal | Big;

// big.js rounds a quotient to its constructor's DP, so this one rounds exactly once.
const MoneyBig = Big();
MoneyBig.DP = 2;
MoneyBig.RM = Big.roundHalfUp;

const ZERO = new Big(0);
/** The form that toDecimal returns. */
const CANONICAL_DECIMAL = /^(?!-0$)-?(0|[1-9]\d*)(\.\d*[1-9])?$/;
/** Number also accepts text that is not a decimal, such as "", " 1", "0x10" and "Infinity". */
const PLAIN_DECIMAL = /^-?\d+(?:\.\d+)?$/;
/** Most balances are 0.00, which compareDecimals would have to parse. */
const ZERO_DECIMAL = /^0(?:\.0+)?$/;
/** The sum of two such integers is exact as a number. */
const SMALL_INTEGER = /^-?\d{1,15}$/;

function matchesText(value: DecimalSource, pattern: RegExp): boolean {
  return typeof value === 'string' && pattern.test(value);
}

/** Rounds to 2 decimal places, ties away from zero. */
export function roundMoney(value: DecimalSource): Big {
  return new Big(value).round(2, Big.roundHalfUp);
}

/** Rounds to a whole currency unit, ties away from zero. */
export function roundToUnit(value: DecimalSource): Big {
  return new Big(value).round(0, Big.roundHalfUp);
}

/** Returns dividend / divisor rounded to 2 decimal places, ties away from zero. */
export function divideMoney(
  dividend: DecimalSource,
  divisor: DecimalSource,
): Big {
  return new Big(new MoneyBig(dividend).div(divisor));
}

/** Returns the value with exactly 2 decimal places. */
export function toMoney(value: DecimalSource): Decimal {
  return roundMoney(value).toFixed(2);
}

/** Returns the value without trailing zeros or an exponent. */
export function toDecimal(value: DecimalSource): Decimal {
  return matchesText(value, CANONICAL_DECIMAL)
    ? String(value)
    : new Big(value).toFixed();
}

export function sumDecimals(values: readonly DecimalSource[]): Decimal {
  return values.reduce<Big>((sum, value) => sum.plus(value), ZERO).toFixed();
}

export function sumMoney(values: readonly DecimalSource[]): Decimal {
  return toMoney(sumDecimals(values));
}

export function addDecimals(
  left: DecimalSource,
  right: DecimalSource,
): Decimal {
  return matchesText(left, SMALL_INTEGER) && matchesText(right, SMALL_INTEGER)
    ? String(Number(left) + Number(right))
    : new Big(left).plus(right).toFixed();
}

export function subtractDecimals(
  left: DecimalSource,
  right: DecimalSource,
): Decimal {
  return new Big(left).minus(right).toFixed();
}

export function multiplyDecimals(
  left: DecimalSource,
  right: DecimalSource,
): Decimal {
  return new Big(left).times(right).toFixed();
}

/** Returns the product with exactly 2 decimal places. */
export function multiplyMoney(
  left: DecimalSource,
  right: DecimalSource,
): Decimal {
  return toMoney(new Big(left).times(right));
}

export function getAbsoluteDecimal(value: DecimalSource): Decimal {
  return toDecimal(new Big(value).abs());
}

export function negateDecimal(value: DecimalSource): Decimal {
  return new Big(value).neg().toFixed();
}

/** Returns percent % of value, unrounded. */
export function calculatePercentage(
  value: DecimalSource,
  percent: DecimalSource,
): Big {
  return new Big(value).times(percent).times('0.01');
}

export function compareDecimals(
  left: DecimalSource,
  right: DecimalSource,
): -1 | 0 | 1 {
  if (!matchesText(left, PLAIN_DECIMAL) || !matchesText(right, PLAIN_DECIMAL)) {
    return new Big(left).cmp(right);
  }
  if (left === right) {
    return 0;
  }
  // Rounding to a float never reverses an order, so only decimals with the same float need their digits compared.
  const sign = Math.sign(Number(left) - Number(right)) as -1 | 0 | 1;
  return sign || new Big(left).cmp(right);
}

export function isEqualDecimal(
  left: DecimalSource,
  right: DecimalSource,
): boolean {
  return compareDecimals(left, right) === 0;
}

function getSign(value: DecimalSource): number {
  return matchesText(value, ZERO_DECIMAL)
    ? 0
    : compareDecimals(value, typeof value === 'string' ? '0' : ZERO);
}

export function isPositive(value: DecimalSource): boolean {
  return getSign(value) > 0;
}

export function isNegative(value: DecimalSource): boolean {
  return getSign(value) < 0;
}

export function isZero(value: DecimalSource): boolean {
  return getSign(value) === 0;
}

export function getMinDecimal(
  left: DecimalSource,
  right: DecimalSource,
): Decimal {
  return toDecimal(compareDecimals(left, right) <= 0 ? left : right);
}

export function getMaxDecimal(
  left: DecimalSource,
  right: DecimalSource,
): Decimal {
  return toDecimal(compareDecimals(left, right) >= 0 ? left : right);
}
