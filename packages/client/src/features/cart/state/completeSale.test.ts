import {calculateChange} from '@counterfoil/domain/billing';
import {calculateReturn} from '@counterfoil/domain/returns';
import {v4 as createUuid} from 'uuid';
import {describe, expect, it, vi} from 'vitest';
import {startCart} from '../../../../../../test/support/startCart';
import {selectCustomerById, selectItemById} from '../../catalog';
import {
  cancelBill,
  commitCreditNote,
  selectLocalBills,
  selectLocalCreditNotes,
} from '../../outbox';
import {
  billDiscountChanged,
  customerChanged,
  lineQtyStepped,
  lineRemoved,
  lineReplaced,
  paymentAmountChanged,
  paymentModeChanged,
  placeOfSupplyChanged,
  selectCart,
} from './cartSlice';
import {selectCartError, selectNextBillNo} from './checkoutSelectors';
import {completeSale} from './completeSale';
import {selectHeldBills} from './heldBills';
import {startExchange} from './startExchange';

async function startSale({item = {}, line = {}, ...options} = {}) {
  const cart = await startCart({
    items: [
      {code: 'A', price: '100', stockQty: '10', ...item},
      {code: 'B', price: '33.33'},
    ],
    ...options,
  });
  cart.dispatch(lineReplaced({...cart.scanCode('A').line.cartLine, ...line}));
  return cart;
}

function getErrorCode({getState}) {
  return selectCartError(getState())?.code;
}

it('makes one bill and advances the sequence once for two concurrent calls', async () => {
  const {dispatch, getState} = await startSale();
  await Promise.all([dispatch(completeSale()), dispatch(completeSale())]);
  expect(selectLocalBills(getState())).toHaveLength(1);
  expect(selectNextBillNo(getState())).toBe('INV-A-00002');
});

it('stores the bill and clears the cart in one write', async () => {
  const {
    dispatch,
    getLines,
    services: {storage},
  } = await startSale();
  const flushWrites = () =>
    dispatch((_dispatch, _getState, {persistence}) => persistence.saveState());
  await flushWrites();
  storage.writeCount = 0;

  await dispatch(completeSale());
  await flushWrites();
  expect(storage.writeCount).toBe(1);
  expect(getLines()).toEqual([]);
});

describe('a cart edit after Complete', () => {
  const EDITS = [
    ['an added item', cart => cart.scanCode('B')],
    [
      'a changed qty',
      cart =>
        cart.dispatch(
          lineQtyStepped({lineId: cart.getLines()[0].id, step: '1'}),
        ),
    ],
    [
      'a removed line',
      cart => cart.dispatch(lineRemoved(cart.getLines()[0].id)),
    ],
    [
      'a changed payment mode',
      cart => cart.dispatch(paymentModeChanged('card')),
    ],
  ];

  it.each(EDITS)(
    'leaves %s off the bill and reports it',
    async (_title, editCart) => {
      const cart = await startSale();
      const pendingSale = cart.dispatch(completeSale());
      editCart(cart);
      const sale = await pendingSale;
      expect(selectLocalBills(cart.getState())).toMatchObject([
        {grandTotal: '100.00', paymentMode: 'cash'},
      ]);
      expect(sale.hasLateEdit).toBe(true);
    },
  );

  it('is reported when it happens during the write, for that sale only', async () => {
    const {dispatch, scanCode, services} = await startSale();
    await dispatch((_dispatch, _getState, {persistence}) =>
      persistence.saveState(),
    );
    vi.spyOn(services.storage, 'setMany').mockImplementationOnce(async () => {
      scanCode('B');
    });
    expect((await dispatch(completeSale())).hasLateEdit).toBe(true);
    scanCode('B');
    expect((await dispatch(completeSale())).hasLateEdit).toBe(false);
  });

  it('stays in the cart when the write fails', async () => {
    const {dispatch, scanCode, getLines, services} = await startSale();
    services.storage.failsWrites = true;
    const pendingSale = dispatch(completeSale());
    scanCode('B');
    await expect(pendingSale).rejects.toMatchObject({code: 'STORAGE_WRITE'});
    expect(getLines()).toHaveLength(2);
  });
});

it('gives change of 230 for 500 tendered on a bill of 270', async () => {
  const {dispatch, completeBill} = await startSale({item: {price: '270'}});
  dispatch(paymentAmountChanged({mode: 'cash', text: '500'}));
  expect(calculateChange(await completeBill())).toBe('230.00');
});

it.each([
  ['99', 'shortfall'],
  ['abc', 'invalidAmount'],
  ['-500', 'invalidAmount'],
  ['8901234567890', 'invalidAmount'],
])('refuses cash of %s with %s', async (text, expected) => {
  const cart = await startSale();
  cart.dispatch(paymentAmountChanged({mode: 'cash', text}));
  expect(getErrorCode(cart)).toBe(expected);
});

it('resets the discount and payment when the last line is removed', async () => {
  const {dispatch, scanCode, getLines, completeBill} = await startSale();
  dispatch(billDiscountChanged({kind: 'percent', value: '50'}));
  dispatch(paymentModeChanged('card'));
  dispatch(lineRemoved(getLines()[0].id));
  scanCode('A');
  expect(await completeBill()).toMatchObject({
    grandTotal: '100.00',
    paymentMode: 'cash',
  });
});

describe('discounts', () => {
  it('completes a bill with 100% off and lowers the stock', async () => {
    const {completeBill, getState, items} = await startSale({
      item: {price: '1300'},
      line: {discount: {kind: 'percent', value: '100'}},
    });
    expect((await completeBill()).grandTotal).toBe('0.00');
    expect(selectItemById(getState(), items[0].id).stockQty).toBe('9');
  });

  it('allocates a bill discount to the lines in whole paise', async () => {
    const {dispatch, scanCode, completeBill} = await startSale();
    scanCode('B');
    dispatch(billDiscountChanged({kind: 'amount', value: '10.01'}));
    expect(
      (await completeBill()).lines.map(line => line.billDiscountAmount),
    ).toEqual(['7.51', '2.50']);
  });

  it.each([
    [{priceOverride: '110'}, null, undefined],
    [{priceOverride: '110.01'}, null, 'priceAboveMrp'],
    [
      {discount: {kind: 'amount', value: '100.01'}},
      null,
      'lineDiscountTooLarge',
    ],
    [{}, {kind: 'amount', value: '133.34'}, 'billDiscountTooLarge'],
    [{discount: {kind: 'percent', value: '10'}}, null, undefined],
    [{}, {kind: 'percent', value: '10'}, undefined],
    [{}, {kind: 'amount', value: '13.33'}, undefined],
    [{}, {kind: 'amount', value: '13.34'}, 'discountAboveLimit'],
    [{priceOverride: '89.99'}, null, 'discountAboveLimit'],
    [
      {priceOverride: '95'},
      {kind: 'percent', value: '6'},
      'discountAboveLimit',
    ],
  ])(
    'for a biller with a limit of 10 percent, line %j and bill discount %j give the error %s',
    async (line, discount, expected) => {
      const cart = await startSale({role: 'biller', item: {mrp: '110'}, line});
      cart.scanCode('B');
      cart.dispatch(billDiscountChanged(discount));
      expect(getErrorCode(cart)).toBe(expected);
    },
  );
});

describe('customers', () => {
  it('refuses credit without a customer', async () => {
    const cart = await startSale();
    cart.dispatch(paymentModeChanged('credit'));
    expect(getErrorCode(cart)).toBe('creditNeedsCustomer');
  });

  it.each([
    ['biller', '200', undefined],
    ['biller', '199', 'creditAboveLimit'],
    ['owner', '199', undefined],
  ])(
    'for the role %s, a second credit sale of 100 with a limit of %s gives the error %s',
    async (role, creditLimit, expected) => {
      const cart = await startSale({role, customers: [{creditLimit}]});
      const creditActions = [
        customerChanged(cart.customers[0].id),
        paymentModeChanged('credit'),
      ];
      creditActions.forEach(action => cart.dispatch(action));
      await cart.completeBill();
      cart.scanCode('A');
      creditActions.forEach(action => cart.dispatch(action));
      expect(getErrorCode(cart)).toBe(expected);
    },
  );

  it('adds only the credit part of a split to the balance', async () => {
    const {
      dispatch,
      getState,
      completeBill,
      customers: [{id}],
    } = await startSale({customers: [{}]});
    dispatch(customerChanged(id));
    dispatch(paymentModeChanged('split'));
    dispatch(paymentAmountChanged({mode: 'upi', text: '60'}));
    dispatch(paymentAmountChanged({mode: 'credit', text: '40'}));
    await completeBill();
    expect(Number(selectCustomerById(getState(), id).balance)).toBe(40);
  });

  it.each([
    [null, '29'],
    ['33', '33'],
  ])(
    'with the selection %s, stores place of supply %s for a Karnataka GSTIN',
    async (selection, expected) => {
      const taxId = '29AAACH7409R1ZX';
      const {dispatch, completeBill, customers} = await startSale({
        customers: [{taxId}],
      });
      dispatch(customerChanged(customers[0].id));
      dispatch(placeOfSupplyChanged(selection));
      expect(await completeBill()).toMatchObject({
        placeOfSupply: expected,
        buyer: {taxId},
      });
    },
  );
});

describe('exchanges', () => {
  async function startExchangeOfSale() {
    const cart = await startSale();
    const bill = await cart.completeBill();
    const calculatedReturn = calculateReturn(
      {
        billLines: bill.lines,
        earlierNotes: [],
        selections: [{billLineId: bill.lines[0].id, qty: '1'}],
      },
      createUuid,
    );
    const creditNote = {
      ...calculatedReturn,
      billId: bill.id,
      refunds: [{mode: 'cash', amount: '100.00'}],
    };
    cart.dispatch(startExchange({...bill, creditNotes: []}, creditNote));
    cart.scanCode('B');
    return {...cart, bill, creditNote};
  }

  it('collects only the difference when the new goods cost more', async () => {
    const {dispatch, scanCode} = await startExchangeOfSale();
    scanCode('A');
    dispatch(paymentModeChanged('upi'));
    expect((await dispatch(completeSale())).exchange).toEqual({
      creditNoteId: expect.any(String),
      noteNo: 'CN-A-00001',
      returnTotal: '100.00',
      payments: [{mode: 'upi', amount: '33.00'}],
      refunds: [],
    });
  });

  it('refunds the difference when the new goods cost less', async () => {
    const {dispatch} = await startExchangeOfSale();
    expect((await dispatch(completeSale())).exchange).toMatchObject({
      payments: [],
      refunds: [{mode: 'cash', amount: '67.00'}],
    });
  });

  it('stores neither document when the write fails', async () => {
    const {dispatch, getState, services} = await startExchangeOfSale();
    services.storage.failsWrites = true;
    await expect(dispatch(completeSale())).rejects.toMatchObject({
      code: 'STORAGE_WRITE',
    });
    expect(selectLocalCreditNotes(getState())).toEqual([]);
    expect(selectLocalBills(getState())).toHaveLength(1);
  });

  it('refuses the exchange once the returned bill gets another return', async () => {
    const cart = await startExchangeOfSale();
    await cart.dispatch(commitCreditNote({selectDraft: () => cart.creditNote}));
    expect(getErrorCode(cart)).toBe('returnOutdated');
  });

  it.each([
    ['keeps the new items when the same return is started again', {}, 1, 0],
    [
      "holds an exchange when another bill's is started",
      {id: createUuid()},
      0,
      1,
    ],
  ])('%s', async (_title, billOverrides, lineCount, heldBillCount) => {
    const {dispatch, getState, bill, creditNote} = await startExchangeOfSale();
    dispatch(
      startExchange({...bill, creditNotes: [], ...billOverrides}, creditNote),
    );
    expect(selectCart(getState()).lines).toHaveLength(lineCount);
    expect(selectHeldBills(getState()).bills).toHaveLength(heldBillCount);
  });

  it('refuses the exchange once the returned bill is cancelled', async () => {
    const cart = await startExchangeOfSale();
    await cart.dispatch(cancelBill(cart.bill, 'Wrong item'));
    expect(getErrorCode(cart)).toBe('returnOutdated');
  });
});
