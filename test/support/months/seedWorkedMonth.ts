import {randomUUID} from 'node:crypto';
import {createTestStore} from '../server/accounts';
import {createDocumentRecorder, createGstin} from './createDocumentRecorder';

const RICE_BAG = {unit: 'bag', size: '25', price: '1200'};
const ZERO_RATED = {taxPercent: '0'};
const TAX_EXCLUSIVE = {priceIncludesTax: false};

const ITEMS = {
  tea: {name: 'Tea 250 g', hsn: '0902', price: '118', cost: '60'},
  soap: {name: 'Soap', hsn: '3401', price: '100', cost: '50'},
  rice: {
    ...TAX_EXCLUSIVE,
    name: 'Rice',
    hsn: '1006',
    price: '50',
    unit: 'kg',
    taxPercent: '5',
    packs: [RICE_BAG],
  },
  television: {
    ...TAX_EXCLUSIVE,
    name: 'Television',
    hsn: '8528',
    price: '50000',
  },
  salt: {...ZERO_RATED, name: 'Salt', hsn: '2501', price: '20', cost: '10'},
  milk: {
    ...ZERO_RATED,
    name: 'Milk',
    hsn: '0401',
    price: '30',
    cost: '20',
    unit: 'l',
    zeroTaxKind: 'exempt',
  },
  petrol: {
    ...ZERO_RATED,
    name: 'Petrol',
    hsn: '2710',
    price: '100',
    cost: '90',
    unit: 'l',
    zeroTaxKind: 'nonGst',
  },
};

const CUSTOMERS = {
  asha: {name: 'Asha Raman'},
  meena: {name: 'Meena Caterers', taxId: createGstin('33', 'AABCM5678B')},
  mysuru: {name: 'Mysuru Mart', taxId: createGstin('29', 'AABCM9012C')},
  joseph: {name: 'Joseph Kurian', stateCode: '32', address: 'MG Road, Kochi'},
};

const SUPPLIERS = {
  kaveri: {
    name: 'Kaveri Traders',
    taxId: createGstin('33', 'AABCK1111D'),
    openingBalance: '1000',
  },
  deccan: {name: 'Deccan Electronics', taxId: createGstin('29', 'AABCD2222E')},
};

async function addEach(fieldsByKey, addRecord) {
  const records = {};
  for (const [key, fields] of Object.entries(fieldsByKey)) {
    records[key] = await addRecord(fields);
  }
  return records;
}

/** Seeds November 2025 of a regular store in Tamil Nadu. Each comment gives taxable value + tax. */
export async function seedWorkedMonth(server) {
  const shop = await createTestStore(server, {
    name: 'Lakshmi Stores',
    taxId: createGstin('33'),
  });
  const recorder = createDocumentRecorder(shop);
  const items = await addEach(ITEMS, recorder.addItem);
  const customers = await addEach(CUSTOMERS, shop.addCustomer);
  const suppliers = await addEach(SUPPLIERS, recorder.addSupplier);
  const {tea, soap, rice, television, salt, milk, petrol} = items;
  const {asha, meena, mysuru, joseph} = customers;
  const {kaveri, deccan} = suppliers;

  // Opening stock: 600 + 500 + 100 + 200 + 900 = 2,300.
  for (const item of [tea, soap, salt, milk, petrol]) {
    await recorder.adjustStock('2025-11-01', item, '10', 'opening');
  }
  await recorder.addCustomerEntry('2025-11-01', asha, {
    kind: 'opening',
    amount: '500',
  });

  // P-1, intra-state, on credit: tea 800 + 144, rice 4,000 + 200.
  const groceryPurchase = await recorder.addPurchase('2025-11-02', kaveri, [
    {item: tea, qty: '10', cost: '80'},
    {item: rice, pack: RICE_BAG, qty: '4', cost: '1000'},
  ]);
  // P-2, inter-state, paid from the bank: 120,000 + 21,600.
  await recorder.addPurchase(
    '2025-11-03',
    deccan,
    [{item: television, qty: '3', cost: '40000'}],
    {paymentMode: 'bank'},
  );

  // INV-A-00001, walk-in: soap 84.75 + 15.25, nil-rated 40, exempt 30, non-GST 100.
  await recorder.addSale('2025-11-05', [
    {item: soap},
    {item: salt, qty: '2'},
    {item: milk},
    {item: petrol},
  ]);
  // INV-A-00002, intra-state B2B: tea 500 + 90, rice 2,400 + 120.
  const creditSale = await recorder.addSale(
    '2025-11-06',
    [
      {item: tea, qty: '5'},
      {item: rice, pack: RICE_BAG, qty: '2'},
    ],
    {customer: meena, paymentMode: 'credit'},
  );
  // INV-A-00003, inter-state B2B: 360 + 64.80, rounded up by 0.20.
  await recorder.addSale(
    '2025-11-07',
    [{item: tea, qty: '4', discountPercent: '10'}],
    {customer: mysuru, paymentMode: 'upi'},
  );
  // INV-A-00004, large inter-state B2C: 100,000 + 18,000.
  const largeSale = await recorder.addSale(
    '2025-11-08',
    [{item: television, qty: '2'}],
    {
      customer: joseph,
      paymentMode: 'card',
      splitPayment: () => [
        {mode: 'card', amount: '100000'},
        {mode: 'cash', amount: '18000'},
      ],
    },
  );
  // INV-A-00005, small inter-state B2C: 125 + 6.25, rounded down by 0.25.
  await recorder.addSale('2025-11-09', [{item: rice, qty: '2.5'}], {
    customer: joseph,
  });
  // DN-3: rice 1,000 + 50.
  await recorder.addPurchaseReturn('2025-11-10', groceryPurchase, [
    {item: rice, qty: '25'},
  ]);
  // INV-A-00006, cancelled: 100 + 18.
  await recorder.cancelSale(
    await recorder.addSale('2025-11-12', [{item: tea}]),
  );
  // CN-A-00001, to the customer's balance: tea 100 + 18.
  await recorder.addCreditNote('2025-11-15', creditSale);
  // CN-A-00002, to the card: 50,000 + 9,000.
  await recorder.addCreditNote('2025-11-16', largeSale);

  // One shift. It should close with 1,000 + 200 − 100 + 200 + 500 − 300 − 50 = 1,450.
  const shiftId = randomUUID();
  await recorder.addShiftEntries('2025-11-20', shiftId, {open: '1000'});
  // INV-A-00007, walk-in: 169.49 + 30.51.
  const shiftSale = await recorder.addSale(
    '2025-11-20',
    [{item: soap, qty: '2'}],
    {shiftId},
  );
  // CN-A-00003, in cash: 84.74 + 15.26.
  await recorder.addCreditNote('2025-11-20', shiftSale, {shiftId});
  await recorder.addCustomerEntry('2025-11-20', asha, {
    kind: 'payment',
    amount: '200',
    paymentMode: 'cash',
    shiftId,
  });
  await recorder.addShiftEntries('2025-11-20', shiftId, {
    cashIn: '500',
    cashOut: '300',
    expense: '50',
    close: '1440',
  });

  await recorder.addCustomerEntry('2025-11-25', meena, {
    kind: 'payment',
    amount: '2000',
    paymentMode: 'upi',
  });
  await recorder.addSupplierPayment('2025-11-26', kaveri, {
    amount: '3000',
    paymentMode: 'bank',
  });

  const range = {from: '2025-11-01', to: '2025-11-30'};
  return {shop, recorder, range, items, customers, suppliers};
}
