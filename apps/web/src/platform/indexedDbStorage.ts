import type {KeyValueStorage} from '@counterfoil/client/platform';
import {
  createStore,
  delMany,
  getMany,
  keys,
  promisifyRequest,
} from 'idb-keyval';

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

export function createIndexedDbStorage(): KeyValueStorage {
  const withStore = createStore(DATABASE_NAME, OBJECT_STORE_NAME);
  return {
    getAllKeys: () => keys<string>(withStore),
    getMany: async requestedKeys => {
      const values = await getMany<string | undefined>(
        requestedKeys,
        withStore,
      );
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries =>
      withStore('readonly', store =>
        writeEntriesDurably(store.transaction.db, entries),
      ),
    removeMany: removedKeys => delMany(removedKeys, withStore),
  };
}
