import pg from 'pg';
import {queryDatabase} from './testDatabase';
import {waitUntil} from './waitUntil';

/** Runs lockStatement in a transaction that stays open until release is called. */
export async function holdLock({databaseUrl}, lockStatement) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; ${lockStatement}`);
  return {
    /** Waits until blockedCount connections wait for a lock, and returns the pid of the one that waits for this lock. */
    waitForBlockedPid: (blockedCount = 1) =>
      waitUntil(async () => {
        const blocked = await queryDatabase(
          databaseUrl,
          `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
          ORDER BY $1 = ANY(pg_blocking_pids(pid)) DESC`,
          [client.processID],
        );
        return blocked.length >= blockedCount && blocked[0].pid;
      }),
    release: () => client.end(),
  };
}
