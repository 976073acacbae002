import * as z from 'zod';
import {toDecimal, type Decimal} from '../money';

/** Identifies a custom issue (`issue.params.rule`), so that forms can translate it. */
export type ValidationRule =
  | 'decimalFormat'
  | 'maxDecimalPlaces'
  | 'maxValue'
  | 'positive'
  | 'nonNegative'
  | 'invalidCharacter'
  | 'dateRange'
  | 'timeZone'
  | 'billPrefix'
  | 'priceAboveMrp'
  | 'gstin'
  | 'hsn'
  | 'phone'
  | 'upiId'
  | 'dltId'
  | 'smsSender'
  | 'smsTemplate';

export interface RuleViolation {
  message: string;
  params: {rule: ValidationRule; limit?: number};
}

export function describeRule(
  rule: ValidationRule,
  message: string,
  limit?: number,
): RuleViolation {
  return {message, params: {rule, limit}};
}

interface DecimalLimits {
  decimalPlaces: number;
  maxValue: number;
  sign: 'positive' | 'nonNegative' | 'any';
}

const DECIMAL_PATTERN = /^-?(?:\d{1,24}\.?|\d{0,24}\.\d{1,24})$/;
const MAX_QUOTED_LENGTH = 40;

function countDecimalPlaces(text: string): number {
  return /\.(\d*[1-9])/.exec(text)?.[1]?.length ?? 0;
}

function findDecimalViolation(
  text: string,
  {decimalPlaces, maxValue, sign}: DecimalLimits,
): RuleViolation | null {
  if (!DECIMAL_PATTERN.test(text)) {
    return describeRule('decimalFormat', 'must be a decimal number');
  }
  if (countDecimalPlaces(text) > decimalPlaces) {
    return describeRule(
      'maxDecimalPlaces',
      `must have at most ${decimalPlaces} decimal places`,
      decimalPlaces,
    );
  }
  // The float is only compared with the bounds; it is never stored or calculated with.
  const approximateValue = Number(text);
  if (sign === 'positive' && approximateValue <= 0) {
    return describeRule('positive', 'must be greater than 0');
  }
  if (sign === 'nonNegative' && approximateValue < 0) {
    return describeRule('nonNegative', 'must not be negative');
  }
  if (Math.abs(approximateValue) > maxValue) {
    return describeRule('maxValue', `must be at most ${maxValue}`, maxValue);
  }
  return null;
}

/** Accepts a decimal string or a JSON number, and outputs a decimal string. */
export function createDecimalSchema(
  limits: DecimalLimits,
): z.ZodType<Decimal, string | number> {
  return z.codec(z.union([z.string(), z.number()]), z.string(), {
    decode: (input, context) => {
      const text = String(input).trim();
      const violation = findDecimalViolation(text, limits);
      if (violation) {
        const message = `${violation.message}; received ${JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH))}`;
        context.issues.push({
          code: 'custom',
          input,
          message,
          params: violation.params,
        });
        return z.NEVER;
      }
      return /^-?\.|\.$/.test(text) ? toDecimal(text) : text;
    },
    encode: decimal => decimal,
  });
}

export const qtySchema = createDecimalSchema({
  decimalPlaces: 3,
  maxValue: 1e7,
  sign: 'positive',
});
export const stockLevelSchema = createDecimalSchema({
  decimalPlaces: 3,
  maxValue: 1e9,
  sign: 'nonNegative',
});
export const stockDeltaSchema = createDecimalSchema({
  decimalPlaces: 3,
  maxValue: 1e17,
  sign: 'any',
});
export const priceSchema = createDecimalSchema({
  decimalPlaces: 4,
  maxValue: 1e9,
  sign: 'nonNegative',
});
export const amountSchema = createDecimalSchema({
  decimalPlaces: 2,
  maxValue: 1e20,
  sign: 'nonNegative',
});
export const positiveAmountSchema = createDecimalSchema({
  decimalPlaces: 2,
  maxValue: 1e20,
  sign: 'positive',
});
export const signedAmountSchema = createDecimalSchema({
  decimalPlaces: 2,
  maxValue: 1e20,
  sign: 'any',
});
export const percentSchema = createDecimalSchema({
  decimalPlaces: 3,
  maxValue: 100,
  sign: 'nonNegative',
});

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed text of at most maxLength UTF-16 code units. Chain `.min(1)` to require it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      describeRule(
        'invalidCharacter',
        'must not contain NUL or an unpaired surrogate',
      ),
    );
}

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '9999';
}

const YEAR_RULE = describeRule(
  'dateRange',
  'must be in the years 1900 to 9998',
);

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(200).min(1);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());
export const dateSchema = z.iso.date().refine(hasSupportedYear, {...YEAR_RULE});

/** Accepts any ISO 8601 offset, and outputs UTC with milliseconds. */
export const timestampSchema = z.codec(
  z.iso.datetime({offset: true}).refine(hasSupportedYear, {...YEAR_RULE}),
  z.string(),
  {
    decode: text =>
      /\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString(),
    encode: text => text,
  },
);
