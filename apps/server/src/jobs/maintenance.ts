import {subSeconds} from 'date-fns/subSeconds';
import {sql} from 'kysely';
import type {ServerContext} from '../context';

/** A job must finish within this time. After it, its worker counts as dead and the job runs again. */
const JOB_LEASE_SECONDS = 120;

/** Releases the jobs of killed instances, which graphile-worker would hold for 4 hours, and deletes expired rows. */
export async function runMaintenance({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  await sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT DISTINCT locked_by FROM graphile_worker.jobs
      WHERE locked_at < ${subSeconds(now, JOB_LEASE_SECONDS)}
    ))`.execute(db);
  await db
    .deleteFrom('authCode')
    .where('expiresAt', '<', now.toISOString())
    .execute();
  await db
    .deleteFrom('session')
    .where('expiresAt', '<', now.toISOString())
    .execute();
  // rate-limiter-flexible reads the system clock.
  await db.deleteFrom('rateLimit').where('expire', '<', Date.now()).execute();
}
