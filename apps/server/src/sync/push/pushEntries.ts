import {
  getBalanceChange,
  isOwnerOnlyEntry,
  type CustomerEntry,
  type PushTable,
  type Rejection,
  type ShiftEntry,
} from '@counterfoil/domain/schemas';
import {recordAudit} from '../../audit/recordAudit';
import {loadUndoCheck} from '../../credit/paymentUndos';
import {changeCustomerFigures} from '../../customerRecords/figures';
import {findCustomers} from '../../customerRecords/repository';
import {
  indexById,
  matchAny,
  prepareBulkInsert,
  type BulkInsert,
  type StoreTransaction,
} from '../../database';
import {ARRIVAL_COLUMNS, COUNTER_RECORD_COLUMNS} from '../../sales/columns';
import {
  claimReferences,
  describeArrival,
  findKnownCreator,
  loadReferences,
  type CounterRecord,
} from './references';
import {
  checkRows,
  requireReference,
  requireSameFields,
  type CheckedRows,
} from './rejections';

interface EntryType {
  pushTable: PushTable;
  table: 'customerEntry' | 'shiftEntry';
  immutableFields: string[];
  insert: BulkInsert;
}

const SHIFT_ENTRY_COLUMNS = {
  ...COUNTER_RECORD_COLUMNS,
  kind: 'text',
  amount: 'numeric',
  note: 'text',
} satisfies Record<keyof ShiftEntry, string>;

const CUSTOMER_ENTRY_COLUMNS = {
  ...SHIFT_ENTRY_COLUMNS,
  customerId: 'uuid',
  paymentMode: 'text',
} satisfies Record<keyof Extract<CustomerEntry, {kind: 'payment'}>, string>;

const SHIFT_ENTRIES: EntryType = {
  pushTable: 'shiftEntries',
  table: 'shiftEntry',
  immutableFields: Object.keys(SHIFT_ENTRY_COLUMNS),
  insert: prepareBulkInsert('shift_entry', {
    ...SHIFT_ENTRY_COLUMNS,
    ...ARRIVAL_COLUMNS,
  }),
};

const CUSTOMER_ENTRIES: EntryType = {
  pushTable: 'customerEntries',
  table: 'customerEntry',
  immutableFields: Object.keys(CUSTOMER_ENTRY_COLUMNS),
  insert: prepareBulkInsert('customer_entry', {
    ...CUSTOMER_ENTRY_COLUMNS,
    ...ARRIVAL_COLUMNS,
    // Not compared in a replay, because a migration set it on refunds that were pushed without it.
    paymentId: 'uuid',
  }),
};

/** Inserts and returns the entries that are new. */
async function pushEntries<Entry extends CounterRecord>(
  transaction: StoreTransaction,
  {pushTable, table, immutableFields, insert}: EntryType,
  entries: Entry[],
  checkNewEntry?: (entry: Entry) => void,
): Promise<CheckedRows<Entry>> {
  if (entries.length === 0) {
    return {results: [], rejections: []};
  }
  const references = await loadReferences(transaction, entries);
  const storedEntries = indexById<CounterRecord>(
    await transaction.db
      .selectFrom(table)
      .selectAll()
      .where('storeId', '=', transaction.storeId)
      .where('id', '=', matchAny(entries.map(entry => entry.id)))
      .execute(),
  );
  const checked = checkRows(pushTable, entries, pushed => {
    const stored = storedEntries.get(pushed.id);
    if (stored) {
      const createdBy =
        findKnownCreator(references, pushed) ?? stored.createdBy;
      requireSameFields(stored, {...pushed, createdBy}, immutableFields);
      return null;
    }
    claimReferences(references, pushed);
    checkNewEntry?.(pushed);
    const entry = {
      ...pushed,
      ...describeArrival(transaction, references, pushed),
    };
    storedEntries.set(entry.id, entry);
    return entry;
  });
  await insert(transaction, checked.results);
  return checked;
}

export async function pushShiftEntries(
  transaction: StoreTransaction,
  entries: ShiftEntry[],
): Promise<Rejection[]> {
  const {rejections} = await pushEntries(transaction, SHIFT_ENTRIES, entries);
  return rejections;
}

async function auditOwnerEntries(
  transaction: StoreTransaction,
  entries: CustomerEntry[],
): Promise<void> {
  const ownerEntries = entries.filter(isOwnerOnlyEntry);
  if (ownerEntries.length === 0) {
    return;
  }
  const customers = indexById(
    await findCustomers(
      transaction.db,
      transaction.storeId,
      ownerEntries.map(entry => entry.customerId),
    ),
  );
  await recordAudit(
    transaction,
    ownerEntries.map(({customerId, amount, note, ...entry}) => ({
      entity: 'customer',
      entityId: customerId,
      entityName: requireReference(customers, 'customerId', customerId).name,
      action: 'adjust',
      newValues:
        entry.kind === 'opening'
          ? {openingBalance: amount, note}
          : {refundAmount: amount, paymentMode: entry.paymentMode, note},
    })),
  );
}

export async function pushCustomerEntries(
  transaction: StoreTransaction,
  entries: CustomerEntry[],
): Promise<Rejection[]> {
  const {results, rejections} = await pushEntries(
    transaction,
    CUSTOMER_ENTRIES,
    entries,
    await loadUndoCheck(transaction, entries),
  );
  await changeCustomerFigures(
    transaction,
    results.map(entry => ({
      customerId: entry.customerId,
      balance: getBalanceChange(entry),
    })),
  );
  await auditOwnerEntries(transaction, results);
  return rejections;
}
