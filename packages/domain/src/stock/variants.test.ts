import {expect, it} from 'vitest';
import {getItemSortName} from './variantOrder';
import {createVariantGrid, formatVariantName} from './variants';

function createVariantItem(size, colour) {
  const variant = {productName: 'Shirt', size, colour};
  return {name: formatVariantName(variant), variant};
}

it('puts the sizes of a grid in order', () => {
  expect(createVariantGrid('M, XL, S', '')).toEqual([
    {size: 'S'},
    {size: 'M'},
    {size: 'XL'},
  ]);
});

it.each([
  ['code unit', (left, right) => (left < right ? -1 : 1)],
  ['collation', new Intl.Collator('en', {numeric: true}).compare],
])(
  'keeps variants together and in size order under %s order',
  (_name, compareTexts) => {
    const items = [
      {name: 'Shirt'},
      createVariantItem('S', 'Blue'),
      createVariantItem('S', 'Red'),
      createVariantItem('L', 'Blue'),
      createVariantItem('7.25'),
      createVariantItem('7.5'),
      createVariantItem('Green', 'M'),
      createVariantItem('Green', 'L'),
      {name: 'Shirt Box'},
    ];
    expect(
      [...items]
        .reverse()
        .sort((left, right) =>
          compareTexts(getItemSortName(left), getItemSortName(right)),
        ),
    ).toEqual(items);
  },
);

it('sorts a renamed variant by its new name', () => {
  expect(getItemSortName({...createVariantItem('S'), name: 'Kurta S'})).toBe(
    'Kurta S',
  );
});
