import {isValidGstin} from '@counterfoil/domain/india';
import {sql, type RawBuilder} from 'kysely';
import {matchAny} from '../database';
import {COVERING_FILINGS, matchPeriod, type PeriodScope} from './periodScope';

/** The buyer of a bill that holds an invalid GSTIN. */
interface FiledBuyer {
  billId: string;
  customerId: string | null;
  /** Null when the bill was filed as B2C. */
  gstin: string | null;
}

/** What earlier returns reported in place of a bill's own values. The bill's credit notes must report the same. */
export interface FiledBills {
  filedBuyers: FiledBuyer[];
  /** The codes that came from a correction or from the item, by bill id followed by item id. */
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

async function listFiledBuyers(
  scope: PeriodScope,
  invalidTaxIds: string[],
): Promise<FiledBuyer[]> {
  const {rows} = await sql<Omit<FiledBuyer, 'gstin'> & {taxId: string | null}>`
    SELECT id AS bill_id, customer_id, tax_id FROM (${selectFiledBills(scope)}) AS bill
    LEFT JOIN gst_filing_customer USING (store_id, to_date, customer_id)
    WHERE billed_tax_id = ${matchAny(invalidTaxIds)}`.execute(scope.db);
  return rows.map(({taxId, ...buyer}) => ({
    ...buyer,
    gstin: taxId && isValidGstin(taxId) ? taxId : null,
  }));
}

/** The first filing also covers the bills before its earliest_date, which its corrections do not apply to. */
async function readFiledHsnCodes(
  scope: PeriodScope,
): Promise<FiledBills['filedHsnCodes']> {
  const {rows} = await sql<{key: string; hsn: string}>`
    SELECT concat(bill.id, line.item_id) AS key, filed.hsn
    FROM (${selectFiledBills(scope)}) AS bill, LATERAL (
      SELECT item_id, hsn FROM bill_line WHERE store_id = bill.store_id AND bill_id = bill.id OFFSET 0
    ) AS line, LATERAL (
      SELECT coalesce(
        (SELECT hsn FROM gst_hsn_correction
          WHERE store_id = bill.store_id AND item_id = line.item_id
            AND to_date BETWEEN bill.from_date AND bill.to_date AND business_date >= earliest_date
          ORDER BY to_date DESC LIMIT 1),
        (SELECT hsn FROM gst_filing_item
          WHERE store_id = bill.store_id AND to_date = bill.to_date AND item_id = line.item_id AND line.hsn IS NULL)
      ) AS hsn
    ) AS filed
    WHERE filed.hsn IS NOT NULL`.execute(scope.db);
  return Object.fromEntries(rows.map(({key, hsn}) => [key, hsn]));
}

export async function readFiledBills(
  scope: PeriodScope,
  invalidTaxIds: string[],
): Promise<FiledBills> {
  if (!scope.store.lockedThrough || scope.filing?.followsFiledBills === false) {
    return {filedBuyers: [], filedHsnCodes: {}};
  }
  return {
    filedBuyers: await listFiledBuyers(scope, invalidTaxIds),
    filedHsnCodes: await readFiledHsnCodes(scope),
  };
}
