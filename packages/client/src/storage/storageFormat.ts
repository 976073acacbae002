import type {MigrationManifest} from 'redux-persist';

export interface StorageFormat {
  version: number;
  /** migrations[n] converts a document from version n − 1. It must keep every outbox entry. */
  migrations: MigrationManifest;
}

export const DEVICE_FORMAT: StorageFormat = {version: 1, migrations: {}};
export const STORE_FORMAT: StorageFormat = {version: 1, migrations: {}};
