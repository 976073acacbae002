import {sql} from 'kysely';
import type {Db} from '../database';

interface JobOptions {
  /** The default is 25, with exponential backoff. */
  maxAttempts?: number;
  /** A pending job with the same key is replaced. */
  jobKey?: string;
}

/** Adds a job for any instance to run. When db is a transaction, the job commits with it. */
export async function enqueueJob(
  db: Db,
  name: string,
  payload: object,
  {maxAttempts, jobKey}: JobOptions = {},
): Promise<void> {
  await sql`
    SELECT id FROM graphile_worker.add_job(
      ${name}::text,
      ${JSON.stringify(payload)}::json,
      max_attempts => ${maxAttempts ?? null}::integer,
      job_key => ${jobKey ?? null}::text
    )`.execute(db);
}
