import {getBillPayments, sumPaymentsByMode} from '@counterfoil/domain/billing';
import type {Decimal} from '@counterfoil/domain/money';
import type {BillInput} from '@counterfoil/domain/schemas';

/** Returns the part of grandTotal that was sold on credit. */
export function getCreditAmount(bill: BillInput): Decimal {
  return sumPaymentsByMode(getBillPayments(bill), 'credit');
}
