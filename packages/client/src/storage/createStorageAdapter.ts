import type {Storage} from 'redux-persist';
import {decodeFields, encodeChanges, type StoredFields} from './fieldCodecs';
import type {JsonEntries, JsonNamespace} from './JsonNamespace';

/** A redux-persist storage for `serialize: false`. It writes what changed since its last write, in one transaction. */
export function createStorageAdapter(namespace: JsonNamespace): Storage {
  let storedFields: StoredFields = {};
  // A write that reported a failure may still have committed, so the next write also reverses it.
  let rollbackEntries: JsonEntries = new Map();

  async function writeFields(fields: StoredFields): Promise<void> {
    const entries = new Map([
      ...rollbackEntries,
      ...encodeChanges(storedFields, fields),
    ]);
    try {
      await namespace.writeEntries(entries);
    } catch (error) {
      rollbackEntries = new Map([
        ...rollbackEntries,
        ...encodeChanges(fields, storedFields),
      ]);
      throw error;
    }
    storedFields = fields;
    rollbackEntries = new Map();
  }

  return {
    async getItem() {
      const entries = await namespace.readEntries();
      storedFields = decodeFields(entries);
      return entries.size > 0 ? storedFields : undefined;
    },
    // redux-persist mutates the object that it passes, so keep a copy.
    setItem: (_key, fields: StoredFields) => writeFields({...fields}),
    removeItem: () => writeFields({}),
  };
}
