import {
  createBillParties,
  findStockMoveMismatch,
} from '@counterfoil/domain/billing';
import {
  billInputSchema,
  type BillWithLines,
  type StockMove,
} from '@counterfoil/domain/schemas';
import type {Arrival, StoreTransaction} from '../../database';
import type {PushedBill} from './parsePush';
import {
  claimReferences,
  describeArrival,
  findKnownCreator,
  type References,
} from './references';
import {rejectOnMismatch, requireSameFields, RowError} from './rejections';

export type StoredBill = Omit<BillWithLines, 'syncState' | 'smsState'>;
export type NewBill = StoredBill & Arrival & {moves: StockMove[]};

const IMMUTABLE_FIELDS = [
  ...Object.keys(
    billInputSchema.omit({status: true, cancelReason: true}).shape,
  ),
  'lines',
];

/** Rejects a known id with different content. What the server fills in is compared only if it was sent. */
export function checkReplayedBill(
  references: References,
  stored: StoredBill,
  pushed: PushedBill,
): void {
  const {seller, buyer, placeOfSupply} = pushed.seller ? pushed : stored;
  const createdBy = findKnownCreator(references, pushed) ?? stored.createdBy;
  // Either copy of a line can lack stockUnit.
  const lines =
    pushed.lines.length > 0
      ? pushed.lines.map((line, index) => ({
          ...line,
          stockUnit: stored.lines[index]?.stockUnit,
        }))
      : stored.lines;
  requireSameFields(
    stored,
    {...pushed, seller, buyer, placeOfSupply, createdBy, lines},
    IMMUTABLE_FIELDS,
  );
}

/** Returns the sale to store. It is completed even if pushed is cancelled, since cancelling is a second step. */
export function checkNewBill(
  transaction: StoreTransaction,
  references: References,
  pushed: PushedBill,
): NewBill {
  if (pushed.lines.length === 0) {
    throw new RowError(
      'INVALID_ROW',
      'a new bill must have at least 1 line in billLines',
    );
  }
  const moves = pushed.moves.filter(move => move.reason === 'sale');
  rejectOnMismatch(
    'MOVES_MISMATCH',
    findStockMoveMismatch(pushed.lines, moves, 'sale'),
  );
  const {seller, customerId} = pushed;
  const parties = seller
    ? {seller}
    : createBillParties(
        transaction.store,
        references.customers.get(customerId ?? ''),
      );
  const lines = pushed.lines.map(line =>
    line.packSize && !line.stockUnit
      ? {...line, stockUnit: references.items.get(line.itemId)?.unit}
      : line,
  );
  const bill: NewBill = Object.assign(
    {...pushed},
    parties,
    describeArrival(transaction, references, pushed),
    {status: 'completed' as const, cancelReason: null, lines, moves},
  );
  claimReferences(references, bill);
  return bill;
}
