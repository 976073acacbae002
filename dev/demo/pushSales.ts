import {randomUUID} from 'node:crypto';
import {createStockMoves, formatBillNumber} from '@counterfoil/domain/billing';
import {DAY_MS} from '@counterfoil/domain/dates';
import {calculateReturn, getDefaultRefunds} from '@counterfoil/domain/returns';
import {
  CREDIT_NOTE_PREFIX,
  MAX_PUSH_ROWS,
  type CreditNoteInput,
  type CustomerEntry,
  type PushRequest,
} from '@counterfoil/domain/schemas';
import {pushRows, type DemoShop} from './DemoShop';
import type {DemoSale} from './generateSales';

const BILLS_PER_RETURN = 90;
const CREDIT_PERIOD_MS = 12 * DAY_MS;

function createCreditNote({bill, lines, counter}: DemoSale): CreditNoteInput {
  const selections = lines.slice(0, 1).map(({id, qty, serialNumbers}) => ({
    billLineId: id,
    qty,
    serialNumbers: serialNumbers ?? undefined,
  }));
  const totals = calculateReturn(
    {billLines: lines, earlierNotes: [], selections},
    randomUUID,
  );
  counter.creditNoteCount += 1;
  return {
    id: randomUUID(),
    noteNo: formatBillNumber({
      prefix: CREDIT_NOTE_PREFIX,
      counterCode: counter.counterCode,
      sequence: counter.creditNoteCount,
    }),
    billId: bill.id,
    counterId: counter.id,
    customerId: bill.customerId,
    createdAt: bill.createdAt,
    reason: 'Damaged',
    refunds: getDefaultRefunds(bill, [], totals.grandTotal),
    ...totals,
  };
}

/** A credit sale is paid once its credit period has passed. */
function createPayments({bill}: DemoSale): CustomerEntry[] {
  const {customerId, counterId, grandTotal: amount} = bill;
  const paidAt = new Date(Date.parse(bill.createdAt) + CREDIT_PERIOD_MS);
  return bill.paymentMode === 'credit' && customerId && paidAt < new Date()
    ? [
        {
          id: randomUUID(),
          kind: 'payment',
          customerId,
          counterId,
          amount,
          paymentMode: 'upi',
          createdAt: paidAt.toISOString(),
        },
      ]
    : [];
}

function createPush(sales: DemoSale[]): PushRequest {
  const creditNotes = sales
    .filter((_, index) => index % BILLS_PER_RETURN === BILLS_PER_RETURN / 2)
    .map(createCreditNote);
  return {
    bills: sales.map(sale => sale.bill),
    billLines: sales.flatMap(sale => sale.lines),
    creditNotes,
    customerEntries: sales.flatMap(createPayments),
    stockMoves: [
      ...sales.flatMap(({bill, lines}) =>
        createStockMoves(
          lines,
          {reason: 'sale', refId: bill.id, at: bill.createdAt},
          randomUUID,
        ),
      ),
      ...creditNotes.flatMap(note =>
        createStockMoves(
          note.lines,
          {reason: 'saleReturn', refId: note.id, at: note.createdAt},
          randomUUID,
        ),
      ),
    ],
  };
}

/** Pushes sales with their returns and credit payments, as devices would. */
export async function pushSales(
  shop: DemoShop,
  sales: DemoSale[],
): Promise<void> {
  for (let offset = 0; offset < sales.length; offset += MAX_PUSH_ROWS.bills) {
    await pushRows(
      shop,
      createPush(sales.slice(offset, offset + MAX_PUSH_ROWS.bills)),
    );
  }
}
