import type {Trade} from './types';

export const bakery: Trade = {
  name: 'Morning Oven Bakery',
  supplierNames: ['Central Kitchen'],
  billsPerDay: 8,
  maxLinesPerBill: 3,
  categories: [
    {
      category: 'Bread',
      hsn: '1905',
      taxPercent: '0',
      stockTracking: 'batch',
      items: [
        ['Milk Bread 400 g', '45'],
        ['Whole Wheat Bread 400 g', '55'],
      ],
    },
    {
      category: 'By weight',
      hsn: '1905',
      taxPercent: '5',
      unit: 'kg',
      isQuickPick: true,
      items: [
        ['Plum Cake', '640', {code: '00201'}],
        ['Butter Biscuits', '420', {code: '00202'}],
      ],
    },
    {
      category: 'Snacks',
      hsn: '1905',
      taxPercent: '5',
      code: null,
      items: [
        ['Veg Puff', '22'],
        ['Honey Cake', '30'],
        ['Coconut Bun', '25'],
      ],
    },
  ],
};

export const hotel: Trade = {
  name: 'Hotel Annapoorani',
  supplierNames: ['Aruvi Waters'],
  billsPerDay: 8,
  maxLinesPerBill: 4,
  categories: [
    {
      category: 'Tiffin',
      hsn: '996331',
      taxPercent: '5',
      priceIncludesTax: false,
      stockTracking: 'none',
      code: null,
      items: [
        ['Idli (2)', '40'],
        ['Ghee Roast', '95'],
        ['Masala Dosa', '80'],
        ['Pongal', '65'],
        ['Filter Coffee', '30'],
      ],
    },
    {
      category: 'Meals',
      hsn: '996331',
      taxPercent: '5',
      priceIncludesTax: false,
      stockTracking: 'none',
      code: null,
      items: [
        ['Full Meals', '150'],
        ['Curd Rice', '60'],
      ],
    },
    {
      category: 'Drinks',
      hsn: '2201',
      taxPercent: '5',
      items: [['Water Bottle 1 L', '20', {mrp: '20'}]],
    },
  ],
};
