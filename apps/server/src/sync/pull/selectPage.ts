import type {
  Bill,
  BillLine,
  CreditNote,
  Customer,
  Item,
  PullResponse,
} from '@counterfoil/domain/schemas';
import {STORED_CUSTOMER_COLUMNS} from '../../customerRecords/repository';
import {
  formatChangedAt,
  formatJsonArray,
  formatJsonFields,
  prepareJsonQuery,
  STORE_ID,
  type StoreRow,
} from '../../database';
import {STORED_ITEM_COLUMNS} from '../../items/repository';
import {
  BILL_LINE_COLUMNS,
  STORED_BILL_COLUMNS,
} from '../../sales/billRepository';
import {STORED_CREDIT_NOTE_COLUMNS} from '../../sales/creditNoteRepository';
import {STORE_JSON} from '../../stores/repository';
import {PAGE_SIZES, type Position, type PulledTable} from './positions';

export interface PageRow extends Pick<
  PullResponse,
  'counters' | 'taxRates' | 'noticeCount' | 'databaseEpoch'
> {
  store: StoreRow;
  /** The counter that the installation claimed last. */
  claimedCounterId: string | null;
  /** The store's clock. The page shows every change up to it, and no later one. */
  changedAt: string;
  items: (Item & Position)[];
  customers: (Customer & Position)[];
  bills: (Omit<Bill, 'syncState'> & Position & {lines: BillLine[]})[];
  creditNotes: (Omit<CreditNote, 'lines'> & Position)[];
}

const EXACT_CHANGED_AT = `${formatChangedAt('changed_at')} AS "changedAt"`;
const IS_RECENT = `created_at >= (SELECT coalesce($3::timestamptz, '-infinity'))`;

// A new cluster changes system_identifier, point-in-time recovery the timeline, and pg_restore the OIDs.
const DATABASE_EPOCH = `
  left(encode(sha256(concat_ws(' ',
    (SELECT system_identifier FROM pg_control_system()),
    left(pg_walfile_name(pg_current_wal_lsn()), 8),
    (SELECT oid FROM pg_database WHERE datname = current_database()),
    store_clock.tableoid
  )::bytea), 'hex'), 16)`;

const COUNTERS = formatJsonArray(`
  SELECT id, name, code, active, ${formatJsonFields({lastSeenAt: 'timestamptz'})}
  FROM counter WHERE store_id = ${STORE_ID} ORDER BY length(code), code`);

const CLAIMED_COUNTER_ID = `(
  SELECT counter_id FROM counter_series
  WHERE store_id = ${STORE_ID} AND installation_id = (SELECT $4) ORDER BY claimed_at DESC LIMIT 1)`;

const TAX_RATES = formatJsonArray(`
  SELECT id, label, percent::text FROM tax_rate WHERE store_id = ${STORE_ID} ORDER BY tax_rate.percent, label`);

const BILL_LINES = formatJsonArray(`
  SELECT ${formatJsonFields(BILL_LINE_COLUMNS)}
  FROM bill_line WHERE store_id = bill.store_id AND bill_id = bill.id ORDER BY line_index`);

function formatChangedRows(
  name: PulledTable,
  table: string,
  fields: string,
  condition = 'true',
): string {
  // The subqueries hide the position and the limit, so one cached plan reads the index in order for every page.
  const rows = formatJsonArray(`
    SELECT ${fields}, ${EXACT_CHANGED_AT} FROM ${table}
    WHERE store_id = ${STORE_ID} AND ${condition} AND (changed_at, id) > (
      (SELECT ($2::jsonb #>> '{${name},changedAt}')::timestamptz),
      (SELECT ($2::jsonb #>> '{${name},id}')::uuid))
    ORDER BY changed_at, id LIMIT (SELECT ${PAGE_SIZES[name]})`);
  return `${rows} AS "${name}"`;
}

/**
 * Reads a page of store $1 for installation $4, after the Positions in $2, without documents created before $3.
 * It is one statement, because each of a store's devices pulls after each of its bills.
 */
export const selectPage = prepareJsonQuery<PageRow>(`
  SELECT ${STORE_JSON} AS store, ${EXACT_CHANGED_AT}, ${DATABASE_EPOCH} AS "databaseEpoch",
    ${COUNTERS} AS counters, ${CLAIMED_COUNTER_ID} AS "claimedCounterId", ${TAX_RATES} AS "taxRates",
    (SELECT count(*) FROM notice WHERE store_id = ${STORE_ID} AND resolved_at IS NULL) AS "noticeCount",
    ${formatChangedRows('items', 'item', formatJsonFields(STORED_ITEM_COLUMNS))},
    ${formatChangedRows('customers', 'customer', formatJsonFields(STORED_CUSTOMER_COLUMNS))},
    ${formatChangedRows('bills', 'bill', `${formatJsonFields(STORED_BILL_COLUMNS)}, ${BILL_LINES} AS lines`, IS_RECENT)},
    ${formatChangedRows('creditNotes', 'credit_note', formatJsonFields(STORED_CREDIT_NOTE_COLUMNS), IS_RECENT)}
  FROM store_clock WHERE store_id = $1`);
