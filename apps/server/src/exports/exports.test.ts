import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {importFile} from '../../../../test/support/importFile';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

const ONE_UNCHANGED = {created: 0, updated: 0, unchanged: 1, skipped: 0};

let shop;
beforeEach(async () => {
  shop = await createTestStore(server);
});

function exportList(kind) {
  return shop.owner.get('/exports/list', {kind});
}

async function readArchive() {
  const files = unzipSync(await shop.owner.get('/exports/archive'));
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [
      name,
      Papa.parse(strFromU8(bytes), {header: true, skipEmptyLines: true}).data,
    ]),
  );
}

it('imports an exported item with the code 054028367911 as unchanged', async () => {
  await shop.addItem({code: '054028367911', stockQty: '1.125', hsn: '0902'});
  const {counts} = await importFile(shop.owner, await exportList('items'));
  expect(counts).toEqual(ONE_UNCHANGED);
});

it.each(['54028367911', '5.40284E+10'])(
  'keeps the code when a spreadsheet saved it as %s',
  async savedCode => {
    await shop.addItem({code: '054028367911', price: '118'});
    const edited = (await exportList('items'))
      .replace('054028367911', savedCode)
      .replace('118.00', '125');
    await importFile(shop.owner, edited);
    expect((await shop.owner.pull()).items).toMatchObject([
      {code: '054028367911', price: '125'},
    ]);
  },
);

it('exports a name that looks like a formula as text, and imports it unchanged', async () => {
  await shop.addItem({name: '=SUM(A1:A9)'});
  const content = await exportList('items');
  expect(content).toContain("'=SUM(A1:A9)");
  expect((await importFile(shop.owner, content)).counts).toEqual(ONE_UNCHANGED);
});

it.each(['customers', 'suppliers'])(
  'imports exported %s as unchanged',
  async kind => {
    await importFile(
      shop.owner,
      'Name,Phone,State,Balance\nKaveri,9876543210,Kerala,250',
      {kind},
    );
    const {counts} = await importFile(shop.owner, await exportList(kind), {
      kind,
    });
    expect(counts).toEqual(ONE_UNCHANGED);
  },
);

it("archives the store's records and no other store's", async () => {
  await (await createTestStore(server)).addItem({name: 'Other store item'});
  const item = await shop.addItem({name: 'चावल'});
  const {bill} = await shop.addSale({lines: [{item}]});
  expect(await readArchive()).toMatchObject({
    'store.csv': [{id: shop.store.id}],
    'item.csv': [{name: 'चावल'}],
    'bill.csv': [{bill_no: bill.billNo, grand_total: '118.00'}],
    'bill_line.csv': [{bill_id: bill.id}],
    'stock_move.csv': [{item_id: item.id}],
  });
});

it('archives no sign-in secrets', async () => {
  expect(JSON.stringify(await readArchive())).not.toMatch(
    /token|hash|session/i,
  );
});

it('leaves out of the archive only internal and derived tables', async () => {
  const archive = await readArchive();
  const tables = await server.db.introspection.getTables();
  const omittedNames = tables
    .filter(({columns}) => columns.some(({name}) => name === 'store_id'))
    .filter(({name, isView}) => !isView && !archive[`${name}.csv`])
    .map(({name}) => name);
  expect(
    omittedNames.filter(name => !/summary|^import_|^sms_/.test(name)),
  ).toEqual([
    'gst_download',
    'item_code',
    'session',
    'store_clock',
    'tally_voucher',
  ]);
});
