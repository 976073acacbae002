import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../../test/support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildSale,
  buildSalesPush,
} from '../../../../../test/support/builders';
import {
  createTestStore,
  getNoticeDetails,
  getStockQty,
  pushForRejectionCodes,
  signInAsBiller,
  startTestServer,
} from '../../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let shop, item, sale;
beforeEach(async () => {
  shop = await createTestStore(server);
  item = await shop.addItem({stockQty: '10'});
  const customer = await shop.addCustomer();
  sale = await shop.addSale({
    customerId: customer.id,
    paymentMode: 'credit',
    lines: [{item, qty: '2'}],
  });
});

it("restores stock and lowers the customer's figures once, however it is replayed", async () => {
  const push = buildCreditNotePush(sale, {refundMode: 'credit'});
  await (await signInAsBiller(server, shop)).push(push);
  await shop.owner.push(push);
  await shop.owner.push({creditNotes: (await shop.owner.pull()).creditNotes});

  expect(await shop.owner.pull()).toMatchObject({
    creditNotes: [
      {
        id: push.creditNotes[0].id,
        grandTotal: '118.00',
        lines: [{qty: '1', taxAmount: '18.00'}],
      },
    ],
    items: [{stockQty: '9'}],
    customers: [{visitCount: 1, totalSpent: '118.00', balance: '118.00'}],
    noticeCount: 0,
  });
});

it('accepts a bill and its return in one push', async () => {
  const newSale = buildSale({counterId: shop.counter.id, lines: [{item}]});
  const {creditNotes, stockMoves} = buildCreditNotePush(newSale);
  const {acceptedIds} = await shop.owner.push({
    ...buildSalesPush(newSale),
    creditNotes,
    stockMoves: [...newSale.moves, ...stockMoves],
  });
  expect(acceptedIds).toEqual([newSale.bill.id, creditNotes[0].id]);
});

it('keeps an over-return from two devices and tells the owner', async () => {
  await shop.owner.push(buildCreditNotePush(sale, {qty: '2'}));
  await shop.owner.push(buildCreditNotePush(sale));
  expect(await getStockQty(shop, item)).toBe('11');
  expect(await getNoticeDetails(shop)).toMatchObject([
    {kind: 'overReturn', billId: sale.bill.id},
  ]);
});

it('keeps a serial number that two devices returned and tells the owner', async () => {
  const serialSale = await shop.addSale({
    lines: [{item, qty: '2', serialNumbers: ['A1', 'B2']}],
  });
  await shop.owner.push(
    buildCreditNotePush(serialSale, {serialNumbers: ['A1']}),
  );
  await shop.owner.push(
    buildCreditNotePush(serialSale, {serialNumbers: ['A1']}),
  );
  expect(await getNoticeDetails(shop)).toMatchObject([
    {kind: 'overReturn', billId: serialSale.bill.id},
  ]);
});

it('keeps a return against a cancelled bill as void, however it is replayed', async () => {
  const push = buildCreditNotePush(sale);
  await shop.owner.push(buildSalesPush(buildCancelledSale(sale)));
  await shop.owner.push(push);
  expect(await pushForRejectionCodes(shop.owner, push)).toEqual([]);
  expect(await getStockQty(shop, item)).toBe('10');
  expect(await getNoticeDetails(shop)).toMatchObject([
    {kind: 'voidCreditNote'},
  ]);
});

it('changes no statement, report or book with a void return', async () => {
  const serialSale = await shop.addSale({
    customerId: sale.bill.customerId,
    paymentMode: 'credit',
    lines: [{item, serialNumbers: ['A1']}],
  });
  await shop.owner.push(buildSalesPush(buildCancelledSale(serialSale)));
  const [{businessDate}] = (await shop.owner.pull()).bills;
  const range = {from: businessDate, to: businessDate};
  const readFigures = () =>
    Promise.all([
      shop.owner.get('/serial-numbers', {serialNumber: 'A1'}),
      shop.owner.get('/customers/ageing/totals'),
      ...[
        `/customers/${sale.bill.customerId}/statement`,
        '/reports/sales-by-day',
        '/reports/tax-summary',
        '/accounts/day-book/export',
        '/accounts/trial-balance/export',
      ].map(path => shop.owner.get(path, {...range, format: 'csv'})),
    ]);
  const expected = await readFigures();

  const push = buildCreditNotePush(serialSale, {
    refundMode: 'credit',
    serialNumbers: ['A1'],
  });
  expect(await pushForRejectionCodes(shop.owner, push)).toEqual([]);

  expect(await readFigures()).toEqual(expected);
});

it("does not count a void return as a serial number's way back into stock", async () => {
  const lines = [{item, serialNumbers: ['A1']}];
  const serialSale = await shop.addSale({lines});
  await shop.owner.push(buildSalesPush(buildCancelledSale(serialSale)));
  await shop.owner.push(
    buildCreditNotePush(serialSale, {serialNumbers: ['A1']}),
  );
  await shop.addSale({lines});
  await shop.addSale({lines});
  expect(await getNoticeDetails(shop)).toContainEqual(
    expect.objectContaining({kind: 'duplicateSerialNumber'}),
  );
});

it('flags a note number that was issued twice', async () => {
  await shop.owner.push(buildCreditNotePush(sale, {noteNo: 'CN-A-00001'}));
  await shop.owner.push(buildCreditNotePush(sale, {noteNo: 'CN-A-00001'}));
  expect(await getNoticeDetails(shop)).toMatchObject([
    {kind: 'duplicateCreditNoteNumber'},
  ]);
});

it.each([
  [
    'an unknown bill',
    'UNKNOWN_REFERENCE',
    note => (note.billId = randomUUID()),
  ],
  [
    'an unknown bill line',
    'INVALID_ROW',
    note => (note.lines[0].billLineId = randomUUID()),
  ],
  [
    'a serial number that was not sold',
    'INVALID_ROW',
    note => (note.lines[0].serialNumbers = ['A1']),
  ],
  [
    'a batch that was not sold',
    'INVALID_ROW',
    note => (note.lines[0].batches = [{batchNo: 'A', qty: '1'}]),
  ],
  [
    'a pack that was not sold',
    'INVALID_ROW',
    note => (note.lines[0].packSize = '2'),
  ],
  ['more than was sold', 'INVALID_ROW', note => (note.lines[0].qty = '3')],
  [
    'more than was paid',
    'TOTALS_MISMATCH',
    note => (note.lines[0].lineTotal = '500'),
  ],
  [
    'refunds that differ from its total',
    'TOTALS_MISMATCH',
    note => (note.refunds = []),
  ],
  [
    'a large round-off',
    'TOTALS_MISMATCH',
    note =>
      Object.assign(note, {
        roundOff: '100',
        grandTotal: '218',
        refunds: [{mode: 'cash', amount: '218'}],
      }),
  ],
  ['a wrong move', 'MOVES_MISMATCH', (_note, move) => (move.delta = '5')],
])('rejects a note with %s', async (_title, code, corruptNote) => {
  const push = buildCreditNotePush(sale);
  corruptNote(push.creditNotes[0], push.stockMoves[0]);
  expect(await pushForRejectionCodes(shop.owner, push)).toEqual([code]);
  expect(await getStockQty(shop, item)).toBe('8');
});
