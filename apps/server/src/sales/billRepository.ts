import type {
  Bill,
  BillInput,
  BillLine,
  BillWithLines,
} from '@counterfoil/domain/schemas';
import {
  getFieldNames,
  groupBy,
  matchAny,
  prepareStatement,
  type Db,
  type StoreTransaction,
} from '../database';
import {DOCUMENT_COLUMNS, DOCUMENT_LINE_COLUMNS} from './columns';

export const BILL_COLUMNS = {
  ...DOCUMENT_COLUMNS,
  billNo: 'text',
  status: 'text',
  cancelReason: 'text',
  paymentMode: 'text',
  payments: 'jsonb',
  cashTendered: 'numeric',
  seller: 'jsonb',
  buyer: 'jsonb',
  placeOfSupply: 'text',
} satisfies Record<keyof BillInput, string>;

export const BILL_LINE_COLUMNS = {
  ...DOCUMENT_LINE_COLUMNS,
  billId: 'uuid',
  unitPrice: 'numeric',
  priceIncludesTax: 'boolean',
  mrp: 'numeric',
  discountPercent: 'numeric',
  discountAmount: 'numeric',
  billDiscountAmount: 'numeric',
  warrantyMonths: 'integer',
  stockUnit: 'text',
} satisfies Record<keyof BillLine, string>;

/** The columns to select for toBill. */
export const STORED_BILL_COLUMNS = {
  ...BILL_COLUMNS,
  businessDate: 'date',
  smsState: 'text',
};
export const BILL_FIELDS = getFieldNames(STORED_BILL_COLUMNS);

const updateCancelledBills = prepareStatement(`
  UPDATE bill SET status = 'cancelled', cancel_reason = $3::jsonb ->> id::text, cancelled_at = $4, changed_at = $4
  WHERE store_id = $1 AND id = ANY($2::uuid[])`);

export async function markBillsCancelled(
  {db, storeId, changedAt}: StoreTransaction,
  bills: readonly Pick<Bill, 'id' | 'cancelReason'>[],
): Promise<void> {
  const reasonsById = Object.fromEntries(
    bills.map(bill => [bill.id, bill.cancelReason]),
  );
  await updateCancelledBills(db, [
    storeId,
    Object.keys(reasonsById),
    reasonsById,
    changedAt,
  ]);
}

export function toBill(row: Omit<Bill, 'syncState'>): Bill {
  return {...row, syncState: 'synced'};
}

/** Returns the lines of each bill in line order. */
async function findBillLines(
  db: Db,
  storeId: string,
  billIds: readonly string[],
): Promise<BillLine[]> {
  return db
    .selectFrom('billLine')
    .select(getFieldNames(BILL_LINE_COLUMNS))
    .where('storeId', '=', storeId)
    .where('billId', '=', matchAny(billIds))
    .orderBy('billId')
    .orderBy('lineIndex')
    .execute();
}

export async function findBillsWithLines(
  db: Db,
  storeId: string,
  ids: readonly string[],
): Promise<BillWithLines[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('bill')
    .select(BILL_FIELDS)
    .where('storeId', '=', storeId)
    .where('id', '=', matchAny(ids))
    .execute();
  const linesByBillId = groupBy(
    await findBillLines(db, storeId, ids),
    line => line.billId,
  );
  return rows.map(row => ({
    ...toBill(row),
    lines: linesByBillId.get(row.id) ?? [],
  }));
}
