import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  createGstShop,
  DECEMBER,
  getPortalJson,
  NOVEMBER,
} from '../../../../test/support/gstReturns';
import {startTestServer} from '../../../../test/support/server';

const DATE = '2025-11-10';

const server = await startTestServer();
afterAll(() => server.close());

let shop, sale;
beforeEach(async () => {
  shop = await createGstShop(server);
  sale = await shop.sellTea(DATE);
});

function correctHsn(overrides = {}) {
  return shop.owner.post('/gst/hsn-corrections', {
    period: NOVEMBER,
    itemId: shop.tea.id,
    hsn: '2101',
    ...overrides,
  });
}

async function getValuesByHsn(period = NOVEMBER) {
  const {hsn} = await getPortalJson(shop, period);
  return Object.fromEntries(hsn.hsn_b2c.map(row => [row.hsn_sc, row.txval]));
}

it("moves one item's bills and credit notes of the period to the new code", async () => {
  const greenTea = await shop.recorder.addItem({
    name: 'Green tea',
    hsn: '0902',
    price: '236',
  });
  await shop.recorder.addSale(DATE, [{item: greenTea}]);
  await shop.recorder.addCreditNote(DATE, await shop.sellTea(DATE));
  await shop.sellTea('2025-12-01');
  await correctHsn();

  expect(await getValuesByHsn()).toEqual({'0902': 200, 2101: 100});
  expect(await getValuesByHsn(DECEMBER)).toEqual({'0902': 100});
  expect(await shop.owner.get(`/bills/${sale.bill.id}`)).toMatchObject({
    lines: [{hsn: '0902'}],
  });
});

it('uses the latest correction, and audits each once', async () => {
  for (const hsn of ['2101', '2101', '2106']) {
    await correctHsn({hsn});
  }

  expect(await getValuesByHsn()).toEqual({2106: 100});
  expect(
    (await shop.owner.get('/audit', {entity: 'gstPeriod'})).rows,
  ).toHaveLength(2);
});

it('keeps the correction of a locked period, and refuses another', async () => {
  await correctHsn();
  await shop.owner.post('/gst/lock', {period: NOVEMBER});
  await correctHsn({period: '2025-Q3', hsn: '2106'});

  await expect(correctHsn({hsn: '2106'})).rejects.toMatchObject({
    code: 'PERIOD_LOCKED',
  });
  expect(await getValuesByHsn()).toEqual({2101: 100});
});

it("refuses another store's item", async () => {
  const {tea} = await createGstShop(server);

  await expect(correctHsn({itemId: tea.id})).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
