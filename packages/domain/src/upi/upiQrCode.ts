import {encode} from 'uqr';
import {isIndianStore} from '../india';
import {isPositive, toMoney, type Decimal} from '../money';
import type {Store} from '../schemas';

const MAX_PAYEE_NAME_LENGTH = 40;
const QUIET_ZONE_MODULES = 4;

export interface QrCode {
  /** The side of the SVG viewBox, in modules, quiet zone included. */
  size: number;
  /** SVG path data of the dark modules. */
  path: string;
}

interface UpiRequest {
  /** A uuid. NPCI requires a reference of at most 35 characters on a code that has an amount. */
  paymentId: string;
  amount: Decimal;
  note?: string;
}

/** Returns null when the store cannot take UPI payments, or there is nothing to pay. */
export function createUpiLink(
  store: Pick<Store, 'name' | 'currency' | 'upiId'>,
  {paymentId, amount, note}: UpiRequest,
): string | null {
  if (!store.upiId || !isIndianStore(store) || !isPositive(amount)) {
    return null;
  }
  const payeeName = [...store.name].slice(0, MAX_PAYEE_NAME_LENGTH).join('');
  // URLSearchParams would write a space as "+", which payment apps show as it is.
  const link = `upi://pay?pa=${store.upiId}&pn=${encodeURIComponent(payeeName)}&am=${toMoney(amount)}&cu=INR&tr=${paymentId.replaceAll('-', '')}`;
  return note ? `${link}&tn=${encodeURIComponent(note)}` : link;
}

export function createQrCode(text: string): QrCode {
  const {size, data} = encode(text, {ecc: 'M', border: QUIET_ZONE_MODULES});
  const path = data
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');
  return {size, path};
}
