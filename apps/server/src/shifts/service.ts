import type {Page} from '@counterfoil/domain/paging';
import type {ShiftEntry} from '@counterfoil/domain/schemas';
import {
  summarizeShiftPayments,
  type Shift,
  type ShiftDetail,
  type ShiftFilter,
} from '@counterfoil/domain/shifts';
import {groupBy, type Db} from '../database';
import {requireFound} from '../http';
import {readPage} from '../http/readPage';
import {
  findOpening,
  listCancelledBills,
  listEntries,
  listOpenings,
  shiftKeySchema,
  sumPayments,
  type PaymentTotal,
  type ShiftOpening,
} from './repository';

function buildShift(
  opening: ShiftOpening,
  entries: ShiftEntry[] = [],
  totals: PaymentTotal[] = [],
): Shift {
  const totalsBySource = groupBy(totals, total => total.source);
  return {
    ...opening,
    closedAt: entries.find(({kind}) => kind === 'close')?.createdAt ?? null,
    ...summarizeShiftPayments(entries, {
      billCount: totals.reduce((sum, {billCount}) => sum + billCount, 0),
      sales: totalsBySource.get('sales') ?? [],
      refunds: totalsBySource.get('refunds') ?? [],
      collections: totalsBySource.get('collections') ?? [],
      balanceRefunds: totalsBySource.get('balanceRefunds') ?? [],
      retainedPayments: totalsBySource.get('retainedPayments') ?? [],
      voidRefunds: totalsBySource.get('voidRefunds') ?? [],
    }),
  };
}

export async function listShifts(
  db: Db,
  storeId: string,
  filter: ShiftFilter,
  cursor: string | undefined,
): Promise<Page<Shift>> {
  const {rows: openings, nextCursor} = await readPage(
    cursor,
    shiftKeySchema,
    (lastKey, limit) => listOpenings(db, storeId, {filter, lastKey, limit}),
  );
  const shiftIds = openings.map(({id}) => id);
  const [entries, totals] = await Promise.all([
    listEntries(db, storeId, shiftIds),
    sumPayments(db, storeId, shiftIds),
  ]);
  const entriesByShiftId = groupBy(entries, entry => entry.shiftId);
  const totalsByShiftId = groupBy(totals, total => total.shiftId);
  return {
    rows: openings.map(opening =>
      buildShift(
        opening,
        entriesByShiftId.get(opening.id),
        totalsByShiftId.get(opening.id),
      ),
    ),
    nextCursor,
  };
}

export async function getShiftDetail(
  db: Db,
  storeId: string,
  id: string,
): Promise<ShiftDetail> {
  const opening = requireFound(await findOpening(db, storeId, id), 'shift', id);
  const [entries, totals, cancelledBills] = await Promise.all([
    listEntries(db, storeId, [id]),
    sumPayments(db, storeId, [id]),
    listCancelledBills(db, storeId, id),
  ]);
  return {...buildShift(opening, entries, totals), entries, cancelledBills};
}
