import type {Trade} from './types';

export const PRICE_LIST = 'Retailers';

export const stationery: Trade = {
  name: 'Scholar Stationery',
  supplierNames: ['Sivakasi Paper Mart'],
  billsPerDay: 6,
  maxLinesPerBill: 4,
  categories: [
    {
      category: 'School',
      hsn: '4820',
      taxPercent: '0',
      items: [
        [
          'Ruled Notebook 172 pages',
          '55',
          {packs: [{unit: 'dozen', size: '12', price: '600'}]},
        ],
        [
          'HB Pencil',
          '5',
          {hsn: '9609', packs: [{unit: 'box', size: '10', price: '45'}]},
        ],
      ],
    },
    {
      category: 'Office',
      hsn: '9608',
      taxPercent: '18',
      items: [
        ['Blue Ball Pen', '10', {priceRules: [{minQty: '20', price: '8'}]}],
        [
          'A4 Paper 500 sheets',
          '310',
          {hsn: '4802', packs: [{unit: 'carton', size: '5'}]},
        ],
      ],
    },
  ],
};

export const wholesale: Trade = {
  name: 'Murugan Wholesale',
  supplierNames: ['Deccan Foods Ltd'],
  billsPerDay: 4,
  maxLinesPerBill: 3,
  categories: [
    {
      category: 'Packaged food',
      hsn: '1905',
      taxPercent: '5',
      priceIncludesTax: false,
      packs: [{unit: 'carton', size: '24'}],
      items: [
        [
          'Marie Biscuits 250 g',
          '32',
          {priceRules: [{priceList: PRICE_LIST, minQty: '0', price: '30'}]},
        ],
        [
          'Sunflower Oil 1 L',
          '135',
          {hsn: '1512', priceRules: [{minQty: '120', price: '129'}]},
        ],
        ['Leaf Tea 250 g', '98', {hsn: '0902'}],
      ],
    },
  ],
};
