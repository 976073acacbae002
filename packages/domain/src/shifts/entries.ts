import * as z from 'zod';
import {negateDecimal, type Decimal} from '../money';
import {
  SHIFT_ENTRY_KINDS,
  shiftEntrySchema,
  type ShiftEntry,
  type ShiftEntryKind,
} from '../schemas';
import {createDecimalSchema} from '../validation';

// It is below any UPC-A or EAN-13, so a code that is scanned into the amount field is refused.
const MAX_DRAWER_AMOUNT = 1e9;

export const CASH_MOVEMENT_KINDS = SHIFT_ENTRY_KINDS.filter(
  kind => !isCashCount(kind),
);

export type ShiftEntryInput = Pick<ShiftEntry, 'amount' | 'note'>;

/** A count of the drawer may be 0. A movement of cash is positive and needs a note. */
export function createShiftEntryInputSchema(
  kind: ShiftEntryKind,
): z.ZodType<ShiftEntryInput> {
  const {note} = shiftEntrySchema.shape;
  return z.object({
    amount: createDecimalSchema({
      decimalPlaces: 2,
      maxValue: MAX_DRAWER_AMOUNT,
      sign: isCashCount(kind) ? 'nonNegative' : 'positive',
    }),
    note: isCashCount(kind) ? note : note.unwrap().unwrap(),
  });
}

export function isCashCount(kind: ShiftEntryKind): kind is 'open' | 'close' {
  return kind === 'open' || kind === 'close';
}

export function isCashWithdrawal(kind: ShiftEntryKind): boolean {
  return kind === 'cashOut' || kind === 'expense';
}

export function getSignedEntryAmount({kind, amount}: ShiftEntry): Decimal {
  return isCashWithdrawal(kind) ? negateDecimal(amount) : amount;
}
