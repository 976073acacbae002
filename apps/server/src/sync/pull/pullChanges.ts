import type {PullQuery, PullResponse} from '@counterfoil/domain/schemas';
import {idSchema} from '@counterfoil/domain/validation';
import {MAX as MAX_UUID} from 'uuid';
import {z} from 'zod';
import type {ServerContext} from '../../context';
import {recordInstallationSync} from '../../counters/activity';
import {listCounters} from '../../counters/repository';
import {CHANGED_AT_FORMAT, prepareStatement, type Db} from '../../database';
import {decodeCursor, encodeCursor, requireFound, type Actor} from '../../http';
import {countUnresolvedNotices} from '../../notices/repository';
import {getStoreRow, toStore} from '../../stores/repository';
import {listTaxRates} from '../../taxRates/repository';
import {PAGE_READERS, PULLED_TABLES, type PulledRows} from './changedRows';

const EARLIEST_SINCE = '1970-01-01T00:00:00Z';

const cursorSchema = z.object({
  nextSince: z.iso.datetime(),
  table: z.enum(PULLED_TABLES),
  after: z.object({changedAt: z.iso.datetime(), id: idSchema}).optional(),
});
type PullCursor = z.infer<typeof cursorSchema>;

// A new cluster changes system_identifier, point-in-time recovery the timeline, and pg_restore the OIDs.
const selectClock = prepareStatement<{
  changedAt: string;
  databaseEpoch: string;
}>(`
  SELECT
    to_char(changed_at AT TIME ZONE 'UTC', '${CHANGED_AT_FORMAT}') AS changed_at,
    left(encode(sha256(concat_ws(' ',
      (SELECT system_identifier FROM pg_control_system()),
      left(pg_walfile_name(pg_current_wal_lsn()), 8),
      (SELECT oid FROM pg_database WHERE datname = current_database()),
      tableoid
    )::bytea), 'hex'), 16) AS database_epoch
  FROM store_clock WHERE store_id = $1`);

/** Reads the tables in order from cursor, until one fills its page. */
async function readChangedRows(
  db: Db,
  actor: Actor,
  {since = EARLIEST_SINCE, billsFrom}: PullQuery,
  cursor: PullCursor,
): Promise<PulledRows & {nextCursor: string | null}> {
  const rows: PulledRows = {
    items: [],
    customers: [],
    bills: [],
    billLines: [],
    creditNotes: [],
  };
  for (const table of PULLED_TABLES.slice(
    PULLED_TABLES.indexOf(cursor.table),
  )) {
    const after = (table === cursor.table && cursor.after) || {
      changedAt: since,
      id: MAX_UUID,
    };
    const page = await PAGE_READERS[table]({db, actor, after, billsFrom});
    Object.assign(rows, page.rows);
    if (page.nextPosition) {
      return {
        ...rows,
        nextCursor: encodeCursor({...cursor, table, after: page.nextPosition}),
      };
    }
  }
  return {...rows, nextCursor: null};
}

export async function pullChanges(
  context: ServerContext,
  actor: Actor,
  query: PullQuery,
): Promise<PullResponse> {
  const {db} = context;
  const {installationId, ...member} = actor;
  const {storeId} = actor;
  // The clock is read before the rows, so every change up to nextSince is in this pull.
  const [clockRow] = await selectClock(db, [storeId]);
  const {changedAt, databaseEpoch} = requireFound(clockRow, 'store', storeId);
  const cursor: PullCursor = query.cursor
    ? decodeCursor(query.cursor, cursorSchema)
    : {nextSince: changedAt, table: 'item'};
  await recordInstallationSync(context, actor);

  return {
    // The rows come first, so that every counter and tax rate that they refer to is listed.
    ...(await readChangedRows(db, actor, query, cursor)),
    store: toStore(context, await getStoreRow(db, storeId)),
    member,
    counters: await listCounters(db, storeId),
    taxRates: await listTaxRates(db, storeId),
    noticeCount:
      actor.role === 'owner' ? await countUnresolvedNotices(db, storeId) : 0,
    databaseEpoch,
    nextSince: cursor.nextSince,
    serverTime: context.clock.now().toISOString(),
  };
}
