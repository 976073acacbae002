import {expect, it} from 'vitest';
import {
  buildBillWithLines,
  buildStore,
} from '../../../../test/support/builders';
import {isBuyerAddressMissing} from './parties';

it.each([
  ['a taxable value of 50,000', {}, {}, true],
  ['a taxable value of 49,999.99', {unitPrice: '49999.99'}, {}, false],
  ['untaxed lines', {taxPercent: '0'}, {}, false],
  ['a buyer with an address', {}, {customer: {address: '4 Car Street'}}, false],
  ['a buyer with a GSTIN', {}, {customer: {taxId: '29AAACH7409R1ZX'}}, false],
  ['a store outside India', {}, {store: buildStore({currency: 'USD'})}, false],
])(
  'decides whether the buyer address is missing for %s',
  (_title, line, overrides, expected) => {
    const bill = buildBillWithLines({
      lines: [{unitPrice: '50000', priceIncludesTax: false, ...line}],
      ...overrides,
    });
    expect(isBuyerAddressMissing(bill, bill.lines)).toBe(expected);
  },
);
