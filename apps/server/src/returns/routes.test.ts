import {afterAll, beforeEach, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../test/support/buildCreditNotePush';
import {
  createTestStore,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';

const OLD_TIME = '2025-03-10T05:00:00.000Z';

const server = await startTestServer();
afterAll(() => server.close());

let shop, sale, oldNote;
beforeEach(async () => {
  shop = await createTestStore(server);
  const item = await shop.addItem();
  const customer = await shop.addCustomer({
    name: 'Asha Raman',
    phone: '+919876543210',
  });
  const oldSale = await shop.addSale({
    billNo: 'INV-A-00042',
    customerId: customer.id,
    createdAt: OLD_TIME,
    lines: [{item}],
  });
  sale = await shop.addSale({
    billNo: 'INV-A-00043',
    lines: [{item, qty: '99'}],
  });
  const oldPush = buildCreditNotePush(oldSale, {
    noteNo: 'CN-A-00007',
    createdAt: OLD_TIME,
  });
  [oldNote] = oldPush.creditNotes;
  await shop.owner.push(oldPush);
  await shop.owner.push(buildCreditNotePush(sale, {noteNo: 'CN-A-00008'}));
});

it("lists credit notes to a biller, newest first, with their bill's number and customer", async () => {
  const biller = await signInAsBiller(server, shop);
  expect((await biller.get('/credit-notes')).rows).toMatchObject([
    {noteNo: 'CN-A-00008', billNo: 'INV-A-00043', customerName: null},
    {noteNo: 'CN-A-00007', billNo: 'INV-A-00042', customerName: 'Asha Raman'},
  ]);
});

it('finds a credit note by its date, number, bill or customer', async () => {
  const searches = ['cn-a-00007', '7', 'INV-A-00042', '42', 'raman', '43210'];
  for (const filter of [
    {from: '2025-03-10', to: '2025-03-10'},
    ...searches.map(search => ({search})),
  ]) {
    const {rows} = await shop.owner.get('/credit-notes', filter);
    expect(rows, JSON.stringify(filter)).toMatchObject([{id: oldNote.id}]);
  }
});

it('pages through credit notes with one timestamp, each once', async () => {
  const pushes = Array.from({length: 55}, () =>
    buildCreditNotePush(sale, {createdAt: OLD_TIME}),
  );
  await shop.owner.push({
    creditNotes: pushes.flatMap(push => push.creditNotes),
    stockMoves: pushes.flatMap(push => push.stockMoves),
  });

  const first = await shop.owner.get('/credit-notes');
  const second = await shop.owner.get('/credit-notes', {
    cursor: first.nextCursor,
  });

  const ids = [...first.rows, ...second.rows].map(({id}) => id);
  expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([
    57,
    57,
    null,
  ]);
});

it('reads a credit note with its lines', async () => {
  expect(await shop.owner.get(`/credit-notes/${oldNote.id}`)).toMatchObject({
    noteNo: 'CN-A-00007',
    lines: [{qty: '1', lineTotal: '118.00'}],
  });
});
