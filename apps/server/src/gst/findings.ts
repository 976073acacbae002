import {getSellerStateCode} from '@counterfoil/domain/billing';
import {getLocalDate} from '@counterfoil/domain/dates';
import {
  RETURN_PERCENTS,
  type FindingRow,
  type Findings,
} from '@counterfoil/domain/gstReturns';
import {isValidGstin} from '@counterfoil/domain/india';
import {sql} from 'kysely';
import {listCounters} from '../counters/repository';
import {listNumberGaps, type NumberRun} from './numberSeries';
import {listSellerVersions, type ReturnScope} from './parties';
import type {PeriodScope} from './periodScope';
import {DOCUMENT_LINES, selectDocuments} from './sources';
import {MAX_FINDING_ROWS, type LineTotals} from './totals';

function createFinding<Row>(rows: Row[]): {count: number; rows: Row[]} {
  return {count: rows.length, rows: rows.slice(0, MAX_FINDING_ROWS)};
}

/** A counter that no device ever picked has no bills to send. */
export async function findUnsyncedCounters({
  db,
  store,
  to,
}: PeriodScope): Promise<Findings['unsyncedCounter']> {
  const counters = await listCounters(db, store.id);
  return createFinding(
    counters.flatMap(({id, name, active, lastSeenAt}) =>
      active && lastSeenAt && getLocalDate(lastSeenAt, store.timeZone) <= to
        ? {id, name, lastSeenAt}
        : [],
    ),
  );
}

function listOtherSellers(scope: ReturnScope): FindingRow<'otherSeller'>[] {
  const {store, gstin} = scope;
  return listSellerVersions(scope, 'regular').flatMap(
    ({seller: {state, taxId = null}, stateCode, billId}) => {
      const hasOtherGstin =
        gstin && taxId && taxId !== gstin && isValidGstin(taxId);
      const hasOtherState =
        stateCode && stateCode !== getSellerStateCode(store);
      return billId && (hasOtherGstin || hasOtherState)
        ? {billId, state, taxId}
        : [];
    },
  );
}

async function findUnsupportedRates(
  scope: ReturnScope,
  supplies: LineTotals['supplies'],
): Promise<Findings['unsupportedRate']> {
  if (supplies.every(({taxPercent}) => RETURN_PERCENTS.includes(taxPercent))) {
    return createFinding([]);
  }
  const {rows} = await sql<FindingRow<'unsupportedRate'> & {count: number}>`
    SELECT bill_id, number, trim_scale(tax_percent) AS tax_percent, count(*) OVER () AS count
    FROM (${selectDocuments(scope)}) AS document, ${DOCUMENT_LINES}
    WHERE tax_percent <> ALL(${RETURN_PERCENTS})
    GROUP BY 1, 2, 3 ORDER BY 2, 3 LIMIT ${MAX_FINDING_ROWS}`.execute(scope.db);
  return {count: rows[0]?.count ?? 0, rows};
}

async function listSuppliersWithoutGstin({
  db,
  storeId,
  from,
  to,
}: PeriodScope): Promise<FindingRow<'supplierGstin'>[]> {
  const {rows} = await sql<FindingRow<'supplierGstin'>>`
    SELECT supplier.id, supplier.name, sum(tax_total) AS tax_amount
    FROM purchase JOIN supplier ON supplier.store_id = purchase.store_id AND supplier.id = supplier_id
    WHERE purchase.store_id = ${storeId} AND date BETWEEN ${from} AND ${to}
      AND kind = 'purchase' AND is_gstin_missing AND tax_total > 0
    GROUP BY supplier.store_id, supplier.id
    ORDER BY tax_amount DESC, supplier.id`.execute(db);
  return rows;
}

/** Checks what goes into a regular store's GSTR-1 and GSTR-3B. */
export async function checkRegularReturn(
  scope: ReturnScope,
  {supplies, missingHsn, series}: LineTotals & {series: NumberRun[]},
): Promise<Omit<Findings, 'unsyncedCounter'>> {
  return {
    storeGstin: createFinding(
      scope.gstin ? [] : [{taxId: scope.store.taxId || null}],
    ),
    numberGap: createFinding(await listNumberGaps(scope, series)),
    // A credit note cannot be cancelled, so only a bill's duplicate number has a fix.
    duplicateNumber: createFinding(
      series
        .filter(run => !run.isCreditNote)
        .flatMap(run => run.duplicateNumbers.map(number => ({number}))),
    ),
    buyerGstin: createFinding(
      scope.corrections.filter(({taxId}) => !isValidGstin(taxId)),
    ),
    missingHsn,
    unsupportedRate: await findUnsupportedRates(scope, supplies),
    otherSeller: createFinding(listOtherSellers(scope)),
    supplierGstin: createFinding(await listSuppliersWithoutGstin(scope)),
  };
}
