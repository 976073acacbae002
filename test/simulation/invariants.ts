import assert from 'node:assert/strict';
import {
  selectAllCustomers,
  selectAllItems,
  selectCustomerById,
  selectItemById,
} from '@counterfoil/client/features/catalog';
import {
  selectOpenShift,
  selectRejectedEntries,
  selectShiftRecords,
  selectUnsyncedCount,
} from '@counterfoil/client/features/outbox';
import {isPositive} from '@counterfoil/domain/money';
import {summarizeShift} from '@counterfoil/domain/shifts';
import {
  assertFields,
  filterRows,
  getLines,
  sumPayments,
  sumStockUnits,
  sumValues,
} from './recount';

const INJECTED_FAULT_REPORT =
  /^(Sync failed: name ClientError|Loading state failed: name Error),/;
const ALLOWED_ROW_COUNTS = {confirmed: [1], refused: [0], interrupted: [0, 1]};

function findAttemptRows(server, {table, marker}) {
  if (table !== 'stockCounts') {
    return server[table].filter(
      row => (row.note ?? row.reason ?? row.lines[0].name) === marker,
    );
  }
  const moves = filterRows(server.stockMoves, {refId: marker});
  return moves
    .slice(0, 1)
    .map(move => ({...move, delta: sumValues(moves, 'delta')}));
}

function getSales(server, fields = {}) {
  return filterRows(server.bills, {status: 'completed', ...fields});
}

function getReturns(server) {
  const saleIds = new Set(getSales(server).map(({id}) => id));
  return server.creditNotes.filter(note => saleIds.has(note.billId));
}

/** A confirmed record is stored once and unchanged, a refused one never, and an interrupted one at most once. */
function checkRecords({attempts}, server) {
  for (const attempt of attempts) {
    const subject = `${attempt.outcome} ${attempt.table} ${attempt.marker}`;
    const rows = findAttemptRows(server, attempt);
    assert(
      ALLOWED_ROW_COUNTS[attempt.outcome].includes(rows.length),
      `${subject} is on the server ${rows.length} times`,
    );
    if (attempt.outcome === 'confirmed') {
      const {status, syncState, businessDate, ...immutableFields} = attempt.row;
      assertFields(rows[0], immutableFields, subject);
    }
  }
}

function checkNumbers(_world, server) {
  const numbers = [...server.bills, ...server.creditNotes].map(
    row => row.billNo ?? row.noteNo,
  );
  const repeated = numbers.find(
    (number, index) => numbers.indexOf(number) !== index,
  );
  assert(!repeated, `${repeated} was issued twice`);
}

function checkSavedRows({savedRowIds}, {items, customers}) {
  const serverIds = new Set([...items, ...customers].map(({id}) => id));
  for (const id of savedRowIds) {
    assert(serverIds.has(id), `item or customer ${id} is not on the server`);
  }
}

function checkResponses({network}) {
  assert.deepEqual(network.unexpectedResponses, []);
}

function checkCancellations(
  {cancelledBillIds: {confirmed, interrupted}},
  server,
) {
  for (const {id, billNo, status} of server.bills) {
    const hasReturn = server.creditNotes.some(note => note.billId === id);
    const isExpected =
      status === 'cancelled'
        ? confirmed.has(id) || interrupted.has(id)
        : !confirmed.has(id) || hasReturn;
    assert(isExpected, `bill ${billNo} must not be ${status}`);
  }
}

function checkQueues({devices}) {
  for (const device of devices) {
    // Another device's return can come before a cancellation. No other row may be refused.
    const rejections = device
      .selectState(selectRejectedEntries)
      .map(({kind, rejection}) => ({kind, ...rejection}))
      .filter(({code}) => code !== 'BILL_HAS_RETURN');
    const crashes = device.services.crashReporter.errors.filter(
      error => !INJECTED_FAULT_REPORT.test(error.message),
    );
    assert.deepEqual(
      {
        rejections,
        crashes,
        isSynced: device.isSynced,
        unsyncedCount: device.selectState(selectUnsyncedCount),
      },
      {rejections: [], crashes: [], isSynced: true, unsyncedCount: 0},
    );
  }
}

function checkStock({devices, purchaseLines}, server) {
  const getBatchQtys = batches =>
    Object.fromEntries(
      batches
        .filter(({batchNo}) => batchNo)
        .map(({batchNo}) => [
          batchNo,
          sumValues(
            filterRows(batches, {batchNo}),
            row => row.qty ?? row.delta,
          ),
        ])
        .filter(([, qty]) => !qty.eq(0)),
    );
  // A biller's device has no cost.
  for (const {batches, cost, ...item} of server.items) {
    const itemId = item.id;
    const moves = filterRows(server.stockMoves, {itemId});
    const recountedQty = sumValues(
      filterRows(moves, {reason: 'adjust'}),
      'delta',
    )
      .plus(sumStockUnits(filterRows(purchaseLines, {itemId})))
      .minus(sumStockUnits(getLines(getSales(server), {itemId})))
      .plus(sumStockUnits(getLines(getReturns(server), {itemId})));
    const stockQty = item.stockTracking === 'none' ? '0' : recountedQty;
    assertFields(
      {stockQty: sumValues(moves, 'delta')},
      {stockQty},
      `moves of ${item.name}`,
    );

    const expected = {...item, stockQty, batches: getBatchQtys(moves)};
    const copies = [
      ['the server', {...item, batches}],
      ...devices.map(device => [
        device.name,
        device.selectState(selectItemById, itemId),
      ]),
    ];
    for (const [holder, copy] of copies) {
      const actual = {...copy, batches: getBatchQtys(copy?.batches ?? [])};
      assertFields(actual, expected, `${item.name} on ${holder}`);
    }
  }
  for (const device of devices) {
    assert.equal(
      device.selectState(selectAllItems).length,
      server.items.length,
    );
  }
}

/** An item's moves up to the time of a count sum to the counted qty, in any arrival order. */
function checkCounts({counts}, {stockMoves}) {
  // A count from a fast clock is stored at another time, as a plain adjustment.
  const storedCounts = counts.flatMap(({refId, at, countedQty}) => {
    const moves = filterRows(stockMoves, {refId, at});
    const move = moves.find(candidate => candidate.countedQty);
    if (moves.length > 0) {
      assertFields(move, {countedQty}, `count ${refId}`);
    }
    return move ?? [];
  });
  for (const {id, refId, itemId, at, countedQty} of storedCounts) {
    // Of two counts in one millisecond, the greater id applies.
    if (filterRows(storedCounts, {itemId, at}).every(other => other.id <= id)) {
      const earlierMoves = filterRows(stockMoves, {itemId}).filter(
        move => move.at <= at,
      );
      assertFields(
        {countedQty: sumValues(earlierMoves, 'delta')},
        {countedQty},
        `moves up to count ${refId}`,
      );
    }
  }
}

/** A whole-batch write-off removes nothing that its batch lacked at its time, in any arrival order. */
function checkWriteOffs(_world, {stockMoves}) {
  const writeOffs = filterRows(stockMoves, {isWholeBatch: true});
  for (const {id, itemId, batchNo, at, delta} of writeOffs) {
    const moves = filterRows(stockMoves, {itemId, batchNo}).filter(
      move => move.at <= at,
    );
    const netDelta = sumValues(
      filterRows(moves, {refId: id}).filter(move => isPositive(move.delta)),
      'delta',
    ).plus(delta);
    assert.ok(
      sumValues(moves, 'delta').gte(0) || netDelta.gte(0),
      `write-off ${id} takes batch ${batchNo} below 0`,
    );
  }
}

function checkCustomers({devices}, server) {
  const survivors = server.customers.filter(row => !row.mergedIntoId);
  for (const customer of survivors) {
    const customerId = customer.id;
    const aliases = [
      customer,
      ...filterRows(server.customers, {mergedIntoId: customerId}),
    ];
    const getOwnRows = rows =>
      aliases.flatMap(({id}) => filterRows(rows, {customerId: id}));
    const sales = getOwnRows(getSales(server));
    const notes = getOwnRows(getReturns(server));
    const sumEntries = kind =>
      sumValues(
        getOwnRows(filterRows(server.customerEntries, {kind})),
        'amount',
      );
    const expected = {
      ...customer,
      visitCount: sales.length,
      lastVisitAt: sales
        .map(bill => bill.createdAt)
        .sort()
        .at(-1),
      totalSpent: sumValues(sales, 'grandTotal').minus(
        sumValues(notes, 'grandTotal'),
      ),
      balance: sumEntries('opening')
        .plus(sumPayments(sales, 'credit'))
        .minus(sumPayments(notes, 'credit'))
        .minus(sumEntries('payment'))
        .plus(sumEntries('refund')),
    };
    assertFields(customer, expected, `${customer.name} on the server`);
    for (const device of devices) {
      const copy = device.selectState(selectCustomerById, customerId);
      assertFields(copy, expected, `${customer.name} on ${device.name}`);
    }
  }
  for (const device of devices) {
    assert.equal(
      device.selectState(selectAllCustomers).length,
      survivors.length,
    );
  }
}

function checkExpectedCash({devices}, server) {
  for (const device of devices.filter(candidate =>
    candidate.selectState(selectOpenShift),
  )) {
    const {shiftId} = device.selectState(selectOpenShift);
    const sumEntries = kind =>
      sumValues(filterRows(server.shiftEntries, {shiftId, kind}), 'amount');
    const sumCustomerCash = kind =>
      sumValues(
        filterRows(server.customerEntries, {
          shiftId,
          kind,
          paymentMode: 'cash',
        }),
        'amount',
      );
    const retainedCash = sumValues(
      filterRows(server.bills, {shiftId, status: 'cancelled'}),
      bill => {
        const notes = filterRows(server.creditNotes, {billId: bill.id});
        const paid = sumPayments([bill], 'cash');
        const refunded = sumPayments(notes, 'cash');
        return paid.lt(refunded) ? paid : refunded;
      },
    );
    const expectedCash = sumEntries('open')
      .plus(sumEntries('cashIn'))
      .minus(sumEntries('cashOut'))
      .minus(sumEntries('expense'))
      .plus(sumPayments(getSales(server, {shiftId}), 'cash'))
      .plus(retainedCash)
      .minus(sumPayments(filterRows(server.creditNotes, {shiftId}), 'cash'))
      .plus(sumCustomerCash('payment'))
      .minus(sumCustomerCash('refund'));
    const summary = summarizeShift(
      device.selectState(selectShiftRecords, shiftId),
    );
    assertFields(summary, {expectedCash}, `the shift on ${device.name}`);
  }
}

function checkVoidNotes(_world, {bills, creditNotes, notices}) {
  for (const {id, billId, noteNo, isVoid} of creditNotes) {
    const [{status}] = filterRows(bills, {id: billId});
    const noticeCount = filterRows(notices, {
      kind: 'voidCreditNote',
      creditNoteId: id,
    }).length;
    assert.deepEqual(
      {noteNo, isVoid, noticeCount},
      status === 'cancelled'
        ? {noteNo, isVoid: true, noticeCount: 1}
        : {noteNo, isVoid: false, noticeCount: 0},
    );
  }
}

function checkOverReturns(_world, server) {
  const {creditNotes, notices} = server;
  for (const {id, billId, qty} of getLines(getSales(server), {})) {
    const returnedQty = sumValues(
      getLines(creditNotes, {billLineId: id}),
      'qty',
    );
    assert(
      returnedQty.lte(qty) ||
        filterRows(notices, {kind: 'overReturn', billId}).length > 0,
      `${returnedQty} of ${qty} was returned from bill ${billId} without a notice`,
    );
  }
}

function checkSerialNumbers(_world, server) {
  const getSerialNumbers = documents =>
    getLines(documents, {}).flatMap(line => line.serialNumbers ?? []);
  const sold = getSerialNumbers(getSales(server));
  const returned = getSerialNumbers(getReturns(server));
  for (const serialNumber of sold) {
    const countMatches = numbers =>
      numbers.filter(other => other === serialNumber).length;
    assert(
      countMatches(sold) - countMatches(returned) < 2 ||
        filterRows(server.notices, {serialNumber}).length > 0,
      `${serialNumber} was sold twice without a notice`,
    );
  }
}

/** Compares each key of the report or of the documents. A key without a row counts as zeros. */
function checkReport(server, name, keyField, documentKeys, recountRow) {
  const rows = server.reports[name];
  for (const key of new Set([
    ...rows.map(row => row[keyField]),
    ...documentKeys,
  ])) {
    const expected = recountRow(key);
    const keyRows = filterRows(rows, {[keyField]: key});
    const actual = Object.keys(expected).map(field => [
      field,
      sumValues(keyRows, field),
    ]);
    assertFields(Object.fromEntries(actual), expected, `${name} for ${key}`);
  }
}

function checkReports(_world, server) {
  const sales = getSales(server);
  const notes = getReturns(server);
  const getColumn = (rows, field) => rows.map(row => row[field]);
  const recountSales = fields => ({
    billCount: String(getSales(server, fields).length),
    taxTotal: sumValues(getSales(server, fields), 'taxTotal'),
    grandTotal: sumValues(getSales(server, fields), 'grandTotal'),
    returnTotal: sumValues(filterRows(notes, fields), 'grandTotal'),
  });
  const itemIds = getColumn(server.items, 'id');

  checkReport(
    server,
    'sales-by-day',
    'date',
    getColumn([...sales, ...notes], 'businessDate'),
    businessDate => recountSales({businessDate}),
  );
  checkReport(
    server,
    'sales-by-counter',
    'counterId',
    getColumn(server.counters, 'id'),
    counterId => recountSales({counterId}),
  );
  checkReport(
    server,
    'payment-modes',
    'mode',
    ['cash', 'card', 'upi', 'credit'],
    mode => ({
      amount: sumPayments(sales, mode),
      returnTotal: sumPayments(notes, mode),
    }),
  );
  checkReport(
    server,
    'tax-summary',
    'taxPercent',
    getColumn(getLines(sales, {}), 'taxPercent'),
    taxPercent => {
      const lines = getLines(sales, {taxPercent});
      return {
        taxAmount: sumValues(lines, 'taxAmount'),
        taxableAmount: sumValues(lines, 'lineTotal').minus(
          sumValues(lines, 'taxAmount'),
        ),
        returnedTaxAmount: sumValues(
          getLines(notes, {taxPercent}),
          'taxAmount',
        ),
      };
    },
  );
  const recountItem = itemId => ({
    qty: sumStockUnits(getLines(sales, {itemId})),
    returnedQty: sumStockUnits(getLines(notes, {itemId})),
  });
  checkReport(server, 'slow-items', 'itemId', itemIds, recountItem);
  checkReport(server, 'top-items', 'itemId', itemIds, itemId => {
    const {qty, returnedQty} = recountItem(itemId);
    // This report omits an item whose sales were all returned.
    return {qty: qty.gt(returnedQty) ? qty : '0'};
  });
  checkReport(server, 'stock', 'itemId', itemIds, itemId => ({
    stockQty: sumValues(filterRows(server.stockMoves, {itemId}), 'delta'),
  }));
}

/** Each takes (world, server), where server is the result of readServerState, and throws when it does not hold. */
const INVARIANTS = [
  checkRecords,
  checkNumbers,
  checkSavedRows,
  checkResponses,
  checkQueues,
  checkCancellations,
  checkStock,
  checkCounts,
  checkWriteOffs,
  checkCustomers,
  checkExpectedCash,
  checkVoidNotes,
  checkOverReturns,
  checkSerialNumbers,
  checkReports,
];

/** Throws one error that names every invariant that does not hold. */
export function checkInvariants(world, server) {
  const violations = INVARIANTS.flatMap(checkInvariant => {
    try {
      checkInvariant(world, server);
      return [];
    } catch (error) {
      return `\n${checkInvariant.name}: ${error.message}`;
    }
  });
  assert(violations.length === 0, violations.join(''));
}
