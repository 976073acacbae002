import type {KeyValueStorage} from '@counterfoil/client/platform';
import {createStore, delMany, keys, promisifyRequest} from 'idb-keyval';

const DATABASE_NAME = 'counterfoil';
const OBJECT_STORE_NAME = 'state';

/**
 * idb-keyval's setMany uses the default durability, with which Chrome reports
 * success before the data is on disk. A power cut would then lose a bill.
 */
async function writeEntriesDurably(
  database: IDBDatabase,
  entries: Record<string, string>,
): Promise<void> {
  const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite', {
    durability: 'strict',
  });
  for (const [key, value] of Object.entries(entries)) {
    transaction.objectStore(OBJECT_STORE_NAME).put(value, key);
  }
  await promisifyRequest(transaction);
}

/** Reads the range that spans requestedKeys, because a request for each of thousands of keys delays the start. */
async function readEntries(
  store: IDBObjectStore,
  requestedKeys: string[],
): Promise<Record<string, string | null>> {
  if (requestedKeys.length === 0) {
    return {};
  }
  const sortedKeys = requestedKeys.toSorted();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  const [storedKeys, values] = await Promise.all([
    promisifyRequest(store.getAllKeys(range)),
    promisifyRequest<string[]>(store.getAll(range)),
  ]);
  const valuesByKey = new Map(
    storedKeys.map((key, index) => [key, values[index]]),
  );
  return Object.fromEntries(
    requestedKeys.map(key => [key, valuesByKey.get(key) ?? null]),
  );
}

export function createIndexedDbStorage(): KeyValueStorage {
  const withStore = createStore(DATABASE_NAME, OBJECT_STORE_NAME);
  return {
    getAllKeys: () => keys<string>(withStore),
    getMany: requestedKeys =>
      withStore('readonly', store => readEntries(store, requestedKeys)),
    setMany: entries =>
      withStore('readonly', store =>
        writeEntriesDurably(store.transaction.db, entries),
      ),
    removeMany: removedKeys => delMany(removedKeys, withStore),
  };
}
