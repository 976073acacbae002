import {readdir, readFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {Logger, runMigrations} from 'graphile-worker';
import {Migrator, sql, type Migration} from 'kysely';
import {MIGRATIONS_DIRECTORY} from '../paths';
import type {Database} from './createDatabase';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    migrations[basename(fileName, '.sql')] = {
      async up(db) {
        const text = await readFile(
          join(MIGRATIONS_DIRECTORY, fileName),
          'utf8',
        );
        await sql.raw(text).execute(db);
      },
    };
  }
  return migrations;
}

async function applyMigrations({db, pool}: Database): Promise<void> {
  await runMigrations({pgPool: pool, logger: new Logger(() => () => {})});
  const {error, results} = await new Migrator({
    db: db.withoutPlugins(),
    provider: {getMigrations},
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) {
    const failed = results?.find(result => result.status === 'Error');
    throw new Error(
      `migration ${failed?.migrationName ?? 'set-up'} failed: ${String(error)}`,
      {cause: error},
    );
  }
}

/** Applies the pending files of migrations/ in one transaction. Concurrent callers run one at a time. */
export async function migrateDatabase(database: Database): Promise<void> {
  const lockClient = await database.pool.connect();
  try {
    await lockClient.query(
      "SELECT pg_advisory_lock(hashtext('counterfoil:migrate'))",
    );
    await applyMigrations(database);
  } finally {
    // Destroying the connection releases its lock.
    lockClient.release(true);
  }
}
