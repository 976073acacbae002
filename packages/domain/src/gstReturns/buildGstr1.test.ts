import {expect, it} from 'vitest';
import {buildGstr1} from './buildGstr1';

function listHsnRows(...totals) {
  const hsnTotals = totals.map(overrides => ({
    hsn: '1006',
    unit: 'kg',
    qty: '1',
    isRegistered: false,
    isInterState: false,
    taxPercent: '18',
    taxableAmount: '84.75',
    taxAmount: '15.25',
    ...overrides,
  }));
  return buildGstr1({hsnTotals, supplies: [], documentSections: [], series: []})
    .hsnB2c;
}

it.each([
  ['15.25', '7.63'],
  ['-15.25', '-7.63'],
])('splits a tax of %s into two halves of %s', (taxAmount, halfAmount) => {
  expect(listHsnRows({taxAmount})).toMatchObject([
    {cgstAmount: halfAmount, sgstAmount: halfAmount},
  ]);
});

it('merges two spellings of a unit before it rounds the halves and the weight', () => {
  expect(
    listHsnRows({qty: '0.145'}, {unit: 'Kgs.', qty: '0.755'}),
  ).toMatchObject([
    {unitLabel: 'KGS-KILOGRAMS', qty: '0.90', cgstAmount: '15.25'},
  ]);
});

it('reports a service without a unit or a quantity', () => {
  expect(
    listHsnRows({hsn: '996331', unit: 'plate'}, {hsn: '996331', unit: 'pcs'}),
  ).toMatchObject([{unitLabel: 'NA', qty: '0.00', taxableAmount: '169.50'}]);
});

it('keeps the rates of one code apart, in ascending order', () => {
  expect(listHsnRows({}, {taxPercent: '5'}).map(row => row.taxPercent)).toEqual(
    ['5', '18'],
  );
});

it.each([
  ['pcs', 'PCS-PIECES'],
  ['carton', 'CTN-CARTONS'],
  ['Roll', 'ROL-ROLLS'],
  ['qtl', 'QTL-QUINTAL'],
  ['strip', 'OTH-OTHERS'],
  ['constructor', 'OTH-OTHERS'],
])('gives the unit "%s" the label %s', (unit, unitLabel) => {
  expect(listHsnRows({unit})).toMatchObject([{unitLabel}]);
});
