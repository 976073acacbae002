import {expect, it} from 'vitest';
import {spawnServer} from '../test/support/server/startServerProcess';
import {findFreePort} from './findFreePort';

it('names DATABASE_URL in one line when PostgreSQL is unreachable', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort(20_000)}/postgres`;
  const {exitCode, getOutput} = spawnServer({DATABASE_URL}, [
    '--import',
    'tsx',
    'dev/main.ts',
  ]);
  expect(await exitCode).toBe(1);
  expect(getOutput().trim().split('\n')).toEqual([
    expect.stringContaining('DATABASE_URL'),
  ]);
});
