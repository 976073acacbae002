import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {describe, expect, it, vi} from 'vitest';
import {
  createOfflineClient,
  getLocalStockQty,
  reconnectClient,
  restartTestClient,
  sellItem,
} from '../../../../test/support/client';
import {selectItemById} from '../features/catalog';
import {
  cancelBill,
  discardRejectedRow,
  retryRejectedRow,
  saveCustomer,
  saveItem,
  selectLocalBillById,
  selectRejection,
  selectUnsyncedBillCount,
} from '../features/outbox';
import {syncNow} from '.';

const PUSH = 'POST /sync/push';

async function createClientWithBills(billCount) {
  const device = await createOfflineClient();
  const bills = await Promise.all(
    Array.from({length: billCount}, () =>
      device.dispatch(sellItem(device.items[0])),
    ),
  );
  return {...device, bills};
}

describe('when the server rejects the second of three bills', () => {
  async function pushWithRejection() {
    const device = await createClientWithBills(3);
    const rejectedId = device.bills[1].id;
    device.shop.findRejectionCode = (_table, {id}) =>
      id === rejectedId && 'TOTALS_MISMATCH';
    await reconnectClient(device);
    device.shop.findRejectionCode = () => null;
    return {...device, rejectedId};
  }

  it('syncs the first and the third', async () => {
    const {bills, shop} = await pushWithRejection();

    expect([...shop.bills.keys()]).toEqual([bills[0].id, bills[2].id]);
  });

  it('keeps the second with its reason, unsent, across a restart', async () => {
    const {dispatch, getState, rejectedId} = await restartTestClient(
      await pushWithRejection(),
    );
    await dispatch(syncNow());

    expect(selectRejection(getState(), rejectedId).code).toBe(
      'TOTALS_MISMATCH',
    );
    expect(selectUnsyncedBillCount(getState())).toBe(1);
  });

  it('sends the second again on request', async () => {
    const {dispatch, rejectedId, shop} = await pushWithRejection();

    await dispatch(retryRejectedRow(rejectedId));

    expect(shop.bills.size).toBe(3);
  });

  it('refuses to discard the second', async () => {
    const {dispatch, getState, rejectedId} = await pushWithRejection();

    await dispatch(discardRejectedRow(rejectedId));

    expect(selectUnsyncedBillCount(getState())).toBe(1);
  });
});

it('marks only the acknowledged bills as synced', async () => {
  const {bills, dispatch, getState, shop} = await createClientWithBills(2);
  vi.spyOn(shop, 'pushRows').mockReturnValue({
    acceptedIds: [bills[0].id],
    rejected: [],
  });

  await dispatch(syncNow());

  expect(
    bills.map(({id}) => selectLocalBillById(getState(), id).syncState),
  ).toEqual(['synced', 'local']);
});

it('sends a row again that changed while its push was in flight', async () => {
  const {dispatch, items, server, shop} = await createOfflineClient();
  await dispatch(saveItem({...items[0], name: 'First edit'}));
  const releaseResponse = server.delayNextResponse(PUSH);
  const sync = dispatch(syncNow());
  await waitForMicrotasks();

  await dispatch(saveItem({...items[0], name: 'Second edit'}));
  releaseResponse();
  await sync;

  expect(shop.items.get(items[0].id).name).toBe('Second edit');
});

it('halves a batch after a 413, and sends items and customers before their bills', async () => {
  const {dispatch, items, server} = await createOfflineClient();
  const item = await dispatch(saveItem({...items[0], id: undefined}));
  const customer = await dispatch(saveCustomer({name: 'Meena'}));
  await dispatch(sellItem(item, '1', {customerId: customer.id}));
  await dispatch(saveItem({...item, name: 'Edited after the sale'}));
  server.failNextRequest(PUSH, 413);

  await dispatch(syncNow());

  const [, ...splitPushes] = server.requests.filter(
    ({route}) => route === PUSH,
  );
  expect(splitPushes.map(({body}) => Object.keys(body)[0])).toEqual([
    'customers',
    'items',
    'bills',
  ]);
});

it('holds a change that was sent under a stale owner role until an owner syncs', async () => {
  const {dispatch, items, member, shop} = await createOfflineClient();
  const item = await dispatch(saveItem({...items[0], id: undefined}));
  const bill = await dispatch(sellItem(item));

  for (const role of ['biller', 'owner']) {
    member.role = role;
    await dispatch(syncNow());
    expect(shop.bills.has(bill.id)).toBe(role === 'owner');
  }
});

it('reverts a rejected cancellation', async () => {
  const device = await createClientWithBills(1);
  const [bill] = device.bills;
  await device.dispatch(cancelBill(bill));
  expect(getLocalStockQty(device, device.items[0])).toBe('10');
  device.shop.findRejectionCode = (_table, {status}) =>
    status === 'cancelled' && 'PERIOD_LOCKED';

  await reconnectClient(device);

  expect(selectLocalBillById(device.getState(), bill.id).status).toBe(
    'completed',
  );
  expect(selectRejection(device.getState(), bill.id).code).toBe(
    'PERIOD_LOCKED',
  );
  expect(getLocalStockQty(device, device.items[0])).toBe('9');
});

it('shows the pulled item again after its rejected edit is discarded', async () => {
  const {
    dispatch,
    getState,
    items: [item],
    shop,
  } = await createOfflineClient();
  await dispatch(saveItem({...item, name: 'Rejected edit'}));
  shop.findRejectionCode = () => 'INVALID_ROW';
  await dispatch(syncNow());

  await dispatch(discardRejectedRow(item.id));

  expect(selectItemById(getState(), item.id).name).toBe(item.name);
});
