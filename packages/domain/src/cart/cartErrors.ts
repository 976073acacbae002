import {
  calculateLineAmount,
  getStockUnitQty,
  isPriceAboveMrp,
  sumPaymentsByMode,
  type Discount,
} from '../billing';
import {
  addDecimals,
  calculatePercentage,
  compareDecimals,
  getMaxDecimal,
  isEqualDecimal,
  isPositive,
  multiplyDecimals,
  multiplyMoney,
  roundMoney,
  subtractDecimals,
  sumMoney,
  type Decimal,
} from '../money';
import type {Customer} from '../schemas';
import {qtySchema} from '../validation';
import {countMissingSerialNumbers, type PricedLine} from './cart';
import type {Settlement} from './settlement';

type LineError =
  | {
      code: 'priceAboveMrp' | 'lineDiscountTooLarge';
      line: PricedLine;
      amount: Decimal;
    }
  | {
      code: 'serialNumberCount' | 'qtyTooLarge' | 'qtyNotInteger';
      line: PricedLine;
    };

/** A reason why a cart cannot become a bill. */
export type CartError =
  | LineError
  | {code: 'discountAboveLimit'; percent: Decimal}
  | {
      code:
        'billDiscountTooLarge' | 'shortfall' | 'excess' | 'creditAboveLimit';
      amount: Decimal;
    }
  | {
      code:
        'empty' | 'invalidAmount' | 'creditNeedsCustomer' | 'returnOutdated';
    };

function calculateAmountBeforeBillDiscount(line: PricedLine): Decimal {
  return calculateLineAmount({...line, billDiscountAmount: null}).toFixed();
}

function sumAmountsBeforeBillDiscount(lines: readonly PricedLine[]): Decimal {
  return sumMoney(
    lines.map(line => roundMoney(calculateAmountBeforeBillDiscount(line))),
  );
}

export function findLinePriceError(line: PricedLine): LineError | null {
  if (line.mrp && isPriceAboveMrp(line, line.mrp)) {
    return {code: 'priceAboveMrp', line, amount: line.mrp};
  }
  const amount = multiplyMoney(line.unitPrice, line.qty);
  return compareDecimals(line.discountAmount ?? '0', amount) > 0
    ? {code: 'lineDiscountTooLarge', line, amount}
    : null;
}

/** A scan or the stepper can raise a valid qty past the maximum. */
export function findLineQtyError(line: PricedLine): LineError | null {
  if (!qtySchema.safeParse(line.qty).success) {
    return {code: 'qtyTooLarge', line};
  }
  return line.requiredSerialCount > 0 &&
    !isEqualDecimal(getStockUnitQty(line), String(line.requiredSerialCount))
    ? {code: 'qtyNotInteger', line}
    : null;
}

export function findLineError(line: PricedLine): LineError | null {
  return countMissingSerialNumbers(line) === 0
    ? (findLineQtyError(line) ?? findLinePriceError(line))
    : {code: 'serialNumberCount', line};
}

export function findBillDiscountError(
  lines: readonly PricedLine[],
  discount: Discount | null,
): CartError | null {
  if (discount?.kind !== 'amount') {
    return null;
  }
  const amount = sumAmountsBeforeBillDiscount(lines);
  return compareDecimals(discount.value, amount) > 0
    ? {code: 'billDiscountTooLarge', amount}
    : null;
}

/**
 * Checks that no line's override, own discount and share of billDiscount together exceed
 * maxPercent of its list price. It uses the exact share, because the allocated share can
 * be a fraction of a paisa above a limit that billDiscount itself respects.
 */
export function findDiscountLimitError(
  lines: readonly PricedLine[],
  billDiscount: Discount | null,
  maxPercent: Decimal,
): CartError | null {
  const denominator =
    billDiscount?.kind === 'amount'
      ? sumAmountsBeforeBillDiscount(lines)
      : '100';
  const numerator = getMaxDecimal(
    subtractDecimals(denominator, billDiscount?.value ?? '0'),
    '0',
  );
  const isAboveLimit = lines.some(line => {
    const minAmount = calculatePercentage(
      multiplyDecimals(line.listPrice, line.qty),
      subtractDecimals('100', maxPercent),
    );
    return minAmount
      .times(denominator)
      .gt(multiplyDecimals(calculateAmountBeforeBillDiscount(line), numerator));
  });
  return isAboveLimit
    ? {code: 'discountAboveLimit', percent: maxPercent}
    : null;
}

export function findPaymentError(
  {payments, shortfall, excess}: Settlement,
  customer: Customer | null,
): CartError | null {
  if (isPositive(excess)) {
    return {code: 'excess', amount: excess};
  }
  if (isPositive(shortfall)) {
    return {code: 'shortfall', amount: shortfall};
  }
  return !customer && payments.some(({mode}) => mode === 'credit')
    ? {code: 'creditNeedsCustomer'}
    : null;
}

export function findCreditLimitError(
  {payments}: Settlement,
  customer: Customer | null,
): CartError | null {
  const creditAmount = sumPaymentsByMode(payments, 'credit');
  if (customer?.creditLimit == null || !isPositive(creditAmount)) {
    return null;
  }
  const amount = subtractDecimals(
    addDecimals(customer.balance, creditAmount),
    customer.creditLimit,
  );
  return isPositive(amount) ? {code: 'creditAboveLimit', amount} : null;
}
