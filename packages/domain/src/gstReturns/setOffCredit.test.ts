import fc from 'fast-check';
import {expect, it} from 'vitest';
import {setOffCredit} from './setOffCredit';

/** Takes [IGST, each half], and returns [IGST, CGST, SGST] by line. */
function calculatePayment(outputTax, inputCredit) {
  const buildTaxes = ([igst, half]) => ({
    igstAmount: String(igst),
    cgstAmount: String(half),
    sgstAmount: String(half),
  });
  return Object.fromEntries(
    setOffCredit(buildTaxes(outputTax), buildTaxes(inputCredit)).map(row => [
      row.line,
      [row.igstAmount, row.cgstAmount, row.sgstAmount].map(amount =>
        Number(amount ?? 0),
      ),
    ]),
  );
}

it('rounds the liability to whole rupees, half up', () => {
  expect(calculatePayment([10.49, 7.5], [0, 0]).cash).toEqual([10, 8, 8]);
});

it('uses up IGST credit before CGST and SGST credit, in equal shares', () => {
  expect(calculatePayment([100, 300], [501, 150])).toMatchObject({
    paidByIgst: [100, 201, 200],
    paidByCgst: [0, 99, 0],
    paidBySgst: [0, 0, 100],
    cash: [0, 0, 0],
    unusedCredit: [0, 51, 50],
  });
});

it('pays IGST from the remaining CGST credit, then from SGST credit', () => {
  expect(calculatePayment([100, 20], [0, 90])).toMatchObject({
    paidByCgst: [70, 20, 0],
    paidBySgst: [30, 0, 20],
    unusedCredit: [0, 0, 40],
  });
});

it('owes nothing when sales returns exceed sales', () => {
  expect(calculatePayment([-5, -9], [0, 4])).toMatchObject({
    cash: [0, 0, 0],
    unusedCredit: [0, 4, 4],
  });
});

it('owes the credit back when purchase returns exceed purchases', () => {
  expect(calculatePayment([0, 10], [0, -25]).cash).toEqual([0, 35, 35]);
});

it('keeps the order of sections 49(5) and 49A and Rule 88A for any amounts', () => {
  const taxes = fc.tuple(fc.nat(60), fc.nat(30));
  fc.assert(
    fc.property(taxes, taxes, (outputTax, inputCredit) => {
      const {paidByIgst, paidByCgst, paidBySgst, cash, unusedCredit} =
        calculatePayment(outputTax, inputCredit);
      const [igst, cgst, sgst] = [0, 1, 2];

      // Rule 88A: IGST credit pays IGST first.
      expect(paidByIgst[igst]).toBe(Math.min(outputTax[0], inputCredit[0]));
      // Section 49A: nothing else pays while IGST credit is left.
      expect(
        unusedCredit[igst] * Math.max(...paidByCgst, ...paidBySgst, ...cash),
      ).toBe(0);
      // Section 49(5)(b) and (c): each pays its own tax before IGST, and CGST credit goes first.
      expect(paidByCgst[igst] * cash[cgst]).toBe(0);
      expect(paidBySgst[igst] * (cash[sgst] + unusedCredit[cgst])).toBe(0);
      // Section 49(5)(e) and (f): CGST and SGST never pay each other.
      expect([paidByCgst[sgst], paidBySgst[cgst]]).toEqual([0, 0]);
    }),
    {seed: 1, numRuns: 2000},
  );
});
