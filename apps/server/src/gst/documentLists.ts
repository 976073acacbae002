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
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import {EXPORT_FETCH_SIZE} from '../exports/download';
import {readPage} from '../http/readPage';
import type {ReturnScope} from './parties';
import {COVERING_FILINGS, matchPeriod, type PeriodScope} from './periodScope';
import {DOCUMENT_LINES, selectDocuments} from './sources';

const documentKeySchema = z.object({
  businessDate: dateSchema,
  createdAt: timestampSchema,
  id: idSchema,
});
type DocumentKey = z.infer<typeof documentKeySchema>;

interface DocumentRow extends Omit<SectionDocument, 'rates'> {
  rates: [taxPercent: Decimal, taxableAmount: Decimal, taxAmount: Decimal][];
}

/** Ends a WHERE clause with the keyset condition, the order and the limit. */
function limitToPage(
  lastKey: DocumentKey | undefined,
  limit: number,
): RawBuilder<unknown> {
  const isAfterKey = lastKey
    ? sql`(business_date, created_at, id) > (${lastKey.businessDate}, ${lastKey.createdAt}, ${lastKey.id})`
    : sql`true`;
  return sql`AND ${isAfterKey} ORDER BY business_date, created_at, id LIMIT ${limit}`;
}

async function listSectionDocuments(
  scope: ReturnScope,
  section: DocumentSection,
  lastKey: DocumentKey | undefined,
  limit: number,
): Promise<SectionDocument[]> {
  const earliestDate =
    lastKey && lastKey.businessDate > scope.earliestDate
      ? lastKey.businessDate
      : scope.earliestDate;
  const {rows} = await sql<DocumentRow>`
    SELECT id, is_credit_note, number, business_date, created_at, grand_total,
      buyer_name, buyer_gstin, place_of_supply, is_inter_state, rates
    FROM (${selectDocuments({...scope, earliestDate})}) AS document, LATERAL (
      SELECT json_agg(amounts ORDER BY tax_percent) AS rates
      FROM (
        SELECT tax_percent, ARRAY[trim_scale(tax_percent), sum(taxable_amount), sum(tax_amount)]::text[] AS amounts
        FROM ${DOCUMENT_LINES} WHERE tax_percent > 0 GROUP BY tax_percent
      ) AS rate
    ) AS taxed
    WHERE is_credit_note = ${isCreditNoteSection(section)} AND section = ${section} AND rates IS NOT NULL
      ${limitToPage(lastKey, limit)}`.execute(scope.db);
  return rows.map(({rates, ...fields}) => ({
    ...fields,
    rates: rates.map(([taxPercent, taxableAmount, taxAmount]) => ({
      taxPercent,
      ...createTaxAmounts([
        {isInterState: fields.isInterState, taxableAmount, taxAmount},
      ]),
    })),
  }));
}

export function readSectionPage(
  scope: ReturnScope,
  section: DocumentSection,
  cursor: string | undefined,
): Promise<Page<SectionDocument>> {
  return readPage(cursor, documentKeySchema, (lastKey, limit) =>
    listSectionDocuments(scope, section, lastKey, limit),
  );
}

export async function* generateSectionDocuments(
  scope: ReturnScope,
  section: DocumentSection,
): AsyncGenerator<SectionDocument> {
  let page: SectionDocument[] = [];
  do {
    page = await listSectionDocuments(
      scope,
      section,
      page.at(-1),
      EXPORT_FETCH_SIZE,
    );
    yield* page;
  } while (page.length === EXPORT_FETCH_SIZE);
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
      WHERE ${matchLateDocuments(scope)} ${limitToPage(lastKey, limit)}`.execute(
      scope.db,
    );
    return rows;
  });
}
