import {expect, it} from 'vitest';
import {listPurchaseLabels} from './purchaseLabels';

it('counts the pieces of cartons and of repeated lines together', () => {
  const line = {itemId: 'pen', stockUnit: 'pcs', qty: '2'};
  expect(listPurchaseLabels([line, {...line, packSize: '24'}])).toEqual([
    {itemId: 'pen', count: 50},
  ]);
});

it('gives weighed goods one label', () => {
  expect(
    listPurchaseLabels([{itemId: 'rice', stockUnit: 'kg', qty: '500'}]),
  ).toEqual([{itemId: 'rice', count: 1}]);
});
