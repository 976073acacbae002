import {
  createBillParties,
  findBillTotalsMismatch,
  findStockMoveMismatch,
  formatCounterCode,
  getBillPayments,
  sumPaymentsByMode,
} from '@counterfoil/domain/billing';
import {getLocalDate} from '@counterfoil/domain/dates';
import {
  addDecimals,
  isZero,
  negateDecimal,
  sumMoney,
} from '@counterfoil/domain/money';
import {omitVoidNotes, pushRequestSchema} from '@counterfoil/domain/schemas';

const PULL_PAGE_SIZE = 2000;
const IMMUTABLE_BILL_FIELDS = [
  'billNo',
  'counterId',
  'createdAt',
  'paymentMode',
  'grandTotal',
];

class RowRejection extends Error {}

function requireRow(condition, code) {
  if (!condition) {
    throw new RowRejection(code);
  }
}

/** One store's rows, with the push and pull rules that the contract suite checks. */
export class StandInStore {
  store;
  counters = new Map();
  taxRates = new Map();
  items = new Map();
  customers = new Map();
  bills = new Map();
  creditNotes = new Map();
  customerEntries = new Map();
  shiftEntries = new Map();
  stockMoves = new Map();
  /** Return a rejection code to refuse a pushed row. */
  findRejectionCode = (_table, _row) => null;
  private series = [];
  private versionsById = new Map();
  private version = 0;

  constructor(store) {
    this.store = store;
  }

  saveRow(table, row) {
    this[table].set(row.id, row);
    this.version += 1;
    this.versionsById.set(row.id, this.version);
    return row;
  }

  getCreditNotes(billId) {
    return [...this.creditNotes.values()].filter(
      note => note.billId === billId,
    );
  }

  claimSeries(counter, installationId) {
    const claims = this.series.filter(claim => claim.counterId === counter.id);
    let index = claims.findIndex(
      claim => claim.installationId === installationId,
    );
    if (index < 0) {
      this.series.push({counterId: counter.id, installationId});
      index = claims.length;
    }
    return {
      counterCode: formatCounterCode(counter.code, index + 1),
      nextBillSeq: this.store.nextBillSeq,
      nextCreditNoteSeq: 1,
    };
  }

  pushRows(request, member) {
    const response = {acceptedIds: [], rejected: []};
    const pushTable = (table, rows = [], applyRow) => {
      for (const input of rows) {
        try {
          const {data} = pushRequestSchema.safeParse({[table]: [input]});
          requireRow(data, 'INVALID_ROW');
          const code = this.findRejectionCode(table, input);
          requireRow(!code, code);
          applyRow(data[table][0]);
          response.acceptedIds.push(input.id);
        } catch (error) {
          if (!(error instanceof RowRejection)) {
            throw error;
          }
          const code = error.message;
          response.rejected.push({table, id: input.id, code, message: code});
        }
      }
    };
    const {stockMoves = [], billLines = []} = request;
    const getMoves = ({id}, reason) =>
      stockMoves.filter(move => move.refId === id && move.reason === reason);
    const isOwner = member.role === 'owner';

    pushTable('items', request.items, item => {
      requireRow(isOwner, 'FORBIDDEN');
      const {stockQty = '0', batches} = this.items.get(item.id) ?? {};
      this.saveIfNewer('items', {...item, stockQty, batches});
    });
    pushTable('customers', request.customers, customer => {
      this.saveIfNewer('customers', customer);
      this.recountCustomer(customer.id);
    });
    pushTable('bills', request.bills, bill => {
      const lines = billLines.filter(line => line.billId === bill.id);
      this.addSale({...bill, lines}, getMoves(bill, 'sale'), member);
      if (bill.status === 'cancelled') {
        requireRow(isOwner, 'FORBIDDEN');
        this.cancelSale(bill, getMoves(bill, 'cancel'));
      }
    });
    pushTable('creditNotes', request.creditNotes, note => {
      requireRow(this.bills.has(note.billId), 'UNKNOWN_REFERENCE');
      const isVoid = this.bills.get(note.billId).status === 'cancelled';
      const moves = isVoid ? [] : getMoves(note, 'saleReturn');
      this.addDocument('creditNotes', {...note, isVoid}, moves);
    });
    const adjustments = stockMoves.filter(move => move.reason === 'adjust');
    pushTable('stockMoves', adjustments, move => {
      requireRow(isOwner, 'FORBIDDEN');
      requireRow(this.items.has(move.itemId), 'UNKNOWN_REFERENCE');
      this.applyMoves(this.stockMoves.has(move.id) ? [] : [move]);
    });
    for (const table of ['customerEntries', 'shiftEntries']) {
      pushTable(table, request[table], row => this.addDocument(table, row, []));
    }
    return response;
  }

  pullRows({since, cursor, billsFrom = ''}, member) {
    const [pageIndex, version] = cursor
      ? JSON.parse(cursor)
      : [0, this.version];
    let hasNextPage = false;
    const getPage = table => {
      const rows = [...this[table].values()].filter(
        ({id, createdAt = billsFrom}) =>
          this.versionsById.get(id) > (since ? Date.parse(since) : 0) &&
          createdAt >= billsFrom,
      );
      const end = (pageIndex + 1) * PULL_PAGE_SIZE;
      hasNextPage ||= rows.length > end;
      return rows.slice(end - PULL_PAGE_SIZE, end);
    };
    const bills = getPage('bills');
    return {
      store: this.store,
      member,
      counters: [...this.counters.values()],
      taxRates: [...this.taxRates.values()],
      items: getPage('items').map(item =>
        member.role === 'biller' ? {...item, cost: undefined} : item,
      ),
      customers: getPage('customers'),
      bills: bills.map(({lines, ...bill}) => bill),
      billLines: bills.flatMap(bill => bill.lines),
      creditNotes: getPage('creditNotes'),
      noticeCount: 0,
      nextCursor: hasNextPage ? JSON.stringify([pageIndex + 1, version]) : null,
      nextSince: new Date(version).toISOString(),
    };
  }

  private saveIfNewer(table, row) {
    if (row.updatedAt > (this[table].get(row.id)?.updatedAt ?? '')) {
      this.saveRow(table, row);
    }
  }

  private addSale(bill, moves, member) {
    const {id, counterId, customerId, lines} = bill;
    const stored = this.bills.get(id);
    if (stored) {
      requireRow(
        IMMUTABLE_BILL_FIELDS.every(field => stored[field] === bill[field]),
        'ID_CONFLICT',
      );
      return;
    }
    requireRow(!findBillTotalsMismatch(bill, lines), 'TOTALS_MISMATCH');
    requireRow(!findStockMoveMismatch(lines, moves, 'sale'), 'MOVES_MISMATCH');
    requireRow(
      this.counters.has(counterId) &&
        lines.every(line => this.items.has(line.itemId)) &&
        (!customerId || this.customers.has(customerId)),
      'UNKNOWN_REFERENCE',
    );
    const row = {
      ...createBillParties(this.store, this.customers.get(customerId)),
      createdBy: member.userId,
      ...bill,
      status: 'completed',
      syncState: 'synced',
      smsState: 'none',
    };
    this.addDocument('bills', row, moves);
  }

  private cancelSale({id, cancelReason, customerId}, moves) {
    const bill = this.bills.get(id);
    if (bill.status === 'cancelled') {
      return;
    }
    requireRow(this.getCreditNotes(id).length === 0, 'BILL_HAS_RETURN');
    this.saveRow('bills', {...bill, status: 'cancelled', cancelReason});
    this.applyMoves(moves);
    this.recountCustomer(customerId);
  }

  private addDocument(table, row, moves) {
    if (!this[table].has(row.id)) {
      const businessDate = getLocalDate(row.createdAt, this.store.timeZone);
      this.saveRow(table, {...row, businessDate});
      this.applyMoves(moves);
      this.recountCustomer(row.customerId);
    }
  }

  private applyMoves(moves) {
    for (const move of moves) {
      const {itemId, delta, batchNo, expiryDate} = this.saveRow(
        'stockMoves',
        move,
      );
      const item = this.items.get(itemId);
      let {batches} = item;
      if (batchNo) {
        const batch = batches?.find(other => other.batchNo === batchNo);
        batches = [
          ...(batches ?? []).filter(other => other !== batch),
          {batchNo, expiryDate, qty: addDecimals(batch?.qty ?? '0', delta)},
        ].filter(({qty}) => !isZero(qty));
      }
      const stockQty = addDecimals(item.stockQty, delta);
      this.saveRow('items', {...item, stockQty, batches});
    }
  }

  private recountCustomer(customerId) {
    if (!this.customers.has(customerId)) {
      return;
    }
    const getRows = table =>
      [...this[table].values()].filter(
        row => row.customerId === customerId && row.status !== 'cancelled',
      );
    const bills = getRows('bills');
    const notes = omitVoidNotes(getRows('creditNotes'));
    this.saveRow('customers', {
      ...this.customers.get(customerId),
      visitCount: bills.length,
      lastVisitAt:
        bills
          .map(bill => bill.createdAt)
          .sort()
          .at(-1) ?? null,
      totalSpent: sumMoney([
        ...bills.map(bill => bill.grandTotal),
        ...notes.map(note => negateDecimal(note.grandTotal)),
      ]),
      balance: sumMoney([
        ...bills.map(bill =>
          sumPaymentsByMode(getBillPayments(bill), 'credit'),
        ),
        ...notes.map(note =>
          negateDecimal(sumPaymentsByMode(note.refunds, 'credit')),
        ),
        ...getRows('customerEntries').map(({kind, amount}) =>
          kind === 'payment' ? negateDecimal(amount) : amount,
        ),
      ]),
    });
  }
}
