import {getStockUnitQty} from '../billing';
import {compareDecimals, isPositive} from '../money';
import {isValidSerialNumber} from '../scanning';
import type {PurchaseLineInput} from './purchase';

type CheckedLine = Pick<
  PurchaseLineInput,
  'id' | 'qty' | 'pack' | 'serialNumbers'
>;

function findDuplicate(values: readonly string[]): string | undefined {
  const previousValues = new Set<string>();
  return values.find(
    value => previousValues.size === previousValues.add(value).size,
  );
}

export function hasExcessSerialNumbers({
  qty,
  pack,
  serialNumbers,
}: Omit<CheckedLine, 'id'>): boolean {
  return (
    compareDecimals(
      String(serialNumbers?.length ?? 0),
      getStockUnitQty({qty, packSize: pack?.size}),
    ) > 0
  );
}

/** Checks the rules that span fields or lines. Returns a technical message for the first violation, else null. */
export function findPurchaseViolation(
  lines: readonly CheckedLine[],
): string | null {
  for (const [index, line] of lines.entries()) {
    const {qty, pack, serialNumbers} = line;
    const stockUnitQty = getStockUnitQty({qty, packSize: pack?.size});
    if (!isPositive(stockUnitQty)) {
      return `lines.${index}.qty × pack.size must be at least 0.001`;
    }
    if (hasExcessSerialNumbers(line)) {
      return `lines.${index}.serialNumbers must have at most ${stockUnitQty} entries; received ${serialNumbers?.length}`;
    }
    const invalidImei = serialNumbers?.find(
      serialNumber => !isValidSerialNumber(serialNumber),
    );
    if (invalidImei) {
      return `lines.${index}.serialNumbers has an IMEI with a wrong check digit: ${invalidImei}`;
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
