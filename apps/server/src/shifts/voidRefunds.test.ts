import {randomUUID} from 'node:crypto';
import {summarizeShift} from '@counterfoil/domain/shifts';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {createGstShop} from '../../../../test/support/gstReturns';
import {readBook, sumByKey} from '../../../../test/support/months';
import {startTestServer} from '../../../../test/support/server';

const SALE_DATE = '2025-11-10';
const RETURN_DATE = '2025-11-11';
const range = {from: SALE_DATE, to: RETURN_DATE};

const server = await startTestServer();
afterAll(() => server.close());

let shop, saleShiftId, returnShiftId;
beforeEach(async () => {
  shop = await createGstShop(server, {shiftsEnabled: true});
  saleShiftId = randomUUID();
  returnShiftId = randomUUID();
});

/** Sells two units for ₹236 and cancels the bill. */
async function addCancelledSale(options = {}) {
  const sale = await shop.recorder.addSale(
    SALE_DATE,
    [{item: shop.tea, qty: '2'}],
    {shiftId: saleShiftId, customer: await shop.addCustomer(), ...options},
  );
  await shop.recorder.cancelSale(sale);
  return sale;
}

/** Returns one unit for ₹118. */
function addVoidNote(sale, mode = 'cash', shiftId = returnShiftId) {
  return shop.recorder.addCreditNote(RETURN_DATE, sale, {
    shiftId,
    refunds: [{mode, amount: '118.00'}],
  });
}

/** Both shifts open with ₹500. */
async function closeShifts(saleShiftCash, returnShiftCash) {
  await shop.recorder.addShiftEntries(SALE_DATE, saleShiftId, {
    open: '500',
    close: saleShiftCash,
  });
  await shop.recorder.addShiftEntries(RETURN_DATE, returnShiftId, {
    open: '500',
    close: returnShiftCash,
  });
}

async function listCashDifferences() {
  const {rows} = await shop.owner.get('/shifts');
  return rows.map(row => row.cashDifference).reverse();
}

async function readClosingBalances(query = {}) {
  const {rows} = await readBook({shop, range}, 'trial-balance', query);
  return sumByKey(rows.map(({account, closing}) => [account, closing]));
}

it('reconciles both shifts and the books when the customer was refunded once', async () => {
  await addVoidNote(await addCancelledSale());
  await closeShifts('618', '382');

  expect(await listCashDifferences()).toEqual(['0.00', '0.00']);
  expect(await readClosingBalances()).toEqual({});
});

it("holds the bill's cash in the books until the day of the refund", async () => {
  await addVoidNote(await addCancelledSale());

  expect(await readClosingBalances({to: SALE_DATE})).toEqual({
    cash: '118',
    voidRefunds: '-118',
  });
});

it("shows a second refund as a shortage of the bill's shift", async () => {
  await addVoidNote(await addCancelledSale());
  await closeShifts('500', '382');

  expect(await listCashDifferences()).toEqual(['-118.00', '0.00']);
  expect(await readClosingBalances()).toEqual({
    cash: '-118',
    cashDifferences: '118',
  });
});

it('reconciles a shift that made both the bill and the refund', async () => {
  await addVoidNote(await addCancelledSale(), 'cash', saleShiftId);
  await closeShifts('500', '500');

  expect(await listCashDifferences()).toEqual(['0.00', '0.00']);
  expect(await readClosingBalances()).toEqual({});
});

it.each(['upi', 'credit'])(
  'leaves the cash refund of a bill paid by %s in the suspense account',
  async paymentMode => {
    await addVoidNote(await addCancelledSale({paymentMode}));
    await closeShifts('500', '382');

    expect(await listCashDifferences()).toEqual(['0.00', '0.00']);
    expect(await readClosingBalances()).toEqual({
      cash: '-118',
      voidRefunds: '118',
    });
  },
);

it('posts no voucher for a refund to credit', async () => {
  await addVoidNote(await addCancelledSale({paymentMode: 'credit'}), 'credit');

  const {rows} = await readBook({shop, range}, 'day-book');

  expect(rows.map(({kind}) => kind)).toEqual(['sale', 'cancellation']);
});

it('lists both movements in the ledger of their payment mode', async () => {
  await addVoidNote(await addCancelledSale({paymentMode: 'upi'}), 'upi');

  const {rows} = await readBook({shop, range}, 'ledger', {account: 'upi'});

  expect(rows.map(({kind, amount}) => [kind, amount])).toEqual([
    ['sale', '236'],
    ['cancellation', '-236'],
    ['retainedPayment', '118'],
    ['voidRefund', '-118'],
  ]);
});

it('retains no more than a split payment took, on the server and on a device', async () => {
  const sale = await addCancelledSale({
    splitPayment: () => [
      {mode: 'cash', amount: '150'},
      {mode: 'upi', amount: '86'},
    ],
  });
  const notes = [await addVoidNote(sale), await addVoidNote(sale)];
  await closeShifts('650', '264');
  const detail = await shop.owner.get(`/shifts/${saleShiftId}`);

  expect(await listCashDifferences()).toEqual(['0.00', '0.00']);
  expect(detail).toMatchObject(
    summarizeShift({
      shiftEntries: detail.entries,
      bills: [sale.bill],
      creditNotes: [],
      customerEntries: [],
      allVoidNotes: notes.map(note => ({...note, isVoid: true})),
    }),
  );
});
