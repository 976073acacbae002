import {getSellerStateCode} from '@counterfoil/domain/billing';
import {
  addDaysToDate,
  type DateRange,
  type IsoDate,
} from '@counterfoil/domain/dates';
import {
  getPeriodRange,
  type ReturnPeriod,
} from '@counterfoil/domain/gstReturns';
import {
  getGstinStateCode,
  isIndianStore,
  isValidGstin,
} from '@counterfoil/domain/india';
import {sql, type RawBuilder} from 'kysely';
import {formatClockValue, type Db, type StoreRow} from '../database';
import {HttpError} from '../http';
import {getStoreRow} from '../stores/repository';
import type {FilingRow} from './tables';

/** Decides which documents a period's return holds. */
export interface PeriodScope extends DateRange {
  db: Db;
  storeId: string;
  store: StoreRow;
  period: ReturnPeriod;
  gstin: string | null;
  /** The first filing that locked the period's last day. */
  filing: FilingRow | undefined;
  /** No document of the return is dated before this. */
  earliestDate: IsoDate;
}

/** The filings whose dates and store_clock value include the row `document`. */
export const COVERING_FILINGS = sql`
  gst_filing WHERE gst_filing.store_id = document.store_id
    AND document.business_date <= to_date AND document.received_at <= received_through`;

/** Matches the rows of `gst_document AS document` in the return: those of the period, and late ones of locked periods. */
export function matchPeriod({
  storeId,
  from,
  to,
  earliestDate,
  filing,
}: PeriodScope): RawBuilder<boolean> {
  return sql`
    document.store_id = ${storeId}
    AND document.business_date BETWEEN ${earliestDate} AND ${to}
    AND document.received_at <= ${filing?.receivedThrough ?? 'infinity'}
    AND (document.business_date >= ${from} OR NOT EXISTS (SELECT FROM ${COVERING_FILINGS} AND to_date < ${from}))`;
}

/** Selects item_id, hsn and unit: as they are now, or as they were at the lock. */
export function selectItemDetails({
  storeId,
  filing,
}: PeriodScope): RawBuilder<unknown> {
  return filing
    ? sql`SELECT item_id, hsn, unit FROM gst_filing_item WHERE store_id = ${storeId} AND to_date = ${filing.toDate}`
    : sql`SELECT id AS item_id, hsn, unit FROM item WHERE store_id = ${storeId}`;
}

/** Selects customer_id and tax_id likewise. A merged customer has the tax_id of the one that it was merged into. */
export function selectCustomerTaxIds({
  storeId,
  filing,
}: PeriodScope): RawBuilder<unknown> {
  return filing
    ? sql`SELECT customer_id, tax_id FROM gst_filing_customer WHERE store_id = ${storeId} AND to_date = ${filing.toDate}`
    : sql`
      SELECT customer.id AS customer_id, target.tax_id
      FROM customer JOIN customer AS target
        ON target.store_id = customer.store_id AND target.id = coalesce(customer.merged_into_id, customer.id)
      WHERE customer.store_id = ${storeId} AND target.tax_id <> ''`;
}

function listFilings(db: Db, storeId: string): Promise<FilingRow[]> {
  return db
    .selectFrom('gstFiling')
    .select(['storeId', 'toDate', 'fromDate', 'period', 'earliestDate'])
    .select(['gstin', 'lockedAt', 'lockedBy', 'followsFiledBills'])
    .select(formatClockValue(sql`received_through`).as('receivedThrough'))
    .where('storeId', '=', storeId)
    .orderBy('toDate')
    .execute();
}

async function listUnfiledDates(
  db: Db,
  lastFiling: FilingRow,
): Promise<IsoDate[]> {
  // changed_at is indexed and never precedes received_at.
  const {rows} = await sql<{businessDate: IsoDate}>`
    SELECT DISTINCT business_date FROM gst_document AS document
    WHERE store_id = ${lastFiling.storeId} AND changed_at > ${lastFiling.receivedThrough}
      AND business_date <= ${lastFiling.toDate} AND NOT EXISTS (SELECT FROM ${COVERING_FILINGS})`.execute(
    db,
  );
  return rows.map(row => row.businessDate);
}

async function findEarliestDate(
  db: Db,
  {from, to}: DateRange,
  filings: FilingRow[],
): Promise<IsoDate> {
  const isInPeriod = (date: IsoDate): boolean => date >= from && date <= to;
  const lastFiling = filings.at(-1);
  const dates = [
    ...filings
      .filter(filing => isInPeriod(filing.fromDate))
      .map(filing => filing.earliestDate),
    // The first open period takes the late documents.
    ...(lastFiling && isInPeriod(addDaysToDate(lastFiling.toDate, 1))
      ? await listUnfiledDates(db, lastFiling)
      : []),
  ];
  return dates.reduce((left, right) => (left < right ? left : right), from);
}

function getStoreGstin(store: StoreRow): string | null {
  const {taxId} = store;
  return taxId &&
    isValidGstin(taxId) &&
    getGstinStateCode(taxId) === getSellerStateCode(store)
    ? taxId
    : null;
}

export async function loadPeriodScope(
  db: Db,
  storeId: string,
  period: ReturnPeriod,
): Promise<PeriodScope> {
  const store = await getStoreRow(db, storeId);
  if (!isIndianStore(store)) {
    throw new HttpError(
      409,
      'GST_NOT_APPLICABLE',
      `GST returns need the currency INR; the store's is ${store.currency}`,
    );
  }
  const range = getPeriodRange(period);
  const filings = await listFilings(db, storeId);
  const filing = filings.find(({toDate}) => toDate >= range.to);
  return {
    ...range,
    db,
    storeId,
    store,
    period,
    filing,
    gstin: filing?.gstin ?? getStoreGstin(store),
    earliestDate: await findEarliestDate(db, range, filings),
  };
}

/** Runs read on one snapshot of the database, so that the sections of a return agree while bills arrive. */
export function readPeriod<Result>(
  db: Db,
  storeId: string,
  period: ReturnPeriod,
  read: (scope: PeriodScope) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async snapshot => {
      return read(await loadPeriodScope(snapshot, storeId, period));
    });
}
