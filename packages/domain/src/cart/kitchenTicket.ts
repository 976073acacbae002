import {addDecimals, isZero, negateDecimal} from '../money';
import type {BillLine} from '../schemas';

export type OrderedQty = Pick<BillLine, 'itemId' | 'name' | 'unit' | 'qty'>;

/** Returns lines minus ticketedLines for each item and unit that differs. A negative qty is a cancellation. */
export function calculateTicketLines(
  lines: readonly OrderedQty[],
  ticketedLines: readonly OrderedQty[],
): OrderedQty[] {
  const differences = new Map<string, OrderedQty>();
  const negatedLines = ticketedLines.map(line => ({
    ...line,
    qty: negateDecimal(line.qty),
  }));
  for (const {itemId, name, unit, qty} of [...lines, ...negatedLines]) {
    const key = `${itemId}/${unit}`;
    differences.set(key, {
      itemId,
      name,
      unit,
      qty: addDecimals(differences.get(key)?.qty ?? '0', qty),
    });
  }
  return [...differences.values()].filter(line => !isZero(line.qty));
}
