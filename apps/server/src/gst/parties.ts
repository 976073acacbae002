import {getSellerStateCode} from '@counterfoil/domain/billing';
import {isIndianStore, isValidGstin} from '@counterfoil/domain/india';
import type {Registration, Seller} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import {matchAny} from '../database';
import {readFiledBills, type FiledBills} from './filedBills';
import {
  matchPeriod,
  selectCustomerTaxIds,
  type PeriodScope,
} from './periodScope';
import {matchRegistration} from './sources';

/** One version of the store's profile that bills of the return hold. */
interface SellerVersion {
  seller: Seller;
  stateCode: string | undefined;
  /** A completed bill that holds this version, if there is one. */
  billId: string | null;
}

/** A customer whose bills hold an invalid GSTIN. */
interface BuyerCorrection {
  customerId: string;
  name: string;
  /** The customer's own GSTIN, which may be invalid too. */
  taxId: string;
}

/** The domain's verdicts on a return's sellers and buyers, which SQL then applies to each document. */
export interface Parties {
  sellerVersions: SellerVersion[];
  invalidTaxIds: string[];
  corrections: BuyerCorrection[];
}

export type ReturnScope = PeriodScope & Parties & FiledBills;

interface PartyRow {
  seller: Seller;
  billId: string | null;
  /** The buyers' GSTINs as typed. */
  taxIds: string[] | null;
}

async function listPartyRows(scope: PeriodScope): Promise<PartyRow[]> {
  const {rows} = await sql<PartyRow>`
    SELECT seller, min(bill_id) AS bill_id,
      json_agg(tax_id) FILTER (WHERE tax_id <> '' AND bill_id IS NOT NULL) AS tax_ids
    FROM (
      SELECT seller, buyer->>'taxId' AS tax_id,
        min(bill_id::text COLLATE "C") FILTER (WHERE NOT is_cancelled) AS bill_id
      FROM gst_document AS document
      WHERE ${matchPeriod(scope)}
      GROUP BY 1, 2
    ) AS party
    GROUP BY seller`.execute(scope.db);
  return rows.filter(({seller}) => isIndianStore(seller));
}

/** Leaves out the credit notes of filedBillIds, because a correction cannot change them. */
async function listCorrections(
  scope: PeriodScope,
  invalidTaxIds: string[],
  filedBillIds: string[],
): Promise<BuyerCorrection[]> {
  if (invalidTaxIds.length === 0) {
    return [];
  }
  const {rows} = await sql<BuyerCorrection>`
    SELECT customer_id, customer.name, source.tax_id
    FROM (${selectCustomerTaxIds(scope)}) AS source
    JOIN customer ON customer.store_id = ${scope.storeId} AND customer.id = customer_id
    WHERE customer_id = ANY(ARRAY(
      SELECT DISTINCT customer_id FROM gst_document AS document
      WHERE ${matchPeriod(scope)} AND ${matchRegistration('regular')} AND NOT is_cancelled
        AND buyer->>'taxId' = ${matchAny(invalidTaxIds)} AND bill_id <> ALL(${filedBillIds}::uuid[])))
    ORDER BY customer.name`.execute(scope.db);
  return rows;
}

export async function loadReturnScope(
  scope: PeriodScope,
): Promise<ReturnScope> {
  const rows = await listPartyRows(scope);
  const invalidTaxIds = rows
    .filter(({seller}) => seller.registration === 'regular')
    .flatMap(({taxIds}) => taxIds ?? [])
    .filter(taxId => !isValidGstin(taxId));
  const filedBills = await readFiledBills(scope, invalidTaxIds);
  return {
    ...scope,
    ...filedBills,
    sellerVersions: rows.map(({seller, billId}) => ({
      seller,
      billId,
      stateCode: getSellerStateCode(seller),
    })),
    invalidTaxIds,
    corrections: await listCorrections(
      scope,
      invalidTaxIds,
      filedBills.filedBuyers.map(({billId}) => billId),
    ),
  };
}

export function listSellerVersions(
  {sellerVersions}: Parties,
  registration: Registration,
): SellerVersion[] {
  return sellerVersions.filter(
    ({seller}) => seller.registration === registration,
  );
}

/** A store that changed its registration still files the periods before the change. */
export function hasRegistration(
  scope: ReturnScope,
  registration: Registration,
): boolean {
  return (
    scope.store.registration === registration ||
    listSellerVersions(scope, registration).length > 0
  );
}
