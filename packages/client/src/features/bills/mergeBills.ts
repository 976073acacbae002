import {
  calculateBillListTotals,
  matchesBillFilter,
  type BillFilter,
  type BillListTotals,
  type BillPage,
  type ListedBill,
} from '@counterfoil/domain/bills';
import {negateDecimal, sumMoney} from '@counterfoil/domain/money';
import type {Bill, CreditNote} from '@counterfoil/domain/schemas';

export interface MergedBills {
  rows: Bill[];
  totals: BillListTotals | null;
}

/** Orders bills and credit notes as the server's lists do. Each part has a fixed length. */
export function getSortKey({
  businessDate,
  createdAt,
  id,
}: Pick<Bill, 'businessDate' | 'createdAt' | 'id'>): string {
  return businessDate + createdAt + id;
}

/** A cancellation is final, so the copy that has one is the newer copy. */
export function pickCurrentBill<Row extends Bill>(
  serverBill: Row,
  localBill: Row | null | undefined,
): Row {
  return localBill?.status === 'cancelled' && serverBill.status !== 'cancelled'
    ? localBill
    : serverBill;
}

/** Sets hasReturn from the server's pages and from the credit notes that the device holds. */
export function markReturns(
  bills: readonly Bill[],
  pages: readonly BillPage[],
  localNotes: readonly Pick<CreditNote, 'billId'>[],
): ListedBill[] {
  const returnedBillIds = new Set([
    ...pages
      .flatMap(page => page.rows)
      .flatMap(bill => (bill.hasReturn ? bill.id : [])),
    ...localNotes.map(note => note.billId),
  ]);
  return bills.map(bill => ({
    ...bill,
    hasReturn: returnedBillIds.has(bill.id),
  }));
}

/** Adds the bills and cancellations that the device holds to the pages that the server returned. */
export function mergeBills(
  pages: readonly BillPage[],
  localBills: readonly Bill[],
  filter: BillFilter,
): MergedBills {
  const serverBills = pages.flatMap(page => page.rows);
  const serverBillIds = new Set(serverBills.map(bill => bill.id));
  const localBillsById = new Map(localBills.map(bill => [bill.id, bill]));
  const lastServerBill = serverBills.at(-1);
  // An older local bill waits for its page, unless the server does not have it.
  const minSortKey =
    pages.at(-1)?.nextCursor && lastServerBill
      ? getSortKey(lastServerBill)
      : '';

  const rows = [
    ...serverBills
      .map(bill => pickCurrentBill(bill, localBillsById.get(bill.id)))
      .filter(bill => matchesBillFilter(bill, {status: filter.status})),
    ...localBills.filter(
      bill =>
        !serverBillIds.has(bill.id) &&
        matchesBillFilter(bill, filter) &&
        (bill.syncState === 'local' || getSortKey(bill) > minSortKey),
    ),
  ].sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));

  const serverTotals = pages[0] ? pages[0].totals : {billCount: 0, amount: '0'};
  const loadedTotals = calculateBillListTotals(serverBills, filter);
  const mergedTotals = calculateBillListTotals(rows, filter);
  return {
    rows,
    totals: serverTotals && {
      billCount:
        serverTotals.billCount -
        loadedTotals.billCount +
        mergedTotals.billCount,
      amount: sumMoney([
        serverTotals.amount,
        negateDecimal(loadedTotals.amount),
        mergedTotals.amount,
      ]),
    },
  };
}
