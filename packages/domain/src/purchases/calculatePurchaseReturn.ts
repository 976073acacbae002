import {calculateLineTotals, getStockUnitQty} from '../billing';
import {
  addDecimals,
  allocateMoney,
  compareDecimals,
  getMinDecimal,
  isPositive,
  roundToUnit,
  subtractDecimals,
  sumDecimals,
  type Decimal,
} from '../money';
import {
  calculatePurchaseTotals,
  divideCost,
  sumPurchaseLines,
  type PurchaseTotals,
} from './calculatePurchase';
import type {
  PurchaseDetail,
  PurchaseDetailLine,
  PurchaseLine,
  ReturnLineInput,
} from './purchase';

export class ReturnExceedsPurchaseError extends Error {}

export interface CalculatedPurchaseReturn extends PurchaseTotals {
  lines: PurchaseLine[];
}

function getUnreturnedQty(line: PurchaseDetailLine): Decimal {
  return subtractDecimals(getStockUnitQty(line), line.returnedQty);
}

/** Returns what is left to return, in the item's own unit. */
export function getReturnableQty(line: PurchaseDetailLine): Decimal {
  return subtractDecimals(
    getUnreturnedQty(line),
    String(line.soldSerialNumbers.length),
  );
}

export function getReturnableSerialNumbers(line: PurchaseDetailLine): string[] {
  const excluded = new Set([
    ...line.returnedSerialNumbers,
    ...line.soldSerialNumbers,
  ]);
  return line.serialNumbers.filter(serialNumber => !excluded.has(serialNumber));
}

/** True when the return would leave line with more serial numbers than units. */
export function leavesExcessSerialNumbers(
  line: PurchaseDetailLine,
  {qty, serialNumbers}: Pick<PurchaseLine, 'qty' | 'serialNumbers'>,
): boolean {
  const keptCount =
    getReturnableSerialNumbers(line).length - serialNumbers.length;
  return (
    compareDecimals(
      String(keptCount),
      subtractDecimals(getReturnableQty(line), qty),
    ) > 0
  );
}

function isSourceLine(
  line: PurchaseDetailLine,
  {itemId, purchaseLineId, serialNumbers}: ReturnLineInput,
): boolean {
  if (line.itemId !== itemId || line.id !== (purchaseLineId ?? line.id)) {
    return false;
  }
  const returnable = new Set(getReturnableSerialNumbers(line));
  return (serialNumbers ?? []).every(serialNumber =>
    returnable.has(serialNumber),
  );
}

function calculateCredit(
  source: PurchaseDetailLine,
  {qty, cost}: Pick<ReturnLineInput, 'qty' | 'cost'>,
  priceIncludesTax: boolean,
): Pick<PurchaseLine, 'cost' | 'taxAmount' | 'lineTotal'> {
  const {taxPercent, returnedQty} = source;
  const purchasedCost = divideCost(source.cost, source.packSize ?? '1');
  if (cost != null && compareDecimals(cost, purchasedCost) < 0) {
    return {
      cost,
      ...calculateLineTotals({
        qty,
        unitPrice: cost,
        taxPercent,
        priceIncludesTax,
      }),
    };
  }
  // Shares of the stored amounts make partial returns add up to exactly the purchased line.
  const weights = [
    returnedQty,
    qty,
    subtractDecimals(getUnreturnedQty(source), qty),
  ];
  const [, taxAmount = '0'] = allocateMoney(source.taxAmount, weights);
  const [, lineTotal = '0'] = allocateMoney(source.lineTotal, weights);
  return {cost: purchasedCost, taxAmount, lineTotal};
}

/** For a rounded purchase, total is everything returned so far, rounded, minus the earlier returns. */
function calculateReturnTotals(
  {isTotalRounded, returns}: PurchaseDetail,
  lines: readonly PurchaseLine[],
): PurchaseTotals {
  if (!isTotalRounded) {
    return calculatePurchaseTotals(lines, false);
  }
  const returnedTotal = sumDecimals([
    ...returns.flatMap(({subtotal, taxTotal}) => [subtotal, taxTotal]),
    ...lines.map(line => line.lineTotal),
  ]);
  return sumPurchaseLines(
    lines,
    subtractDecimals(
      roundToUnit(returnedTotal),
      sumDecimals(returns.map(({total}) => total)),
    ),
  );
}

/**
 * Takes each requested qty from the purchase's lines of that item, in order.
 * Throws ReturnExceedsPurchaseError when less than that is left.
 */
export function calculatePurchaseReturn(
  purchase: PurchaseDetail,
  requestedLines: readonly ReturnLineInput[],
  createId: () => string,
): CalculatedPurchaseReturn {
  const sources = purchase.lines.map(line => ({...line}));
  const lines: PurchaseLine[] = [];

  for (const request of requestedLines) {
    const serialNumbers = request.serialNumbers ?? [];
    let unassignedQty = request.qty;
    for (const source of sources.filter(line => isSourceLine(line, request))) {
      const qty = getMinDecimal(unassignedQty, getReturnableQty(source));
      if (!isPositive(qty)) {
        continue;
      }
      if (leavesExcessSerialNumbers(source, {qty, serialNumbers})) {
        throw new ReturnExceedsPurchaseError(
          `serialNumbers for itemId ${request.itemId} must name the returned units`,
        );
      }
      const {returnedQty, returnedSerialNumbers, soldSerialNumbers, ...line} =
        source;
      lines.push({
        ...line,
        ...calculateCredit(source, {...request, qty}, purchase.costIncludesTax),
        id: unassignedQty === request.qty ? request.id : createId(),
        purchaseLineId: source.id,
        unit: line.stockUnit,
        packSize: null,
        qty,
        serialNumbers,
      });
      source.returnedQty = addDecimals(returnedQty, qty);
      source.returnedSerialNumbers = [
        ...returnedSerialNumbers,
        ...serialNumbers,
      ];
      unassignedQty = subtractDecimals(unassignedQty, qty);
    }
    if (isPositive(unassignedQty)) {
      throw new ReturnExceedsPurchaseError(
        `qty for itemId ${request.itemId} must be at most ${subtractDecimals(request.qty, unassignedQty)}; received ${request.qty}. A sold serial number cannot be returned`,
      );
    }
  }
  return {lines, ...calculateReturnTotals(purchase, lines)};
}
