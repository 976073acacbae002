import {expect, it} from 'vitest';
import * as z from 'zod';
import {
  describeValidationError,
  nameSchema,
  qtySchema,
  timestampSchema,
} from '.';

it.each([
  [1.5, '1.5'],
  [' 2 ', '2'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['1.5000', '1.5000'],
])('reads qty %j as %s', (input, expected) => {
  expect(qtySchema.parse(input)).toBe(expected);
});

it.each([
  ['1.2345', 'qty must have at most 3 decimal places; received "1.2345"'],
  ['0', 'qty must be greater than 0; received "0"'],
  ['1,250', 'qty must be a decimal number; received "1,250"'],
  [1e300, 'qty must be a decimal number; received "1e+300"'],
  ['10000001', 'qty must be at most 10000000; received "10000001"'],
])('refuses qty %j', (qty, expected) => {
  expect(
    describeValidationError(z.object({qty: qtySchema}).safeParse({qty}).error),
  ).toBe(expected);
});

it.each([
  ['a\0b', false],
  ['a\uD83D', false],
  ['Cake 🎂', true],
  ['चावल', true],
])('checks that PostgreSQL can store %j', (name, expected) => {
  expect(nameSchema.safeParse(name).success).toBe(expected);
});

it('converts a timestamp to UTC', () => {
  expect(timestampSchema.parse('2027-01-07T10:00:00+05:30')).toBe(
    '2027-01-07T04:30:00.000Z',
  );
});

it.each(['0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', 'yesterday'])(
  'refuses the timestamp %s',
  text => {
    expect(timestampSchema.safeParse(text).success).toBe(false);
  },
);
