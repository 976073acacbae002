import {divideMoney, sumMoney, toMoney, type Decimal} from '../money';
import type {TaxAmounts} from './schemas';

/** Sums of stored line amounts. */
export interface StoredAmounts {
  isInterState: boolean;
  taxableAmount: Decimal;
  taxAmount: Decimal;
}

/** Adds parts into one row of a return. The portal needs equal halves with 2 decimal places, so an odd paisa goes to both. */
export function createTaxAmounts(parts: readonly StoredAmounts[]): TaxAmounts {
  const sumTax = (isInterState: boolean): Decimal =>
    sumMoney(
      parts
        .filter(part => part.isInterState === isInterState)
        .map(part => part.taxAmount),
    );
  const halfAmount = toMoney(divideMoney(sumTax(false), '2'));
  return {
    taxableAmount: sumMoney(parts.map(part => part.taxableAmount)),
    igstAmount: sumTax(true),
    cgstAmount: halfAmount,
    sgstAmount: halfAmount,
  };
}

export function sumTaxAmounts(rows: readonly TaxAmounts[]): TaxAmounts {
  const sumColumn = (key: keyof TaxAmounts): Decimal =>
    sumMoney(rows.map(row => row[key]));
  return {
    taxableAmount: sumColumn('taxableAmount'),
    igstAmount: sumColumn('igstAmount'),
    cgstAmount: sumColumn('cgstAmount'),
    sgstAmount: sumColumn('sgstAmount'),
  };
}

export function getTotalTax({
  igstAmount = '0',
  cgstAmount = '0',
  sgstAmount = '0',
}: Partial<TaxAmounts>): Decimal {
  return sumMoney([igstAmount, cgstAmount, sgstAmount]);
}
