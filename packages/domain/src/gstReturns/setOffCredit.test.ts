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
