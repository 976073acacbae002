import {randomUUID} from 'node:crypto';
import {
  calculateLineDiscount,
  getBillPayments,
  getLineNet,
  getStockUnitQty,
} from '@counterfoil/domain/billing';
import {getLocalDate} from '@counterfoil/domain/dates';
import {
  addDecimals,
  isZero,
  multiplyDecimals,
  negateDecimal,
  subtractDecimals,
} from '@counterfoil/domain/money';
import fc from 'fast-check';
import {sql} from 'kysely';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../../test/support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildSale,
  buildSalesPush,
} from '../../../../../test/support/builders';
import {
  createTestStore,
  startTestServer,
} from '../../../../../test/support/server';
import {refreshAllSummaries} from './refreshSummaries';

const ROUND_COUNT = 4;
const RANGES = [
  {from: '2023-01-01', to: '2025-12-31'},
  {from: '2024-01-09', to: '2025-01-08'},
  {from: '2024-02-10', to: '2024-07-20'},
];
const KEY_FIELDS = {
  'sales-by-day': 'date',
  'sales-by-counter': 'counterId',
  'payment-modes': 'mode',
  'tax-summary': 'taxPercent',
  'slow-items': 'itemId',
};
const DESCRIPTIVE_FIELDS = ['name', 'code', 'unit', 'stockQty'];

const anyTime = fc
  .date({
    min: new Date('2023-12-01'),
    max: new Date('2025-02-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
const anyScenario = fc.record({
  createdAt: anyTime,
  returnedAt: anyTime,
  counterIndex: fc.nat(1),
  payment: fc.constantFrom('cash', 'card', 'upi', 'split'),
  outcome: fc.constantFrom(
    'kept',
    'kept',
    'returned',
    'cancelledOffline',
    'cancelledBeforeRefresh',
    'cancelledAfterRefresh',
  ),
  lines: fc.array(
    fc.record({
      itemIndex: fc.nat(4),
      qty: fc.constantFrom('1', '3', '1.145'),
      unitPrice: fc.constantFrom('69', '99.99', '24900', '12.3456'),
      taxPercent: fc.constantFrom('0', '5', '18'),
      priceIncludesTax: fc.boolean(),
      packSize: fc.constantFrom(null, null, '12', '0.333'),
      discountPercent: fc.constantFrom(null, '12.5'),
      billDiscountAmount: fc.constantFrom(null, '0.37'),
    }),
    {minLength: 1, maxLength: 4},
  ),
});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Sums by "report key field". A zero sum is absent. */
function addFigures(sums, report, key, figures) {
  for (const [field, value] of Object.entries(figures)) {
    const path = `${report} ${key} ${field}`;
    sums[path] = addDecimals(sums[path] ?? '0', String(value));
    if (isZero(sums[path])) {
      delete sums[path];
    }
  }
}

function splitNetTax(netTaxAmount) {
  const half = multiplyDecimals(netTaxAmount, '0.5');
  return {netTaxAmount, cgstAmount: half, sgstAmount: half};
}

function recountSale(sums, date, {bill, lines}) {
  const {subtotal, taxTotal, roundOff, grandTotal} = bill;
  const discountTotal = lines
    .map(calculateLineDiscount)
    .reduce((sum, discount) => addDecimals(sum, discount));
  const figures = {
    billCount: 1,
    discountTotal,
    subtotal,
    taxTotal,
    roundOff,
    grandTotal,
    netTotal: grandTotal,
  };
  addFigures(sums, 'sales-by-day', date, figures);
  addFigures(sums, 'sales-by-counter', bill.counterId, figures);
  addFigures(sums, 'bills', 'totals', {billCount: 1, amount: grandTotal});
  getBillPayments(bill).forEach(({mode, amount}) =>
    addFigures(sums, 'payment-modes', mode, {
      billCount: 1,
      amount,
      netTotal: amount,
    }),
  );
  for (const line of lines) {
    const [taxableAmount, qty] = [getLineNet(line), getStockUnitQty(line)];
    addFigures(sums, 'tax-summary', line.taxPercent, {
      taxableAmount,
      taxAmount: line.taxAmount,
      netTaxableAmount: taxableAmount,
      ...splitNetTax(line.taxAmount),
    });
    addFigures(sums, 'slow-items', line.itemId, {
      qty,
      netQty: qty,
      netTotal: line.lineTotal,
    });
  }
}

function recountCreditNote(
  sums,
  date,
  {counterId, grandTotal, refunds, lines},
) {
  const figures = {
    returnCount: 1,
    returnTotal: grandTotal,
    netTotal: negateDecimal(grandTotal),
  };
  addFigures(sums, 'sales-by-day', date, figures);
  addFigures(sums, 'sales-by-counter', counterId, figures);
  refunds.forEach(({mode, amount}) =>
    addFigures(sums, 'payment-modes', mode, {
      returnTotal: amount,
      netTotal: negateDecimal(amount),
    }),
  );
  for (const line of lines) {
    const [net, qty] = [getLineNet(line), getStockUnitQty(line)];
    addFigures(sums, 'tax-summary', line.taxPercent, {
      returnedTaxableAmount: net,
      returnedTaxAmount: line.taxAmount,
      netTaxableAmount: negateDecimal(net),
      ...splitNetTax(negateDecimal(line.taxAmount)),
    });
    addFigures(sums, 'slow-items', line.itemId, {
      returnedQty: qty,
      netQty: negateDecimal(qty),
      netTotal: negateDecimal(line.lineTotal),
    });
  }
}

async function readReports({owner}, range) {
  const sums = {};
  // The requests run together, so that their refreshes compete for the watermark.
  await Promise.all(
    Object.entries(KEY_FIELDS).map(async ([report, keyField]) => {
      for (const {[keyField]: key, ...row} of (
        await owner.get(`/reports/${report}`, range)
      ).rows) {
        DESCRIPTIVE_FIELDS.forEach(field => delete row[field]);
        addFigures(sums, report, key, row);
      }
    }),
  );
  addFigures(
    sums,
    'bills',
    'totals',
    (await owner.get('/bills', {...range, includeTotals: true})).totals,
  );
  return sums;
}

async function expectReportsToEqualRecount(shop, sales, creditNotes = []) {
  for (const range of RANGES) {
    const expectedSums = {};
    const recountInRange = (recount, createdAt, record) => {
      const date = getLocalDate(createdAt, shop.store.timeZone);
      if (date >= range.from && date <= range.to) {
        recount(expectedSums, date, record);
      }
    };
    sales.forEach(sale =>
      recountInRange(recountSale, sale.bill.createdAt, sale),
    );
    for (const note of creditNotes) {
      const {bill} = sales.find(sale => sale.bill.id === note.billId);
      // A note that a wrong clock dated before its bill counts on the bill's day.
      const createdAt = [note.createdAt, bill.createdAt].sort().at(-1);
      recountInRange(recountCreditNote, createdAt, note);
    }
    expect(await readReports(shop, range)).toEqual(expectedSums);
  }
}

function buildScenarioSale(
  {createdAt, counterIndex, payment, lines},
  counters,
  items,
) {
  const sale = buildSale({
    createdAt,
    counterId: counters[counterIndex].id,
    paymentMode: payment === 'split' ? 'cash' : payment,
    lines: lines.map(({itemIndex, ...line}) => ({
      item: items[itemIndex],
      ...line,
    })),
  });
  const payments = [
    {mode: 'cash', amount: subtractDecimals(sale.bill.grandTotal, '2.5')},
    {mode: 'upi', amount: '2.5'},
  ];
  return payment === 'split' ? {...sale, bill: {...sale.bill, payments}} : sale;
}

it('equals a recount after late syncs, cancellations, returns and replays', async () => {
  const shop = await createTestStore(server);
  const counters = [
    shop.counter,
    await shop.owner.post('/counters', {id: randomUUID(), name: 'Van'}),
  ];
  const items = await Promise.all(
    Array.from({length: 5}, () => shop.addItem()),
  );
  const pushSales = sales => shop.owner.push(buildSalesPush(...sales));
  const completedSales = [];
  const creditNotes = [];

  for (let seed = 0; seed < ROUND_COUNT; seed += 1) {
    const sales = fc
      .sample(anyScenario, {seed, numRuns: 40, unbiased: true})
      .map(scenario => ({
        scenario,
        ...buildScenarioSale(scenario, counters, items),
      }));
    const selectSales = (...outcomes) =>
      sales.filter(({scenario}) => outcomes.includes(scenario.outcome));

    await pushSales(
      sales.map(sale =>
        sale.scenario.outcome === 'cancelledOffline'
          ? buildCancelledSale(sale)
          : sale,
      ),
    );
    await pushSales(
      selectSales('cancelledBeforeRefresh').map(buildCancelledSale),
    );
    completedSales.push(...selectSales('kept', 'returned'));
    await expectReportsToEqualRecount(
      shop,
      [...completedSales, ...selectSales('cancelledAfterRefresh')],
      creditNotes,
    );

    await pushSales([
      ...selectSales('kept'),
      ...selectSales('cancelledAfterRefresh').map(buildCancelledSale),
    ]);
    for (const sale of selectSales('returned')) {
      const push = buildCreditNotePush(sale, {
        createdAt: sale.scenario.returnedAt,
        counterId: shop.counter.id,
      });
      await shop.owner.push(push);
      creditNotes.push(...push.creditNotes);
    }
    await expectReportsToEqualRecount(shop, completedSales, creditNotes);
  }
});

async function createShopWithSale() {
  const shop = await createTestStore(server);
  const options = {
    createdAt: '2024-06-01T05:00:00.000Z',
    lines: [{item: await shop.addItem()}],
  };
  return {
    shop,
    sale: await shop.addSale(options),
    addSale: () => shop.addSale(options),
  };
}

it('counts each bill once when pushes and refreshes run concurrently', async () => {
  const {shop, sale, addSale} = await createShopWithSale();
  const sales = await Promise.all(
    Array.from(
      {length: 20},
      async () =>
        (
          await Promise.all([
            addSale(),
            shop.owner.get('/reports/sales-by-day'),
          ])
        )[0],
    ),
  );
  await expectReportsToEqualRecount(shop, [sale, ...sales]);
});

it('ignores a later change to a bill that keeps its status', async () => {
  const {shop, sale, addSale} = await createShopWithSale();
  await shop.owner.push(buildSalesPush(buildCancelledSale(await addSale())));
  await expectReportsToEqualRecount(shop, [sale]);

  await sql`
    WITH clock AS (UPDATE store_clock SET changed_at = clock_timestamp() WHERE store_id = ${shop.store.id} RETURNING changed_at)
    UPDATE bill SET sms_state = 'sent', changed_at = clock.changed_at FROM clock WHERE store_id = ${shop.store.id}`.execute(
    server.db,
  );
  await expectReportsToEqualRecount(shop, [sale]);
});

it('rebuilds truncated summaries in the background task', async () => {
  const {shop, sale} = await createShopWithSale();
  await expectReportsToEqualRecount(shop, [sale]);
  await sql`TRUNCATE summary_watermark, sales_summary, payment_summary, shift_cash_summary, tax_summary, item_summary`.execute(
    server.db,
  );

  await refreshAllSummaries({db: server.db, log: console});

  const {rows} =
    await sql`SELECT grand_total FROM sales_summary WHERE store_id = ${shop.store.id}`.execute(
      server.db,
    );
  expect(rows).toEqual([{grandTotal: '118.00'}]);
  await expectReportsToEqualRecount(shop, [sale]);
});
