import {formatVariantName} from '@counterfoil/domain/stock';
import type {DemoCategory, Trade} from './types';

function createVariants(
  productName: string,
  price: string,
  sizes: string[],
  colours: string[],
): DemoCategory['items'] {
  return sizes.flatMap(size =>
    colours.map((colour): DemoCategory['items'][number] => [
      formatVariantName({productName, size, colour}),
      price,
      {variant: {productName, size, colour}},
    ]),
  );
}

export const books: Trade = {
  name: 'Banyan Books',
  supplierNames: ['Marina Book Distributors'],
  billsPerDay: 5,
  maxLinesPerBill: 3,
  categories: [
    {
      category: 'Classics',
      hsn: '4901',
      taxPercent: '0',
      zeroTaxKind: 'exempt',
      items: [
        [
          'Gitanjali',
          '150',
          {author: 'Rabindranath Tagore', code: '9780306406157'},
        ],
        ['गोदान', '225', {author: 'प्रेमचंद'}],
        ['பொன்னியின் செல்வன்', '899', {author: 'கல்கி', mrp: '999'}],
        ['திருக்குறள்', '120', {author: 'திருவள்ளுவர்'}],
        [
          'The Jungle Book',
          '199',
          {author: 'Rudyard Kipling', extraCodes: ['JB-01']},
        ],
        ['Pride and Prejudice', '249', {author: 'Jane Austen'}],
      ],
    },
  ],
};

export const mobilePhones: Trade = {
  name: 'Signal Mobiles',
  supplierNames: ['Metro Telecom Agencies'],
  billsPerDay: 3,
  maxLinesPerBill: 2,
  categories: [
    {
      category: 'Phones',
      hsn: '8517',
      taxPercent: '18',
      stockTracking: 'serial',
      warrantyMonths: 12,
      items: [
        ['Astra A5 128 GB', '14999', {mrp: '16999'}],
        ['Astra Pro 256 GB', '28499', {mrp: '31999'}],
      ],
    },
    {
      category: 'Accessories',
      hsn: '8504',
      taxPercent: '18',
      items: [
        ['Fast Charger 33 W', '899', {mrp: '1199'}],
        ['Tempered Glass', '149', {hsn: '7007'}],
      ],
    },
    {
      category: 'Repairs',
      hsn: '998716',
      taxPercent: '18',
      stockTracking: 'none',
      code: null,
      items: [['Screen Replacement Labour', '500']],
    },
  ],
};

export const garments: Trade = {
  name: 'Indigo Loom',
  supplierNames: ['Tiruppur Knits'],
  billsPerDay: 5,
  maxLinesPerBill: 3,
  categories: [
    {
      category: 'Kurtas',
      hsn: '6211',
      taxPercent: '5',
      items: createVariants(
        'Cotton Kurta',
        '899',
        ['S', 'M', 'L'],
        ['Indigo', 'White'],
      ),
    },
    {
      category: 'T-shirts',
      hsn: '6109',
      taxPercent: '5',
      items: createVariants(
        'Polo T-shirt',
        '549',
        ['M', 'L'],
        ['Navy', 'Olive'],
      ),
    },
  ],
};

export const toys: Trade = {
  name: 'Pambaram Toys',
  supplierNames: ['Channapatna Crafts'],
  billsPerDay: 5,
  maxLinesPerBill: 2,
  categories: [
    {
      category: 'Soft toys',
      hsn: '9503',
      taxPercent: '5',
      items: createVariants(
        'Teddy Bear',
        '449',
        ['30 cm', '45 cm'],
        ['Brown', 'Pink'],
      ),
    },
    {
      category: 'Wooden toys',
      hsn: '9503',
      taxPercent: '5',
      brand: 'Marappachi',
      items: [
        ['Spinning Top', '80', {extraCodes: ['TOP-01']}],
        ['Stacking Rings', '340'],
        ['Pallanguzhi Board', '650'],
      ],
    },
  ],
};
