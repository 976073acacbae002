import {createDatabase} from '../apps/server/src/database';

const DATABASE_NAME = 'counterfoil_dev';
const DEFAULT_SERVER_URL = 'postgres://127.0.0.1:5432/postgres';

/** Creates the development database on the server at DATABASE_URL, unless it exists, and returns its URL. */
export async function createDevDatabase(isReset: boolean): Promise<string> {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_SERVER_URL;
  const {pool, close} = createDatabase(serverUrl, 1);
  try {
    const url = new URL(serverUrl);
    url.pathname = DATABASE_NAME;
    if (isReset) {
      await pool.query(`DROP DATABASE IF EXISTS ${DATABASE_NAME}`);
    }
    const {rowCount} = await pool.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [DATABASE_NAME],
    );
    if (rowCount === 0) {
      await pool.query(
        `CREATE DATABASE ${DATABASE_NAME} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
    return url.href;
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(
      `cannot use PostgreSQL (${message || code}); start it, or set DATABASE_URL to postgres://user:password@host:5432/postgres for a user that may create databases`,
    );
  } finally {
    await close();
  }
}
