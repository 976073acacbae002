import {sql} from 'kysely';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  buildAdjustMove,
  buildCancelledSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  createTestStore,
  createUserClient,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let shop, item;
beforeEach(async () => {
  shop = await createTestStore(server);
  item = await shop.addItem({updatedAt: '2020-01-01T00:00:00.000Z'});
});

function listChanges({id}) {
  return server.db
    .selectFrom('auditEntry')
    .selectAll()
    .where('entityId', '=', id)
    .where('action', '<>', 'create')
    .orderBy('id')
    .execute();
}

it('records who changed a price, from which device, with only the changed values', async () => {
  const phone = createUserClient(server, shop.owner, {
    'x-installation-id': 'phone-1',
  });
  await phone.push({
    items: [
      {
        ...item,
        price: '120',
        reorderLevel: '0.0',
        updatedAt: '2020-01-02T00:00:00.000Z',
      },
    ],
  });

  expect(await listChanges(item)).toEqual([
    expect.objectContaining({
      action: 'update',
      userEmail: shop.owner.email,
      installationId: 'phone-1',
      oldValues: {price: '118'},
      newValues: {price: '120'},
    }),
  ]);
});

it('records an edit that lost to a later writer once, and no replay of a superseded edit', async () => {
  const lostEdit = {
    ...item,
    price: '125',
    updatedAt: '2020-01-02T00:00:00.000Z',
  };
  for (const edit of [
    {...item, price: '130', updatedAt: '2020-01-03T00:00:00.000Z'},
    lostEdit,
    lostEdit,
    item,
  ]) {
    await shop.owner.push({items: [edit]});
  }
  expect(await listChanges(item)).toMatchObject([
    {action: 'update'},
    {action: 'lostEdit', oldValues: {price: '130'}, newValues: {price: '125'}},
  ]);
});

it('records rates, settings, members, adjustments and cancellations', async () => {
  const {owner, store, taxRate} = shop;
  const {member} = await signInAsBiller(server, shop);
  const sale = await shop.addSale({
    lines: [{item}],
    cancelReason: 'Billed twice',
  });
  await owner.patch(`/tax-rates/${taxRate.id}`, {percent: '5'});
  await owner.patch(`/stores/${store.id}`, {smsEnabled: true});
  await owner.delete(`/members/${member.id}`);
  await owner.push(buildSalesPush(buildCancelledSale(sale)));
  await owner.push({
    stockMoves: [buildAdjustMove(item, '-2', {adjustmentReason: 'damage'})],
  });

  expect(
    await Promise.all(
      [taxRate, store, member, sale.bill, item].map(listChanges),
    ),
  ).toMatchObject([
    [{oldValues: {percent: '18'}, newValues: {percent: '5'}}],
    [{oldValues: {smsEnabled: false}, newValues: {smsEnabled: true}}],
    [{action: 'remove', entityName: member.email}],
    [{action: 'cancel', newValues: {cancelReason: 'Billed twice'}}],
    [
      {
        action: 'adjust',
        oldValues: {stockQty: '0'},
        newValues: {stockQty: '-2', adjustmentReason: 'damage'},
      },
    ],
  ]);
});

it.each([
  'DELETE FROM audit_entry',
  'UPDATE stock_move SET delta = 0',
  'UPDATE bill SET grand_total = 0',
  'DELETE FROM bill_line',
])('refuses %s in the database', async statement => {
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow(
    'append-only',
  );
});
