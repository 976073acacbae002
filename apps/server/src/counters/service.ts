import {formatCounterLetters} from '@counterfoil/domain/billing';
import type {Counter} from '@counterfoil/domain/schemas';
import {recordAudit} from '../audit/recordAudit';
import type {StoreTransaction} from '../database';
import {requireFound} from '../http';
import {findCounter, listCounters, upsertCounter} from './repository';

async function saveCounter(
  transaction: StoreTransaction,
  counter: Counter,
  oldValues?: Counter,
): Promise<Counter> {
  const {id, name, active} = counter;
  await upsertCounter(transaction.db, transaction.storeId, counter);
  await recordAudit(transaction, [
    {
      entity: 'counter',
      entityId: id,
      entityName: name,
      action: oldValues ? 'update' : 'create',
      oldValues,
      newValues: {name, active},
    },
  ]);
  return counter;
}

export async function getCounter(
  {db, storeId}: StoreTransaction,
  id: string,
): Promise<Counter> {
  return requireFound(await findCounter(db, storeId, id), 'counter', id);
}

/** A retry returns the stored counter and changes nothing. */
export async function createCounter(
  transaction: StoreTransaction,
  {id, name}: Pick<Counter, 'id' | 'name'>,
): Promise<Counter> {
  const counters = await listCounters(transaction.db, transaction.storeId);
  // Counters are never deleted, so their count gives an unused code.
  const code = formatCounterLetters(counters.length);
  return (
    counters.find(counter => counter.id === id) ??
    saveCounter(transaction, {id, name, code, active: true, lastSeenAt: null})
  );
}

export async function updateCounter(
  transaction: StoreTransaction,
  id: string,
  changes: Partial<Counter>,
): Promise<Counter> {
  const stored = await getCounter(transaction, id);
  return saveCounter(transaction, {...stored, ...changes}, stored);
}
