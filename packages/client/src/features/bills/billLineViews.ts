import {calculateLineDiscount} from '@counterfoil/domain/billing';
import {isPositive, sumDecimals, toDecimal} from '@counterfoil/domain/money';
import {removeEmpty} from '@counterfoil/domain/receipt';
import type {ReturnableLine} from '@counterfoil/domain/returns';
import type {BillLine, CreditNoteLine} from '@counterfoil/domain/schemas';
import {joinDetails} from '../formatting';
import type {ViewContext} from './viewContext';

export interface BillLineView {
  id: string;
  name: string;
  /** Such as "2 kg × ₹40.00". */
  pricing: string;
  lineTotal: string;
  /** Tax rate, MRP, HSN, pack size, batches, serial numbers and warranty. */
  details: string;
  discount: string | null;
  returnedQty: string | null;
}

/** Lists the pack size, batches and serial numbers of a bill line or a credit note line. */
export function listStockDetails(
  {packSize, batches, serialNumbers}: BillLine | CreditNoteLine,
  {t, formatBatch, formatQty}: ViewContext,
): string[] {
  const serialNumberList = serialNumbers?.join(', ');
  return removeEmpty([
    packSize && t('line.packSize', {size: formatQty(packSize)}),
    ...(batches ?? []).map(formatBatch),
    serialNumberList &&
      t('line.serialNumbers', {serialNumbers: serialNumberList}),
  ]);
}

function formatLineDetails(line: BillLine, context: ViewContext): string {
  const {t, formatAmount} = context;
  const {taxPercent, mrp, hsn, warrantyMonths} = line;
  return joinDetails([
    isPositive(taxPercent) &&
      t(line.priceIncludesTax ? 'line.taxIncluded' : 'line.taxAdded', {
        percent: toDecimal(taxPercent),
      }),
    mrp && t('line.mrp', {amount: formatAmount(mrp)}),
    hsn && t('line.hsn', {hsn}),
    ...listStockDetails(line, context),
    warrantyMonths && t('line.warranty', {count: warrantyMonths}),
  ]);
}

/** Returns a text such as "1 carton + 5 pcs". */
function formatReturnedQty(
  returnedLines: CreditNoteLine[],
  {formatQty}: ViewContext,
): string {
  return [...new Set(returnedLines.map(({unit}) => unit))]
    .map(unit => {
      const unitLines = returnedLines.filter(line => line.unit === unit);
      return formatQty(sumDecimals(unitLines.map(({qty}) => qty)), unit);
    })
    .join(' + ');
}

export function createLineView(
  {line, returnedLines}: ReturnableLine,
  context: ViewContext,
): BillLineView {
  const {t, formatAmount, formatQty} = context;
  const discount = calculateLineDiscount(line);
  return {
    id: line.id,
    name: line.name,
    pricing: `${formatQty(line.qty, line.unit)} × ${formatAmount(line.unitPrice)}`,
    lineTotal: formatAmount(line.lineTotal),
    details: formatLineDetails(line, context),
    discount: isPositive(discount)
      ? t('line.discount', {amount: formatAmount(discount)})
      : null,
    returnedQty:
      returnedLines.length > 0
        ? t('line.returned', {qty: formatReturnedQty(returnedLines, context)})
        : null,
  };
}
