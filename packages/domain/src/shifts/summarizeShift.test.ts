import {expect, it} from 'vitest';
import {summarizeShift} from '.';
import {calculateChange} from '../billing';

const bill = {
  status: 'completed',
  paymentMode: 'cash',
  grandTotal: '270.00',
  cashTendered: '500',
};
const openEntry = {kind: 'open', amount: '500'};
const records = {
  shiftEntries: [openEntry],
  bills: [bill],
  creditNotes: [],
  customerEntries: [],
};

it('expects the bill total in the drawer, not the tendered cash', () => {
  const summary = summarizeShift({
    ...records,
    shiftEntries: [openEntry, {kind: 'close', amount: '760'}],
  });
  expect(calculateChange(bill)).toBe('230.00');
  expect(summary).toMatchObject({
    expectedCash: '770.00',
    cashDifference: '-10.00',
  });
});

it.each([
  ['a cancelled bill', {bills: [{...bill, status: 'cancelled'}]}, '500.00'],
  [
    'a split payment',
    {
      bills: [
        {
          ...bill,
          payments: [
            {mode: 'upi', amount: '200'},
            {mode: 'cash', amount: '70'},
          ],
        },
      ],
    },
    '570.00',
  ],
  [
    'a cash refund',
    {creditNotes: [{refunds: [{mode: 'cash', amount: '90'}]}]},
    '680.00',
  ],
  [
    'a cash collection',
    {customerEntries: [{kind: 'payment', paymentMode: 'cash', amount: '30'}]},
    '800.00',
  ],
  [
    'cash in, cash out and an expense',
    {
      shiftEntries: [
        openEntry,
        {kind: 'cashIn', amount: '100'},
        {kind: 'cashOut', amount: '20'},
        {kind: 'expense', amount: '3'},
      ],
    },
    '847.00',
  ],
])('calculates the expected cash after %s', (_title, overrides, expected) => {
  expect(summarizeShift({...records, ...overrides}).expectedCash).toBe(
    expected,
  );
});
