import type {
  BillDetail,
  BillFilter,
  BillListTotals,
  BillPage,
} from '@counterfoil/domain/bills';
import {billSchema} from '@counterfoil/domain/schemas';
import type {Db} from '../database';
import {requireFound} from '../http';
import {readPage} from '../http/readPage';
import {findMemberEmail} from '../members/repository';
import {refreshSummaries} from '../reports/summaries/refreshSummaries';
import {findBillsWithLines} from '../sales/billRepository';
import {findCreditNotesOfBills} from '../sales/creditNoteRepository';
import {matchBillFilter, type Condition} from './billConditions';
import {
  findBills,
  findReturnedBillIds,
  sumBills,
  sumBillSummaries,
} from './repository';

const positionSchema = billSchema.pick({
  businessDate: true,
  createdAt: true,
  id: true,
});

interface BillListRequest extends BillFilter {
  cursor?: string;
  includeTotals: boolean;
}

async function getTotals(
  db: Db,
  storeId: string,
  filter: BillFilter,
  condition: Condition,
): Promise<BillListTotals> {
  if (filter.search || filter.customerId || filter.status === 'cancelled') {
    return sumBills(db, condition, filter);
  }
  await refreshSummaries(db, storeId);
  return sumBillSummaries(db, storeId, filter);
}

export async function listBills(
  db: Db,
  storeId: string,
  {cursor, includeTotals, ...filter}: BillListRequest,
): Promise<BillPage> {
  const condition = await matchBillFilter(db, storeId, filter);
  const [{rows, nextCursor}, totals] = await Promise.all([
    readPage(cursor, positionSchema, (position, limit) =>
      findBills(db, condition, position, limit),
    ),
    includeTotals ? getTotals(db, storeId, filter, condition) : null,
  ]);
  const returnedBillIds = await findReturnedBillIds(db, storeId, rows);
  return {
    rows: rows.map(bill => ({
      ...bill,
      hasReturn: returnedBillIds.has(bill.id),
    })),
    nextCursor,
    totals,
  };
}

export async function getBillDetail(
  db: Db,
  storeId: string,
  id: string,
): Promise<BillDetail> {
  const [[row], creditNotes] = await Promise.all([
    findBillsWithLines(db, storeId, [id]),
    findCreditNotesOfBills(db, storeId, [id]),
  ]);
  const bill = requireFound(row, 'bill', id);
  const createdByEmail = await findMemberEmail(db, storeId, bill.createdBy);
  return {...bill, creditNotes, createdByEmail};
}
