import {calculateSavings} from '../billing';
import {sumMoney, type Decimal} from '../money';
import type {BillLine} from '../schemas';

export type SaleLine = Omit<BillLine, 'billId'>;

export interface LineSummary {
  /** The lines added up by rate. Totals and the tax split are the same for these as for the lines. */
  rateTotals: Pick<BillLine, 'taxPercent' | 'taxAmount' | 'lineTotal'>[];
  billDiscount: Decimal;
  savings: Decimal;
}

export const EMPTY_LINE_SUMMARY: LineSummary = {
  rateTotals: [],
  billDiscount: '0.00',
  savings: '0.00',
};

export function addLineToSummary(
  {rateTotals, billDiscount, savings}: LineSummary,
  line: SaleLine,
): LineSummary {
  const {taxPercent} = line;
  const previous = rateTotals.find(total => total.taxPercent === taxPercent);
  return {
    rateTotals: [
      ...rateTotals.filter(total => total !== previous),
      {
        taxPercent,
        taxAmount: sumMoney([previous?.taxAmount ?? '0', line.taxAmount]),
        lineTotal: sumMoney([previous?.lineTotal ?? '0', line.lineTotal]),
      },
    ],
    billDiscount: sumMoney([billDiscount, line.billDiscountAmount ?? '0']),
    savings: sumMoney([savings, calculateSavings([line])]),
  };
}
