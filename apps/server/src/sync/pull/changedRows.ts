import type {PullResponse} from '@counterfoil/domain/schemas';
import {sql, type SelectQueryBuilder} from 'kysely';
import {CUSTOMER_FIELDS} from '../../customerRecords/repository';
import {CHANGED_AT_FORMAT, type Db, type Tables} from '../../database';
import type {Actor} from '../../http';
import {attachBatches, ITEM_FIELDS} from '../../items/repository';
import {BILL_FIELDS, findBillLines, toBill} from '../../sales/billRepository';
import {
  attachCreditNoteLines,
  CREDIT_NOTE_FIELDS,
} from '../../sales/creditNoteRepository';
import {omitNullFields} from '../omitNullFields';

const CATALOG_PAGE_SIZE = 2500;
const DOCUMENT_PAGE_SIZE = 500;

export const PULLED_TABLES = [
  'item',
  'customer',
  'bill',
  'creditNote',
] as const;
export type PulledTable = (typeof PULLED_TABLES)[number];

export type PulledRows = Pick<
  PullResponse,
  'items' | 'customers' | 'bills' | 'billLines' | 'creditNotes'
>;

/** A position in a table's (changed_at, id) order. */
export interface Position {
  changedAt: string;
  id: string;
}

interface PageRequest {
  db: Db;
  actor: Actor;
  after: Position;
  billsFrom: string | undefined;
}

interface Page<Rows> {
  rows: Rows;
  /** Null when the table has no more changed rows. */
  nextPosition: Position | null;
}

// There is no upper bound: a row that changes during a pull moves to a later page instead of going missing.
async function readPage<Table extends PulledTable, Row extends {id: string}>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  {actor, after}: PageRequest,
  pageSize: number,
): Promise<Page<Row[]>> {
  const found = await query
    .select(
      sql<string>`to_char(changed_at AT TIME ZONE 'UTC', ${CHANGED_AT_FORMAT})`.as(
        'exactChangedAt',
      ),
    )
    .where(
      sql<boolean>`store_id = ${actor.storeId} AND (changed_at, id) > (${after.changedAt}, ${after.id})`,
    )
    .orderBy(sql`changed_at, id`)
    .limit(pageSize)
    .$castTo<Row & {exactChangedAt: string}>()
    .execute();
  const last = found[pageSize - 1];
  return {
    rows: found.map(row => ({...row, exactChangedAt: undefined})),
    nextPosition: last ? {changedAt: last.exactChangedAt, id: last.id} : null,
  };
}

function filterDocuments<Table extends 'bill' | 'creditNote', Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  table: Table,
  {actor, after, billsFrom}: PageRequest,
): SelectQueryBuilder<Tables, Table, Row> {
  if (!billsFrom) {
    return query;
  }
  const filtered = query.where(sql<boolean>`created_at >= ${billsFrom}`);
  // A scan from before billsFrom would read the whole history, so the date index finds where to start.
  return after.changedAt >= billsFrom
    ? filtered
    : filtered.where(sql<boolean>`changed_at >= (
        WITH recent AS MATERIALIZED (
          SELECT changed_at FROM ${sql.table(table)}
          WHERE store_id = ${actor.storeId} AND business_date >= ${billsFrom}::date - 1
        )
        SELECT min(changed_at) FROM recent)`);
}

export const PAGE_READERS: Record<
  PulledTable,
  (request: PageRequest) => Promise<Page<Partial<PulledRows>>>
> = {
  async item(request) {
    const {db, actor} = request;
    const fields = ITEM_FIELDS.filter(
      field => field !== 'cost' || actor.role !== 'biller',
    );
    const page = await readPage(
      db.selectFrom('item').select(fields),
      request,
      CATALOG_PAGE_SIZE,
    );
    const items = page.rows.map(item => omitNullFields(item, ['code']));
    return {
      ...page,
      rows: {items: await attachBatches(db, actor.storeId, items)},
    };
  },

  async customer(request) {
    const page = await readPage(
      request.db.selectFrom('customer').select(CUSTOMER_FIELDS),
      request,
      CATALOG_PAGE_SIZE,
    );
    const customers = page.rows.map(customer =>
      omitNullFields(customer, ['phone', 'lastVisitAt']),
    );
    return {...page, rows: {customers}};
  },

  async bill(request) {
    const {db, actor} = request;
    const query = filterDocuments(
      db.selectFrom('bill').select(BILL_FIELDS),
      'bill',
      request,
    );
    const page = await readPage(query, request, DOCUMENT_PAGE_SIZE);
    const lines = await findBillLines(
      db,
      actor.storeId,
      page.rows.map(bill => bill.id),
    );
    return {
      ...page,
      rows: {
        bills: page.rows.map(toBill),
        billLines: lines.map(line => omitNullFields(line)),
      },
    };
  },

  async creditNote(request) {
    const {db, actor} = request;
    const query = filterDocuments(
      db.selectFrom('creditNote').select(CREDIT_NOTE_FIELDS),
      'creditNote',
      request,
    );
    const page = await readPage(query, request, DOCUMENT_PAGE_SIZE);
    return {
      ...page,
      rows: {
        creditNotes: await attachCreditNoteLines(db, actor.storeId, page.rows),
      },
    };
  },
};
