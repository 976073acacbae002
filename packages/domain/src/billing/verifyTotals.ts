import {isEqualDecimal, sumMoney, type Decimal} from '../money';
import type {BillInput, BillLine} from '../schemas';
import {calculateLineTotals, sumLineTotals} from './calculateBillTotals';
import {getBillPayments} from './payments';

/** Returns a technical message for the first field of expected that actual does not equal, else null. */
export function findAmountMismatch<Field extends string>(
  expected: Record<Field, Decimal>,
  actual: Record<NoInfer<Field>, Decimal>,
): string | null {
  const field = (Object.keys(expected) as Field[]).find(
    name => !isEqualDecimal(expected[name], actual[name]),
  );
  return field
    ? `${field} must be ${expected[field]}; received ${actual[field]}`
    : null;
}

/** Recalculates a bill from its lines. Returns a technical message for the first difference, else null. */
export function findBillTotalsMismatch(
  bill: BillInput,
  lines: readonly BillLine[],
): string | null {
  for (const [index, line] of lines.entries()) {
    const mismatch = findAmountMismatch(calculateLineTotals(line), line);
    if (mismatch) {
      return `lines.${index}.${mismatch}`;
    }
  }
  const paidTotal = sumMoney(
    getBillPayments(bill).map(payment => payment.amount),
  );
  return (
    findAmountMismatch(sumLineTotals(lines), bill) ??
    findAmountMismatch(
      {'sum of payments': bill.grandTotal},
      {'sum of payments': paidTotal},
    )
  );
}
