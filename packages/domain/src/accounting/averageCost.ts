import Big from 'big.js';
import type {IsoDate} from '../dates';
import {
  addDecimals,
  isNegative,
  isPositive,
  multiplyDecimals,
  subtractDecimals,
  toDecimal,
  toMoney,
  type Decimal,
} from '../money';

const UNIT_COST_DECIMAL_PLACES = 12;

/** One day's sum of an item's documents of one kind. qty is positive for goods that come in. */
export interface ItemMovement {
  date: IsoDate;
  kind: 'opening' | 'purchase' | 'adjustment' | 'sale';
  qty: Decimal;
  /** The total cost, with the sign of qty. Null when the goods move at the average cost. */
  cost: Decimal | null;
  /** Sales before tax, net of returns. */
  salesAmount: Decimal;
  /** False when the item kept no stock. */
  isStocked: boolean;
}

/** An item's stock, and its totals since its first movement. */
export interface ItemPosition {
  stockQty: Decimal;
  stockValue: Decimal;
  /** Null when the item has no known cost. It is then valued at 0. */
  unitCost: Decimal | null;
  /** True until goods have come in with a cost of their own. */
  isCostEstimated: boolean;
  openingValue: Decimal;
  purchaseValue: Decimal;
  adjustmentValue: Decimal;
  soldQty: Decimal;
  salesAmount: Decimal;
  costOfSales: Decimal;
}

export interface ItemDay extends ItemPosition {
  date: IsoDate;
  dayOpeningValue: Decimal;
  dayCostOfSales: Decimal;
}

type Receipt = ItemMovement & {cost: Decimal};

function isReceipt(movement: ItemMovement): movement is Receipt {
  return movement.cost !== null && isPositive(movement.qty);
}

function divideByQty(cost: Decimal, qty: Decimal): Decimal {
  return toDecimal(new Big(cost).div(qty).round(UNIT_COST_DECIMAL_PLACES));
}

function calculateValue(qty: Decimal, unitCost: Decimal | null): Decimal {
  return toMoney(multiplyDecimals(qty, unitCost ?? '0'));
}

/** Stock that is zero or negative has no weight, so a receipt into it sets the cost. */
function calculateUnitCost(
  position: ItemPosition,
  movement: ItemMovement,
  stockQty: Decimal,
): Decimal | null {
  if (movement.cost === null) {
    return position.unitCost;
  }
  const value = addDecimals(position.stockValue, movement.cost);
  const canAverage =
    movement.isStocked &&
    isPositive(position.stockQty) &&
    isPositive(stockQty) &&
    !isNegative(value);
  if (canAverage) {
    return divideByQty(value, stockQty);
  }
  return isReceipt(movement)
    ? divideByQty(movement.cost, movement.qty)
    : position.unitCost;
}

function applyMovement(
  position: ItemPosition,
  movement: ItemMovement,
): ItemPosition {
  const {kind, qty, cost, isStocked} = movement;
  const next = {...position};
  next.stockQty = addDecimals(position.stockQty, isStocked ? qty : '0');
  next.unitCost = calculateUnitCost(position, movement, next.stockQty);
  next.stockValue = calculateValue(next.stockQty, next.unitCost);
  next.isCostEstimated &&= !isReceipt(movement);
  const valueChange = subtractDecimals(next.stockValue, position.stockValue);

  if (kind === 'sale') {
    next.soldQty = subtractDecimals(next.soldQty, qty);
    next.salesAmount = addDecimals(next.salesAmount, movement.salesAmount);
    next.costOfSales = subtractDecimals(
      next.costOfSales,
      isStocked ? valueChange : calculateValue(qty, next.unitCost),
    );
  } else if (isStocked) {
    const value = cost ?? valueChange;
    next[`${kind}Value`] = addDecimals(next[`${kind}Value`], value);
    // Cost that stock does not absorb belongs to goods that were already sold at another cost.
    next.costOfSales = addDecimals(
      next.costOfSales,
      subtractDecimals(value, valueChange),
    );
  }
  return next;
}

/** Within a day, goods come in first, then go back to suppliers, then move at the resulting average. */
function getSortKey(movement: ItemMovement): string {
  const {date, cost, kind} = movement;
  const rank = cost === null ? 2 : Number(!isReceipt(movement));
  return `${date} ${rank} ${kind}`;
}

/** Before its first receipt, an item costs what that receipt costs or, without one, listCost. */
function createInitialPosition(
  sortedMovements: readonly ItemMovement[],
  listCost: Decimal | null,
): ItemPosition {
  const receipt = sortedMovements.find(isReceipt);
  return {
    stockQty: '0',
    stockValue: '0',
    unitCost: receipt ? divideByQty(receipt.cost, receipt.qty) : listCost,
    isCostEstimated: true,
    openingValue: '0',
    purchaseValue: '0',
    adjustmentValue: '0',
    soldQty: '0',
    salesAmount: '0',
    costOfSales: '0',
  };
}

/**
 * Returns an item's position at the end of each day of movements, at moving weighted average cost.
 * earlierPosition is the position before movements, or null when they are the item's whole history.
 */
export function calculateItemDays(
  movements: readonly ItemMovement[],
  listCost: Decimal | null,
  earlierPosition: ItemPosition | null = null,
): ItemDay[] {
  const sortedMovements = movements
    .map(movement => ({movement, key: getSortKey(movement)}))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({movement}) => movement);
  let dayStart =
    earlierPosition ?? createInitialPosition(sortedMovements, listCost);
  let position = dayStart;
  const days: ItemDay[] = [];

  for (const [index, movement] of sortedMovements.entries()) {
    position = applyMovement(position, movement);
    if (movement.date !== sortedMovements[index + 1]?.date) {
      const {openingValue, costOfSales} = position;
      days.push({
        date: movement.date,
        ...position,
        dayOpeningValue: subtractDecimals(openingValue, dayStart.openingValue),
        dayCostOfSales: subtractDecimals(costOfSales, dayStart.costOfSales),
      });
      dayStart = position;
    }
  }
  return days;
}
