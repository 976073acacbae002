import {
  createTaxAmounts,
  isCreditNoteSection,
  type DocumentSection,
  type LateDocument,
  type SectionDocument,
} from '@counterfoil/domain/gstReturns';
import type {Decimal} from '@counterfoil/domain/money';
import type {Page} from '@counterfoil/domain/paging';
import {
  dateSchema,
  idSchema,
  timestampSchema,
} from '@counterfoil/domain/validation';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import * as z from 'zod';
import {EXPORT_FETCH_SIZE} from '../exports/download';
import {readPage} from '../http/readPage';
import type {ReturnScope} from './parties';
import {COVERING_FILINGS, matchPeriod, type PeriodScope} from './periodScope';
import {DOCUMENT_LINES, selectDocuments} from './sources';

const KEY_COLUMNS = sql`business_date, created_at, id`;

const documentKeySchema = z.object({
  businessDate: dateSchema,
  createdAt: timestampSchema,
  id: idSchema,
});
type DocumentKey = z.infer<typeof documentKeySchema>;

interface DocumentRow extends Omit<SectionDocument, 'rates'> {
  rates: [taxPercent: Decimal, taxableAmount: Decimal, taxAmount: Decimal][];
}

function matchAfterKey(lastKey?: DocumentKey): RawBuilder<boolean> {
  return lastKey
    ? sql`(${KEY_COLUMNS}) > (${lastKey.businessDate}, ${lastKey.createdAt}, ${lastKey.id})`
    : sql`true`;
}

/** The documents are sorted before the join, so that a page reads only its own lines. */
function selectSectionRows(
  scope: ReturnScope,
  section: DocumentSection,
  lastKey?: DocumentKey,
): SelectQueryBuilder<object, never, DocumentRow> {
  const documentsWithRates = sql`(
    SELECT id, is_credit_note, number, business_date, created_at, grand_total,
      buyer_name, buyer_gstin, place_of_supply, is_inter_state, rates
    FROM (
      SELECT * FROM (${selectDocuments(scope)}) AS document
      WHERE is_credit_note = ${isCreditNoteSection(section)} AND section = ${section} AND ${matchAfterKey(lastKey)}
      ORDER BY ${KEY_COLUMNS}
    ) AS document, LATERAL (
      SELECT json_agg(amounts ORDER BY tax_percent) AS rates
      FROM (
        SELECT tax_percent, ARRAY[trim_scale(tax_percent), sum(taxable_amount), sum(tax_amount)]::text[] AS amounts
        FROM ${DOCUMENT_LINES} WHERE tax_percent > 0 GROUP BY tax_percent
      ) AS rate
    ) AS taxed
    WHERE rates IS NOT NULL)`;
  return scope.db
    .selectFrom(documentsWithRates.as('document'))
    .selectAll()
    .orderBy(KEY_COLUMNS)
    .$castTo<DocumentRow>();
}

function toSectionDocument(row: DocumentRow): SectionDocument {
  const {isInterState} = row;
  return {
    ...row,
    rates: row.rates.map(([taxPercent, taxableAmount, taxAmount]) => ({
      taxPercent,
      ...createTaxAmounts([{isInterState, taxableAmount, taxAmount}]),
    })),
  };
}

export function readSectionPage(
  scope: ReturnScope,
  section: DocumentSection,
  cursor: string | undefined,
): Promise<Page<SectionDocument>> {
  return readPage(cursor, documentKeySchema, async (lastKey, limit) => {
    const query = selectSectionRows(scope, section, lastKey).limit(limit);
    return (await query.execute()).map(toSectionDocument);
  });
}

/** Yields the documents of one buyer, or of one state, together. */
export async function* generateSectionDocuments(
  scope: ReturnScope,
  section: DocumentSection,
): AsyncGenerator<SectionDocument> {
  const rows = selectSectionRows(scope, section)
    .clearOrderBy()
    .orderBy(sql`coalesce(buyer_gstin, place_of_supply), ${KEY_COLUMNS}`)
    .stream(EXPORT_FETCH_SIZE);
  for await (const row of rows) {
    yield toSectionDocument(row);
  }
}

/** Matches what is dated in the period but missed its return, and what is in its return but dated earlier. */
function matchLateDocuments(scope: PeriodScope): RawBuilder<boolean> {
  const {storeId, earliestDate, from, to} = scope;
  return sql`
    store_id = ${storeId} AND business_date BETWEEN ${earliestDate} AND ${to} AND NOT is_cancelled
    AND (business_date >= ${from}) <> (${matchPeriod(scope)})`;
}

export async function countLateDocuments(scope: PeriodScope): Promise<number> {
  const {count} = await scope.db
    .selectFrom(sql`gst_document`.as('document'))
    .select(sql<number>`count(*)`.as('count'))
    .where(matchLateDocuments(scope))
    .executeTakeFirstOrThrow();
  return count;
}

export function readLateDocumentPage(
  scope: PeriodScope,
  cursor: string | undefined,
): Promise<Page<LateDocument>> {
  return readPage(cursor, documentKeySchema, async (lastKey, limit) => {
    const {rows} = await sql<LateDocument>`
      SELECT id, is_credit_note, number, business_date, created_at, received_at, tax_total, grand_total,
        buyer->>'name' AS buyer_name,
        (SELECT period FROM ${COVERING_FILINGS} ORDER BY to_date LIMIT 1) AS filed_period
      FROM gst_document AS document
      WHERE ${matchLateDocuments(scope)} AND ${matchAfterKey(lastKey)}
      ORDER BY ${KEY_COLUMNS} LIMIT ${limit}`.execute(scope.db);
    return rows;
  });
}
