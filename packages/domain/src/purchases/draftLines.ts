import {getStockUnitQty} from '../billing';
import {
  addDecimals,
  calculatePercentage,
  compareDecimals,
  getMaxDecimal,
  multiplyDecimals,
  toMoney,
  type Decimal,
} from '../money';
import type {ScannedItem} from '../scanning';
import type {Pack} from '../schemas';
import {priceSchema, qtySchema} from '../validation';
import {divideCost} from './calculatePurchase';

type PurchasedPack = Pick<Pack, 'unit' | 'size'>;

/** A purchase line as it is typed. Any text field can be blank or invalid. */
export interface DraftLine {
  id: string;
  itemId: string;
  qty: string;
  cost: string;
  taxPercent: Decimal;
  pack: PurchasedPack | null;
  batchNo: string;
  expiryDate: string;
  serialNumbers: string[];
}

function parseQty(line: DraftLine): Decimal {
  return qtySchema.safeParse(line.qty).data ?? '0';
}

export function getDraftStockUnitQty(line: DraftLine): Decimal {
  return getStockUnitQty({qty: parseQty(line), packSize: line.pack?.size});
}

/** Returns the line in another unit, at the same cost per stock unit. */
export function setLinePack(
  line: DraftLine,
  pack: PurchasedPack | null,
): DraftLine {
  const cost = priceSchema.safeParse(line.cost).data;
  return {
    ...line,
    pack: pack && {unit: pack.unit, size: pack.size},
    cost: cost
      ? divideCost(
          multiplyDecimals(cost, pack?.size ?? '1'),
          line.pack?.size ?? '1',
        )
      : line.cost,
  };
}

/** Starts a line at the item's last cost, with the pack, batch and serial number that the code carries. */
export function createDraftLine(
  id: string,
  {item, pack, qty = '1', batch, serialNumber}: ScannedItem,
  {
    taxPercent,
    costIncludesTax,
  }: {taxPercent: Decimal; costIncludesTax: boolean},
): DraftLine {
  const netCost = item.cost && multiplyDecimals(item.cost, pack?.size ?? '1');
  const cost =
    netCost && costIncludesTax
      ? toMoney(calculatePercentage(netCost, taxPercent).plus(netCost))
      : netCost;
  return {
    id,
    itemId: item.id,
    qty,
    cost: cost ?? '',
    taxPercent,
    pack: pack && {unit: pack.unit, size: pack.size},
    batchNo: batch?.batchNo ?? '',
    expiryDate: batch?.expiryDate ?? '',
    serialNumbers: serialNumber ? [serialNumber] : [],
  };
}

/** Finds the line that a repeated scan adds to. A code without a batch continues the item's latest batch. */
export function findMatchingLine(
  lines: readonly DraftLine[],
  {itemId, pack, batchNo}: DraftLine,
): DraftLine | undefined {
  return lines
    .filter(
      line =>
        line.itemId === itemId &&
        line.pack?.size === pack?.size &&
        (!batchNo || line.batchNo === batchNo),
    )
    .at(-1);
}

export function mergeDraftLines(line: DraftLine, added: DraftLine): DraftLine {
  return {
    ...line,
    qty: addDecimals(parseQty(line), added.qty),
    serialNumbers: [...line.serialNumbers, ...added.serialNumbers],
  };
}

/** For a line of single units, raises qty to the number of serial numbers. */
export function addLineSerialNumber(
  line: DraftLine,
  serialNumber: string,
): DraftLine {
  const serialNumbers = [...line.serialNumbers, serialNumber];
  return {
    ...line,
    serialNumbers,
    qty: line.pack
      ? line.qty
      : getMaxDecimal(parseQty(line), String(serialNumbers.length)),
  };
}

export function isMissingSerialNumbers(line: DraftLine): boolean {
  return (
    compareDecimals(
      String(line.serialNumbers.length),
      getDraftStockUnitQty(line),
    ) < 0
  );
}
