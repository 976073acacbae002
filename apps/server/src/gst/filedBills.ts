import {isValidGstin} from '@counterfoil/domain/india';
import {sql, type RawBuilder} from 'kysely';
import {matchAny} from '../database';
import {COVERING_FILINGS, matchPeriod, type PeriodScope} from './periodScope';

/** What earlier returns reported in place of a bill's own values. The bill's credit notes must report the same. */
export interface FiledBills {
  /** By bill id, for the bills that hold an invalid GSTIN. It is null for a bill that was filed as B2C. */
  filedGstins: Record<string, string | null>;
  /** The corrected codes, by bill id followed by item id. */
  filedHsnCodes: Record<string, string>;
}

/** Selects the bills of the return's credit notes that an earlier return filed, each with the dates of that filing. */
function selectFiledBills(scope: PeriodScope): RawBuilder<unknown> {
  return sql`
    SELECT store_id, id, business_date, customer_id, buyer->>'taxId' AS billed_tax_id, filing.*
    FROM bill AS document, LATERAL (
      SELECT earliest_date, from_date, to_date FROM ${COVERING_FILINGS} AND to_date < ${scope.from}
      ORDER BY to_date LIMIT 1
    ) AS filing
    WHERE store_id = ${scope.storeId} AND id = ANY(ARRAY(
      SELECT bill_id FROM gst_document AS document WHERE ${matchPeriod(scope)} AND is_credit_note))`;
}

async function readFiledGstins(
  scope: PeriodScope,
  invalidTaxIds: string[],
): Promise<FiledBills['filedGstins']> {
  const {rows} = await sql<{id: string; taxId: string | null}>`
    SELECT id, tax_id FROM (${selectFiledBills(scope)}) AS bill
    LEFT JOIN gst_filing_customer USING (store_id, to_date, customer_id)
    WHERE billed_tax_id = ${matchAny(invalidTaxIds)}`.execute(scope.db);
  return Object.fromEntries(
    rows.map(({id, taxId}) => [
      id,
      taxId && isValidGstin(taxId) ? taxId : null,
    ]),
  );
}

/** Rows are in date order, so that the correction of a quarter's latest month applies. */
async function readFiledHsnCodes(
  scope: PeriodScope,
): Promise<FiledBills['filedHsnCodes']> {
  const {rows} = await sql<{key: string; hsn: string}>`
    SELECT concat(bill.id, correction.item_id) AS key, correction.hsn
    FROM (${selectFiledBills(scope)}) AS bill
    JOIN bill_line AS line ON line.store_id = bill.store_id AND line.bill_id = bill.id
    JOIN gst_hsn_correction AS correction ON correction.store_id = bill.store_id AND correction.item_id = line.item_id
      AND correction.to_date BETWEEN bill.from_date AND bill.to_date
    WHERE business_date >= earliest_date
    ORDER BY correction.to_date`.execute(scope.db);
  return Object.fromEntries(rows.map(({key, hsn}) => [key, hsn]));
}

export async function readFiledBills(
  scope: PeriodScope,
  invalidTaxIds: string[],
): Promise<FiledBills> {
  if (!scope.store.lockedThrough || scope.filing?.followsFiledBills === false) {
    return {filedGstins: {}, filedHsnCodes: {}};
  }
  return {
    filedGstins: await readFiledGstins(scope, invalidTaxIds),
    filedHsnCodes: await readFiledHsnCodes(scope),
  };
}
