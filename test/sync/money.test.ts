import {addScannedCode, completeSale} from '@counterfoil/client/features/cart';
import {
  selectCustomerById,
  selectItemById,
} from '@counterfoil/client/features/catalog';
import {selectLocalLedger} from '../../packages/client/src/features/credit/localLedger';
import {
  addShiftEntry,
  cancelBill,
  commitCreditNote,
  saveCustomer,
  selectLocalBillById,
  selectLocalCreditNotes,
  selectShiftRecords,
} from '@counterfoil/client/features/outbox';
import {signOut} from '@counterfoil/client/features/session';
import {DAY_MS} from '@counterfoil/domain/dates';
import {calculateReturn, createRefunds} from '@counterfoil/domain/returns';
import {summarizeShift} from '@counterfoil/domain/shifts';
import {randomUUID} from 'node:crypto';
import {describe, expect, it, onTestFinished} from 'vitest';
import {sellItem, signInClient, VirtualClock} from '../support/client';
import {createGstShop, getReturn} from '../support/gstReturns';
import {
  getNoticeDetails,
  pullRow,
  signInAsBiller,
  startTestServer,
} from '../support/server';
import {startReadyDevice, syncDevices} from './devices';

/** Opens a shop with one item, code ITEM, at ₹118 including 18%. The server and its devices share a clock. */
async function openShop(profile = {}, itemFields = {}) {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const shop = await createGstShop(server, profile);
  const item = await shop.recorder.addItem({
    code: 'ITEM',
    price: '118',
    ...itemFields,
  });
  const clock = new VirtualClock();

  async function openCounter() {
    const device = await startReadyDevice(server, shop.owner, shop.counter, {
      clock,
    });
    const {dispatch, getState} = device;
    return {
      ...device,
      async sellByScan() {
        dispatch(addScannedCode({value: 'ITEM', symbology: 'unknown'}));
        const {billId} = await dispatch(completeSale());
        return selectLocalBillById(getState(), billId);
      },
      returnBill(bill) {
        const {id: billId, customerId, lines, paymentMode} = bill;
        const totals = calculateReturn(
          {
            billLines: lines,
            earlierNotes: [],
            selections: [{billLineId: lines[0].id, qty: '1'}],
          },
          randomUUID,
        );
        const refunds = createRefunds(bill, totals.grandTotal, paymentMode);
        const selectDraft = () => ({...totals, billId, customerId, refunds});
        return dispatch(commitCreditNote({selectDraft}));
      },
    };
  }

  return {...shop, server, clock, item, openCounter};
}

it('keeps an offline cancellation of a bill that first syncs after its period was locked', async () => {
  const shop = await openShop();
  const counter = await shop.openCounter();
  shop.clock.advanceBy(Date.parse('2025-11-30T06:00Z') - shop.clock.now());
  await counter.dispatch(cancelBill(await counter.sellByScan(), 'Mistake'));
  await shop.owner.post('/gst/lock', {period: '2025-11'});

  await syncDevices(counter);

  expect((await getReturn(shop, '2025-12')).regular.gstr1).toMatchObject({
    total: {taxableAmount: '0.00'},
    series: [{totalCount: 1, cancelledCount: 1}],
  });
});

describe('a return that arrives after the cancellation of its bill', () => {
  async function syncLateReturn(paymentMode, offlineMs = 0) {
    const shop = await openShop({shiftsEnabled: true});
    const customer = await shop.addCustomer();
    const seller = await shop.openCounter();
    const refunder = await shop.openCounter();
    await seller.dispatch(addShiftEntry({kind: 'open', amount: '0'}));
    const bill = await seller.dispatch(
      sellItem(shop.item, '1', {customerId: customer.id, paymentMode}),
    );
    await refunder.dispatch(addShiftEntry({kind: 'open', amount: '500'}));
    await syncDevices(seller, refunder);
    refunder.services.network.set(false);
    const {creditNote} = await refunder.returnBill(bill);
    await seller.dispatch(cancelBill(bill, 'Mistake'));
    await syncDevices(seller);
    shop.server.clock.advanceBy(offlineMs);
    shop.clock.advanceBy(offlineMs);
    refunder.services.network.set(true);
    await syncDevices(refunder, seller);
    return {shop, customer, seller, refunder, bill, creditNote};
  }

  it("reverses the stock and the customer's figures once", async () => {
    const {shop, customer, seller, refunder} = await syncLateReturn('credit');
    for (const {getState} of [seller, refunder]) {
      expect(selectItemById(getState(), shop.item.id).stockQty).toBe('0');
      expect(selectCustomerById(getState(), customer.id)).toMatchObject({
        visitCount: 0,
        totalSpent: '0.00',
        balance: '0.00',
      });
      expect(selectLocalLedger(getState(), customer.id)).toEqual([]);
    }
  });

  it('is reported in GSTR-1 only as a cancelled number', async () => {
    const {shop, bill} = await syncLateReturn('cash');
    const {regular} = await getReturn(shop, bill.businessDate.slice(0, 7));
    expect(regular.gstr1).toMatchObject({
      total: {taxableAmount: '0.00'},
      series: [
        {isCreditNote: false, totalCount: 1, cancelledCount: 1},
        {isCreditNote: true, totalCount: 1, cancelledCount: 1},
      ],
    });
  });

  const REFUNDING_DRAWER = {refundTotal: '0.00', expectedCash: '382.00'};

  it("leaves the bill's cash in the drawer of the device that took it", async () => {
    const {seller, bill} = await syncLateReturn('cash');
    expect(
      summarizeShift(selectShiftRecords(seller.getState(), bill.shiftId)),
    ).toMatchObject({salesTotal: '0.00', expectedCash: '118.00'});
  });

  it("comes out of the refunding shift's cash on the server", async () => {
    const {shop, creditNote} = await syncLateReturn('cash');
    expect(await shop.owner.get(`/shifts/${creditNote.shiftId}`)).toMatchObject(
      REFUNDING_DRAWER,
    );
  });

  it.each([0, 4])(
    'comes out of the cash of a device that was offline for %i days',
    async dayCount => {
      const {refunder, creditNote} = await syncLateReturn(
        'cash',
        dayCount * DAY_MS,
      );
      expect(
        summarizeShift(
          selectShiftRecords(refunder.getState(), creditNote.shiftId),
        ),
      ).toMatchObject(REFUNDING_DRAWER);
    },
  );

  it('stays listed, and the owner is told of the refund', async () => {
    const {shop, creditNote} = await syncLateReturn('cash');
    expect((await shop.owner.get('/credit-notes')).rows).toMatchObject([
      {id: creditNote.id, isVoid: true},
    ]);
    expect(await getNoticeDetails(shop)).toMatchObject([
      {
        kind: 'voidCreditNote',
        noteNo: creditNote.noteNo,
        refundTotal: '118.00',
        counterName: shop.counter.name,
      },
    ]);
  });
});

it("lowers the surviving customer's balance when a merged customer's bills are returned and cancelled offline", async () => {
  const shop = await openShop();
  const source = await shop.addCustomer();
  const target = await shop.addCustomer();
  const counter = await shop.openCounter();
  const {dispatch, getState} = counter;
  const getBalance = () => selectCustomerById(getState(), target.id).balance;
  const sellOnCredit = () =>
    dispatch(
      sellItem(shop.item, '1', {customerId: source.id, paymentMode: 'credit'}),
    );
  const bills = [await sellOnCredit(), await sellOnCredit()];
  await syncDevices(counter);
  await shop.owner.post(`/customers/${source.id}/merge`, {
    intoCustomerId: target.id,
  });
  await syncDevices(counter);

  await counter.returnBill(bills[0]);
  expect(getBalance()).toBe('118.00');
  await dispatch(cancelBill(bills[1]));
  expect(getBalance()).toBe('0.00');
  await syncDevices(counter);
  expect(getBalance()).toBe('0.00');
});

it("counts an exempt item in a composition store's turnover once it moves to a taxed rate", async () => {
  const shop = await openShop(
    {registration: 'composition'},
    {taxPercent: '0', zeroTaxKind: 'exempt'},
  );
  const counter = await shop.openCounter();
  await counter.sellByScan();
  const {taxRates} = await shop.owner.pull();
  await shop.owner.post('/items/tax-rate-changes', {
    fromTaxRateId: taxRates.find(({percent}) => Number(percent) === 0).id,
    toTaxRateId: shop.taxRate.id,
  });
  await syncDevices(counter);
  const {businessDate} = await counter.sellByScan();
  await syncDevices(counter);

  const {composition} = await getReturn(shop, businessDate.slice(0, 7));
  expect(composition).toMatchObject({sales: '236.00', untaxed: '118.00'});
});

it("keeps another device's return for as long as the open shift keeps its bill", async () => {
  const shop = await openShop({shiftsEnabled: true});
  const seller = await shop.openCounter();
  const refunder = await shop.openCounter();
  await seller.dispatch(addShiftEntry({kind: 'open', amount: '0'}));
  const bill = await seller.sellByScan();
  await refunder.returnBill(bill);
  await syncDevices(seller, refunder, seller);

  shop.server.clock.advanceBy(4 * DAY_MS);
  shop.clock.advanceBy(4 * DAY_MS);
  await syncDevices(seller);

  expect(selectLocalBillById(seller.getState(), bill.id)).toBeDefined();
  expect(selectLocalCreditNotes(seller.getState())).toMatchObject([
    {billId: bill.id},
  ]);
});

it("keeps an owner's unsynced credit limit while a biller uses the device", async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  const biller = await signInAsBiller(shop.server, shop);
  const counter = await shop.openCounter();
  await counter.dispatch(saveCustomer({...customer, creditLimit: '500'}));

  for (const {email} of [biller, shop.owner]) {
    await counter.dispatch(signOut());
    await signInClient(counter, shop.server, email);
    await syncDevices(counter);
  }

  const {creditLimit} = await pullRow(shop, 'customers', customer);
  expect(Number(creditLimit)).toBe(500);
});
