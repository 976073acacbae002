import type {Trade} from './types';

export const grocery: Trade = {
  name: 'Lakshmi Stores',
  supplierNames: [
    'Kaveri Traders',
    'Nilgiri Dairy Agency',
    'Southern Distributors',
  ],
  billsPerDay: 40,
  maxLinesPerBill: 7,
  categories: [
    {
      category: 'Rice and dal',
      hsn: '1006',
      taxPercent: '0',
      unit: 'kg',
      isQuickPick: true,
      items: [
        ['Ponni Boiled Rice', '62', {code: '00101'}],
        ['Idli Rice', '48', {code: '00102'}],
        ['Toor Dal', '148', {code: '00103', hsn: '0713'}],
        ['Urad Dal', '136', {code: '00104', hsn: '0713'}],
      ],
    },
    {
      category: 'Vegetables',
      hsn: '0709',
      taxPercent: '0',
      zeroTaxKind: 'exempt',
      unit: 'kg',
      isQuickPick: true,
      items: [
        ['Onion', '38', {code: '00121', hsn: '0703'}],
        ['Tomato', '32', {code: '00122', hsn: '0702'}],
        ['Beans', '80', {code: '00123', hsn: '0708'}],
        ['Coriander Bunch', '15', {code: null, unit: 'pcs'}],
      ],
    },
    {
      category: 'Dairy',
      hsn: '0405',
      taxPercent: '5',
      brand: 'Nilgiri',
      stockTracking: 'batch',
      items: [
        ['Nilgiri Butter 100 g', '58', {mrp: '60'}],
        ['Nilgiri Butter 500 g', '275', {mrp: '285'}],
        ['Nilgiri Cow Ghee 500 ml', '345', {mrp: '370'}],
        ['Nilgiri Curd 400 g', '35', {mrp: '35', hsn: '0403'}],
      ],
    },
    {
      category: 'Oil and flour',
      hsn: '1515',
      taxPercent: '5',
      items: [
        ['Chekku Gingelly Oil 1 L', '420', {mrp: '465'}],
        ['Suryam Sunflower Oil 1 L', '152', {mrp: '175', hsn: '1512'}],
        ['Annam Whole Wheat Atta 5 kg', '265', {mrp: '299', hsn: '1101'}],
        ['Annam Roasted Rava 500 g', '42', {mrp: '48', hsn: '1103'}],
        ['Sugar 1 kg', '47', {mrp: '55', hsn: '1701'}],
      ],
    },
    {
      category: 'Spices',
      hsn: '0910',
      taxPercent: '5',
      brand: 'Paati',
      items: [
        ['Paati Sambar Powder 200 g', '78', {mrp: '90'}],
        ['Paati Turmeric Powder 100 g', '32', {mrp: '38'}],
        ['Paati Chilli Powder 200 g', '84', {mrp: '96', hsn: '0904'}],
        ['Paati Garam Masala 50 g', '44', {mrp: '48'}],
      ],
    },
    {
      category: 'Tea and snacks',
      hsn: '1905',
      taxPercent: '5',
      items: [
        ['Kumbakonam Filter Coffee 200 g', '165', {mrp: '180', hsn: '0901'}],
        ['Valparai Leaf Tea 250 g', '118', {mrp: '135', hsn: '0902'}],
        ['Marie Biscuits 250 g', '38', {mrp: '40'}],
        ['Butter Murukku 200 g', '55', {mrp: '60', hsn: '2106'}],
        ['Masala Noodles 4-pack', '54', {mrp: '58', hsn: '1902'}],
      ],
    },
    {
      category: 'Soft drinks',
      hsn: '2202',
      taxPercent: '40',
      items: [
        ['Paneer Soda 250 ml', '20', {mrp: '20'}],
        ['Lemon Fizz 750 ml', '40', {mrp: '45'}],
      ],
    },
    {
      category: 'Personal care',
      hsn: '3401',
      taxPercent: '5',
      items: [
        ['Sandal Soap 125 g', '62', {mrp: '68'}],
        ['Neem Toothpaste 150 g', '92', {mrp: '105', hsn: '3306'}],
      ],
    },
    {
      category: 'Home care',
      hsn: '3402',
      taxPercent: '18',
      items: [
        ['Velli Detergent Powder 1 kg', '118', {mrp: '135'}],
        ['Lime Dishwash Liquid 500 ml', '105', {mrp: '125'}],
        ['Pine Floor Cleaner 1 L', '175', {mrp: '199'}],
      ],
    },
  ],
};
