import {randomUUID} from 'node:crypto';
import {
  calculateBillTotals,
  formatBillNumber,
} from '@counterfoil/domain/billing';
import {addDaysToDate, getStartOfLocalDate} from '@counterfoil/domain/dates';
import {isValidImei} from '@counterfoil/domain/scanning';
import type {
  BatchQty,
  BillInput,
  BillLine,
  CustomerInput,
  PaymentMode,
} from '@counterfoil/domain/schemas';
import {HISTORY_DAY_COUNT, type DemoCounter, type DemoShop} from './DemoShop';
import type {DemoItem} from './seedItems';

const MINUTE_MS = 60_000;
const BILLS_BY_HOUR = {
  8: 2,
  9: 4,
  10: 5,
  11: 5,
  12: 4,
  13: 2,
  14: 1,
  15: 2,
  16: 3,
  17: 5,
  18: 8,
  19: 8,
  20: 5,
};
/** Keeps today's figures from being empty before opening time. */
const RECENT_BILL_AGES_MINUTES = [2, 9, 17, 26];

export interface DemoSale {
  bill: BillInput;
  lines: BillLine[];
  counter: DemoCounter;
}

interface SaleSources {
  counters: DemoCounter[];
  items: DemoItem[];
  customers: CustomerInput[];
}

export function getCurrentBatch({today}: DemoShop): Omit<BatchQty, 'qty'> {
  return {batchNo: 'B-104', expiryDate: addDaysToDate(today, 6)};
}

export function createImei(shop: DemoShop): string {
  const candidate = `352099${shop.random.getInteger(100_000_000, 999_999_999)}`;
  return isValidImei(candidate) ? candidate : createImei(shop);
}

function listSaleTimes({trade, store, random, firstDate}: DemoShop): string[] {
  const times = RECENT_BILL_AGES_MINUTES.map(
    age => Date.now() - age * MINUTE_MS,
  );
  for (let dayIndex = 0; dayIndex <= HISTORY_DAY_COUNT; dayIndex += 1) {
    const date = addDaysToDate(firstDate, dayIndex);
    const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
    const billCount =
      (trade.billsPerDay *
        random.getInteger(80, 115) *
        (isWeekend ? 1.35 : 1)) /
      100;
    for (let index = 0; index < billCount; index += 1) {
      const minute =
        Number(random.pickKeyByWeight(BILLS_BY_HOUR)) * 60 +
        random.getInteger(0, 59);
      times.push(
        getStartOfLocalDate(date, store.timeZone).getTime() +
          minute * MINUTE_MS,
      );
    }
  }
  return times
    .filter(time => time < Date.now())
    .map(time => new Date(time).toISOString())
    .sort();
}

function createLine(
  shop: DemoShop,
  billId: string,
  item: DemoItem,
): Omit<BillLine, 'taxAmount' | 'lineTotal'> {
  const {random, store} = shop;
  const {unit, stockTracking} = item;
  const quantities =
    store.shopType === 'wholesale'
      ? ['24', '48', '96']
      : unit === 'kg'
        ? ['0.5', '0.75', '1', '2']
        : ['1', '1', '1', '2'];
  const qty = stockTracking === 'serial' ? '1' : random.pickValue(quantities);
  return {
    id: randomUUID(),
    billId,
    itemId: item.id,
    name: item.name,
    unit,
    qty,
    unitPrice: item.price,
    priceIncludesTax: item.priceIncludesTax,
    taxPercent: item.taxPercent,
    mrp: item.mrp,
    hsn: item.hsn,
    zeroTaxKind: item.zeroTaxKind,
    warrantyMonths: item.warrantyMonths,
    stockTracking,
    discountPercent: random.getBoolean(0.03) ? '5' : null,
    batches:
      stockTracking === 'batch' ? [{...getCurrentBatch(shop), qty}] : null,
    serialNumbers: stockTracking === 'serial' ? [createImei(shop)] : null,
  };
}

/** Returns the shop's sales from its first date until now, oldest first. */
export function generateSales(
  shop: DemoShop,
  {counters, items, customers}: SaleSources,
): DemoSale[] {
  const {random, store, trade} = shop;
  const itemsByPopularity = items.flatMap(item =>
    Array(random.getInteger(1, 6)).fill(item),
  );
  return listSaleTimes(shop).map(createdAt => {
    const id = randomUUID();
    const counter: DemoCounter = random.pickValue([counters[0], ...counters]);
    counter.billCount += 1;
    const soldItems = new Set<DemoItem>(
      Array.from({length: random.getInteger(1, trade.maxLinesPerBill)}, () =>
        random.pickValue(itemsByPopularity),
      ),
    );
    const {lines, ...totals} = calculateBillTotals(
      [...soldItems].map(item => createLine(shop, id, item)),
    );
    const customerId = random.getBoolean(0.3)
      ? random.pickValue(customers).id
      : null;
    const paymentMode: PaymentMode = random.pickKeyByWeight({
      cash: 4,
      upi: 5,
      card: 1,
      credit: customerId ? 3 : 0,
    });
    const billNo = formatBillNumber({
      prefix: store.billPrefix,
      counterCode: counter.counterCode,
      sequence: counter.billCount,
    });
    return {
      bill: {
        id,
        billNo,
        counterId: counter.id,
        customerId,
        createdAt,
        status: 'completed',
        paymentMode,
        ...totals,
      },
      lines,
      counter,
    };
  });
}
