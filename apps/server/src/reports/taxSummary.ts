import {
  calculateTaxSplit,
  type GstComponent,
  type GstComponentName,
} from '@counterfoil/domain/billing';
import {sumDecimals, sumMoney, type Decimal} from '@counterfoil/domain/money';
import type {ReportRow} from '@counterfoil/domain/reports';
import type {Seller} from '@counterfoil/domain/schemas';
import {sql} from 'kysely';
import type {ReportQuery} from './reportQuery';
import {matchRange, sumNet, sumReturns, sumSales} from './summaryExpressions';

type TaxSummaryRow = ReportRow<'tax-summary'>;
type GstAmountKey = `${Lowercase<GstComponentName>}Amount`;
type StoredAmountKey = Exclude<
  keyof TaxSummaryRow,
  GstAmountKey | 'taxPercent'
>;

/** The figures of one rate for one seller snapshot and place of supply. */
interface SupplyRow extends Omit<TaxSummaryRow, GstAmountKey> {
  currency: string;
  sellerState: string;
  sellerTaxId: string;
  placeOfSupply: string;
}

function listNetGstComponents(row: SupplyRow, store: Seller): GstComponent[] {
  const {taxPercent, netTaxableAmount, netTaxAmount, currency} = row;
  const netLine = {
    taxPercent,
    taxAmount: netTaxAmount,
    lineTotal: sumMoney([netTaxableAmount, netTaxAmount]),
  };
  return calculateTaxSplit([netLine], {
    seller: {
      ...store,
      currency,
      state: row.sellerState,
      taxId: row.sellerTaxId,
    },
    placeOfSupply: row.placeOfSupply || null,
  }).flatMap(({components}) => components);
}

function sumSupplyRows(
  rows: readonly SupplyRow[],
  store: Seller,
): Omit<TaxSummaryRow, 'taxPercent'> {
  const components = rows.flatMap(row => listNetGstComponents(row, store));
  const sumColumn = (key: StoredAmountKey): Decimal =>
    sumMoney(rows.map(row => row[key]));
  const sumComponent = (name: GstComponentName): Decimal =>
    sumDecimals(
      components.filter(part => part.name === name).map(({amount}) => amount),
    );
  return {
    taxableAmount: sumColumn('taxableAmount'),
    taxAmount: sumColumn('taxAmount'),
    returnedTaxableAmount: sumColumn('returnedTaxableAmount'),
    returnedTaxAmount: sumColumn('returnedTaxAmount'),
    netTaxableAmount: sumColumn('netTaxableAmount'),
    netTaxAmount: sumColumn('netTaxAmount'),
    cgstAmount: sumComponent('CGST'),
    sgstAmount: sumComponent('SGST'),
    utgstAmount: sumComponent('UTGST'),
    igstAmount: sumComponent('IGST'),
  };
}

export async function listTaxSummary(
  query: ReportQuery,
): Promise<TaxSummaryRow[]> {
  const {rows} = await sql<SupplyRow>`
    SELECT tax_percent, currency, seller_state, seller_tax_id, place_of_supply,
      ${sumSales('taxable_amount')} AS taxable_amount,
      ${sumSales('tax_amount')} AS tax_amount,
      ${sumReturns('taxable_amount')} AS returned_taxable_amount,
      ${sumReturns('tax_amount')} AS returned_tax_amount,
      ${sumNet('taxable_amount')} AS net_taxable_amount,
      ${sumNet('tax_amount')} AS net_tax_amount
    FROM tax_summary
    WHERE ${matchRange(query)} AND taxable_amount + tax_amount > 0
    GROUP BY tax_percent, currency, seller_state, seller_tax_id, place_of_supply
    ORDER BY tax_percent`.execute(query.db);
  return [...new Set(rows.map(row => row.taxPercent))].map(taxPercent => ({
    taxPercent,
    ...sumSupplyRows(
      rows.filter(row => row.taxPercent === taxPercent),
      query.store,
    ),
  }));
}
