import {addDaysToDate} from '@counterfoil/domain/dates';
import {
  divideMoney,
  subtractDecimals,
  toMoney,
} from '@counterfoil/domain/money';
import {Random} from '../../simulation/Random';
import {createTestStore} from '../server/accounts';
import {createDocumentRecorder, createGstin} from './createDocumentRecorder';

const RANGE = {from: '2025-11-01', to: '2025-11-30'};
/** Documents also fall on the days before and after RANGE. */
const FULL_RANGE = {from: '2025-10-27', to: '2025-12-15'};
const LAST_DAY_OFFSET = 38;
const SETTLEMENT_MODES = ['cash', 'card', 'upi'];
const SUPPLIER_MODES = [...SETTLEMENT_MODES, 'bank'];

const ITEMS = [
  {name: 'Tea', hsn: '0902', taxPercent: '5'},
  {name: 'Soap', hsn: '3401'},
  {name: 'Shampoo', hsn: '3305', stockTracking: 'batch'},
  {name: 'Cola', hsn: '2202', taxPercent: '40', unit: 'bottle'},
  {
    name: 'Rice',
    hsn: '1006',
    taxPercent: '5',
    unit: 'kg',
    packs: [{unit: 'bag', size: '25', price: '1199.50'}],
  },
  {
    name: 'Biscuits',
    hsn: '1905',
    packs: [{unit: 'box', size: '12', price: '333'}],
  },
  {name: 'Salt', hsn: '2501', taxPercent: '0', zeroTaxKind: 'nilRated'},
  {name: 'Milk', hsn: '0401', taxPercent: '0', zeroTaxKind: 'exempt'},
  {name: 'Petrol', hsn: '2710', taxPercent: '0', zeroTaxKind: 'nonGst'},
  {name: 'Delivery', hsn: '996813', stockTracking: 'none'},
];

const CUSTOMERS = [
  {name: 'Joseph Kurian', stateCode: '32', address: 'MG Road, Kochi'},
  {name: 'Asha Raman'},
  {name: 'Ravi Patil', stateCode: '27', address: 'FC Road, Pune'},
  {name: 'Meena Caterers', taxId: createGstin('33', 'AABCM5678B')},
  {name: 'Mysuru Mart', taxId: createGstin('29', 'AABCM9012C')},
];

const SUPPLIERS = [
  {name: 'Kaveri Traders', taxId: createGstin('33', 'AABCK1111D')},
  {name: 'Deccan Agencies', taxId: createGstin('29', 'AABCD2222E')},
];

function pickDate({random}) {
  return addDaysToDate(FULL_RANGE.from, random.getInteger(0, LAST_DAY_OFFSET));
}

function pickLaterDate({random}, date) {
  return addDaysToDate(date, random.getInteger(0, 10));
}

function pickShiftId({random, shiftIds}) {
  return random.pickValue([null, ...shiftIds]);
}

function pickLines({random, items}) {
  return Array.from({length: random.getInteger(1, 4)}, () => {
    const item = random.pickValue(items);
    const pack = random.getBoolean() ? item.packs?.[0] : undefined;
    const decimalPlaces = item.unit === 'kg' && !pack ? 3 : 0;
    return {item, pack, qty: random.getDecimal(6, decimalPlaces)};
  });
}

function splitIntoTwoPayments(grandTotal, mainMode) {
  const cashAmount = toMoney(divideMoney(grandTotal, '3'));
  return [
    {mode: mainMode, amount: subtractDecimals(grandTotal, cashAmount)},
    {mode: 'cash', amount: cashAmount},
  ];
}

async function addRandomSale(month) {
  const {random, recorder, customers} = month;
  const customer = random.getBoolean(0.6) ? random.pickValue(customers) : null;
  const paymentMode =
    customer && random.getBoolean(0.4)
      ? 'credit'
      : random.pickValue(SETTLEMENT_MODES);
  const lines = pickLines(month).map(line => ({
    ...line,
    discountPercent: random.getBoolean(0.2) ? random.getDecimal(15, 1) : null,
    batches:
      line.item.stockTracking === 'batch'
        ? [{batchNo: `B${random.getInteger(1, 2)}`, qty: line.qty}]
        : null,
  }));
  const sale = await recorder.addSale(pickDate(month), lines, {
    customer,
    paymentMode,
    shiftId: pickShiftId(month),
    billDiscount: random.getBoolean(0.2)
      ? {kind: 'percent', value: random.getDecimal(10, 1)}
      : undefined,
    splitPayment:
      paymentMode !== 'cash' && random.getBoolean(0.3)
        ? grandTotal => splitIntoTwoPayments(grandTotal, paymentMode)
        : undefined,
  });

  if (random.getBoolean(0.12)) {
    await recorder.cancelSale(sale);
  } else if (random.getBoolean(0.25)) {
    const lineIndex = random.getInteger(0, lines.length - 1);
    const {qty} = lines[lineIndex];
    await recorder.addCreditNote(pickLaterDate(month, sale.date), sale, {
      lineIndex,
      qty: Number(qty) > 1 && random.getBoolean() ? '1' : qty,
      shiftId: pickShiftId(month),
    });
  }
}

async function addLargeInterStateSale({recorder, items, customers}) {
  const sale = await recorder.addSale(
    '2025-11-14',
    [{item: items[1], qty: '3', unitPrice: '45999.99'}, {item: items[7]}],
    {customer: customers[0], paymentMode: 'card'},
  );
  await recorder.addCreditNote('2025-11-18', sale);
}

async function addRandomPurchase(month) {
  const {random, recorder, suppliers} = month;
  const pickPaymentMode = () =>
    random.getBoolean() ? 'credit' : random.pickValue(SUPPLIER_MODES);
  const lines = pickLines(month).map(({item, pack}) => ({
    item,
    pack,
    qty: String(random.getInteger(2, 20)),
    cost: random.getDecimal(pack ? 900 : 150, 2),
    batchNo: item.stockTracking === 'batch' ? 'B1' : null,
  }));
  const purchase = await recorder.addPurchase(
    pickDate(month),
    random.pickValue(suppliers),
    lines,
    {
      paymentMode: pickPaymentMode(),
      costIncludesTax: random.getBoolean(),
      isTotalRounded: random.getBoolean(),
    },
  );
  if (random.getBoolean(0.4)) {
    await recorder.addPurchaseReturn(
      pickLaterDate(month, purchase.date),
      purchase,
      [{item: lines[0].item, qty: random.getDecimal(2, 0)}],
      {paymentMode: pickPaymentMode()},
    );
  }
}

async function addRandomEntries(month) {
  const {random, recorder, items, customers, suppliers} = month;
  await recorder.addCustomerEntry(
    pickDate(month),
    random.pickValue(customers),
    {
      kind: recorder.customerEntries.length % 3 === 0 ? 'refund' : 'payment',
      amount: random.getDecimal(900, 2),
      paymentMode: random.pickValue(SETTLEMENT_MODES),
      shiftId: pickShiftId(month),
    },
  );
  await recorder.addSupplierPayment(
    pickDate(month),
    random.pickValue(suppliers),
    {
      amount: random.getDecimal(2000, 2),
      paymentMode: random.pickValue(SUPPLIER_MODES),
    },
  );
  await recorder.adjustStock(
    pickDate(month),
    random.pickValue(items.filter(item => item.stockTracking !== 'none')),
    random.pickValue(['-2', '-1', '3']),
    'count',
  );
}

async function addOpeningRecords(month) {
  const {shop, random, recorder} = month;
  const pickSignedAmount = () =>
    subtractDecimals(random.getDecimal(2000, 2), '500');
  for (const fields of ITEMS) {
    const item = await recorder.addItem({
      ...fields,
      price: random.getDecimal(400, 2),
      cost: random.getBoolean(0.8) ? random.getDecimal(150, 2) : null,
      priceIncludesTax: random.getBoolean(),
    });
    month.items.push(item);
    if (item.stockTracking !== 'none' && random.getBoolean(0.7)) {
      const qty = random.getDecimal(30, 0);
      await recorder.adjustStock(FULL_RANGE.from, item, qty, 'opening');
    }
  }
  for (const fields of CUSTOMERS) {
    const customer = await shop.addCustomer(fields);
    month.customers.push(customer);
    await recorder.addCustomerEntry(FULL_RANGE.from, customer, {
      kind: 'opening',
      amount: pickSignedAmount(),
    });
  }
  for (const fields of SUPPLIERS) {
    const openingBalance = pickSignedAmount();
    month.suppliers.push(
      await recorder.addSupplier({...fields, openingBalance}),
    );
  }
}

/** Seeds a store with random documents around November 2025. They arrive in random date order, as late syncs do. */
export async function seedGeneratedMonth(
  server,
  {seed, profile = {}, saleCount = 60, onRoundEnd = async _month => {}},
) {
  const shop = await createTestStore(server, {
    taxId: createGstin('33'),
    ...profile,
  });
  const random = new Random(seed);
  const recorder = createDocumentRecorder(shop);
  const month = {
    shop,
    recorder,
    random,
    range: RANGE,
    fullRange: FULL_RANGE,
    items: [],
    customers: [],
    suppliers: [],
    shiftIds: [random.createId(), random.createId()],
  };
  await addOpeningRecords(month);
  await addLargeInterStateSale(month);

  for (let saleIndex = 1; saleIndex <= saleCount; saleIndex += 1) {
    await addRandomSale(month);
    if (saleIndex % 6 === 0) {
      await addRandomPurchase(month);
      await addRandomEntries(month);
      await onRoundEnd(month);
    }
  }
  for (const shiftId of month.shiftIds) {
    await recorder.addShiftEntries(pickDate(month), shiftId, {
      open: random.getDecimal(2000, 0),
      cashIn: random.getDecimal(500, 0),
      cashOut: random.getDecimal(500, 0),
      expense: random.getDecimal(200, 2),
      close: random.getDecimal(20000, 0),
    });
  }
  return month;
}
