import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import pg from 'pg';

/** Names the migrated template of the current vitest run. Each copy's name starts with the template's. */
export const TEMPLATE_VARIABLE = 'COUNTERFOIL_TEST_TEMPLATE';

export function getDatabaseUrl(databaseName?: string) {
  const url = new URL(
    process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres',
  );
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (databaseName) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}

/** Runs one statement on its own connection and returns the rows. */
export async function queryDatabase(
  url: string,
  text: string,
  values?: unknown[],
) {
  const client = new pg.Client(url);
  await client.connect().catch(error => {
    throw new Error(
      `cannot connect to PostgreSQL (${error.message || error.code}); set DATABASE_URL`,
    );
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function dropDatabase(name: string) {
  await queryDatabase(
    getDatabaseUrl(),
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

/** Copies the run's template. Outside vitest, or with isEmpty, the database is not yet migrated. */
export async function createTestDatabase({isEmpty = false} = {}) {
  const template = process.env[TEMPLATE_VARIABLE];
  const name = `${template ?? 'counterfoil_test'}_${randomBytes(6).toString('hex')}`;
  const source = template && !isEmpty ? template : "template0 ENCODING 'UTF8'";
  await queryDatabase(
    getDatabaseUrl(),
    `CREATE DATABASE ${name} TEMPLATE ${source}`,
  );
  return {name, url: getDatabaseUrl(name), drop: () => dropDatabase(name)};
}
