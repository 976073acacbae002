import type {Readable} from 'node:stream';
import type {CsvCell} from '@counterfoil/domain/csv';
import {sql} from 'kysely';
import type {Db} from '../database';
import {
  createZipStream,
  EXPORT_FETCH_SIZE,
  generateCsv,
  type TextChunks,
} from './download';

/** The store's own records. Sessions, the server's bookkeeping and derived summaries are left out. */
const ARCHIVED_TABLES = [
  'store',
  'member',
  'counter',
  'counter_series',
  'tax_rate',
  'item',
  'item_batch',
  'stock_move',
  'customer',
  'bill',
  'bill_line',
  'credit_note',
  'credit_note_line',
  'customer_entry',
  'shift_entry',
  'audit_entry',
  'notice',
  'supplier',
  'purchase',
  'purchase_line',
  'supplier_payment',
  'sms_settings',
  'offer',
  'offer_recipient',
  'gst_filing',
  'gst_filing_item',
  'gst_filing_customer',
  'gst_hsn_correction',
  'gst_void_number',
];
const INTERNAL_COLUMNS = [
  'store_id',
  'changed_at',
  'request_hash',
  'phone_key',
];

interface ArchivedTable {
  name: string;
  columns: string[];
}

async function listArchivedTables(db: Db): Promise<ArchivedTable[]> {
  const {rows} = await sql<ArchivedTable>`
    SELECT table_name AS name,
      json_agg(column_name ORDER BY ordinal_position) FILTER (WHERE column_name <> ALL(${INTERNAL_COLUMNS})) AS columns
    FROM information_schema.columns
    WHERE table_schema = current_schema() AND table_name = ANY(${ARCHIVED_TABLES})
    GROUP BY table_name
    ORDER BY table_name`.execute(db);
  return rows;
}

function generateTableCsv(
  db: Db,
  storeId: string,
  {name, columns}: ArchivedTable,
): TextChunks {
  const cells = sql<
    CsvCell[]
  >`json_build_array(${sql.join(columns.map(column => sql`${sql.id(column)}::text`))})`;
  const rows = db
    .selectFrom(sql.table(name).as('source'))
    .select(cells.as('cells'))
    .where(sql.id(name === 'store' ? 'id' : 'store_id'), '=', storeId)
    .stream(EXPORT_FETCH_SIZE);
  return generateCsv(columns, rows, row => row.cells);
}

/** Streams one CSV file per table, all from one snapshot, so that the files agree with each other. */
export function createStoreArchive(db: Db, storeId: string): Readable {
  return createZipStream(addEntry =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(async snapshot => {
        for (const table of await listArchivedTables(snapshot)) {
          await addEntry(
            `${table.name}.csv`,
            generateTableCsv(snapshot, storeId, table),
          );
        }
      }),
  );
}
