import {randomUUID} from 'node:crypto';
import {
  calculateBillTotals,
  createBillParties,
  createStockMoves,
  formatBillNumber,
} from '@counterfoil/domain/billing';
import {getLocalDate} from '@counterfoil/domain/dates';

let lastBillSequence = 0;

export function buildStore(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Test Stores',
    taxId: null,
    state: 'Tamil Nadu',
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
    smsEnabled: false,
    smsAvailable: true,
    billPrefix: 'INV',
    nextBillSeq: 1,
    registration: 'regular',
    maxBillerDiscountPercent: '10',
    shiftsEnabled: false,
    capabilities: [],
    scaleLabelLayouts: [],
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildItem(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Tea 250 g',
    code: null,
    unit: 'pcs',
    price: '118',
    priceIncludesTax: true,
    taxRateId: randomUUID(),
    reorderLevel: '0',
    active: true,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildCustomer(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Asha Raman',
    phone: null,
    optInOffers: false,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildAdjustMove(item, delta, overrides = {}) {
  return {
    id: randomUUID(),
    itemId: item.id,
    delta,
    reason: 'adjust',
    at: new Date().toISOString(),
    ...overrides,
  };
}

/** Each entry of lines is {item, ...line overrides}; qty defaults to 1 and taxPercent to 18. */
export function buildSale({lines = [{}], ...overrides} = {}) {
  const {id = randomUUID(), createdAt = new Date().toISOString()} = overrides;
  const {lines: billLines, ...totals} = calculateBillTotals(
    lines.map(({item = buildItem(), ...line}) => ({
      id: randomUUID(),
      billId: id,
      itemId: item.id,
      name: item.name,
      unit: item.unit,
      qty: '1',
      unitPrice: item.price,
      priceIncludesTax: item.priceIncludesTax,
      taxPercent: '18',
      ...line,
    })),
  );
  lastBillSequence += 1;
  const bill = {
    id,
    counterId: randomUUID(),
    billNo: formatBillNumber({
      prefix: 'T',
      counterCode: 'A',
      sequence: lastBillSequence,
    }),
    customerId: null,
    createdAt,
    status: 'completed',
    paymentMode: 'cash',
    ...totals,
    ...overrides,
  };
  return {
    bill,
    lines: billLines,
    moves: createStockMoves(
      billLines,
      {reason: 'sale', refId: id, at: createdAt},
      randomUUID,
    ),
  };
}

export function buildCancelledSale({bill, lines, moves}) {
  const cancelMoves = createStockMoves(
    lines,
    {reason: 'cancel', refId: bill.id, at: new Date().toISOString()},
    randomUUID,
  );
  return {
    bill: {...bill, status: 'cancelled'},
    lines,
    moves: [...moves, ...cancelMoves],
  };
}

export function buildSalesPush(...sales) {
  return {
    bills: sales.map(sale => sale.bill),
    billLines: sales.flatMap(sale => sale.lines),
    stockMoves: sales.flatMap(sale => sale.moves),
  };
}

/** A bill as GET /bills/:id returns it. */
export function buildBillWithLines({
  store = buildStore(),
  customer = null,
  ...overrides
} = {}) {
  const {bill, lines} = buildSale({
    customerId: customer?.id ?? null,
    ...overrides,
  });
  return {
    ...createBillParties(store, customer),
    createdBy: randomUUID(),
    businessDate: getLocalDate(bill.createdAt, store.timeZone),
    syncState: 'synced',
    smsState: 'none',
    ...bill,
    lines,
  };
}
