import {expect, it} from 'vitest';
import {calculateStockChanges, findStockMoveMismatch} from '.';

it('moves a pack in stock units', () => {
  expect(
    calculateStockChanges([{itemId: 'pen', qty: '2', packSize: '12'}], 'sale'),
  ).toEqual([{itemId: 'pen', delta: '-24'}]);
});

it('moves nothing for an item without stock', () => {
  expect(
    calculateStockChanges(
      [{itemId: 'repair', qty: '1', stockTracking: 'none'}],
      'sale',
    ),
  ).toEqual([]);
});

it('moves each batch, then the remainder', () => {
  const line = {itemId: 'milk', qty: '5', batches: [{batchNo: 'B1', qty: '3'}]};
  expect(calculateStockChanges([line], 'cancel')).toEqual([
    {itemId: 'milk', batchNo: 'B1', delta: '3'},
    {itemId: 'milk', delta: '2'},
  ]);
});

it('accepts one move for two lines of an item', () => {
  const line = {itemId: 'tea', qty: '1'};
  expect(
    findStockMoveMismatch([line, line], [{itemId: 'tea', delta: '-2'}], 'sale'),
  ).toBeNull();
});

it('names the item whose move is missing', () => {
  expect(findStockMoveMismatch([{itemId: 'tea', qty: '1'}], [], 'sale')).toBe(
    '"sale" moves differ from the lines by 1 for itemId tea',
  );
});
