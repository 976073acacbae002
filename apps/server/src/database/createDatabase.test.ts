import {sql} from 'kysely';
import {afterAll, expect, it, vi} from 'vitest';
import {createTestDatabase} from '../../../../test/support/server';
import {createDatabase} from './createDatabase';

const {url, drop} = await createTestDatabase();
const {db, close} = createDatabase(url, 1);
afterAll(() => close().then(drop));

async function explainLookup() {
  const {rows} = await sql`EXPLAIN EXECUTE lookup`.execute(db);
  return JSON.stringify(rows);
}

it('replaces a plan that was cached for a table of one row', async () => {
  vi.useFakeTimers({toFake: ['performance']});
  await sql`
    CREATE TABLE sample (id integer PRIMARY KEY) WITH (autovacuum_enabled = false);
    INSERT INTO sample VALUES (0);
    ANALYZE sample`.execute(db);
  await sql`
    PREPARE lookup AS SELECT FROM sample WHERE id = 1;
    EXECUTE lookup;
    INSERT INTO sample SELECT generate_series(1, 5000)`.execute(db);
  expect(await explainLookup()).toContain('Seq Scan');

  await db.connection().execute(async () => vi.advanceTimersByTime(1000));
  expect(await explainLookup()).toContain('sample_pkey');
});
