import assert from 'node:assert/strict';
import Big from 'big.js';

// The recount uses big.js alone, so that it shares no arithmetic with the code that it checks.

export function sumValues(rows, getValue) {
  const readValue =
    typeof getValue === 'string' ? row => row[getValue] : getValue;
  return rows.reduce((sum, row) => sum.plus(readValue(row)), new Big(0));
}

export function filterRows(rows, fields) {
  return rows.filter(row =>
    Object.entries(fields).every(([name, value]) => row[name] === value),
  );
}

export function getLines(documents, fields) {
  return filterRows(
    documents.flatMap(({lines}) => lines),
    fields,
  );
}

export function sumStockUnits(lines) {
  return sumValues(lines, ({qty, packSize}) =>
    new Big(qty).times(packSize ?? 1),
  );
}

/** Sums what bills took, or credit notes refunded, in one mode. */
export function sumPayments(documents, mode) {
  const payments = documents.flatMap(
    ({refunds, payments: splitPayments, paymentMode, grandTotal}) =>
      refunds ?? splitPayments ?? {mode: paymentMode, amount: grandTotal},
  );
  return sumValues(filterRows(payments, {mode}), 'amount');
}

function normalizeValue(value) {
  if (
    value instanceof Big ||
    (typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value))
  ) {
    return new Big(value).toFixed();
  }
  if (Array.isArray(value)) {
    return value.length > 0 ? value.map(normalizeValue) : undefined;
  }
  if (typeof value !== 'object' || value === null) {
    return value ?? undefined;
  }
  return Object.fromEntries(
    Object.entries(value)
      .map(([name, field]) => [name, normalizeValue(field)])
      .filter(([, field]) => field !== undefined),
  );
}

/** Compares the fields that expected has. Trailing zeros do not count, and null, absent and [] are equal. */
export function assertFields(actual, expected, subject) {
  const comparedFields = Object.keys(expected).map(name => [
    name,
    actual?.[name],
  ]);
  assert.deepEqual(
    {[subject]: normalizeValue(Object.fromEntries(comparedFields))},
    {[subject]: normalizeValue(expected)},
  );
}
