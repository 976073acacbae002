import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  createGstShop,
  editRow,
  getReturn,
  NOVEMBER,
} from '../../../../test/support/gstReturns';
import {createGstin} from '../../../../test/support/months';
import {signInAsMember, startTestServer} from '../../../../test/support/server';

const DATE = '2025-11-10';
const OTHER_GSTIN = createGstin('33', 'AABCM5678B');

const server = await startTestServer();
afterAll(() => server.close());

let shop, sale, soap, customer;

function readDownloadRow() {
  return server.db
    .selectFrom('gstDownload')
    .selectAll()
    .where('storeId', '=', shop.store.id)
    .executeTakeFirst();
}

/** The server saves a download after it has sent the response. */
async function downloadReturn(user = shop.owner, format = 'json') {
  const earlierRow = await readDownloadRow();
  await user.get('/gst/export', {period: NOVEMBER, format});
  await expect.poll(readDownloadRow, {timeout: 30_000}).not.toEqual(earlierRow);
}

async function getOutdatedDownload() {
  return (await getReturn(shop)).outdatedDownload;
}

beforeEach(async () => {
  shop = await createGstShop(server);
  soap = await shop.recorder.addItem({name: 'Soap'});
  customer = await shop.addCustomer({taxId: 'INVALID'});
  sale = await shop.sellTea(DATE);
  await shop.recorder.addSale(DATE, [{item: soap}], {customer});
  await shop.recorder.cancelSale(await shop.sellTea(DATE));
  await editRow(shop, 'customers', customer, {
    taxId: createGstin('33', 'AABCM1234B'),
  });
  await downloadReturn();
});

it('names the bill that was cancelled after the download, also once the period is locked', async () => {
  await shop.recorder.cancelSale(sale);
  await shop.recorder.cancelSale(await shop.sellTea(DATE));
  const expected = {
    count: 1,
    rows: [{id: sale.bill.id, number: sale.bill.billNo}],
  };
  expect((await getOutdatedDownload()).cancelledBills).toEqual(expected);

  await shop.owner.post('/gst/lock', {period: NOVEMBER});

  expect((await getOutdatedDownload()).cancelledBills).toEqual(expected);
});

it.each([
  ['a new bill', () => shop.sellTea(DATE)],
  ['a credit note', () => shop.recorder.addCreditNote(DATE, sale)],
  ['an added HSN code', () => editRow(shop, 'items', soap, {hsn: '3401'})],
  [
    'a corrected HSN code',
    () =>
      shop.owner.post('/gst/hsn-corrections', {
        period: NOVEMBER,
        itemId: shop.tea.id,
        hsn: '2101',
      }),
  ],
  [
    "a buyer's GSTIN",
    () => editRow(shop, 'customers', customer, {taxId: OTHER_GSTIN}),
  ],
  [
    "the store's GSTIN",
    () => shop.owner.patch(`/stores/${shop.store.id}`, {taxId: OTHER_GSTIN}),
  ],
])('detects %s', async (_change, applyChange) => {
  await applyChange();

  expect(await getOutdatedDownload()).toMatchObject({
    cancelledBills: {count: 0},
  });
});

it('ignores changes that are not in GSTR-1', async () => {
  await shop.sellTea('2025-12-01');
  await editRow(shop, 'items', shop.tea, {price: '200'});
  await shop.owner.post('/gst/lock', {period: NOVEMBER});
  await shop.sellTea(DATE);

  expect(await getOutdatedDownload()).toBeNull();
});

it('matches again when the downloaded version is locked', async () => {
  await shop.sellTea(DATE);
  const {rows} = await shop.owner.get('/gst/versions', {period: NOVEMBER});
  await shop.owner.post('/gst/lock', {
    period: NOVEMBER,
    receivedThrough: rows[1].receivedThrough,
  });

  expect(await getOutdatedDownload()).toBeNull();
});

it('matches again after the accountant downloads the CSV files', async () => {
  await shop.recorder.cancelSale(sale);
  await downloadReturn(await signInAsMember(server, shop, 'accountant'), 'csv');

  expect(await getOutdatedDownload()).toBeNull();
});

it("stays current when the period of a credit note's bill is locked", async () => {
  const buyer = await shop.addCustomer({taxId: 'INVALID'});
  const earlierSale = await shop.sellTea('2025-10-10', {customer: buyer});
  await editRow(shop, 'customers', buyer, {taxId: OTHER_GSTIN});
  await shop.recorder.addCreditNote(DATE, earlierSale);
  await downloadReturn();

  await shop.owner.post('/gst/lock', {period: '2025-10'});

  expect(await getOutdatedDownload()).toBeNull();
});
