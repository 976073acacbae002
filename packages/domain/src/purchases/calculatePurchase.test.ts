import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  calculatePurchaseReturn,
  calculatePurchaseTotals,
  calculateStockUnitCost,
  createPurchaseLine,
  findPurchaseViolation,
} from '.';
import {addDecimals, sumDecimals, sumMoney} from '../money';

const ITEM = {id: randomUUID(), name: 'Tea 250 g', unit: 'pcs'};

function buildLine(overrides = {}, costIncludesTax = false) {
  return createPurchaseLine(
    {
      id: randomUUID(),
      itemId: ITEM.id,
      qty: '20',
      cost: '50',
      taxPercent: '0',
      ...overrides,
    },
    ITEM,
    costIncludesTax,
  );
}

function buildPurchase(
  lineOverrides,
  {costIncludesTax = false, isTotalRounded = false} = {},
) {
  const lines = lineOverrides.map(overrides => ({
    ...buildLine(overrides, costIncludesTax),
    returnedQty: '0',
    returnedSerialNumbers: [],
    soldSerialNumbers: [],
  }));
  return {
    costIncludesTax,
    isTotalRounded,
    lines,
    returns: [],
    ...calculatePurchaseTotals(lines, isTotalRounded),
  };
}

function calculateReturn(purchase, ...requests) {
  return calculatePurchaseReturn(
    purchase,
    requests.map(request => ({id: randomUUID(), itemId: ITEM.id, ...request})),
    randomUUID,
  );
}

function applyReturn(purchase, request) {
  const purchaseReturn = calculateReturn(purchase, request);
  const sumReturnedQty = line =>
    sumDecimals(
      purchaseReturn.lines
        .filter(({purchaseLineId}) => purchaseLineId === line.id)
        .map(({qty}) => qty),
    );
  return {
    ...purchase,
    returns: [...purchase.returns, purchaseReturn],
    lines: purchase.lines.map(line => ({
      ...line,
      returnedQty: addDecimals(line.returnedQty, sumReturnedQty(line)),
    })),
  };
}

describe('a purchase', () => {
  it('adds tax to the cost and keeps the paise', () => {
    expect(
      buildPurchase([{qty: '3', cost: '33.50', taxPercent: '18'}]),
    ).toMatchObject({
      subtotal: '100.50',
      taxTotal: '18.09',
      roundOff: '0.00',
      total: '118.59',
    });
  });

  it('rounds the total when the supplier did', () => {
    expect(
      buildPurchase([{qty: '3', cost: '33.50', taxPercent: '18'}], {
        isTotalRounded: true,
      }),
    ).toMatchObject({roundOff: '0.41', total: '119.00'});
  });

  it('derives the unit cost of a pack whose cost includes tax', () => {
    const line = buildLine(
      {
        qty: '2',
        cost: '1416',
        taxPercent: '18',
        pack: {unit: 'carton', size: '12'},
      },
      true,
    );
    expect(calculateStockUnitCost(line)).toBe('100');
  });

  it('uses the expiry date as a missing batch number', () => {
    expect(buildLine({expiryDate: '2027-03-01'}).batchNo).toBe('2027-03-01');
  });

  it.each([
    [[{id: 'a', qty: '1', serialNumbers: ['X', 'Y']}], 'at most 1 entries'],
    [[{id: 'a', qty: '2', serialNumbers: ['X', 'X']}], '"X" twice'],
    [
      [
        {id: 'a', qty: '1'},
        {id: 'a', qty: '1'},
      ],
      'line ids must be unique',
    ],
    [[{id: 'a', qty: '0.001', pack: {size: '0.1'}}], 'at least 0.001'],
  ])('refuses the lines %j', (lines, expectedMessage) => {
    expect(findPurchaseViolation(lines)).toContain(expectedMessage);
  });
});

describe('a purchase return', () => {
  it('spreads a qty over the lines of its item', () => {
    const purchase = buildPurchase([
      {qty: '10', cost: '40', batchNo: 'A'},
      {qty: '10', cost: '50', batchNo: 'B'},
    ]);
    expect(calculateReturn(purchase, {qty: '15'})).toMatchObject({
      total: '650.00',
      lines: [
        {batchNo: 'A', qty: '10'},
        {batchNo: 'B', qty: '5'},
      ],
    });
  });

  it('counts every line of one request against what is left', () => {
    expect(() =>
      calculateReturn(buildPurchase([{}]), {qty: '15'}, {qty: '6'}),
    ).toThrow('at most 5; received 6');
  });

  it('returns single pieces from a pack', () => {
    const purchase = buildPurchase([
      {qty: '1', cost: '100', pack: {unit: 'box', size: '12'}},
    ]);
    expect(calculateReturn(purchase, {qty: '1'}).lines).toMatchObject([
      {unit: 'pcs', packSize: null, cost: '8.3333', lineTotal: '8.33'},
    ]);
  });

  it('credits a lower cost but never a higher one', () => {
    const purchase = buildPurchase([{cost: '50'}]);
    expect(calculateReturn(purchase, {qty: '2', cost: '45'}).total).toBe(
      '90.00',
    );
    expect(calculateReturn(purchase, {qty: '2', cost: '60'}).total).toBe(
      '100.00',
    );
  });

  it('refuses a serial number that is not on the purchase', () => {
    const purchase = buildPurchase([{qty: '1', serialNumbers: ['X']}]);
    expect(() =>
      calculateReturn(purchase, {qty: '1', serialNumbers: ['Y']}),
    ).toThrow('at most 0');
  });

  it('adds partial returns up to exactly the purchase', () => {
    const anyLine = fc.record({
      qty: fc.integer({min: 1, max: 7}).map(String),
      cost: fc.nat(1_000_000).map(units => (units / 10_000).toFixed(4)),
      taxPercent: fc.constantFrom('0', '5', '18', '40'),
    });
    const anyOptions = fc.record({
      costIncludesTax: fc.boolean(),
      isTotalRounded: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.array(anyLine, {minLength: 1, maxLength: 3}),
        anyOptions,
        (lines, options) => {
          const unitCount = Number(sumDecimals(lines.map(line => line.qty)));
          const purchase = Array(unitCount)
            .fill({qty: '1'})
            .reduce(applyReturn, buildPurchase(lines, options));
          for (const field of ['subtotal', 'taxTotal', 'total']) {
            expect(
              sumMoney(purchase.returns.map(totals => totals[field])),
            ).toBe(purchase[field]);
          }
        },
      ),
      {seed: 20270107, numRuns: 200},
    );
  });
});
