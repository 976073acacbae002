import {createStockRow, sortStockRows} from '@counterfoil/domain/reports';
import {expect, it} from 'vitest';
import {
  createOfflineClient,
  sellItem,
} from '../../../../../test/support/client';
import {syncNow} from '../../sync';
import {selectAllItems} from '../catalog';
import {cancelBill, saveItem, selectLocalBills} from '../outbox';
import {selectStockRows} from './selectStockRows';

const ITEMS = [
  {name: 'Dal', cost: '80.55', stockQty: '10'},
  {name: 'Rice', cost: '41.10', stockQty: '10'},
  {name: 'Delivery', stockTracking: 'none'},
];

it('equals a recount after sales, cancellations, item edits and syncs', async () => {
  const {dispatch, getState, items} = await createOfflineClient({items: ITEMS});
  const [dal, rice] = items;

  for (const createAction of [
    () => sellItem(dal, '3'),
    () => sellItem(rice, '12'),
    () => cancelBill(selectLocalBills(getState())[0], 'Wrong item'),
    () => saveItem({...dal, id: undefined, code: null, name: 'Atta'}),
    () => saveItem({...dal, name: 'Toor dal', cost: '90'}),
    syncNow,
  ]) {
    await dispatch(createAction());
    expect(selectStockRows(getState())).toEqual(
      sortStockRows(selectAllItems(getState()).map(createStockRow)),
    );
  }
});

it('recalculates only the rows of the sold items', async () => {
  const {dispatch, getState, items} = await createOfflineClient({items: ITEMS});
  const [, riceRow] = selectStockRows(getState());

  await dispatch(sellItem(items[0]));

  expect(selectStockRows(getState())[0].stockValue).toBe('724.95');
  expect(selectStockRows(getState())[1]).toBe(riceRow);
});
