import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {getEntryNumber} from '@counterfoil/domain/credit';
import {sql} from 'kysely';
import {afterAll, describe, expect, it} from 'vitest';
import {MIGRATIONS_DIRECTORY} from '../../apps/server/src/paths';
import {
  createGstShop,
  DECEMBER,
  editRow,
  getPortalJson,
  getReturn,
  NOVEMBER,
} from '../support/gstReturns';
import {createGstin} from '../support/months';
import {buildPurchase} from '../support/purchaseBuilders';
import {pushForRejectionCodes, startTestServer} from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

function readMigration(name) {
  return readFile(join(MIGRATIONS_DIRECTORY, `${name}.sql`), 'utf8');
}

/** Runs downgradeSql, which restores the earlier schema and data, then the migration. */
async function repeatMigration(name, downgradeSql) {
  const text = await readMigration(name);
  await sql.raw(`${downgradeSql}; ${text}`).execute(server.db);
}

it('withdraws the input credit of open purchases without a GSTIN, and of their returns', async () => {
  const {owner, recorder, tea} = await createGstShop(server);
  const lines = [{item: tea, qty: '1'}];
  const unregistered = await recorder.addSupplier({name: 'Kaveri'});
  const registered = await recorder.addSupplier({
    name: 'Deccan',
    taxId: createGstin('29'),
  });
  const locked = await recorder.addPurchase('2025-11-10', unregistered, lines);
  const open = await recorder.addPurchase('2025-12-01', unregistered, lines);
  await recorder.addPurchase('2025-12-02', registered, lines);
  await recorder.addPurchaseReturn('2025-12-03', locked, lines);
  await recorder.addPurchaseReturn('2025-12-04', open, lines);
  await owner.post('/gst/lock', {period: NOVEMBER});

  await repeatMigration(
    '0090_input_credit',
    `ALTER TABLE purchase DROP COLUMN is_gstin_missing;
    UPDATE purchase SET has_input_credit = true;
    DELETE FROM cost_summary_queue`,
  );

  const {rows} = await owner.get('/purchases');
  expect(rows.filter(row => !row.hasInputCredit)).toMatchObject([
    {date: '2025-12-04', isGstinMissing: true},
    {date: '2025-12-01', isGstinMissing: true},
  ]);
  expect(
    await owner.get('/accounts/stock-valuation', {
      from: '2025-11-01',
      to: '2025-12-01',
    }),
  ).toMatchObject({rows: [{stockValue: '109.00'}]});
});

it('links the first stored undo to its payment, and accepts its replay', async () => {
  const shop = await createGstShop(server);
  const payment = {
    id: randomUUID(),
    createdAt: '2025-11-10T05:00:00.000Z',
    customerId: (await shop.addCustomer()).id,
    kind: 'payment',
    amount: '200',
    paymentMode: 'cash',
  };
  const buildUndo = () => ({
    ...payment,
    id: randomUUID(),
    kind: 'refund',
    note: `Undoes ${getEntryNumber(payment)}`,
  });
  const storedEntries = [payment, buildUndo(), buildUndo()];
  await shop.owner.push({customerEntries: storedEntries});

  await repeatMigration(
    '0091_payment_undo',
    'ALTER TABLE customer_entry DROP COLUMN payment_id',
  );

  expect(
    await pushForRejectionCodes(shop.owner, {
      customerEntries: [
        ...storedEntries,
        {...buildUndo(), paymentId: payment.id},
      ],
    }),
  ).toEqual(['PAYMENT_UNDONE']);
});

it('keeps the unit of filed and unfiled pack lines after the item changes', async () => {
  const shop = await createGstShop(server);
  const {owner, recorder, tea} = shop;
  const lines = [{item: tea, unit: 'carton', packSize: '12'}];
  await recorder.addSale('2025-11-10', lines);
  await recorder.addSale('2025-12-10', lines);
  await owner.post('/gst/lock', {period: NOVEMBER});
  await editRow(shop, 'items', tea, {unit: 'kg'});

  await repeatMigration(
    '0100_bill_line_stock_unit',
    'ALTER TABLE bill_line DROP COLUMN stock_unit',
  );
  await editRow(shop, 'items', tea, {unit: 'g'});

  expect((await getPortalJson(shop, NOVEMBER)).hsn).toMatchObject({
    hsn_b2c: [{uqc: 'PCS', qty: 12}],
  });
  expect((await getPortalJson(shop, DECEMBER)).hsn).toMatchObject({
    hsn_b2c: [{uqc: 'KGS', qty: 12}],
  });
});

it("dates a stored supplier's opening balance on the local day that it was added", async () => {
  const {owner} = await createGstShop(server);
  const id = randomUUID();
  await owner.put(`/suppliers/${id}`, {name: 'Kaveri', openingBalance: '10'});

  await repeatMigration(
    '0110_supplier_added_date',
    `ALTER TABLE supplier DROP COLUMN added_date;
    ALTER TABLE audit_entry DISABLE TRIGGER append_only;
    UPDATE audit_entry SET at = '2025-11-09T19:00:00Z' WHERE entity_id = '${id}';
    ALTER TABLE audit_entry ENABLE TRIGGER append_only`,
  );

  expect(
    await owner.get('/accounts/day-book', {
      from: '2025-11-01',
      to: '2025-11-30',
    }),
  ).toMatchObject({rows: [{kind: 'supplierOpening', date: '2025-11-10'}]});
});

it('keeps the credit notes of a stored filing under the GSTIN that they were filed with', async () => {
  const shop = await createGstShop(server);
  const taxId = createGstin('33', 'AABCM5678B');
  const customer = await shop.addCustomer({taxId: 'INVALID'});
  const sale = await shop.sellTea('2025-11-10', {customer});
  await shop.owner.post('/gst/lock', {period: NOVEMBER});
  await editRow(shop, 'customers', customer, {taxId});
  await shop.recorder.addCreditNote('2025-12-03', sale);
  await shop.owner.post('/gst/lock', {period: DECEMBER});

  await repeatMigration(
    '0120_notes_follow_filed_bills',
    'ALTER TABLE gst_filing DROP COLUMN follows_filed_bills',
  );

  expect((await getPortalJson(shop, DECEMBER)).cdnr).toMatchObject([
    {ctin: taxId},
  ]);
});

describe('the credit notes from before void ones existed', () => {
  async function addVoidColumn() {
    await repeatMigration(
      '0111_void_credit_notes',
      'ALTER TABLE credit_note DROP COLUMN is_void CASCADE',
    );
    // CASCADE also dropped the views of this later migration.
    await repeatMigration('0121_void_refunds', 'SELECT');
  }

  it("still count in GSTR-1 and in the customer's statement", async () => {
    const shop = await createGstShop(server);
    const customer = await shop.addCustomer();
    const sale = await shop.sellTea('2025-11-10', {
      customer,
      paymentMode: 'credit',
    });
    await shop.recorder.addCreditNote('2025-12-03', sale);

    await addVoidColumn();

    const {gstr1} = (await getReturn(shop, DECEMBER)).regular;
    const statement = await shop.owner.get(
      `/customers/${customer.id}/statement`,
      {from: '2025-11-01', to: '2025-12-31'},
    );
    expect(gstr1.total.taxableAmount).toBe('-100.00');
    expect(statement.entries.map(({kind}) => kind)).toEqual(['sale', 'return']);
  });

  it('leave a locked return unchanged when their bill is cancelled', async () => {
    const shop = await createGstShop(server);
    const sale = await shop.sellTea('2025-11-10');
    await shop.recorder.addCreditNote('2025-11-11', sale);
    await sql`UPDATE bill SET status = 'cancelled' WHERE id = ${sale.bill.id}`.execute(
      server.db,
    );
    await shop.owner.post('/gst/lock', {period: NOVEMBER});
    const filedJson = await getPortalJson(shop);

    await addVoidColumn();

    expect(filedJson.b2cs).toMatchObject([{txval: -100}]);
    expect(await getPortalJson(shop)).toEqual(filedJson);
  });
});

it('gives a stored pack purchase the unit that its item had then', async () => {
  const shop = await createGstShop(server);
  const {owner, tea} = shop;
  const pack = {unit: 'carton', size: '12'};
  const {id} = await owner.post(
    '/purchases',
    buildPurchase([{item: tea, pack}]),
  );
  await editRow(shop, 'items', tea, {unit: 'kg'});
  await editRow(shop, 'items', tea, {unit: 'g'});

  await repeatMigration(
    '0132_purchase_line_stock_unit',
    'ALTER TABLE purchase_line DROP COLUMN stock_unit',
  );

  expect((await owner.get(`/purchases/${id}`)).lines).toMatchObject([
    {stockUnit: 'pcs'},
  ]);
});
