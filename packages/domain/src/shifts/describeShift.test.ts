import {expect, it} from 'vitest';
import {describeShift, summarizeShift} from '.';
import {buildStore} from '../../../../test/support/builders';
import {documentContentSchema} from '../receipt';

const OPEN_ENTRIES = [
  {kind: 'open', amount: '500'},
  {kind: 'expense', amount: '30', note: 'Tea'},
];

function describeEntries(entries, closedAt = null) {
  const summary = summarizeShift({
    shiftEntries: entries,
    bills: [
      {status: 'completed', paymentMode: 'cash', grandTotal: '270'},
      {status: 'completed', paymentMode: 'upi', grandTotal: '1000'},
    ],
    creditNotes: [{refunds: [{mode: 'upi', amount: '100'}]}],
    customerEntries: [{kind: 'payment', paymentMode: 'cash', amount: '60'}],
  });
  const shift = {
    ...summary,
    entries,
    openedAt: '2027-01-07T03:30:00.000Z',
    closedAt,
    cancelledBills: [],
  };
  return documentContentSchema.parse(
    describeShift(shift, buildStore(), 'Front counter'),
  );
}

it('lists sales, each used payment mode, the drawer and its entries', () => {
  const {stamp, sections} = describeEntries(
    [...OPEN_ENTRIES, {kind: 'close', amount: '790'}],
    '2027-01-07T15:30:00.000Z',
  );
  expect(stamp).toBeUndefined();
  expect(
    sections.map(({rows}) => rows.map(row => `${row.label} ${row.value}`)),
  ).toEqual([
    ['Bills 2', 'Billed 1,270.00', 'Returns -100.00', 'Net sales 1,170.00'],
    ['Sales 270.00', 'Dues collected 60.00', 'Net 330.00'],
    ['Sales 1,000.00', 'Refunds -100.00', 'Net 900.00'],
    [
      'Opening cash 500.00',
      'Sales 270.00',
      'Dues collected 60.00',
      'Expenses -30.00',
      'Expected cash 800.00',
      'Counted cash 790.00',
      'Short 10.00',
    ],
    ['Expense -30.00'],
  ]);
});

it('stamps an open shift and ends its drawer at the expected cash', () => {
  const {stamp, sections} = describeEntries(OPEN_ENTRIES);
  expect(stamp).toBe('SHIFT STILL OPEN');
  const drawer = sections.find(({heading}) => heading === 'Cash drawer');
  expect(drawer.rows.at(-1).label).toBe('Expected cash');
});
