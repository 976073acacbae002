import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  createOfflineClient,
  sellItem,
} from '../../../../../test/support/client';
import {syncNow} from '../../sync';
import {selectCustomerById, selectItemById} from '../catalog';
import {
  addCustomerEntry,
  addShiftEntry,
  adjustStock,
  cancelBill,
  saveItem,
  saveItems,
  selectUnsyncedCount,
} from '.';

it.each([
  ['save an item', item => saveItem(item)],
  ['adjust stock', item => adjustStock([{itemId: item.id, delta: '1'}])],
  ['cancel a bill', (_item, bill) => cancelBill(bill)],
])('does not let a biller %s', async (_name, createThunk) => {
  const {dispatch, items} = await createOfflineClient({role: 'biller'});
  const bill = await dispatch(sellItem(items[0]));

  await expect(dispatch(createThunk(items[0], bill))).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

it('refuses an invalid bill without using its number', async () => {
  const {dispatch, items} = await createOfflineClient();

  await expect(dispatch(sellItem(items[0], '0'))).rejects.toMatchObject({
    code: 'INVALID_ROW',
  });

  expect(await dispatch(sellItem(items[0]))).toMatchObject({
    billNo: 'INV-A-00001',
  });
});

it("includes unsynced sales, cancellations and payments in a customer's figures", async () => {
  const {customers, dispatch, getState, items} = await createOfflineClient({
    customers: [{}],
  });
  const customerId = customers[0].id;
  const sellOnCredit = qty =>
    dispatch(sellItem(items[0], qty, {customerId, paymentMode: 'credit'}));

  await sellOnCredit('2');
  await dispatch(cancelBill(await sellOnCredit('1')));
  await dispatch(
    addCustomerEntry({
      customerId,
      kind: 'payment',
      paymentMode: 'cash',
      amount: '36',
    }),
  );

  expect(selectCustomerById(getState(), customerId)).toMatchObject({
    visitCount: 1,
    totalSpent: '236.00',
    balance: '200.00',
  });
});

it('makes one entry from two calls with the same draft id', async () => {
  const {dispatch, getState} = await createOfflineClient();
  const draft = {id: randomUUID(), kind: 'open', amount: '500'};

  await Promise.all([
    dispatch(addShiftEntry(draft)),
    dispatch(addShiftEntry(draft)),
  ]);

  expect(selectUnsyncedCount(getState())).toBe(1);
});

describe('saving items', () => {
  async function saveCodes(...codes) {
    const {dispatch, items} = await createOfflineClient({
      items: [{code: '012345678905'}, {code: 'B'}],
    });
    const changes = codes.flatMap((code, index) =>
      code ? {item: {...items[index], code}} : [],
    );
    return dispatch(saveItems(changes));
  }

  it.each([
    ["another item's code in an equivalent form", [null, '0012345678905']],
    ['one new code for two items', ['C', 'C']],
  ])('refuses %s', async (_name, codes) => {
    await expect(saveCodes(...codes)).rejects.toMatchObject({
      code: 'DUPLICATE_CODE',
    });
  });

  it('lets each item keep its own code', async () => {
    expect(await saveCodes('012345678905', 'B')).toHaveLength(2);
  });

  it('makes an edit win over a version from a faster clock', async () => {
    const updatedAt = new Date(Date.now() + 60_000).toISOString();
    const {dispatch, getState, items} = await createOfflineClient({
      items: [{updatedAt}],
    });

    await dispatch(saveItem({...items[0], name: 'Edited'}));
    await dispatch(syncNow());

    expect(selectItemById(getState(), items[0].id).name).toBe('Edited');
  });
});
