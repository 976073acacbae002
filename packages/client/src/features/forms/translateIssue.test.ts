import {billPrefixSchema} from '@counterfoil/domain/schemas';
import {emailSchema, qtySchema} from '@counterfoil/domain/validation';
import {expect, it} from 'vitest';
import * as z from 'zod';
import {createI18n} from '../../locales';
import validation from '../../locales/en/validation.json';
import {translateIssue} from './translateIssue';

const t = createI18n({validation}).getFixedT('en', 'validation');

it.each([
  [undefined, 'Fill this in.', qtySchema],
  ['0', 'more than 0', qtySchema],
  ['1.2345', 'at most 3 digits after the point', qtySchema],
  ['asha@', 'name@example.com', emailSchema],
  [
    'SUPERMARKET',
    'because a bill number has at most 16 characters',
    billPrefixSchema,
  ],
  ['abc', 'at most 2 characters', z.string().max(2)],
  [1.5, 'whole number', z.int()],
])('explains the input %s with "%s"', (input, expectedText, schema) => {
  const [issue] = schema.safeParse(input, {reportInput: true}).error.issues;

  expect(translateIssue(issue, t)).toContain(expectedText);
});
