import {getBillPayments, sumPaymentsByMode} from '@counterfoil/domain/billing';
import {pickOwnerFields} from '@counterfoil/domain/customers';
import {addDecimals, negateDecimal, sumMoney} from '@counterfoil/domain/money';
import {
  getBalanceChange,
  type Customer,
  type CustomerInput,
  type Item,
} from '@counterfoil/domain/schemas';
import {createTableIndex} from './createTableIndex';
import {getOwnerEditEntryId} from './outboxEntries';
import {addBatchQty, getOutboxIndex} from './outboxIndex';
import {getRow} from './table';
import type {OutboxEntry, ReplicaData} from './types';

type CustomerChange = Partial<
  Pick<Customer, 'visitCount' | 'totalSpent' | 'balance' | 'lastVisitAt'>
>;

export const NEW_CUSTOMER_FIGURES = {
  visitCount: 0,
  totalSpent: '0.00',
  balance: '0.00',
  lastVisitAt: null,
  mergedIntoId: null,
};

/** Maps a customer's id to the ids of the customers that were merged into it. */
const getMergedIdIndex = createTableIndex<Customer, Map<string, Set<string>>>(
  () => new Map(),
  (index, previous, next) => {
    if (previous?.mergedIntoId) {
      index.get(previous.mergedIntoId)?.delete(previous.id);
    }
    if (next?.mergedIntoId) {
      const ids = index.get(next.mergedIntoId) ?? new Set();
      index.set(next.mergedIntoId, ids.add(next.id));
    }
  },
);

/** Returns the pulled item with the outbox's edit and moves applied. */
export function deriveItem(data: ReplicaData, id: string): Item | undefined {
  const pulled = getRow(data.pulledItems, id);
  const entry = getRow(data.outbox, id);
  const item =
    entry?.kind === 'item'
      ? {
          ...entry.row,
          cost: entry.row.cost === undefined ? pulled?.cost : entry.row.cost,
          stockQty: pulled?.stockQty ?? '0',
          batches: pulled?.batches,
        }
      : pulled;
  const change = getOutboxIndex(data.outbox).stockChangesByItemId.get(id);
  if (!item || !change) {
    return item;
  }
  return {
    ...item,
    stockQty: addDecimals(item.stockQty, change.qty),
    batches:
      change.batches.length > 0
        ? change.batches.reduce(addBatchQty, item.batches ?? [])
        : item.batches,
  };
}

function getCustomerChange({kind, row}: OutboxEntry): CustomerChange {
  switch (kind) {
    case 'bill':
      return {
        visitCount: 1,
        totalSpent: row.grandTotal,
        balance: sumPaymentsByMode(getBillPayments(row), 'credit'),
        lastVisitAt: row.createdAt,
      };
    case 'cancellation':
      return {
        visitCount: -1,
        totalSpent: negateDecimal(row.grandTotal),
        balance: negateDecimal(
          sumPaymentsByMode(getBillPayments(row), 'credit'),
        ),
      };
    case 'creditNote':
      return {
        totalSpent: negateDecimal(row.grandTotal),
        balance: negateDecimal(sumPaymentsByMode(row.refunds, 'credit')),
      };
    case 'customerEntry':
      return {balance: getBalanceChange(row)};
    default:
      return {};
  }
}

function applyCustomerChange(
  customer: Customer,
  change: CustomerChange,
): Customer {
  const {visitCount = 0, totalSpent = '0', balance = '0', lastVisitAt} = change;
  return {
    ...customer,
    visitCount: customer.visitCount + visitCount,
    totalSpent: sumMoney([customer.totalSpent, totalSpent]),
    balance: sumMoney([customer.balance, balance]),
    lastVisitAt:
      lastVisitAt && lastVisitAt > (customer.lastVisitAt ?? '')
        ? lastVisitAt
        : customer.lastVisitAt,
  };
}

/** Returns the customer with its queued edits, or undefined when it has none. */
function getEditedCustomer(
  {outbox, pulledCustomers}: ReplicaData,
  id: string,
): CustomerInput | undefined {
  const [edit, ownerEdit] = [id, getOwnerEditEntryId(id)].map(entryId => {
    const entry = getRow(outbox, entryId);
    return entry?.kind === 'customer' ? entry.row : undefined;
  });
  const pulled = getRow(pulledCustomers, id);
  if (!edit) {
    return ownerEdit && pulled && {...pulled, ...pickOwnerFields(ownerEdit)};
  }
  const {keepsOwnerFields, ...row} = edit;
  return keepsOwnerFields
    ? {...row, ...pickOwnerFields(ownerEdit ?? pulled)}
    : row;
}

/** Returns the pulled customer with the outbox's edit, sales, returns and payments applied. */
export function deriveCustomer(
  data: ReplicaData,
  id: string,
): Customer | undefined {
  const pulled = getRow(data.pulledCustomers, id);
  const edited = getEditedCustomer(data, id);
  const {visitCount, totalSpent, balance, lastVisitAt, mergedIntoId} =
    pulled ?? NEW_CUSTOMER_FIGURES;
  const figures = {visitCount, totalSpent, balance, lastVisitAt, mergedIntoId};
  const customer = edited ? {...edited, ...figures} : pulled;
  const {entriesByCustomerId} = getOutboxIndex(data.outbox);
  const mergedIds = getMergedIdIndex(data.pulledCustomers).get(id) ?? [];
  const entries = [id, ...mergedIds].flatMap(
    customerId => entriesByCustomerId.get(customerId) ?? [],
  );
  const cancelledBillIds = new Set(
    entries.filter(({kind}) => kind === 'cancellation').map(({row}) => row.id),
  );
  const changes = entries.map(customerEntry => ({
    ...getCustomerChange(customerEntry),
    ...(cancelledBillIds.has(customerEntry.id) && {lastVisitAt: null}),
  }));
  return customer && changes.reduce(applyCustomerChange, customer);
}
