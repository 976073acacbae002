import {getSellerStateCode} from '@counterfoil/domain/billing';
import {B2CL_THRESHOLD} from '@counterfoil/domain/gstReturns';
import {isValidGstin} from '@counterfoil/domain/india';
import type {Registration} from '@counterfoil/domain/schemas';
import {sql, type RawBuilder} from 'kysely';
import {toJsonb} from '../database';
import type {ReturnScope} from './parties';
import {matchPeriod} from './periodScope';

export const DOCUMENT_SIGN = sql`CASE WHEN is_credit_note THEN -1 ELSE 1 END`;

/** The lines of the row `document`, under the alias `line`. */
export const DOCUMENT_LINES = sql`LATERAL (
  SELECT item_id, hsn, unit, qty, pack_size, zero_tax_kind, tax_percent, tax_amount, line_total - tax_amount AS taxable_amount,
    stock_unit
  FROM bill_line
  WHERE NOT is_credit_note AND store_id = document.store_id AND bill_id = document.id
  UNION ALL
  SELECT item_id, hsn, unit, qty, pack_size, zero_tax_kind, tax_percent, tax_amount, line_total - tax_amount,
    CASE WHEN pack_size IS NOT NULL THEN (
      SELECT stock_unit FROM bill_line
      WHERE store_id = document.store_id AND bill_id = document.bill_id AND id = bill_line_id) END
  FROM credit_note_line
  WHERE is_credit_note AND store_id = document.store_id AND credit_note_id = document.id
) AS line`;

export function matchRegistration(
  registration: Registration,
): RawBuilder<boolean> {
  return sql`seller @> ${toJsonb({currency: 'INR', registration})}`;
}

/** Equals the domain's isInterStateSupply. */
function matchInterState({sellerVersions}: ReturnScope): RawBuilder<boolean> {
  const stateCodes = Object.fromEntries(
    sellerVersions.map(({seller, stateCode}) => [
      `${seller.state}|${seller.taxId ?? ''}`,
      stateCode,
    ]),
  );
  return sql`coalesce(
    place_of_supply <> ${toJsonb(stateCodes)}->>concat(seller->>'state', '|', seller->>'taxId'), false)`;
}

/** Returns, by customer id, the valid GSTINs that replace the invalid ones on bills. */
export function getCorrectedGstins({
  corrections,
}: ReturnScope): Record<string, string> {
  return Object.fromEntries(
    corrections
      .filter(({taxId}) => isValidGstin(taxId))
      .map(({customerId, taxId}) => [customerId, taxId]),
  );
}

/** The bill's GSTIN if it is valid. If it is not, the one that it was filed with, else the customer's if that is valid, else null. */
function getBuyerGstin(scope: ReturnScope): RawBuilder<string | null> {
  const filedGstins = toJsonb(
    Object.fromEntries(
      scope.filedBuyers.map(({billId, gstin}) => [billId, gstin]),
    ),
  );
  return sql`CASE
    WHEN buyer->>'taxId' = ANY(${scope.invalidTaxIds}) THEN CASE
      WHEN ${filedGstins} ? bill_id::text THEN ${filedGstins}->>bill_id::text
      ELSE ${toJsonb(getCorrectedGstins(scope))}->>customer_id::text END
    ELSE nullif(buyer->>'taxId', '') END`;
}

/** Selects the completed bills and the credit notes of GSTR-1, each with the section of its taxed lines. */
export function selectDocuments(scope: ReturnScope): RawBuilder<unknown> {
  return sql`
    SELECT *, CASE
        WHEN buyer_gstin IS NOT NULL THEN CASE WHEN is_credit_note THEN 'cdnr' ELSE 'b2b' END
        WHEN bill_total > ${B2CL_THRESHOLD} AND is_inter_state THEN CASE WHEN is_credit_note THEN 'cdnur' ELSE 'b2cl' END
        ELSE 'b2cs'
      END AS section
    FROM (
      SELECT store_id, id, bill_id, is_credit_note, number, business_date, created_at, grand_total, bill_total,
        buyer->>'name' AS buyer_name,
        ${getBuyerGstin(scope)} AS buyer_gstin,
        coalesce(place_of_supply, ${getSellerStateCode(scope.store) ?? ''}) AS place_of_supply,
        ${matchInterState(scope)} AS is_inter_state
      FROM gst_document AS document
      WHERE ${matchPeriod(scope)} AND ${matchRegistration('regular')} AND NOT is_cancelled
    ) AS document`;
}
