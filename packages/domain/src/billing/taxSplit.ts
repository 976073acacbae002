import {isIndianStore, isUtgstState} from '../india';
import {
  compareDecimals,
  multiplyDecimals,
  sumMoney,
  toDecimal,
  type Decimal,
} from '../money';
import type {BillLine} from '../schemas';
import {getLineNet} from './calculateBillTotals';
import {
  getSellerStateCode,
  isInterStateSupply,
  type BillParties,
} from './parties';

export type GstComponentName = 'CGST' | 'SGST' | 'UTGST' | 'IGST';

export interface GstComponent {
  name: GstComponentName;
  percent: Decimal;
  /** An exact half can have 3 decimal places. */
  amount: Decimal;
}

export interface TaxSplitRow {
  taxPercent: Decimal;
  taxableAmount: Decimal;
  taxAmount: Decimal;
  /** Empty outside India. */
  components: GstComponent[];
}

type TaxedLine = Pick<BillLine, 'taxPercent' | 'taxAmount' | 'lineTotal'>;

export function getGstComponentNames(parties: BillParties): GstComponentName[] {
  if (!isIndianStore(parties.seller)) {
    return [];
  }
  if (isInterStateSupply(parties)) {
    return ['IGST'];
  }
  return [
    'CGST',
    isUtgstState(getSellerStateCode(parties.seller) ?? '') ? 'UTGST' : 'SGST',
  ];
}

/** Groups stored line amounts by rate, in ascending order. It never recalculates tax. */
export function calculateTaxSplit(
  lines: readonly TaxedLine[],
  parties: BillParties,
): TaxSplitRow[] {
  const componentNames = getGstComponentNames(parties);
  const fraction = componentNames.length === 2 ? '0.5' : '1';
  const linePercents = lines.map(line => toDecimal(line.taxPercent));
  return [...new Set(linePercents)].sort(compareDecimals).map(taxPercent => {
    const rateLines = lines.filter(
      (_line, index) => linePercents[index] === taxPercent,
    );
    const taxAmount = sumMoney(rateLines.map(line => line.taxAmount));
    const lineTotal = sumMoney(rateLines.map(line => line.lineTotal));
    return {
      taxPercent,
      taxableAmount: getLineNet({lineTotal, taxAmount}),
      taxAmount,
      components: componentNames.map(name => ({
        name,
        percent: multiplyDecimals(taxPercent, fraction),
        amount: multiplyDecimals(taxAmount, fraction),
      })),
    };
  });
}
