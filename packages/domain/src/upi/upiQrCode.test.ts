import {expect, it} from 'vitest';
import {createUpiLink} from './upiQrCode';

const store = {name: 'Ram & Sons', currency: 'INR', upiId: 'ram@okbank'};
const paymentId = '0b0e7c1e-52f4-4d0a-9d55-1c2f3a4b5c6d';

it('encodes the payee, the exact amount and a reference, with spaces as %20', () => {
  expect(
    createUpiLink(store, {paymentId, amount: '105450.5', note: 'INV/A/42'}),
  ).toBe(
    'upi://pay?pa=ram@okbank&pn=Ram%20%26%20Sons&am=105450.50&cu=INR&tr=0b0e7c1e52f44d0a9d551c2f3a4b5c6d&tn=INV%2FA%2F42',
  );
});

it.each([
  ['without a UPI id', {upiId: null}, '118'],
  ['outside India', {currency: 'USD'}, '118'],
  ['when nothing is due', {}, '0.00'],
])('gives no link %s', (_case, overrides, amount) => {
  expect(
    createUpiLink({...store, ...overrides}, {paymentId, amount}),
  ).toBeNull();
});
