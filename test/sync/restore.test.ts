import {randomUUID} from 'node:crypto';
import {
  selectCustomerById,
  selectItemById,
} from '@counterfoil/client/features/catalog';
import {
  addCustomerEntry,
  addShiftEntry,
  cancelBill,
  commitCreditNote,
  saveCustomer,
  saveItem,
  selectRejectedEntries,
  selectUnsyncedCount,
} from '@counterfoil/client/features/outbox';
import {
  claimCounter,
  selectSeries,
  selectSignOutReason,
} from '@counterfoil/client/features/session';
import {syncNow} from '@counterfoil/client/sync';
import {afterAll, beforeEach, expect, it, onTestFinished} from 'vitest';
import {buildCreditNotePush} from '../support/buildCreditNotePush';
import {buildAdjustMove} from '../support/builders';
import {getLocalStockQty, sellItem, signInClient} from '../support/client';
import {
  createTestDatabase,
  createTestStore,
  createUserClient,
  dumpDatabase,
  getNoticeDetails,
  restoreDatabase,
  signInAsBiller,
  startTestServer,
} from '../support/server';
import {startReadyDevice, syncDevices} from './devices';

const original = await startTestServer();
let shop;
let item;
let ownerDevice;
let billerDevice;
let backup;

beforeEach(async () => {
  shop = await createTestStore(original);
  item = await shop.addItem({stockQty: '10'});
  ownerDevice = await startReadyDevice(original, shop.owner, shop.counter);
  billerDevice = await startReadyDevice(
    original,
    await signInAsBiller(original, shop),
    shop.counter,
  );
  await ownerDevice.dispatch(sellItem(item));
  await syncDevices(ownerDevice, billerDevice);
  backup = await dumpDatabase(original.databaseUrl);
});
afterAll(original.close);

/** Starts a server on the restored backup, and connects the devices to it. */
async function restoreBackup(...otherDevices) {
  const database = await createTestDatabase({isEmpty: true});
  await restoreDatabase(database.url, backup);
  const server = await startTestServer({databaseUrl: database.url});
  onTestFinished(() => server.close().then(database.drop));
  for (const {connection} of [ownerDevice, billerDevice, ...otherDevices]) {
    connection.server = server;
  }
  return {server, owner: createUserClient(server, shop.owner)};
}

async function readStoreRows({db}, owner) {
  const {counters, taxRates, items, customers, bills, billLines, creditNotes} =
    await owner.pull();
  const readEntries = table =>
    db
      .selectFrom(table)
      .select(['id', 'amount', 'createdBy'])
      .where('storeId', '=', shop.store.id)
      .execute();
  const rowsByTable = {
    counters: counters.map(({lastSeenAt, ...counter}) => counter),
    customerEntries: await readEntries('customerEntry'),
    shiftEntries: await readEntries('shiftEntry'),
    ...{taxRates, items, customers, bills, billLines, creditNotes},
  };
  return Object.entries(rowsByTable).map(([table, rows]) => [
    table,
    rows.sort((left, right) => left.id.localeCompare(right.id)),
  ]);
}

/** Makes and syncs one row of each kind, on a counter, tax rate, item and customer that the backup lacks. */
async function makeRowsAfterBackup() {
  const counter = await shop.owner.post('/counters', {
    id: randomUUID(),
    name: 'Field',
  });
  const taxRate = await shop.owner.post('/tax-rates', {
    id: randomUUID(),
    label: 'New',
    percent: '18',
  });
  const newItem = await ownerDevice.dispatch(
    saveItem({...item, id: undefined, taxRateId: taxRate.id, cost: '70'}, [
      {delta: '20'},
    ]),
  );
  await syncDevices(ownerDevice, billerDevice);

  const {dispatch} = billerDevice;
  await dispatch(claimCounter(counter.id));
  await dispatch(addShiftEntry({kind: 'open', amount: '500'}));
  const {id: customerId} = await dispatch(saveCustomer({name: 'Meena'}));
  const bill = await dispatch(
    sellItem(newItem, '3', {customerId, paymentMode: 'credit'}),
  );
  const [draft] = buildCreditNotePush({bill, lines: bill.lines}).creditNotes;
  await dispatch(commitCreditNote({selectDraft: () => draft}));
  await dispatch(
    addCustomerEntry({
      customerId,
      kind: 'payment',
      paymentMode: 'cash',
      amount: '36',
    }),
  );
  await ownerDevice.dispatch(
    cancelBill(await ownerDevice.dispatch(sellItem(item)), 'Wrong item'),
  );
  await syncDevices(billerDevice, ownerDevice, billerDevice);
  return {newItem, customerId};
}

it('gets back every row that the devices hold, exactly once', async () => {
  const {newItem, customerId} = await makeRowsAfterBackup();
  const expectedRows = await readStoreRows(original, shop.owner);
  const {server, owner} = await restoreBackup();

  await syncDevices(billerDevice, ownerDevice, billerDevice, ownerDevice);

  expect(await readStoreRows(server, owner)).toEqual(expectedRows);
  expect(await getNoticeDetails({owner})).toEqual([]);
  for (const device of [ownerDevice, billerDevice]) {
    expect(selectUnsyncedCount(device.getState())).toBe(0);
    expect(selectRejectedEntries(device.getState())).toEqual([]);
    expect(getLocalStockQty(device, newItem)).toBe('18');
    expect(selectCustomerById(device.getState(), customerId).balance).toBe(
      '200.00',
    );
  }
});

it('makes the devices pull afresh and follow later changes', async () => {
  await shop.owner.push({stockMoves: [buildAdjustMove(item, '100')]});
  await ownerDevice.dispatch(saveItem({...item, name: 'Before the restore'}));
  await syncDevices(ownerDevice, billerDevice);
  await restoreBackup();
  const getBillerItem = () => selectItemById(billerDevice.getState(), item.id);

  await syncDevices(billerDevice, ownerDevice);
  expect(getBillerItem()).toMatchObject({
    name: 'Before the restore',
    stockQty: '9',
  });

  await ownerDevice.dispatch(saveItem({...item, name: 'After the restore'}));
  await syncDevices(ownerDevice, billerDevice);
  expect(getBillerItem().name).toBe('After the restore');
});

it('applies a queued cancellation of a bill that the backup lacks', async () => {
  const bill = await ownerDevice.dispatch(sellItem(item, '3'));
  await syncDevices(ownerDevice);
  await ownerDevice.dispatch(cancelBill(bill));
  const {owner} = await restoreBackup();

  await syncDevices(ownerDevice);

  expect(await owner.get(`/bills/${bill.id}`)).toMatchObject({
    status: 'cancelled',
  });
  expect(getLocalStockQty(ownerDevice, item)).toBe('9');
});

it('registers every series of a device again, not only that of its current counter', async () => {
  const counter = await shop.owner.post('/counters', {
    id: randomUUID(),
    name: 'Field',
  });
  await ownerDevice.dispatch(claimCounter(counter.id));
  await ownerDevice.dispatch(claimCounter(shop.counter.id));
  await syncDevices(ownerDevice);
  const {server} = await restoreBackup();

  await syncDevices(ownerDevice);

  const {getState} = await startReadyDevice(server, shop.owner, counter);
  expect(selectSeries(getState()).counterCode).toBe('B2');
});

it('stores and flags a number that was issued twice, and moves one device to a new series', async () => {
  const lateDevice = await startReadyDevice(original, shop.owner, shop.counter);
  const firstBill = await lateDevice.dispatch(sellItem(item));
  await syncDevices(lateDevice);
  const {server, owner} = await restoreBackup(lateDevice);
  const newDevice = await startReadyDevice(server, shop.owner, shop.counter);
  const secondBill = await newDevice.dispatch(sellItem(item));
  await syncDevices(newDevice);

  // The backup lacks this device's session too.
  await lateDevice.dispatch(syncNow());
  expect(selectSignOutReason(lateDevice.getState())).toBe('expired');
  await signInClient(lateDevice, server, shop.owner.email);

  expect(await getNoticeDetails({owner})).toMatchObject([
    {
      kind: 'duplicateBillNumber',
      billNo: 'INV-A3-00001',
      billId: firstBill.id,
      otherBillId: secondBill.id,
    },
  ]);
  expect(getLocalStockQty(lateDevice, item)).toBe('7');
  expect((await lateDevice.dispatch(sellItem(item))).billNo).toBe(
    'INV-A4-00001',
  );
});

it.each([
  ["a biller's device has uploaded the customer first", false],
  ["the owner's device has an unsynced edit of the name", true],
])('gets back a credit limit when %s', async (_case, hasUnsyncedEdit) => {
  const {dispatch} = ownerDevice;
  const customer = await dispatch(
    saveCustomer({name: 'Meena', creditLimit: '500'}),
  );
  await syncDevices(ownerDevice, billerDevice);
  if (hasUnsyncedEdit) {
    await dispatch(saveCustomer({...customer, name: 'Meena I'}));
  }
  const {owner} = await restoreBackup();
  await syncDevices(
    ...(hasUnsyncedEdit ? [] : [billerDevice, billerDevice]),
    ownerDevice,
    ownerDevice,
  );

  expect((await owner.pull()).customers).toMatchObject([
    {name: hasUnsyncedEdit ? 'Meena I' : 'Meena', creditLimit: '500.00'},
  ]);
});

it("gets back an item's cost when an unsynced edit omits it", async () => {
  const {dispatch} = ownerDevice;
  const costedItem = await dispatch(saveItem({...item, cost: '70'}));
  await syncDevices(ownerDevice);
  await dispatch(saveItem({...costedItem, name: 'Green tea'}));
  const {owner} = await restoreBackup();
  await syncDevices(ownerDevice, ownerDevice);

  expect((await owner.pull()).items).toMatchObject([
    {name: 'Green tea', cost: '70'},
  ]);
});
