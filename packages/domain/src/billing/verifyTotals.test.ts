import {expect, it} from 'vitest';
import {findBillTotalsMismatch} from '.';
import {buildSale} from '../../../../test/support/builders';

const {bill, lines} = buildSale();

it('accepts equal amounts in another spelling', () => {
  expect(
    findBillTotalsMismatch({...bill, grandTotal: '118'}, lines),
  ).toBeNull();
});

it('names a line whose tax is wrong', () => {
  expect(
    findBillTotalsMismatch(bill, [{...lines[0], taxAmount: '17.99'}]),
  ).toBe('lines.0.taxAmount must be 18.00; received 17.99');
});

it('names a wrong grand total', () => {
  expect(findBillTotalsMismatch({...bill, grandTotal: '119'}, lines)).toBe(
    'grandTotal must be 118.00; received 119',
  );
});

it('names payments that do not cover the bill', () => {
  const payments = [
    {mode: 'cash', amount: '100'},
    {mode: 'upi', amount: '17'},
  ];
  expect(findBillTotalsMismatch({...bill, payments}, lines)).toBe(
    'sum of payments must be 118.00; received 117.00',
  );
});
