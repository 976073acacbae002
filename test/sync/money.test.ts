import {addScannedCode, completeSale} from '@counterfoil/client/features/cart';
import {selectCustomerById} from '@counterfoil/client/features/catalog';
import {
  addShiftEntry,
  cancelBill,
  commitCreditNote,
  saveCustomer,
  selectLocalBillById,
  selectLocalCreditNotes,
} from '@counterfoil/client/features/outbox';
import {signOut} from '@counterfoil/client/features/session';
import {DAY_MS} from '@counterfoil/domain/dates';
import {calculateReturn, createRefunds} from '@counterfoil/domain/returns';
import {randomUUID} from 'node:crypto';
import {expect, it, onTestFinished} from 'vitest';
import {sellItem, signInClient, VirtualClock} from '../support/client';
import {createGstShop, getReturn} from '../support/gstReturns';
import {pullRow, signInAsBiller, startTestServer} from '../support/server';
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
