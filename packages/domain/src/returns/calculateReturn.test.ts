import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {
  calculateReturn,
  createRefunds,
  getDefaultRefundMode,
  getDefaultRefunds,
} from '.';
import {buildSale} from '../../../../test/support/builders';
import {sumMoney} from '../money';

/** Each step is [lineIndex, qty, other selection fields] and becomes one credit note. */
function returnInSteps({lines}, steps) {
  return steps.reduce(
    (earlierNotes, [lineIndex, qty, fields]) => [
      ...earlierNotes,
      calculateReturn(
        {
          billLines: lines,
          earlierNotes,
          selections: [{billLineId: lines[lineIndex].id, qty, ...fields}],
        },
        randomUUID,
      ),
    ],
    [],
  );
}

it('refunds a line less its share of the bill discount', () => {
  const sale = buildSale({
    lines: [
      {unitPrice: '600', taxPercent: '5', billDiscountAmount: '60'},
      {unitPrice: '400', taxPercent: '5', billDiscountAmount: '40'},
    ],
  });
  expect(returnInSteps(sale, [[1, '1']])).toMatchObject([
    {grandTotal: '360.00', taxTotal: '17.14'},
  ]);
});

it('refunds a discounted line at its stored total', () => {
  const sale = buildSale({
    lines: [{unitPrice: '82.50', discountPercent: '15'}],
  });
  const [note] = returnInSteps(sale, [[0, '1']]);
  expect([sale.lines[0].lineTotal, note.lines[0].lineTotal]).toEqual([
    '70.13',
    '70.13',
  ]);
});

it('refuses a third return of two sold units', () => {
  const sale = buildSale({lines: [{qty: '2'}]});
  expect(() => returnInSteps(sale, Array(3).fill([0, '1']))).toThrow(
    'at most 0; received 1',
  );
});

it('returns stock to the batches that supplied it', () => {
  const sale = buildSale({
    lines: [
      {
        qty: '3',
        batches: [
          {batchNo: 'A', qty: '2'},
          {batchNo: 'B', qty: '1'},
        ],
      },
    ],
  });
  const [, secondNote] = returnInSteps(sale, [
    [0, '1'],
    [0, '2'],
  ]);
  expect(secondNote.lines[0].batches).toEqual([
    {batchNo: 'A', qty: '1'},
    {batchNo: 'B', qty: '1'},
  ]);
});

it('returns stock to the chosen batch first', () => {
  const batches = [
    {batchNo: 'A', qty: '2'},
    {batchNo: 'B', qty: '1'},
  ];
  const sale = buildSale({lines: [{qty: '3', batches}]});
  const [note] = returnInSteps(sale, [[0, '2', {batchNo: 'B'}]]);
  expect(note.lines[0].batches).toEqual([
    {batchNo: 'B', qty: '1'},
    {batchNo: 'A', qty: '1'},
  ]);
});

it('refunds loose units at their share of the pack price, up to exactly the line', () => {
  const sale = buildSale({
    lines: [{qty: '2', unit: 'carton', packSize: '24', unitPrice: '500'}],
  });
  const notes = returnInSteps(sale, [
    [0, '1'],
    [0, '5', {looseUnit: 'pcs'}],
    [0, '19', {looseUnit: 'pcs'}],
  ]);
  expect(notes.map(note => note.lines[0])).toMatchObject([
    {unit: 'carton', packSize: '24', lineTotal: '500.00'},
    {unit: 'pcs', packSize: undefined, lineTotal: '104.17'},
    {unit: 'pcs', packSize: undefined, lineTotal: '395.83'},
  ]);
});

it('refuses a serial number that has already been returned', () => {
  const sale = buildSale({lines: [{qty: '2', serialNumbers: ['A', 'B']}]});
  const step = [0, '1', {serialNumbers: ['A']}];
  expect(() => returnInSteps(sale, [step, step])).toThrow(RangeError);
});

it('refunds the unpaid part to credit before any cash', () => {
  const {bill} = buildSale({
    payments: [
      {mode: 'cash', amount: '88'},
      {mode: 'credit', amount: '30'},
    ],
  });
  expect(getDefaultRefunds(bill, [], '50')).toEqual([
    {mode: 'credit', amount: '30.00'},
    {mode: 'cash', amount: '20.00'},
  ]);
});

it.each([
  ['500', {credit: 100}],
  ['60', {credit: 60, cash: 40}],
  ['0', {cash: 100}],
  ['-20', {cash: 100}],
])(
  'refunds goods from an exchange to credit, up to a balance of %s',
  (balance, expected) => {
    const bill = {
      grandTotal: '100',
      paymentMode: 'cash',
      payments: [{mode: 'cash', amount: '100', exchangeAmount: '100'}],
      creditNotes: [],
    };
    const refunds = createRefunds(
      bill,
      '100',
      getDefaultRefundMode(bill, balance),
      balance,
    );

    expect(
      Object.fromEntries(
        refunds.map(({mode, amount}) => [mode, Number(amount)]),
      ),
    ).toEqual(expected);
  },
);

it('adds partial returns up to exactly the original bill', () => {
  const anyLine = fc.record({
    unitPrice: fc
      .oneof(fc.nat(5), fc.nat(100_000))
      .map(paise => (paise / 100).toFixed(2)),
    qty: fc.integer({min: 1, max: 7}).map(String),
    taxPercent: fc.constantFrom('0', '5', '18', '40', '100'),
    priceIncludesTax: fc.boolean(),
    discountPercent: fc.nat(100).map(String),
  });
  fc.assert(
    fc.property(fc.array(anyLine, {minLength: 1, maxLength: 4}), lines => {
      const sale = buildSale({lines});
      const notes = returnInSteps(
        sale,
        lines.flatMap((line, index) =>
          Array(Number(line.qty)).fill([index, '1']),
        ),
      );
      for (const field of ['subtotal', 'taxTotal', 'grandTotal']) {
        expect(sumMoney(notes.map(note => note[field]))).toBe(sale.bill[field]);
        expect(notes.filter(note => note[field].startsWith('-'))).toEqual([]);
      }
    }),
    {seed: 20270107, numRuns: 300},
  );
});
