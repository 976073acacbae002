import type {Discount} from '../billing';
import {isEqualDecimal, type Decimal} from '../money';
import type {BillLine, Item} from '../schemas';
import type {BatchIdentity} from '../scanning';

/** The list price in a quotation. It caps the price while the line's qty is at least qty. */
export interface Quote {
  price: Decimal;
  qty: Decimal;
  /** Absent, price is in the terms of the item's price. */
  priceIncludesTax?: boolean;
  /** When set, the quote applies only to a customer on this list. */
  priceList?: string | null;
}

/** What the biller entered for a line. The name, price and tax are read from the catalog. */
export interface CartLine {
  id: string;
  itemId: string;
  qty: Decimal;
  pack?: {unit: string; size: Decimal};
  priceOverride?: Decimal;
  discount?: Discount;
  serialNumbers?: string[];
  /** The batch in a scanned code. It replaces allocation by expiry date. */
  batch?: BatchIdentity;
  /** True when qty came from a label. Later scans never add to such a line. */
  isWeighed?: boolean;
  /** The unit price at which a scale label's qty costs its amount. It replaces the item's price. */
  labelPrice?: Decimal;
  quote?: Quote;
}

export type LineWarning = 'negativeStock' | 'expiredBatch' | 'inactiveItem';

/** A cart line with the fields of the bill line that it will become. */
export interface PricedLine extends Omit<BillLine, 'billId'> {
  cartLine: CartLine;
  item: Item;
  /** The unit price without the biller's override. */
  listPrice: Decimal;
  requiredSerialCount: number;
  warnings: LineWarning[];
}

/** An undefined pack stands for the item's own unit. */
export function isSamePack(
  left: CartLine['pack'],
  right: CartLine['pack'],
): boolean {
  return left && right
    ? left.unit === right.unit && isEqualDecimal(left.size, right.size)
    : left === right;
}

export function canMergeLines(left: CartLine, right: CartLine): boolean {
  return (
    left.itemId === right.itemId &&
    !left.isWeighed &&
    !right.isWeighed &&
    left.batch?.batchNo === right.batch?.batchNo &&
    isSamePack(left.pack, right.pack)
  );
}

/** The result is negative when the line has more serial numbers than units. */
export function countMissingSerialNumbers(line: PricedLine): number {
  return line.requiredSerialCount - (line.serialNumbers?.length ?? 0);
}
