import {Buffer} from 'node:buffer';
import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {beforeAll, describe, expect, it, vi} from 'vitest';
import {
  buildLineDraft,
  createOfflineClient,
  getLocalStockQty,
  MemoryStorage,
  reconnectClient,
  restartTestClient,
  sellItem,
} from '../../../../test/support/client';
import {createClient} from '../app';
import {
  addItemToCart,
  completeSale,
  selectCartLineCount,
} from '../features/cart';
import {selectItemCount} from '../features/catalog';
import {
  commitBill,
  selectLocalBills,
  selectUnsyncedBillCount,
} from '../features/outbox';
import {selectSeries} from '../features/session';
import {selectBootStatus, selectHasWriteError} from '../store';

beforeAll(() => {
  // redux-persist logs each failed write.
  vi.spyOn(console, 'error').mockImplementation(() => {});
});

async function createClientWithCart() {
  const device = await createOfflineClient();
  device.dispatch(addItemToCart(device.items[0].id));
  await waitForMicrotasks();
  return device;
}

function summarizeCounter(device) {
  const state = device.getState();
  return {
    billCount: selectUnsyncedBillCount(state),
    cartLineCount: selectCartLineCount(state),
    nextBillSeq: selectSeries(state).nextBillSeq,
    stockQty: getLocalStockQty(device, device.items[0]),
  };
}

const BEFORE_SALE = {
  billCount: 0,
  cartLineCount: 1,
  nextBillSeq: 1,
  stockQty: '10',
};
const AFTER_SALE = {
  billCount: 1,
  cartLineCount: 0,
  nextBillSeq: 2,
  stockQty: '9',
};

describe('completing a sale', () => {
  it('stores the bill, its moves, the sequence and the empty cart in one write', async () => {
    const device = await createClientWithCart();
    const setMany = vi.spyOn(device.services.storage, 'setMany');

    await device.dispatch(completeSale());

    expect(setMany).toHaveBeenCalledOnce();
    expect(summarizeCounter(await restartTestClient(device))).toEqual(
      AFTER_SALE,
    );
  });

  it('keeps the bill unchanged when the app is terminated as Bill done appears', async () => {
    const device = await createOfflineClient();
    const bill = await device.dispatch(sellItem(device.items[0]));

    const {getState} = await restartTestClient(device);

    expect(selectLocalBills(getState())).toEqual([bill]);
    expect(selectUnsyncedBillCount(getState())).toBe(1);
  });

  it('changes nothing until storage confirms the write', async () => {
    const device = await createClientWithCart();
    vi.spyOn(device.services.storage, 'setMany').mockReturnValue(
      new Promise(() => {}),
    );
    const onCompleted = vi.fn();

    device.dispatch(completeSale()).then(onCompleted);
    await waitForMicrotasks();

    expect(onCompleted).not.toHaveBeenCalled();
    expect(summarizeCounter(device)).toEqual(BEFORE_SALE);
  });

  it('makes one bill from two taps', async () => {
    const device = await createClientWithCart();

    await Promise.all([
      device.dispatch(completeSale()),
      device.dispatch(completeSale()),
    ]);

    expect(summarizeCounter(device)).toEqual(AFTER_SALE);
  });

  it('keeps the cart when the write fails, and completes on a retry', async () => {
    const device = await createClientWithCart();
    device.services.storage.failsWrites = true;

    await expect(device.dispatch(completeSale())).rejects.toMatchObject({
      code: 'STORAGE_WRITE',
    });
    expect(summarizeCounter(device)).toEqual(BEFORE_SALE);

    device.services.storage.failsWrites = false;
    await device.dispatch(completeSale());
    expect(summarizeCounter(await restartTestClient(device))).toEqual(
      AFTER_SALE,
    );
  });

  it('reverses a write that committed but reported a failure', async () => {
    const device = await createClientWithCart();
    const {storage} = device.services;
    vi.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
      await storage.setMany(entries);
      throw new Error('I/O error after the commit');
    });

    await expect(device.dispatch(completeSale())).rejects.toThrow();
    await waitForMicrotasks();

    expect(summarizeCounter(await restartTestClient(device))).toEqual(
      BEFORE_SALE,
    );
  });
});

describe('the open cart', () => {
  it('survives a restart', async () => {
    const device = await restartTestClient(await createClientWithCart());

    expect(summarizeCounter(device)).toEqual(BEFORE_SALE);
  });

  it('sets hasWriteError while it cannot be saved', async () => {
    const {dispatch, getState, items, services} = await createOfflineClient();
    const addItem = async failsWrites => {
      services.storage.failsWrites = failsWrites;
      dispatch(addItemToCart(items[0].id));
      await waitForMicrotasks();
      return selectHasWriteError(getState());
    };

    expect(await addItem(true)).toBe(true);
    expect(await addItem(false)).toBe(false);
  });
});

describe('reading at start-up', () => {
  async function createUnstartedClient() {
    const device = await createOfflineClient();
    await device.dispatch(sellItem(device.items[0]));
    await device.client.stop();
    const storage = new MemoryStorage(device.services.storage.values);
    const client = createClient({...device.services, storage});
    return {...device, ...client.store, client, storage};
  }

  it('writes nothing while a read is slow', async () => {
    const {client, dispatch, getState, items, services, storage} =
      await createUnstartedClient();
    vi.spyOn(storage, 'getMany').mockReturnValue(new Promise(() => {}));

    void client.start();
    await waitForMicrotasks();
    void dispatch(sellItem(items[0]));
    services.clock.advanceBy(600_000);
    await waitForMicrotasks();

    expect(selectBootStatus(getState())).toBe('loading');
    expect(storage.writeCount).toBe(0);
  });

  it.each(['device/', 'store-'])(
    'writes nothing when the keys that start with %s cannot be read',
    async prefix => {
      const {client, getState, storage} = await createUnstartedClient();
      const getMany = storage.getMany.bind(storage);
      storage.getMany = keys =>
        keys[0].startsWith(prefix)
          ? Promise.reject(new Error('I/O error'))
          : getMany(keys);

      await client.start();
      expect(selectBootStatus(getState())).toBe('storageError');
      await client.syncOnce();
      await client.stop();

      expect(storage.writeCount).toBe(0);
    },
  );

  it('retries a failed read every five seconds', async () => {
    const {client, getState, services, storage} = await createUnstartedClient();
    storage.failsReads = true;
    await client.start();
    services.clock.advanceBy(5000);
    await waitForMicrotasks();

    storage.failsReads = false;
    services.clock.advanceBy(5000);
    await waitForMicrotasks();

    expect(selectBootStatus(getState())).toBe('ready');
    expect(selectUnsyncedBillCount(getState())).toBe(1);
    expect(services.crashReporter.errors).toHaveLength(1);
  });
});

describe('with 5,000 items and 2,000 queued ten-line bills', () => {
  let device;
  let writeSizes;

  beforeAll(async () => {
    const items = Array.from({length: 5000}, (_, index) => ({
      name: `Item ${index}`,
    }));
    device = await createOfflineClient({items});
    const setMany = vi.spyOn(device.services.storage, 'setMany');
    for (let index = 0; index < 2000; index += 1) {
      const lines = device.items
        .slice(index, index + 10)
        .map(item => buildLineDraft(item));
      await device.dispatch(
        commitBill({selectDraft: () => ({lines, paymentMode: 'cash'})}),
      );
    }
    writeSizes = setMany.mock.calls.map(
      ([entries]) => JSON.stringify(entries).length,
    );
  });

  it('loads everything after a restart', async () => {
    const {getState} = await restartTestClient(device);

    expect(selectItemCount(getState())).toBe(5000);
    expect(selectUnsyncedBillCount(getState())).toBe(2000);
  });

  it('stores no value above 1 MB', () => {
    const values = [...device.services.storage.values.values()];

    expect(
      Math.max(...values.map(value => Buffer.byteLength(value))),
    ).toBeLessThan(1_000_000);
  });

  it('writes as much for the last bill as for the tenth', () => {
    expect(writeSizes.at(-1) / writeSizes[9]).toBeCloseTo(1, 1);
  });

  it('uploads the queue in requests within the row and byte limits', async () => {
    const {requests} = device.server;

    await reconnectClient(await restartTestClient(device));

    const bodies = requests
      .filter(({route}) => route === 'POST /sync/push')
      .map(({body}) => body);
    expect(
      Math.max(...bodies.map(body => body.bills.length)),
    ).toBeLessThanOrEqual(500);
    expect(
      Math.max(...bodies.map(body => JSON.stringify(body).length)),
    ).toBeLessThan(1_100_000);
    expect(device.shop.bills.size).toBe(2000);
  });
});
