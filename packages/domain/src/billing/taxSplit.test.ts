import {expect, it} from 'vitest';
import {calculateTaxSplit, getChargedTaxPercent} from '.';
import {
  buildBillWithLines,
  buildCustomer,
  buildStore,
} from '../../../../test/support/builders';

function splitTax(overrides) {
  const bill = buildBillWithLines({lines: [{unitPrice: '100'}], ...overrides});
  return calculateTaxSplit(bill.lines, bill);
}

it('splits same-state tax into exact halves', () => {
  expect(splitTax({})).toEqual([
    {
      taxPercent: '18',
      taxableAmount: '84.75',
      taxAmount: '15.25',
      components: [
        {name: 'CGST', percent: '9', amount: '7.625'},
        {name: 'SGST', percent: '9', amount: '7.625'},
      ],
    },
  ]);
});

it.each([
  [
    'a buyer in another state',
    {customer: buildCustomer({stateCode: '29'})},
    ['IGST'],
  ],
  [
    'a GSTIN of another state',
    {customer: buildCustomer({taxId: '27AAPFU0939F1ZV'})},
    ['IGST'],
  ],
  [
    'a union territory',
    {store: buildStore({state: 'chandigarh'})},
    ['CGST', 'UTGST'],
  ],
  [
    'a store outside India',
    {store: buildStore({currency: 'KES', state: 'Nairobi'})},
    [],
  ],
])('names the components for %s', (_title, overrides, expected) => {
  expect(
    splitTax(overrides)[0].components.map(component => component.name),
  ).toEqual(expected);
});

it('groups equal rates, whatever their spelling, in ascending order', () => {
  const rows = splitTax({
    lines: [{taxPercent: '18.00'}, {taxPercent: '5'}, {taxPercent: '18'}],
  });
  expect(rows.map(row => [row.taxPercent, row.taxAmount])).toEqual([
    ['5', '5.62'],
    ['18', '36.00'],
  ]);
});

it.each([
  ['regular', '18'],
  ['composition', '0'],
  ['unregistered', '0'],
])('charges a %s store without a tax ID %s%%', (registration, expected) => {
  expect(getChargedTaxPercent(buildStore({registration}), '18')).toBe(expected);
});
