import {expect, it} from 'vitest';
import {createOfflineClient} from '../../../../../../test/support/client';
import {selectQuickPickItems} from './quickPickSelectors';

it('lists the tiles of a product in size order', async () => {
  const {getState} = await createOfflineClient({
    items: ['L', 'XL', 'S'].map(size => ({
      name: `Shirt (${size})`,
      variant: {productName: 'Shirt', size},
    })),
  });
  expect(
    selectQuickPickItems(getState(), 10).map(item => item.variant.size),
  ).toEqual(['S', 'L', 'XL']);
});
