import {isEqualDecimal} from '@counterfoil/domain/money';

type Fields = Record<string, unknown>;

/** The names of decimal fields. Other text is compared exactly, because code "012" differs from "12". */
const DECIMAL_FIELD =
  /^(mrp|cost|delta|roundOff|reorderLevel|creditLimit|cashTendered|packSize)$|(amount|balance|total|price|percent|qty)$/i;

function isRecord(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

function isEmpty(value: unknown): boolean {
  return (
    value == null ||
    value === '' ||
    (Array.isArray(value) && value.length === 0)
  );
}

function isEqualValue(field: string, left: unknown, right: unknown): boolean {
  if (isEmpty(left) || isEmpty(right)) {
    return isEmpty(left) && isEmpty(right);
  }
  if (isRecord(left) && isRecord(right)) {
    return findChangedFields(left, right).length === 0;
  }
  return (
    left === right ||
    (typeof left === 'string' &&
      typeof right === 'string' &&
      DECIMAL_FIELD.test(field) &&
      isEqualDecimal(left, right))
  );
}

/**
 * Returns those of fields, by default all, that differ in canonical form: "118"
 * equals "118.00", and an absent value equals null, empty text and an empty list.
 */
export function findChangedFields(
  left: object,
  right: object,
  fields: readonly string[] = Object.keys({...left, ...right}),
): string[] {
  return fields.filter(
    field =>
      !isEqualValue(field, (left as Fields)[field], (right as Fields)[field]),
  );
}

export function pickFields(source: object, fields: readonly string[]): Fields {
  return Object.fromEntries(
    fields.map(field => [field, (source as Fields)[field] ?? null]),
  );
}
