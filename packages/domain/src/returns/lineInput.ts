import {isDivisibleUnit} from '../cart';
import {
  compareDecimals,
  isEqualDecimal,
  roundToUnit,
  type Decimal,
} from '../money';
import {qtySchema} from '../validation';
import type {ReturnSelection} from './calculateReturn';
import {sumLooseQty, type ReturnableLine} from './returnableLines';

/** What the biller has entered for a bill line. Without any field, it selects all that is left. */
export interface ReturnLineInput {
  /** As typed, so it may be invalid. */
  qtyText?: string;
  unit?: string;
  batchNo?: string;
  serialNumbers?: string[];
}

export type ReturnQtyError = 'invalidQty' | 'exceedsRemaining' | 'notWhole';

export interface ResolvedReturnLine {
  /** The units that the return can be counted in. */
  units: string[];
  unit: string;
  /** In unit. */
  maxQty: Decimal;
  qtyText: string;
  /** Defined when the line is selected by serial number and not by quantity. */
  serialNumbers: string[] | undefined;
  error: ReturnQtyError | null;
  /** Null when there is an error. */
  selection: ReturnSelection | null;
}

function hasSerialNumberPerUnit({line}: ReturnableLine): boolean {
  return isEqualDecimal(
    String(line.serialNumbers?.length ?? 0),
    sumLooseQty([line]),
  );
}

/** Once a pack has been opened, the rest of its line is counted in loose units. */
function listUnits(
  returnable: ReturnableLine,
  itemUnit: string | undefined,
): [string, ...string[]] {
  const {line, returnedLines} = returnable;
  const looseUnit = line.stockUnit ?? itemUnit;
  if (!line.packSize || !looseUnit || looseUnit === line.unit) {
    return [line.unit];
  }
  return hasSerialNumberPerUnit(returnable) ||
    returnedLines.some(({packSize}) => !packSize)
    ? [looseUnit]
    : [line.unit, looseUnit];
}

function findQtyError(
  qty: Decimal,
  maxQty: Decimal,
  unit: string,
): ReturnQtyError | null {
  const comparison = compareDecimals(qty, maxQty);
  if (comparison > 0) {
    return 'exceedsRemaining';
  }
  const isWhole = isEqualDecimal(roundToUnit(qty), qty);
  return isWhole || comparison === 0 || isDivisibleUnit(unit)
    ? null
    : 'notWhole';
}

/** Validates input and fills in its defaults. itemUnit is the item's own unit, if the item is known. */
export function resolveReturnLine(
  returnable: ReturnableLine,
  input: ReturnLineInput,
  itemUnit: string | undefined,
): ResolvedReturnLine {
  const {line, remainingQty, remainingLooseQty} = returnable;
  const units = listUnits(returnable, itemUnit);
  const unit = units.find(option => option === input.unit) ?? units[0];
  const looseUnit = unit === line.unit ? undefined : unit;
  const maxQty = looseUnit ? remainingLooseQty : remainingQty;
  const serialNumbers =
    hasSerialNumberPerUnit(returnable) && (looseUnit || !line.packSize)
      ? returnable.remainingSerialNumbers.filter(
          serialNumber => input.serialNumbers?.includes(serialNumber) ?? true,
        )
      : undefined;
  const qtyText = serialNumbers
    ? String(serialNumbers.length)
    : (input.qtyText ?? maxQty);
  const qty = qtySchema.safeParse(qtyText).data;
  const error = qty ? findQtyError(qty, maxQty, unit) : 'invalidQty';
  const {batchNo} = input;
  return {
    units,
    unit,
    maxQty,
    qtyText,
    serialNumbers,
    error,
    selection:
      qty && !error
        ? {billLineId: line.id, qty, looseUnit, batchNo, serialNumbers}
        : null,
  };
}
