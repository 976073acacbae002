import fc from 'fast-check';
import {expect, it} from 'vitest';
import {calculateChange, getBillPayments} from '../billing';
import {sumMoney} from '../money';
import {findPaymentError} from './cartErrors';
import {
  calculateSettlement,
  getBillPaymentFields,
  getExchangeRefunds,
  suggestCashAmounts,
} from './settlement';

it('assumes the exact amount when no cash is entered', () => {
  expect(
    calculateSettlement('270', '0', {mode: 'cash', amounts: {}}),
  ).toMatchObject({
    payments: [{mode: 'cash', amount: '270.00'}],
    cashTendered: null,
    change: '0.00',
    shortfall: '0.00',
  });
});

it.each([
  ['cash', {cash: '500'}, {change: '230.00'}],
  ['cash', {cash: '200'}, {shortfall: '70.00'}],
  ['split', {cash: '100', upi: '200'}, {change: '30.00'}],
  ['split', {card: '100'}, {shortfall: '170.00'}],
  ['split', {card: '200', upi: '100'}, {excess: '30.00'}],
  ['split', {cash: '50', upi: '270'}, {excess: '50.00'}],
])('settles 270 paid as %s %j with %j', (mode, amounts, expected) => {
  expect(calculateSettlement('270', '0', {mode, amounts})).toMatchObject({
    change: '0.00',
    shortfall: '0.00',
    excess: '0.00',
    ...expected,
  });
});

it('records the largest part of a split as the payment mode', () => {
  const settlement = calculateSettlement('270', '0', {
    mode: 'split',
    amounts: {cash: '70', upi: '200'},
  });
  expect(getBillPaymentFields(settlement).paymentMode).toBe('upi');
});

it('balances the bill and the credit note for any accepted tender', () => {
  const amount = fc.nat(1000).map(value => `${value}.00`);
  const tender = fc.record({
    mode: fc.constantFrom('cash', 'card', 'credit', 'split'),
    amounts: fc.record(
      {cash: amount, card: amount, upi: amount},
      {requiredKeys: []},
    ),
  });
  fc.assert(
    fc.property(amount, amount, tender, (grandTotal, returnTotal, input) => {
      const settlement = calculateSettlement(grandTotal, returnTotal, input);
      fc.pre(findPaymentError(settlement, {}) === null);
      const bill = {grandTotal, ...getBillPaymentFields(settlement)};
      const refunds = getExchangeRefunds(
        [{mode: 'upi', amount: returnTotal}],
        settlement,
      );

      expect(
        sumMoney(getBillPayments(bill).map(payment => payment.amount)),
      ).toBe(grandTotal);
      expect(sumMoney(refunds.map(refund => refund.amount))).toBe(returnTotal);
      expect(calculateChange(bill)).toBe(settlement.change);
    }),
    {seed: 1, numRuns: 300},
  );
});

it.each([
  ['270', ['300', '500', '1000']],
  ['553', ['560', '600', '1000']],
  ['1000', []],
])('suggests banknote amounts above %s', (cashDue, expected) => {
  expect(suggestCashAmounts(cashDue)).toEqual(expected);
});
