import {expect, it} from 'vitest';
import {roundPostings} from './balances';
import {createPostings} from './createPostings';

const SALE = {
  kind: 'sale',
  subtotal: '84.75',
  taxTotal: '15.25',
  roundOff: '0.00',
  gstComponentNames: ['CGST', 'SGST'],
  payments: [{mode: 'cash', amount: '100.00'}],
};
const PURCHASE = {
  kind: 'purchase',
  subtotal: '100.30',
  taxTotal: '18.05',
  roundOff: '-0.35',
  total: '118.00',
  gstComponentNames: ['CGST', 'SGST'],
  hasInputCredit: true,
};

function indexByAccount(postings) {
  return Object.fromEntries(
    postings.map(({account, amount}) => [account, amount]),
  );
}

function postByAccount(document) {
  return indexByAccount(createPostings(document));
}

it.each([
  [['CGST', 'SGST'], {outputCgst: '-7.625', outputSgst: '-7.625'}],
  [['CGST', 'UTGST'], {outputCgst: '-7.625', outputUtgst: '-7.625'}],
  [['IGST'], {outputIgst: '-15.25'}],
  [[], {outputTax: '-15.25'}],
])(
  'credits the tax of a sale with components %j',
  (gstComponentNames, expected) => {
    expect(postByAccount({...SALE, gstComponentNames})).toEqual({
      cash: '100',
      sales: '-84.75',
      ...expected,
    });
  },
);

it('debits purchase tax to input credit', () => {
  expect(postByAccount(PURCHASE)).toEqual({
    suppliers: '-118',
    purchases: '100.3',
    inputCgst: '9.025',
    inputSgst: '9.025',
    roundOff: '-0.35',
  });
});

it('adds purchase tax to the cost when there is no input credit', () => {
  expect(postByAccount({...PURCHASE, hasInputCredit: false})).toEqual({
    suppliers: '-118',
    purchases: '118.35',
    roundOff: '-0.35',
  });
});

it('debits a refund from a supplier to its payment mode', () => {
  const payments = [{mode: 'bank', amount: '40'}];

  expect(
    postByAccount({kind: 'supplierRefund', total: '40', payments}),
  ).toEqual({bank: '40', suppliers: '-40'});
});

it('credits the customer with an opening advance', () => {
  expect(postByAccount({kind: 'customerOpening', total: '-25'})).toEqual({
    customers: '-25',
    openingBalances: '25',
  });
});

it('posts nothing for a free sale', () => {
  const payments = [{mode: 'cash', amount: '0.00'}];

  expect(
    createPostings({...SALE, subtotal: '0.00', taxTotal: '0.00', payments}),
  ).toEqual([]);
});

it('rounds both GST halves up and debits the surplus paisa to roundOff', () => {
  expect(indexByAccount(roundPostings(createPostings(SALE)))).toEqual({
    cash: '100.00',
    sales: '-84.75',
    outputCgst: '-7.63',
    outputSgst: '-7.63',
    roundOff: '0.01',
  });
});
