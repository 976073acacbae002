import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  applyBillDiscount,
  calculateBillTotals,
  calculateLineAmount,
  calculateLineDiscount,
  calculateSavings,
} from '.';
import {getMinDecimal, roundMoney, sumMoney, toMoney} from '../money';

function buildLine(unitPrice, qty, taxPercent, overrides = {}) {
  return {unitPrice, qty, taxPercent, priceIncludesTax: true, ...overrides};
}

describe('calculateBillTotals', () => {
  it.each([
    [
      '118 including 18%',
      buildLine('118', '1', '18'),
      '100.00',
      '18.00',
      '0.00',
      '118.00',
    ],
    [
      '2 × 100 excluding 18%',
      buildLine('100', '2', '18', {priceIncludesTax: false}),
      '200.00',
      '36.00',
      '0.00',
      '236.00',
    ],
    [
      '24,900 including 28%',
      buildLine('24900', '1', '28'),
      '19453.12',
      '5446.88',
      '0.00',
      '24900.00',
    ],
    [
      '100 including 18%',
      buildLine('100', '1', '18'),
      '84.75',
      '15.25',
      '0.00',
      '100.00',
    ],
    [
      '0.145 kg × 69 at 0%',
      buildLine('69', '0.145', '0'),
      '10.01',
      '0.00',
      '-0.01',
      '10.00',
    ],
    [
      'a total that ends in .50',
      buildLine('10.50', '1', '0'),
      '10.50',
      '0.00',
      '0.50',
      '11.00',
    ],
    [
      '3 × 99.99 including 5%, 10% off',
      buildLine('99.99', '3', '5', {discountPercent: '10'}),
      '257.11',
      '12.86',
      '0.03',
      '270.00',
    ],
    [
      '1,300 including 18%, 100% off',
      buildLine('1300', '1', '18', {discountPercent: '100'}),
      '0.00',
      '0.00',
      '0.00',
      '0.00',
    ],
    [
      'a discount equal to the rounded-up line',
      buildLine('69', '0.145', '0', {discountAmount: '10.01'}),
      '0.00',
      '0.00',
      '0.00',
      '0.00',
    ],
  ])('totals %s', (_title, line, subtotal, taxTotal, roundOff, grandTotal) => {
    expect(calculateBillTotals([line])).toMatchObject({
      subtotal,
      taxTotal,
      roundOff,
      grandTotal,
    });
  });

  it('rounds tax per line, not per bill', () => {
    const line = buildLine('0.10', '1', '5', {priceIncludesTax: false});
    expect(calculateBillTotals([line, line, line]).taxTotal).toBe('0.03');
  });
});

describe('discounts', () => {
  const lines = [buildLine('600', '1', '5'), buildLine('400', '1', '5')];

  it.each([
    [{kind: 'amount', value: '100'}, ['60.00', '40.00']],
    [{kind: 'percent', value: '12.5'}, ['75.00', '50.00']],
    [{kind: 'amount', value: '5000'}, ['600.00', '400.00']],
  ])('spreads %j over the lines', (discount, expected) => {
    expect(
      applyBillDiscount(lines, discount).map(line => line.billDiscountAmount),
    ).toEqual(expected);
  });

  it('reports a line discount together with its share of the bill discount', () => {
    expect(
      calculateLineDiscount(
        buildLine('100', '2', '5', {
          discountPercent: '10',
          billDiscountAmount: '5',
        }),
      ),
    ).toBe('25.00');
  });

  it('measures savings against MRP, or against the undiscounted total without one', () => {
    const totals = calculateBillTotals([
      buildLine('90', '2', '5', {mrp: '100'}),
      buildLine('100', '1', '18', {
        priceIncludesTax: false,
        discountPercent: '10',
      }),
    ]);
    expect(calculateSavings(totals.lines)).toBe('31.80');
  });
});

describe('properties', () => {
  const RUN_OPTIONS = {seed: 20270107, numRuns: 300};
  const generateDecimal = (min, max, places) =>
    fc.integer({min, max}).map(value => (value / 10 ** places).toFixed(places));
  const toScaledInteger = decimal => BigInt(decimal.replace('.', ''));
  const divideHalfUp = (dividend, divisor) =>
    (2n * dividend + divisor) / (2n * divisor);
  const lineFields = {
    unitPrice: generateDecimal(0, 1e9, 2),
    qty: generateDecimal(1, 1e6, 3),
    taxPercent: generateDecimal(0, 10_000, 2),
    priceIncludesTax: fc.boolean(),
  };
  const anyLines = fc.array(
    fc.record({
      ...lineFields,
      discountPercent: fc.option(generateDecimal(0, 10_000, 2)),
    }),
    {minLength: 1, maxLength: 12},
  );

  it('matches integer arithmetic for the tax of any line', () => {
    fc.assert(
      fc.property(fc.record(lineFields), line => {
        const rate = toScaledInteger(line.taxPercent);
        const amount =
          toScaledInteger(line.unitPrice) * toScaledInteger(line.qty);
        const expected = divideHalfUp(
          amount * rate,
          1000n * (10_000n + (line.priceIncludesTax ? rate : 0n)),
        );
        expect(toScaledInteger(calculateBillTotals([line]).taxTotal)).toBe(
          expected,
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('adds lines, tax and round-off up to a whole grand total', () => {
    fc.assert(
      fc.property(anyLines, pricedLines => {
        const {lines, subtotal, taxTotal, roundOff, grandTotal} =
          calculateBillTotals(pricedLines);
        expect(sumMoney([subtotal, taxTotal, roundOff])).toBe(grandTotal);
        expect(sumMoney([...lines.map(line => line.lineTotal), roundOff])).toBe(
          grandTotal,
        );
        expect(sumMoney(lines.map(line => line.taxAmount))).toBe(taxTotal);
        expect(grandTotal).toMatch(/^\d+\.00$/);
        expect(Math.abs(Number(roundOff))).toBeLessThanOrEqual(0.5);
      }),
      RUN_OPTIONS,
    );
  });

  it('allocates a bill discount exactly, with no share above its line', () => {
    fc.assert(
      fc.property(anyLines, generateDecimal(0, 1e9, 2), (lines, value) => {
        const amounts = lines.map(line =>
          roundMoney(calculateLineAmount(line)),
        );
        const shares = applyBillDiscount(lines, {kind: 'amount', value}).map(
          line => line.billDiscountAmount,
        );
        expect(sumMoney(shares)).toBe(
          toMoney(getMinDecimal(value, sumMoney(amounts))),
        );
        expect(
          shares.filter(
            (share, index) => share.startsWith('-') || amounts[index].lt(share),
          ),
        ).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });
});
