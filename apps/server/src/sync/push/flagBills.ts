import {calculateLineDiscount} from '@counterfoil/domain/billing';
import {isDateLocked} from '@counterfoil/domain/bills';
import {DAY_MS} from '@counterfoil/domain/dates';
import {
  calculatePercentage,
  multiplyDecimals,
  type Decimal,
} from '@counterfoil/domain/money';
import type {NoticeDetails} from '@counterfoil/domain/notices';
import type {BillLine} from '@counterfoil/domain/schemas';
import {groupBy, type StoreTransaction} from '../../database';
import type {NewBill} from './checkBills';
import type {References} from './references';

const MAX_CLOCK_LEAD_MS = 15 * 60_000;
// A slow clock looks like a long time offline, so only an implausible age is flagged.
const MAX_BILL_AGE_MS = 400 * DAY_MS;
// A line's share of a bill discount is rounded twice, so it can exceed the exact share by this much.
const DISCOUNT_ROUNDING_TOLERANCE = '0.02';

function exceedsDiscountLimit(line: BillLine, limitPercent: Decimal): boolean {
  const hasDiscount =
    line.discountPercent ?? line.discountAmount ?? line.billDiscountAmount;
  return (
    Boolean(hasDiscount) &&
    calculatePercentage(
      multiplyDecimals(line.unitPrice, line.qty),
      limitPercent,
    )
      .plus(DISCOUNT_ROUNDING_TOLERANCE)
      .lt(calculateLineDiscount(line))
  );
}

function* flagBill(
  {store, now}: StoreTransaction,
  references: References,
  bill: NewBill,
): Generator<NoticeDetails> {
  const subject = {billId: bill.id, billNo: bill.billNo};

  const ageMs = Date.parse(now) - Date.parse(bill.createdAt);
  if (ageMs < -MAX_CLOCK_LEAD_MS || ageMs > MAX_BILL_AGE_MS) {
    yield {kind: 'wrongClock', ...subject, billCreatedAt: bill.createdAt};
  }

  if (isDateLocked(bill.businessDate, store)) {
    yield {kind: 'lateBill', ...subject};
  }

  const counter = references.counters.get(bill.counterId);
  if (counter && !counter.active) {
    yield {
      kind: 'inactiveCounter',
      ...subject,
      counterId: counter.id,
      counterName: counter.name,
    };
  }

  const inactiveLine = bill.lines.find(
    line => !references.items.get(line.itemId)?.active,
  );
  if (inactiveLine) {
    yield {
      kind: 'inactiveItem',
      ...subject,
      itemId: inactiveLine.itemId,
      itemName: inactiveLine.name,
    };
  }

  const limitPercent = store.maxBillerDiscountPercent;
  // The uploader counts too, because createdBy is only the device's claim.
  const involvesBiller = [bill.createdBy, bill.uploadedBy].some(
    userId => references.members.get(userId)?.role === 'biller',
  );
  if (
    involvesBiller &&
    bill.lines.some(line => exceedsDiscountLimit(line, limitPercent))
  ) {
    yield {kind: 'discountAboveLimit', ...subject, limitPercent};
  }
}

function flagDuplicateNumbers(
  references: References,
  bills: NewBill[],
): NoticeDetails[] {
  const billsByNumber = groupBy(
    [...references.bills.values(), ...bills],
    bill => bill.billNo,
  );
  return bills.flatMap(({id, billNo}) => {
    const first = billsByNumber.get(billNo)?.[0];
    return first && first.id !== id
      ? {kind: 'duplicateBillNumber', billId: id, billNo, otherBillId: first.id}
      : [];
  });
}

/** A sale is never refused for a business reason. Returns a notice for each one that the owner should check. */
export function flagBills(
  transaction: StoreTransaction,
  references: References,
  bills: NewBill[],
): NoticeDetails[] {
  return [
    ...bills.flatMap(bill => [...flagBill(transaction, references, bill)]),
    ...flagDuplicateNumbers(references, bills),
  ];
}
