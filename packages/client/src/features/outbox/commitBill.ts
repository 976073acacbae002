import {
  calculateBillTotals,
  createBillParties,
  getBillPayments,
} from '@counterfoil/domain/billing';
import {getLocalDate} from '@counterfoil/domain/dates';
import {isEqualDecimal, sumMoney} from '@counterfoil/domain/money';
import {
  billWithLinesSchema,
  MAX_LINES_PER_BILL,
  type BillInput,
  type BillLine,
  type BillWithLines,
} from '@counterfoil/domain/schemas';
import type {UnknownAction} from '@reduxjs/toolkit';
import {createBillRecord} from '../../replica';
import type {AppThunk, RootState} from '../../store';
import {selectCustomerById} from '../catalog';
import {
  getCounterFields,
  requireStore,
  allocateDocumentNumber,
} from './counterRecords';
import {parseRow, queueRecords, type OutboxTransaction} from './queueRecords';

export type BillLineDraft = Omit<
  BillLine,
  'id' | 'billId' | 'taxAmount' | 'lineTotal'
>;

export interface BillDraft extends Pick<
  BillInput,
  'customerId' | 'paymentMode' | 'payments' | 'cashTendered' | 'placeOfSupply'
> {
  lines: readonly BillLineDraft[];
}

export interface CommitBillOptions {
  /** Runs under the write lock, so a second tap sees the cart that the first one cleared. */
  selectDraft: (state: RootState) => BillDraft | null;
  /** Stored in the same write as the bill. */
  actions?: readonly UnknownAction[];
}

const newBillSchema = billWithLinesSchema
  .refine(
    ({lines}) => lines.length > 0 && lines.length <= MAX_LINES_PER_BILL,
    `lines must have 1 to ${MAX_LINES_PER_BILL} elements`,
  )
  .refine(
    bill =>
      isEqualDecimal(
        sumMoney(getBillPayments(bill).map(payment => payment.amount)),
        bill.grandTotal,
      ),
    'payments must sum to grandTotal',
  );

export function addBill(
  transaction: OutboxTransaction,
  draft: BillDraft,
): BillWithLines {
  const {state, now, createId} = transaction;
  const store = requireStore(transaction);
  const customer = selectCustomerById(state, draft.customerId);
  const parties = createBillParties(store, customer);
  const billId = createId();
  const bill = parseRow(newBillSchema, {
    ...draft,
    ...parties,
    ...getCounterFields(transaction),
    ...calculateBillTotals(
      draft.lines.map(line => ({...line, id: createId(), billId})),
    ),
    id: billId,
    billNo: allocateDocumentNumber(
      transaction,
      'nextBillSeq',
      store.billPrefix,
    ),
    customerId: customer?.id ?? draft.customerId ?? null,
    placeOfSupply: draft.placeOfSupply ?? parties.placeOfSupply,
    businessDate: getLocalDate(now, store.timeZone),
    status: 'completed',
    syncState: 'local',
    smsState: 'none',
  });
  transaction.records.push(createBillRecord(bill, createId));
  return bill;
}

/** Resolves once the bill, its moves and the next sequence number are durable, or to null when there is no draft. */
export function commitBill({
  selectDraft,
  actions,
}: CommitBillOptions): AppThunk<Promise<BillWithLines | null>> {
  return queueRecords(transaction => {
    const draft = selectDraft(transaction.state);
    return draft && addBill(transaction, draft);
  }, actions);
}
