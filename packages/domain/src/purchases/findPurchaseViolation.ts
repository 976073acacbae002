import {getStockUnitQty} from '../billing';
import {compareDecimals, isPositive} from '../money';
import type {PurchaseLineInput} from './purchase';

type CheckedLine = Pick<
  PurchaseLineInput,
  'id' | 'qty' | 'pack' | 'serialNumbers'
>;

function findDuplicate(values: readonly string[]): string | undefined {
  const seenValues = new Set<string>();
  return values.find(value => seenValues.size === seenValues.add(value).size);
}

/** Checks the rules that span fields or lines. Returns a technical message for the first violation, else null. */
export function findPurchaseViolation(
  lines: readonly CheckedLine[],
): string | null {
  for (const [index, {qty, pack, serialNumbers}] of lines.entries()) {
    const stockUnitQty = getStockUnitQty({qty, packSize: pack?.size});
    if (!isPositive(stockUnitQty)) {
      return `lines.${index}.qty × pack.size must be at least 0.001`;
    }
    const serialNumberCount = String(serialNumbers?.length ?? 0);
    if (compareDecimals(serialNumberCount, stockUnitQty) > 0) {
      return `lines.${index}.serialNumbers must have at most ${stockUnitQty} entries; received ${serialNumberCount}`;
    }
  }
  const duplicateId = findDuplicate(lines.map(line => line.id));
  if (duplicateId) {
    return `line ids must be unique; received ${duplicateId} twice`;
  }
  const duplicateSerialNumber = findDuplicate(
    lines.flatMap(line => line.serialNumbers ?? []),
  );
  return duplicateSerialNumber
    ? `serialNumbers must be unique; received ${JSON.stringify(duplicateSerialNumber)} twice`
    : null;
}
