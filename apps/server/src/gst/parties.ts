import {getSellerStateCode} from '@counterfoil/domain/billing';
import {isIndianStore, isValidGstin} from '@counterfoil/domain/india';
import type {Registration, Seller} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import {matchAny} from '../database';
import {
  matchPeriod,
  selectCustomerTaxIds,
  type PeriodScope,
} from './periodScope';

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

export type ReturnScope = PeriodScope & Parties;

interface PartyRow {
  seller: Seller;
  billId: string | null;
  /** A list of the buyers' GSTINs as typed, each with its customer. */
  buyers: [taxId: string, customerId: string | null][] | null;
}

async function listPartyRows(scope: PeriodScope): Promise<PartyRow[]> {
  const {rows} = await sql<PartyRow>`
    SELECT seller, min(bill_id) AS bill_id,
      json_agg(json_build_array(tax_id, customer_id)) FILTER (WHERE tax_id <> '' AND bill_id IS NOT NULL) AS buyers
    FROM (
      SELECT seller, buyer->>'taxId' AS tax_id, CASE WHEN buyer->>'taxId' <> '' THEN customer_id END AS customer_id,
        min(bill_id::text COLLATE "C") FILTER (WHERE NOT is_cancelled) AS bill_id
      FROM gst_document AS document
      WHERE ${matchPeriod(scope)}
      GROUP BY 1, 2, 3
    ) AS party
    GROUP BY seller`.execute(scope.db);
  return rows.filter(({seller}) => isIndianStore(seller));
}

async function listCorrections(
  scope: PeriodScope,
  customerIds: string[],
): Promise<BuyerCorrection[]> {
  const {rows} = await sql<BuyerCorrection>`
    SELECT customer_id, customer.name, source.tax_id
    FROM (${selectCustomerTaxIds(scope)}) AS source
    JOIN customer ON customer.store_id = ${scope.storeId} AND customer.id = customer_id
    WHERE customer_id = ${matchAny(customerIds)}
    ORDER BY customer.name`.execute(scope.db);
  return rows;
}

export async function loadReturnScope(
  scope: PeriodScope,
): Promise<ReturnScope> {
  const rows = await listPartyRows(scope);
  const invalidBuyers = rows
    .filter(({seller}) => seller.registration === 'regular')
    .flatMap(({buyers}) => buyers ?? [])
    .filter(([taxId]) => !isValidGstin(taxId));
  return {
    ...scope,
    sellerVersions: rows.map(({seller, billId}) => ({
      seller,
      billId,
      stateCode: getSellerStateCode(seller),
    })),
    invalidTaxIds: invalidBuyers.map(([taxId]) => taxId),
    corrections: await listCorrections(
      scope,
      invalidBuyers.flatMap(([, customerId]) => customerId ?? []),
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
