import fc from 'fast-check';
import {expect, it} from 'vitest';
import {buildBillWithLines} from '../../../../test/support/builders';
import {calculateSavings, calculateTaxSplit, sumLineTotals} from '../billing';
import {addLineToSummary, EMPTY_LINE_SUMMARY} from './lineSummary';

it('gives the totals, tax split and savings of the lines that it adds up', () => {
  const line = fc.record({
    unitPrice: fc.nat(99_999).map(paise => `${paise}e-2`),
    taxPercent: fc.constantFrom('0', '5', '18', '18.000'),
    priceIncludesTax: fc.boolean(),
    discountPercent: fc.constantFrom(undefined, '12.5'),
  });
  fc.assert(
    fc.property(fc.array(line), lines => {
      const bill = buildBillWithLines({lines});
      const {rateTotals, savings} = bill.lines.reduce(
        addLineToSummary,
        EMPTY_LINE_SUMMARY,
      );

      expect(bill).toMatchObject(sumLineTotals(rateTotals));
      expect(calculateTaxSplit(rateTotals, bill)).toEqual(
        calculateTaxSplit(bill.lines, bill),
      );
      expect(savings).toBe(calculateSavings(bill.lines));
    }),
    {seed: 1},
  );
});
