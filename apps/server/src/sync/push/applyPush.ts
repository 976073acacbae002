import type {PushResponse, Rejection} from '@counterfoil/domain/schemas';
import {upsertCustomers} from '../../customerRecords/upsertCustomers';
import {getFieldNames, groupBy, type StoreTransaction} from '../../database';
import {upsertItems} from '../../items/upsertItems';
import {flagSerialNumbers} from './flagSerialNumbers';
import {type ParsedPush, type PushedRows} from './parsePush';
import {pushAdjustments} from './pushAdjustments';
import {pushBills} from './pushBills';
import {pushCreditNotes} from './pushCreditNotes';
import {pushCustomerEntries, pushShiftEntries} from './pushEntries';

/** Saves each table after the tables that it refers to. */
async function saveRows(
  transaction: StoreTransaction,
  rows: PushedRows,
): Promise<Rejection[]> {
  const itemRejections = await upsertItems(transaction, rows.items);
  await upsertCustomers(transaction, rows.customers);
  const moves = groupBy(rows.stockMoves, ({adjustmentReason}) =>
    adjustmentReason === 'count' || adjustmentReason === 'expiry'
      ? 'countsAndWriteOffs'
      : 'others',
  );
  const moveRejections = await pushAdjustments(
    transaction,
    moves.get('others'),
  );
  const bills = await pushBills(transaction, rows.bills);
  const noteRejections = await pushCreditNotes(transaction, rows.creditNotes);
  // After the moves that a count or a write-off already includes, so that it needs no correction for them.
  const countRejections = await pushAdjustments(
    transaction,
    moves.get('countsAndWriteOffs'),
  );
  // After the credit notes, so that a unit that was returned and sold again is not flagged.
  await flagSerialNumbers(transaction, bills.newBills);
  return [
    ...itemRejections,
    ...moveRejections,
    ...countRejections,
    ...bills.rejections,
    ...noteRejections,
    ...(await pushCustomerEntries(transaction, rows.customerEntries)),
    ...(await pushShiftEntries(transaction, rows.shiftEntries)),
  ];
}

export async function applyParsedPush(
  transaction: StoreTransaction,
  {rows, rejections}: ParsedPush,
): Promise<PushResponse> {
  const rejected = [...rejections, ...(await saveRows(transaction, rows))];
  const rejectedKeys = new Set(rejected.map(({table, id}) => `${table} ${id}`));
  const acceptedIds = getFieldNames(rows).flatMap(table =>
    rows[table]
      .map(row => row.id)
      .filter(id => !rejectedKeys.has(`${table} ${id}`)),
  );
  return {acceptedIds: [...new Set(acceptedIds)], rejected};
}
