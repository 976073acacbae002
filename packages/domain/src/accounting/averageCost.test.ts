import fc from 'fast-check';
import {expect, it} from 'vitest';
import {addDaysToDate} from '../dates';
import {subtractDecimals, sumDecimals, toDecimal} from '../money';
import {calculateItemDays} from './averageCost';

/** Each entry is [kind, qty, cost?], on a day of its own. */
function buildMovements(entries, overrides = {}) {
  return entries.map(([kind, qty, cost = null], index) => ({
    date: addDaysToDate('2025-11-01', index),
    kind,
    qty,
    cost,
    salesAmount: '0',
    isStocked: true,
    ...overrides,
  }));
}

function calculateLastDay(entries, {listCost = null, ...overrides} = {}) {
  return calculateItemDays(buildMovements(entries, overrides), listCost).at(-1);
}

it('weights a purchase against the stock that is left', () => {
  // 5 left at 100 and 10 at 200 cost 2,500 for 15, so 3 cost 500.
  expect(
    calculateLastDay([
      ['purchase', '10', '1000'],
      ['sale', '-5'],
      ['purchase', '10', '2000'],
      ['sale', '-3'],
    ]),
  ).toMatchObject({
    stockQty: '12',
    stockValue: '2000.00',
    costOfSales: '1000',
    dayCostOfSales: '500',
  });
});

it("applies a day's purchases before its sales", () => {
  expect(
    calculateLastDay(
      [
        ['sale', '-10'],
        ['opening', '10', '1000'],
        ['purchase', '10', '2000'],
      ],
      {date: '2025-11-01'},
    ),
  ).toMatchObject({stockValue: '1500.00', costOfSales: '1500'});
});

it('leaves no value when the last unit is sold', () => {
  expect(
    calculateLastDay([
      ['purchase', '3', '100'],
      ['sale', '-1'],
      ['sale', '-1'],
      ['sale', '-1'],
    ]),
  ).toMatchObject({stockValue: '0.00', costOfSales: '100'});
});

it('corrects the cost of goods sold from negative stock when their purchase arrives', () => {
  // 2 were sold at the old cost of 10, and turn out to cost 15.
  expect(
    calculateLastDay([
      ['purchase', '1', '10'],
      ['sale', '-3'],
      ['purchase', '10', '150'],
    ]),
  ).toMatchObject({
    stockQty: '8',
    unitCost: '15',
    costOfSales: '40',
    dayCostOfSales: '10',
  });
});

it('takes a purchase return out at what the supplier credits', () => {
  expect(
    calculateLastDay([
      ['purchase', '10', '1000'],
      ['purchase', '10', '2000'],
      ['purchase', '-10', '-2000'],
    ]),
  ).toMatchObject({unitCost: '100', purchaseValue: '1000', costOfSales: '0'});
});

it('keeps the average when a purchase return is worth more than the stock', () => {
  expect(
    calculateLastDay([
      ['purchase', '9', '90'],
      ['purchase', '1', '110'],
      ['sale', '-8'],
      ['purchase', '-1', '-110'],
    ]),
  ).toMatchObject({stockQty: '1', stockValue: '20.00', costOfSales: '70'});
});

it('values a loss at the average, outside the cost of sales', () => {
  expect(
    calculateLastDay([
      ['purchase', '10', '1000'],
      ['adjustment', '-2'],
    ]),
  ).toMatchObject({
    adjustmentValue: '-200',
    costOfSales: '0',
  });
});

it('values opening stock without a cost at the first purchase', () => {
  expect(
    calculateLastDay(
      [
        ['opening', '4'],
        ['purchase', '2', '50'],
      ],
      {listCost: '99'},
    ),
  ).toMatchObject({openingValue: '100', unitCost: '25'});
});

it('costs an item without stock at its list cost', () => {
  expect(
    calculateLastDay([['sale', '-3']], {listCost: '12.5', isStocked: false}),
  ).toMatchObject({
    stockQty: '0',
    soldQty: '3',
    costOfSales: '37.5',
  });
});

it('keeps unitCost null when no cost is known', () => {
  expect(calculateLastDay([['sale', '-3']])).toMatchObject({
    unitCost: null,
    costOfSales: '0',
  });
});

it('accounts for every paisa that enters stock', () => {
  const anyEntry = fc
    .tuple(
      fc.constantFrom('opening', 'purchase', 'adjustment', 'sale'),
      fc.integer({min: -9000, max: 9000}).filter(Boolean),
      fc.nat(500_000),
    )
    .map(([kind, milliQty, paise]) => [
      kind,
      (milliQty / 1000).toFixed(3),
      kind === 'purchase'
        ? ((Math.sign(milliQty) * paise) / 100).toFixed(2)
        : null,
    ]);

  fc.assert(
    fc.property(fc.array(anyEntry, {minLength: 1}), entries => {
      const day = calculateLastDay(entries);
      const inflow = sumDecimals([
        day.openingValue,
        day.purchaseValue,
        day.adjustmentValue,
      ]);

      expect(subtractDecimals(inflow, day.costOfSales)).toBe(
        toDecimal(day.stockValue),
      );
      expect(Number(day.unitCost)).toBeGreaterThanOrEqual(0);
    }),
    {seed: 8},
  );
});
