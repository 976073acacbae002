import {calculateLineDiscount} from '@counterfoil/domain/billing';
import type {BillDetail} from '@counterfoil/domain/bills';
import {isPositive, sumDecimals, toDecimal} from '@counterfoil/domain/money';
import {getReturnableLines} from '@counterfoil/domain/returns';
import type {BillLine} from '@counterfoil/domain/schemas';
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

function formatLineDetails(
  line: BillLine,
  {t, formatAmount, formatQty}: ViewContext,
): string {
  const {
    taxPercent,
    mrp,
    hsn,
    packSize,
    batches,
    serialNumbers,
    warrantyMonths,
  } = line;
  return [
    isPositive(taxPercent) &&
      t(line.priceIncludesTax ? 'line.taxIncluded' : 'line.taxAdded', {
        percent: toDecimal(taxPercent),
      }),
    mrp && t('line.mrp', {amount: formatAmount(mrp)}),
    hsn && t('line.hsn', {hsn}),
    packSize && t('line.packSize', {size: formatQty(packSize)}),
    batches?.length &&
      t('line.batches', {
        batches: batches.map(({batchNo}) => batchNo).join(', '),
      }),
    serialNumbers?.length &&
      t('line.serialNumbers', {serialNumbers: serialNumbers.join(', ')}),
    warrantyMonths && t('line.warranty', {count: warrantyMonths}),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function createLineViews(
  bill: BillDetail,
  context: ViewContext,
): BillLineView[] {
  const {t, formatAmount, formatQty} = context;
  return getReturnableLines(bill.lines, bill.creditNotes).map(
    ({line, returnedLines}) => {
      const discount = calculateLineDiscount(line);
      const returnedQty = sumDecimals(returnedLines.map(({qty}) => qty));
      return {
        id: line.id,
        name: line.name,
        pricing: `${formatQty(line.qty, line.unit)} × ${formatAmount(line.unitPrice)}`,
        lineTotal: formatAmount(line.lineTotal),
        details: formatLineDetails(line, context),
        discount: isPositive(discount)
          ? t('line.discount', {amount: formatAmount(discount)})
          : null,
        returnedQty: isPositive(returnedQty)
          ? t('line.returned', {qty: formatQty(returnedQty, line.unit)})
          : null,
      };
    },
  );
}
