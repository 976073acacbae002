import type {Customer} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import {pickFields} from '../audit/compareValues';
import {recordAudit} from '../audit/recordAudit';
import type {StoreTransaction} from '../database';
import {HttpError, requireFound} from '../http';
import {createCustomerEdit} from './createCustomerEdit';
import {changeCustomerFigures} from './figures';
import {mergeDetails} from './mergeDetails';
import {findCustomers} from './repository';
import {upsertCustomers} from './upsertCustomers';

/** Returns the customer with id or, if it was merged, the one that it was merged into. */
export async function getSurvivingCustomer(
  transaction: Pick<StoreTransaction, 'db' | 'storeId'>,
  id: string,
): Promise<Customer> {
  const [row] = await findCustomers(transaction.db, transaction.storeId, [id]);
  const customer = requireFound(row, 'customer', id);
  return customer.mergedIntoId
    ? getSurvivingCustomer(transaction, customer.mergedIntoId)
    : customer;
}

async function markMerged(
  {db, storeId, changedAt}: StoreTransaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await db
    .updateTable('customer')
    .set({
      mergedIntoId: targetId,
      visitCount: 0,
      totalSpent: '0',
      balance: '0',
      lastVisitAt: null,
      changedAt,
    })
    .where('storeId', '=', storeId)
    .where(builder => builder.or({id: sourceId, mergedIntoId: sourceId}))
    .execute();
}

/** Resolves the duplicate phone notices whose two customers are now both targetId. */
async function resolveMergedNotices(
  {db, storeId, actor, now}: StoreTransaction,
  targetId: string,
): Promise<void> {
  await sql`
    UPDATE notice SET resolved_at = ${now}, resolved_by = ${actor.userId}
    WHERE store_id = ${storeId} AND resolved_at IS NULL
      AND ARRAY[details ->> 'customerId', details ->> 'otherCustomerId'] <@ ARRAY(
        SELECT id::text FROM customer
        WHERE store_id = ${storeId} AND (id = ${targetId} OR merged_into_id = ${targetId}))`.execute(
    db,
  );
}

/** Moves a customer's figures and details to another and returns that one. Documents keep their customerId. */
export async function mergeCustomers(
  transaction: StoreTransaction,
  sourceId: string,
  targetId: string,
): Promise<Customer> {
  const source = await getSurvivingCustomer(transaction, sourceId);
  const target = await getSurvivingCustomer(transaction, targetId);
  if (sourceId === targetId) {
    throw new HttpError(
      400,
      'INVALID_REQUEST',
      'intoCustomerId must differ from id',
    );
  }
  if (source.id === target.id) {
    return target;
  }
  const {visitCount, totalSpent, balance, lastVisitAt} = source;
  await markMerged(transaction, source.id, target.id);
  await changeCustomerFigures(transaction, [
    {customerId: target.id, visitCount, totalSpent, balance, lastVisitAt},
  ]);
  const details = await mergeDetails(transaction, source, target);
  const edit = createCustomerEdit(target, details, transaction.now);
  await upsertCustomers(transaction, edit ? [edit] : []);
  await resolveMergedNotices(transaction, target.id);
  // Of these fields, recordAudit keeps those whose values the merge discarded.
  const filledFields = Object.keys(details).filter(field =>
    Reflect.get(source, field),
  );
  await recordAudit(transaction, [
    {
      entity: 'customer',
      entityId: source.id,
      entityName: source.name,
      action: 'merge',
      oldValues: pickFields(source, filledFields),
      newValues: {
        mergedIntoId: target.id,
        name: target.name,
        balance,
        ...pickFields(details, filledFields),
      },
    },
  ]);
  return getSurvivingCustomer(transaction, target.id);
}
