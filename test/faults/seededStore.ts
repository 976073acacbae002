import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {createTestStore, waitUntil, type TestServer} from '../support/server';

/** Every name and note in a seeded store holds this text. */
export const SEEDED_TEXT = 'Confidential';
export const SEEDED_COST = '7313.79';

async function addPurchase({owner}, item, date) {
  const {supplierId} = await owner.post('/purchases', {
    id: randomUUID(),
    kind: 'purchase',
    supplier: SEEDED_TEXT,
    invoiceNo: SEEDED_TEXT,
    date,
    lines: [{id: randomUUID(), itemId: item.id, qty: '1', cost: SEEDED_COST}],
  });
  await owner.post(`/suppliers/${supplierId}/payments`, {
    id: randomUUID(),
    amount: '1',
    paymentMode: 'cash',
    date,
  });
}

async function addOffer(server: TestServer, {owner}, customer) {
  await owner.post('/offers', {
    id: randomUUID(),
    text: SEEDED_TEXT,
    customerIds: [customer.id],
  });
  await waitUntil(async () => {
    const {rows} = await sql`SELECT FROM graphile_worker.jobs`.execute(
      server.db,
    );
    return rows.length === 0;
  });
}

/** Creates a store with a row of every kind. server needs an SMS gateway. */
export async function createSeededStore(server: TestServer) {
  const shop = await createTestStore(server, {
    name: SEEDED_TEXT,
    taxId: '33AAACH7409R1Z8',
    smsEnabled: true,
  });
  // Selling an inactive item creates a notice.
  const item = await shop.addItem({
    name: SEEDED_TEXT,
    code: '1',
    cost: SEEDED_COST,
    stockQty: '5',
    active: false,
  });
  const customer = await shop.addCustomer({
    name: SEEDED_TEXT,
    phone: '+919876543210',
    optInOffers: true,
  });
  const shiftId = randomUUID();
  const sale = await shop.addSale({
    lines: [{item, qty: '2', serialNumbers: ['1', '2']}],
    customerId: customer.id,
    paymentMode: 'credit',
    shiftId,
  });
  const returnPush = buildCreditNotePush(sale, {reason: SEEDED_TEXT});
  const {createdAt, counterId} = sale.bill;
  const entry = {shiftId, counterId, createdAt, amount: '1', note: SEEDED_TEXT};
  await shop.owner.push({
    ...returnPush,
    shiftEntries: [{...entry, id: shiftId, kind: 'open'}],
    customerEntries: [
      {
        ...entry,
        id: randomUUID(),
        kind: 'payment',
        customerId: customer.id,
        paymentMode: 'cash',
      },
    ],
  });
  await addPurchase(shop, item, createdAt.slice(0, 10));
  await shop.owner.post('/imports?kind=items', `Name,Price\n${SEEDED_TEXT},1`);
  await addOffer(server, shop, customer);
  return {...shop, item, sale, returnPush};
}

/** Returns the store's rows by table name, from every table that has a store_id and an id. */
export async function readStoreRows({db}: TestServer, storeId: string) {
  const {rows: tables} = await sql`
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('store_id', 'id')
    GROUP BY 1 HAVING count(*) = 2 ORDER BY 1`.execute(db);
  const readRows = (tableName, column) =>
    db
      .selectFrom(tableName)
      .selectAll()
      .where(column, '=', storeId)
      .orderBy('id')
      .execute();
  const rowsByTable = {store: await readRows('store', 'id')};
  for (const {tableName} of tables) {
    rowsByTable[tableName] = await readRows(tableName, 'storeId');
  }
  return rowsByTable;
}

/** Returns the id of a row that fieldName refers to, such as a customer's for "intoCustomerId", else a new id. */
export function findRowId(rowsByTable, fieldName: string) {
  const normalizeName = name =>
    name.replace(/Ids?$|^id$|[-_]/g, '').toLowerCase();
  const entity = normalizeName(fieldName);
  const [, rows] =
    Object.entries(rowsByTable).find(([tableName]) => {
      const table = normalizeName(tableName);
      return entity && (entity.endsWith(table) || table.startsWith(entity));
    }) ?? [];
  return rows?.[0]?.id ?? randomUUID();
}
