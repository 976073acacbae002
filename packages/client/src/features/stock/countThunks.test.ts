import {DEFAULT_SCALE_LABEL_LAYOUTS} from '@counterfoil/domain/capabilities';
import {expect, it, onTestFinished} from 'vitest';
import {createReadyClient, sellItem} from '../../../../../test/support/client';
import {getAllRows} from '../../replica';
import {clockCorrected} from '../../sync/syncSlice';
import {selectItemById, selectScannedItem} from '../catalog';
import {countReasonChanged, selectCount} from './countSlice';
import {addScanToCount, saveCount, selectCountRefusal} from './countThunks';

async function startCount(itemFields = {}, store = {}) {
  const device = await createReadyClient({
    role: 'owner',
    store,
    items: [{stockQty: '10', ...itemFields}],
  });
  onTestFinished(() => device.client.stop());
  device.services.network.set(false);
  device.server.isUnreachable = true;
  const getItem = () => selectItemById(device.getState(), device.items[0].id);
  return {
    ...device,
    getItem,
    scan: (fields = {}) =>
      device.dispatch(addScanToCount({item: getItem(), pack: null, ...fields})),
  };
}

it('keeps a sale of a counted unit between two scans', async () => {
  const {dispatch, getItem, scan} = await startCount();
  scan({pack: {unit: 'box', size: '6'}});
  await dispatch(sellItem(getItem(), '2'));
  scan();
  await dispatch(saveCount());
  expect(getItem().stockQty).toBe('5');
});

it('keeps the list after a failed write, and applies it once on retry', async () => {
  const {dispatch, getItem, scan, services} = await startCount();
  scan();
  services.storage.failsWrites = true;
  await expect(dispatch(saveCount())).rejects.toMatchObject({
    code: 'STORAGE_WRITE',
  });
  services.storage.failsWrites = false;
  await dispatch(saveCount());
  await dispatch(saveCount());
  expect(getItem().stockQty).toBe('1');
});

it('clears a count that matches the records', async () => {
  const {dispatch, getState, scan} = await startCount({stockQty: '1'});
  scan();
  await dispatch(saveCount());
  expect(selectCount(getState()).entriesByReason.count).toEqual([]);
});

it('pushes the counted qty with the time of the first scan, also when it matches', async () => {
  const {dispatch, getState, scan} = await startCount({stockQty: '2'});
  scan();
  const [{at}] = selectCount(getState()).entriesByReason.count;
  dispatch(clockCorrected(60_000));
  scan();
  await dispatch(saveCount());
  expect(getAllRows(getState().replica.data.outbox)).toMatchObject([
    {row: {delta: '0', countedQty: '2', at}},
  ]);
});

it('saves damage without ending the count in progress', async () => {
  const {dispatch, getState, getItem, scan} = await startCount();
  scan();
  dispatch(countReasonChanged('damage'));
  scan();
  await dispatch(saveCount());
  expect(getItem().stockQty).toBe('9');
  expect(selectCount(getState()).entriesByReason.count).toHaveLength(1);
});

it('adds produced goods to their batch', async () => {
  const {dispatch, getItem, scan} = await startCount({stockTracking: 'batch'});
  const batch = {batchNo: 'MON', expiryDate: '2099-01-01'};
  dispatch(countReasonChanged('production'));
  scan({batch, qty: '40'});
  await dispatch(saveCount());
  expect(getItem().batches).toEqual([{...batch, qty: '40'}]);
});

it('counts the weight that a price label stands for', async () => {
  const {getState, scan} = await startCount(
    {code: '00123', unit: 'kg', price: '80'},
    {
      capabilities: ['scaleLabels'],
      scaleLabelLayouts: DEFAULT_SCALE_LABEL_LAYOUTS,
    },
  );
  expect(
    scan(
      selectScannedItem(getState(), {
        value: '2300123060003',
        symbology: 'ean-13',
      }),
    ),
  ).toBe('0.75');
});

it('refuses an item that keeps no stock', async () => {
  const {getState, getItem} = await startCount({stockTracking: 'none'});
  expect(selectCountRefusal(getState(), getItem())).toBe('untracked');
});
