import {shallowEqual} from 'react-redux';
import {
  createMigrate,
  createPersistoid,
  getStoredState,
  type PersistedState,
} from 'redux-persist';
import type {KeyValueStorage} from '../platform';
import {ClientError} from '../services/errors';
import {createStorageAdapter} from './createStorageAdapter';
import {JsonNamespace} from './JsonNamespace';
import type {StorageFormat} from './storageFormat';

/** Resolves once storage holds fields, and rejects if it does not. */
export type DocumentWriter<Fields> = (fields: Fields) => Promise<void>;

export interface OpenedDocument<Fields> {
  storedFields: Partial<Fields>;
  writeFields: DocumentWriter<Fields>;
}

type PersistConfig = Parameters<typeof createPersistoid>[0];

function createWriter<Fields extends object>(
  config: PersistConfig,
  version: number,
): DocumentWriter<Fields> {
  let writtenFields: Fields | null = null;
  let failures: unknown[] = [];
  const persistoid = createPersistoid({
    ...config,
    // flush() resolves after a failed write too; only this handler reports the failure.
    writeFailHandler: error => failures.push(error),
  });
  return async fields => {
    if (shallowEqual(fields, writtenFields)) {
      return;
    }
    writtenFields = null;
    failures = [];
    // A new _persist object makes the persistoid write again when it retries the same fields.
    persistoid.update({...fields, _persist: {version}});
    await persistoid.flush();
    if (failures.length > 0) {
      throw new ClientError(
        'STORAGE_WRITE',
        `Writing the document "${config.key}" failed`,
        {cause: failures[0]},
      );
    }
    writtenFields = fields;
  };
}

/**
 * Reads and migrates a redux-persist document. Its writer exists only after a
 * successful read, so a failed or slow read never leads to a write. persistReducer
 * is not used because it changes the state before storage has confirmed it.
 */
export async function openDocument<Fields extends object>(
  storage: KeyValueStorage,
  key: string,
  {version, migrations}: StorageFormat,
): Promise<OpenedDocument<Fields>> {
  const config = {
    key,
    storage: createStorageAdapter(new JsonNamespace(storage, `${key}/`)),
    serialize: false,
    deserialize: false,
  };
  const storedState = (await getStoredState(config)) as PersistedState;
  if (storedState && storedState._persist.version > version) {
    throw new Error(
      `The document "${key}" has format version ${storedState._persist.version}; this release reads up to ${version}`,
    );
  }
  const {_persist, ...storedFields} = {
    ...(await createMigrate(migrations)(storedState, version)),
  };
  return {storedFields, writeFields: createWriter(config, version)};
}
