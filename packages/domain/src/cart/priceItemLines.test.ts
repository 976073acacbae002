import {describe, expect, it} from 'vitest';
import {buildItem, buildStore} from '../../../../test/support/builders';
import {CAPABILITIES} from '../schemas';
import {priceItemLines} from './priceItemLines';

const CARTON = {unit: 'carton', size: '12'};

function priceLines(item, lines, {store = {}, priceList = null} = {}) {
  return priceItemLines(
    lines,
    buildItem({price: '10', stockQty: '100', ...item}),
    '18',
    {
      store: buildStore({capabilities: CAPABILITIES, ...store}),
      priceList,
      today: '2027-01-15',
    },
  );
}

describe('prices', () => {
  const priceRules = [
    {minQty: '24', price: '9'},
    {priceList: 'Dealer', minQty: '0', price: '9.50'},
  ];

  it.each([
    ['23', null, '10'],
    ['24', null, '9'],
    ['1', 'Dealer', '9.50'],
    ['24', 'Dealer', '9'],
    ['1', 'School', '10'],
  ])('prices qty %s on price list %s at %s', (qty, priceList, expected) => {
    expect(priceLines({priceRules}, [{qty}], {priceList})[0].unitPrice).toBe(
      expected,
    );
  });

  it('counts packs and pieces together for a quantity break', () => {
    const lines = priceLines({priceRules}, [
      {qty: '1', pack: CARTON},
      {qty: '12'},
    ]);
    expect(lines.map(line => line.unitPrice)).toEqual(['108', '9']);
  });

  it('uses the price of a pack, and scales the MRP to it', () => {
    const item = {mrp: '11', packs: [{...CARTON, price: '110'}]};
    expect(priceLines(item, [{qty: '1', pack: CARTON}])).toMatchObject([
      {unit: 'carton', unitPrice: '110', mrp: '132'},
    ]);
  });

  it.each([
    [null, '8'],
    ['Dealer', '9.50'],
  ])(
    'ignores a quantity break above a lowered price, on price list %s',
    (priceList, expected) => {
      expect(
        priceLines({price: '8', priceRules}, [{qty: '24'}], {priceList})[0]
          .unitPrice,
      ).toBe(expected);
    },
  );

  it('ignores price rules without the capability', () => {
    expect(
      priceLines({priceRules}, [{qty: '24'}], {store: {capabilities: []}})[0]
        .unitPrice,
    ).toBe('10');
  });

  it.each([
    ['5', '8'],
    ['4', '10'],
  ])('prices qty %s of a line quoted at 5 × 8 at %s', (qty, expected) => {
    expect(
      priceLines({}, [{qty, quote: {qty: '5', price: '8'}}])[0].unitPrice,
    ).toBe(expected);
  });

  it.each(['composition', 'unregistered'])(
    'charges no tax when the store is %s',
    registration => {
      expect(
        priceLines({priceIncludesTax: false}, [{qty: '1'}], {
          store: {registration},
        }),
      ).toMatchObject([{taxAmount: '0.00', lineTotal: '10.00'}]);
    },
  );
});

describe('stock warnings', () => {
  it.each([
    [{stockQty: '13'}, []],
    [{stockQty: '12'}, ['negativeStock']],
    [{stockQty: '0', stockTracking: 'none'}, []],
  ])('for 13 units of %j are %j', (item, expected) => {
    expect(
      priceLines(item, [{qty: '1'}, {qty: '1', pack: CARTON}])[0].warnings,
    ).toEqual(expected);
  });
});

describe('batches', () => {
  const item = {
    stockTracking: 'batch',
    stockQty: '10',
    batches: [
      {batchNo: 'MARCH', expiryDate: '2027-03-01', qty: '5'},
      {batchNo: 'EXPIRED', expiryDate: '2027-01-14', qty: '3'},
      {batchNo: 'TODAY', expiryDate: '2027-01-15', qty: '2'},
    ],
  };

  it('allocates the earliest expiry date that has not passed', () => {
    expect(priceLines(item, [{qty: '3'}])[0]).toMatchObject({
      batches: [
        {batchNo: 'TODAY', qty: '2'},
        {batchNo: 'MARCH', qty: '1'},
      ],
      warnings: [],
    });
  });

  it('allocates an expired batch last, with a warning', () => {
    const [line] = priceLines(item, [{qty: '8'}]);
    expect(line.batches.at(-1)).toMatchObject({batchNo: 'EXPIRED', qty: '1'});
    expect(line.warnings).toEqual(['expiredBatch']);
  });

  it('reserves a scanned batch before it allocates other lines', () => {
    const lines = priceLines(item, [
      {qty: '1'},
      {qty: '2', batch: {batchNo: 'TODAY'}},
    ]);
    expect(lines.map(line => line.batches[0].batchNo)).toEqual([
      'MARCH',
      'TODAY',
    ]);
  });
});
