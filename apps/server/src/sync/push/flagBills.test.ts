import {applyBillDiscount} from '@counterfoil/domain/billing';
import {getLocalDate} from '@counterfoil/domain/dates';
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
  pullRow,
  signInAsBiller,
  startTestServer,
} from '../../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let shop, item;
beforeEach(async () => {
  shop = await createTestStore(server);
  item = await shop.addItem();
});

it('does not flag a sale without stock or at an old price', async () => {
  await shop.addSale({lines: [{item, unitPrice: '50'}]});
  expect(await getNoticeDetails(shop)).toEqual([]);
});

it('keeps a future createdAt, reports the bill on its day of arrival and flags the clock', async () => {
  const createdAt = '9000-01-01T00:00:00.000Z';
  const getToday = () => getLocalDate(server.clock.now(), shop.store.timeZone);
  const dateBefore = getToday();
  const {bill} = await shop.addSale({lines: [{item}], createdAt});
  const stored = await pullRow(shop, 'bills', bill);

  expect(stored.createdAt).toBe(createdAt);
  expect([dateBefore, getToday()]).toContain(stored.businessDate);
  expect(await getNoticeDetails(shop)).toMatchObject([
    {kind: 'wrongClock', billId: bill.id},
  ]);
});

it('flags a sale of an inactive item once, also when it is replayed', async () => {
  const sale = await shop.addSale({
    lines: [{item: await shop.addItem({active: false})}],
  });
  await shop.owner.push(buildSalesPush(sale));
  expect(await getNoticeDetails(shop)).toMatchObject([
    {kind: 'inactiveItem', itemName: 'Tea 250 g'},
  ]);
});

it('flags a sale on an inactive counter', async () => {
  await shop.owner.patch(`/counters/${shop.counter.id}`, {active: false});
  await shop.addSale({lines: [{item}]});
  expect(await getNoticeDetails(shop)).toMatchObject([
    {kind: 'inactiveCounter', counterName: 'Front counter'},
  ]);
});

it('stores and flags a number that was issued twice', async () => {
  const first = await shop.addSale({lines: [{item}], billNo: 'INV-A-00001'});
  const second = await shop.addSale({lines: [{item}], billNo: 'INV-A-00001'});
  expect(await getNoticeDetails(shop)).toEqual([
    {
      kind: 'duplicateBillNumber',
      billNo: 'INV-A-00001',
      billId: second.bill.id,
      otherBillId: first.bill.id,
    },
  ]);
});

it("flags only a biller's discount above the limit", async () => {
  const biller = await signInAsBiller(server, shop);
  const buildDiscountedSale = value =>
    buildSale({
      counterId: shop.counter.id,
      lines: applyBillDiscount(
        ['0.35', '10.05', '33.33'].map(unitPrice => ({
          item,
          unitPrice,
          qty: '1',
        })),
        {kind: 'percent', value},
      ),
    });
  const aboveLimit = buildDiscountedSale('11');
  await shop.owner.push(buildSalesPush(buildDiscountedSale('50')));
  await biller.push(buildSalesPush(buildDiscountedSale('10'), aboveLimit));

  expect(await getNoticeDetails(shop)).toMatchObject([
    {
      kind: 'discountAboveLimit',
      billId: aboveLimit.bill.id,
      limitPercent: '10',
    },
  ]);
});

it('keeps both sales of one serial number and flags the second', async () => {
  const lines = [{item, serialNumbers: ['490154203237518']}];
  const first = await shop.addSale({lines});
  const second = await shop.addSale({lines});
  expect(await getNoticeDetails(shop)).toMatchObject([
    {
      kind: 'duplicateSerialNumber',
      serialNumber: '490154203237518',
      billId: second.bill.id,
      otherBillNo: first.bill.billNo,
    },
  ]);
});

it('does not flag a serial number that is sold again after a cancellation or a return', async () => {
  const serialNumbers = ['490154203237518'];
  const lines = [{item, serialNumbers}];
  await shop.owner.push(
    buildSalesPush(buildCancelledSale(await shop.addSale({lines}))),
  );
  await shop.owner.push(
    buildCreditNotePush(await shop.addSale({lines}), {serialNumbers}),
  );
  await shop.addSale({lines});
  expect(await getNoticeDetails(shop)).toEqual([]);
});

it('counts a notice for the owner until it is resolved', async () => {
  await shop.addSale({lines: [{item}], createdAt: '1970-01-01T00:00:00.000Z'});
  const {rows} = await shop.owner.get('/notices');
  expect((await shop.owner.pull()).noticeCount).toBe(1);
  expect((await (await signInAsBiller(server, shop)).pull()).noticeCount).toBe(
    0,
  );

  await shop.owner.post('/notices/resolve', {noticeIds: [rows[0].id]});
  expect(await shop.owner.get('/notices')).toEqual({rows: [], totalCount: 0});
});
