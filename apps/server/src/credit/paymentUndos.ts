import {isEqualDecimal, type Decimal} from '@counterfoil/domain/money';
import {
  getUndonePaymentId,
  type CustomerEntry,
} from '@counterfoil/domain/schemas';
import {indexById, prepareStatement, type StoreTransaction} from '../database';
import {requireReference, RowError} from '../sync/push/rejections';

interface PaymentState {
  id: string;
  amount: Decimal;
  isUndone: boolean;
}

const selectPayments = prepareStatement<PaymentState>(`
  SELECT id, amount, EXISTS (SELECT FROM customer_entry WHERE store_id = $1 AND payment_id = payment.id) AS is_undone
  FROM customer_entry AS payment
  WHERE store_id = $1 AND id = ANY($2::uuid[]) AND kind = 'payment'`);

/** Returns the last check of each new entry, to call in push order. It accepts one undo per payment. */
export async function loadUndoCheck(
  {db, storeId}: StoreTransaction,
  entries: readonly CustomerEntry[],
): Promise<(entry: CustomerEntry) => void> {
  const paymentIds = entries.flatMap(entry => getUndonePaymentId(entry) ?? []);
  const payments = indexById(
    paymentIds.length > 0
      ? await selectPayments(db, [storeId, paymentIds])
      : [],
  );
  return entry => {
    const {id, kind, amount} = entry;
    if (kind === 'payment') {
      payments.set(id, {id, amount, isUndone: false});
    }
    const paymentId = getUndonePaymentId(entry);
    if (!paymentId) {
      return;
    }
    const payment = requireReference(payments, 'paymentId', paymentId);
    if (payment.isUndone) {
      throw new RowError(
        'PAYMENT_UNDONE',
        `payment ${paymentId} is already undone`,
      );
    }
    if (!isEqualDecimal(amount, payment.amount)) {
      throw new RowError(
        'INVALID_ROW',
        `amount must equal the payment's ${payment.amount}; received ${amount}`,
      );
    }
    payment.isUndone = true;
  };
}
