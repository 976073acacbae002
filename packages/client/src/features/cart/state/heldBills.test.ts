import {expect, it} from 'vitest';
import {startCart} from '../../../../../../test/support/startCart';
import {saveCustomer, saveItem, selectLocalBills} from '../../outbox';
import {
  cartRestored,
  customerChanged,
  orderChanged,
  selectCart,
} from './cartSlice';
import {completeSale} from './completeSale';
import {
  holdCart,
  recordQuotedPrices,
  resumeHeldBill,
  selectHeldBills,
} from './heldBills';

async function startWithHeldBill(kind) {
  const cart = await startCart({
    items: [{code: 'A', price: '100'}, {code: 'B'}],
  });
  cart.scanCode('A');
  cart.dispatch(orderChanged({kind}));
  cart.dispatch(holdCart());
  return {...cart, heldBillId: selectHeldBills(cart.getState()).bills[0].id};
}

it('holds the open cart when another bill is resumed', async () => {
  const {dispatch, getState, scanCode, getLines, items, heldBillId} =
    await startWithHeldBill('held');
  scanCode('B');
  dispatch(resumeHeldBill(heldBillId));
  expect(getLines()).toMatchObject([{itemId: items[0].id}]);
  expect(selectHeldBills(getState()).bills).toMatchObject([
    {cart: {lines: [{itemId: items[1].id}]}},
  ]);
});

it('neither holds nor resumes a bill while a sale is being stored', async () => {
  const {dispatch, getState, scanCode, items, heldBillId} =
    await startWithHeldBill('table');
  scanCode('B');

  const sale = dispatch(completeSale());
  dispatch(holdCart());
  dispatch(resumeHeldBill(heldBillId));
  await sale;

  expect(selectLocalBills(getState())).toMatchObject([
    {lines: [{itemId: items[1].id}]},
  ]);
  expect(selectHeldBills(getState()).bills).toMatchObject([{id: heldBillId}]);
});

it.each([
  ['held', '120', '120'],
  ['quotation', '120', '100'],
  ['quotation', '90', '90'],
])(
  'resumes an order of kind %s after a price change from 100 to %s at %s',
  async (kind, price, expected) => {
    const {dispatch, getLines, items, heldBillId} =
      await startWithHeldBill(kind);
    await dispatch(saveItem({...items[0], price}));
    dispatch(resumeHeldBill(heldBillId));
    expect(getLines()[0].unitPrice).toBe(expected);
  },
);

it.each([
  [true, '95', '100.00'],
  [false, '150', '118.00'],
])(
  'keeps a quoted total when priceIncludesTax changes from %s and the price to %s',
  async (priceIncludesTax, price, expected) => {
    const {dispatch, getState, getLines, scanCode, items} = await startCart({
      items: [{code: 'A', price: '100', priceIncludesTax}],
    });
    scanCode('A');
    dispatch(orderChanged({kind: 'quotation'}));
    dispatch(holdCart());
    await dispatch(
      saveItem({...items[0], price, priceIncludesTax: !priceIncludesTax}),
    );
    dispatch(resumeHeldBill(selectHeldBills(getState()).bills[0].id));
    expect(getLines()[0].lineTotal).toBe(expected);
  },
);

it('does not give a price that was quoted from a price list to another customer', async () => {
  const {dispatch, getLines, scanCode} = await startCart({
    store: {capabilities: ['packUnits']},
    items: [
      {
        code: 'A',
        price: '100',
        priceRules: [{priceList: 'Dealer', minQty: '0', price: '80'}],
      },
    ],
  });
  const dealer = await dispatch(
    saveCustomer({name: 'Ravi', priceList: 'Dealer'}),
  );
  scanCode('A');
  dispatch(customerChanged(dealer.id));
  dispatch(orderChanged({kind: 'quotation'}));
  dispatch(recordQuotedPrices());
  dispatch(customerChanged(null));
  expect(getLines()[0].unitPrice).toBe('100');
});

it('keeps the cart open when the held bills would exceed the stored size limit', async () => {
  const {dispatch, getState, scanCode, getLines} =
    await startWithHeldBill('held');
  scanCode('B');
  const largeCart = {
    ...selectCart(getState()),
    order: {kind: 'held', name: 'x'.repeat(200_000)},
  };
  dispatch(cartRestored(largeCart));
  expect(dispatch(holdCart())).toBe('held');
  dispatch(cartRestored(largeCart));
  expect(dispatch(holdCart())).toBe('heldBillsFull');
  expect(getLines()).toHaveLength(1);
});
