import {
  addScannedCode,
  completeSale,
  customerChanged,
} from '@counterfoil/client/features/cart';
import {selectLocalBillById} from '@counterfoil/client/features/outbox';
import {afterAll, expect, it} from 'vitest';
import {createGstShop, editRow, getReturn} from '../support/gstReturns';
import {createGstin} from '../support/months';
import {readPdfPages} from '../support/readPdfPages';
import {signInAsBiller, startTestServer} from '../support/server';
import {startReadyDevice, syncDevices} from './devices';

const SOAP = {name: 'Soap', hsn: '3401', price: '118'};
const MILK = {
  name: 'Milk',
  hsn: '0401',
  unit: 'l',
  price: '30',
  taxPercent: '0',
  zeroTaxKind: 'exempt',
};

const server = await startTestServer();
afterAll(() => server.close());

/** A biller sells offline. Before the bill syncs, the owner edits the store, the items and the customer. */
async function sellOffline({profile = {}, buyer = null, items = [SOAP]}) {
  const shop = await createGstShop(server, {
    address: '12 Car Street',
    ...profile,
  });
  const customer = buyer && (await shop.addCustomer(buyer));
  const savedItems = [];
  for (const fields of items) {
    savedItems.push(
      await shop.recorder.addItem({...fields, code: fields.name}),
    );
  }
  const device = await startReadyDevice(
    server,
    await signInAsBiller(server, shop),
    shop.counter,
  );

  device.dispatch(customerChanged(customer?.id ?? null));
  for (const {code} of savedItems) {
    device.dispatch(addScannedCode({value: code, symbology: 'unknown'}));
  }
  const {billId} = await device.dispatch(completeSale());

  await shop.owner.patch(`/stores/${shop.store.id}`, {address: 'Edited'});
  for (const item of savedItems) {
    await editRow(shop, 'items', item, {hsn: '9999', zeroTaxKind: 'nonGst'});
  }
  if (customer) {
    await editRow(shop, 'customers', customer, {taxId: null, address: null});
  }
  await syncDevices(device);

  const [{text}] = await readPdfPages(
    await shop.owner.get(`/bills/${billId}/pdf`),
  );
  const {businessDate} = selectLocalBillById(device.getState(), billId);
  return {text, ...(await getReturn(shop, businessDate.slice(0, 7)))};
}

it('carries an inter-state B2B sale from the cart to the invoice and the return', async () => {
  const buyer = {
    taxId: createGstin('29', 'AABCM9012C'),
    address: '4 Palace Road',
  };
  const {text, regular} = await sellOffline({buyer});

  expect(text).toMatch(/Tax Invoice/i);
  for (const expected of [
    '12 Car Street',
    createGstin('33'),
    buyer.address,
    buyer.taxId,
    'Karnataka (29)',
    '3401',
    'IGST 18% 18.00',
  ]) {
    expect(text).toContain(expected);
  }
  expect(regular.gstr1.hsnB2b).toMatchObject([
    {hsn: '3401', unitLabel: 'PCS-PIECES', igstAmount: '18.00'},
  ]);
});

it('keeps the exempt line of a walk-in sale apart', async () => {
  const {text, regular} = await sellOffline({items: [SOAP, MILK]});

  expect(text).toMatch(/Invoice-cum-Bill of Supply.*Exempt.*CGST 9%.*SGST 9%/i);
  expect(regular.gstr1).toMatchObject({
    b2cs: [{placeOfSupply: '33', cgstAmount: '9.00'}],
    nil: [{supplyType: 'INTRAB2C', exempt: '30.00'}],
  });
});

it('prints UTGST in a union territory and reports it as state tax', async () => {
  const {text, regular} = await sellOffline({
    profile: {state: 'Chandigarh', taxId: createGstin('04')},
  });

  expect(text).toContain('UTGST 9% 9.00');
  expect(regular.gstr1.b2cs).toMatchObject([
    {placeOfSupply: '04', sgstAmount: '9.00'},
  ]);
});

it('charges tax when the owner has only skipped the GSTIN', async () => {
  const {text, regular} = await sellOffline({profile: {taxId: null}});

  expect(text).toContain('CGST 9% 9.00');
  expect(regular.gstr1.total.cgstAmount).toBe('9.00');
});

it('gives a composition store a bill of supply without tax', async () => {
  const {text, composition} = await sellOffline({
    profile: {registration: 'composition'},
  });

  expect(text).toMatch(/Bill of Supply/i);
  expect(text).toContain('Composition taxable person');
  expect(text).not.toContain('CGST');
  expect(composition.sales).toBe('118.00');
});

it('gives an unregistered store an invoice without GST fields', async () => {
  const {text} = await sellOffline({profile: {registration: 'unregistered'}});

  expect(text).toContain('Total ₹118.00');
  expect(text).not.toMatch(/GST|HSN|Tax/i);
});
