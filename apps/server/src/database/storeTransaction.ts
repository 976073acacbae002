import {sql, type RawBuilder} from 'kysely';
import type {ServerContext} from '../context';
import type {Actor} from '../http/access';
import {prepareStatement} from './statements';
import type {Db, StoreRow} from './tables';

/** A to_char format for a UTC time that keeps its microseconds. */
const CHANGED_AT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"';

/** Returns a timestamptz expression as text in CHANGED_AT_FORMAT. */
export function formatChangedAt(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', '${CHANGED_AT_FORMAT}')`;
}

/** Like formatChangedAt, for an expression with parameters. */
export function formatClockValue(
  expression: RawBuilder<unknown>,
): RawBuilder<string> {
  return sql`to_char(${expression} AT TIME ZONE 'UTC', ${CHANGED_AT_FORMAT})`;
}

/** The value that the next write gives to store_clock.changed_at. */
export const NEXT_CHANGED_AT = `GREATEST(clock_timestamp(), changed_at + interval '1 microsecond')`;

/** A job has no member behind it, so it passes only a store id as its actor. */
interface StoreScope {
  storeId: string;
}

export interface StoreTransaction<Writer extends StoreScope = Actor> {
  db: Db;
  actor: Writer;
  storeId: string;
  /** The store as it was when the lock was acquired. */
  store: StoreRow;
  /** The value for the changedAt column of each row that devices must pull again. */
  changedAt: string;
  /** The server's time, as ISO text. */
  now: string;
}

/** A store that was read without its lock or a transaction. Write to it only with prepareConditionalWrite. */
export interface StoreSnapshot extends StoreTransaction {
  /** The store's clock at the time of the read. */
  lastChangedAt: string;
}

/** After this time without a statement, PostgreSQL takes the store's lock from a frozen or unreachable instance. */
const IDLE_TRANSACTION_TIMEOUT = '60s';

// FOR SHARE makes PostgreSQL read the store again if it changed during the wait for the lock.
const lockStore = prepareStatement<StoreRow & {changedAt: string}>(`
  WITH clock AS (
    UPDATE store_clock
    SET changed_at = ${NEXT_CHANGED_AT}
    WHERE store_id = $1
    RETURNING store_id, changed_at,
      set_config('idle_in_transaction_session_timeout', '${IDLE_TRANSACTION_TIMEOUT}', true)
  )
  SELECT store.*, ${formatChangedAt('clock.changed_at')} AS changed_at
  FROM clock JOIN store ON store.id = clock.store_id
  FOR SHARE OF store`);

/**
 * Runs write in a transaction that holds the store's lock, so a store's writes
 * never interleave. After the commit, the store's devices get store:changed.
 */
export async function writeToStore<Result, Writer extends StoreScope>(
  context: ServerContext,
  actor: Writer,
  write: (transaction: StoreTransaction<Writer>) => Promise<Result>,
): Promise<Result> {
  const {storeId} = actor;
  const result = await context.storeWriteQueue.runTask(storeId, () =>
    context.db.transaction().execute(async db => {
      const [row] = await lockStore(db, [storeId]);
      if (!row) {
        throw new Error(`store ${storeId} does not exist`);
      }
      const {changedAt, ...store} = row;
      const now = context.clock.now().toISOString();
      return write({db, actor, storeId, store, changedAt, now});
    }),
  );
  context.changePublisher.publishStoreChange(storeId);
  return result;
}
