import {REPORT_NAMES} from '@counterfoil/domain/reports';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../test/support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  createTestStore,
  signInAsMember,
  startTestServer,
} from '../../../../test/support/server';

const TODAY = '2025-03-31';
const createdAt = '2025-03-10T05:00:00.000Z';

let server;
let shop;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime(`${TODAY}T10:00:00Z`);
  shop = await createTestStore(server);
});
afterAll(() => server.close());

async function getRows(name, parameters = {}) {
  return (
    await shop.owner.get(`/reports/${name}`, {
      from: '2025-03-01',
      to: TODAY,
      ...parameters,
    })
  ).rows;
}

describe('sales reports', () => {
  it('counts a return on its own day, apart from the sale', async () => {
    const item = await shop.addItem({price: '99.99'});
    const sale = await shop.addSale({
      createdAt,
      lines: [{item, qty: '3', taxPercent: '5', discountPercent: '10'}],
    });
    await shop.owner.push(
      buildCreditNotePush(sale, {createdAt: '2025-03-12T05:00:00.000Z'}),
    );

    expect(await getRows('sales-by-day')).toMatchObject([
      {
        date: '2025-03-10',
        billCount: 1,
        discountTotal: '30.00',
        taxTotal: '12.86',
        roundOff: '0.03',
        grandTotal: '270.00',
        netTotal: '270.00',
      },
      {
        date: '2025-03-12',
        billCount: 0,
        grandTotal: '0.00',
        returnCount: 1,
        returnTotal: '90.00',
        netTotal: '-90.00',
      },
    ]);
  });

  it('groups one tax rate written in two forms', async () => {
    const item = await shop.addItem();
    await shop.addSale({
      createdAt,
      lines: [
        {item, taxPercent: '18.00'},
        {item, taxPercent: '18'},
      ],
    });
    expect(await getRows('tax-summary')).toMatchObject([
      {taxPercent: '18', taxableAmount: '200.00', taxAmount: '36.00'},
    ]);
  });

  it.each([
    'sales-by-day',
    'sales-by-counter',
    'payment-modes',
    'tax-summary',
    'top-items',
  ])('removes a cancelled bill from %s', async name => {
    const sale = await shop.addSale({
      createdAt,
      lines: [{item: await shop.addItem()}],
    });
    expect(await getRows(name)).toHaveLength(1);
    await shop.owner.push(buildSalesPush(buildCancelledSale(sale)));
    expect(await getRows(name)).toEqual([]);
  });
});

describe('GST in the tax summary', () => {
  async function addSale(overrides = {}, qty = '1') {
    const item = await shop.addItem({price: '100'});
    return shop.addSale({createdAt, lines: [{item, qty}], ...overrides});
  }

  it('splits local tax into exact halves, and nets an inter-state return from IGST', async () => {
    const customer = await shop.addCustomer({stateCode: '29'});
    await addSale();
    const sale = await addSale({customerId: customer.id}, '3');
    await shop.owner.push(buildCreditNotePush(sale, {createdAt}));

    expect(await getRows('tax-summary')).toMatchObject([
      {
        netTaxAmount: '45.76',
        cgstAmount: '7.625',
        sgstAmount: '7.625',
        utgstAmount: '0',
        igstAmount: '30.51',
      },
    ]);
  });

  it("keeps each bill's split after the store moves to a union territory", async () => {
    await addSale();
    await shop.owner.patch(`/stores/${shop.store.id}`, {state: 'Chandigarh'});
    await addSale();

    expect(await getRows('tax-summary')).toMatchObject([
      {
        cgstAmount: '15.25',
        sgstAmount: '7.625',
        utgstAmount: '7.625',
        igstAmount: '0',
      },
    ]);
  });

  it('reports no GST outside India', async () => {
    shop = await createTestStore(server, {state: 'Dubai', currency: 'AED'});
    await addSale();

    expect(await getRows('tax-summary')).toMatchObject([
      {
        netTaxAmount: '15.25',
        cgstAmount: '0',
        sgstAmount: '0',
        igstAmount: '0',
      },
    ]);
  });
});

describe('item reports', () => {
  it('ranks by stock units net of returns, up to limit', async () => {
    const [pen, book, eraser] = await Promise.all(
      ['Pen', 'Book', 'Eraser'].map(name => shop.addItem({name})),
    );
    const sale = await shop.addSale({
      createdAt,
      lines: [
        {item: book, qty: '30'},
        {item: pen, qty: '2', unit: 'box', packSize: '12'},
        {item: eraser},
      ],
    });
    await shop.owner.push(buildCreditNotePush(sale, {qty: '10', createdAt}));

    expect(await getRows('top-items', {limit: 2})).toMatchObject([
      {itemId: pen.id, unit: 'pcs', qty: '24', netQty: '24'},
      {
        itemId: book.id,
        qty: '30',
        returnedQty: '10',
        netQty: '20',
        netTotal: '2360.00',
      },
    ]);
  });

  it('lists unsold active items as the slowest, with the largest stock first', async () => {
    const item = await shop.addItem({name: 'Repair', stockTracking: 'none'});
    await shop.addItem({name: 'Few', stockQty: '2'});
    await shop.addItem({name: 'Many', stockQty: '50'});
    await shop.addItem({name: 'Inactive', active: false});
    await shop.addSale({createdAt, lines: [{item, stockTracking: 'none'}]});

    expect(await getRows('slow-items')).toMatchObject([
      {name: 'Many', qty: '0'},
      {name: 'Few', qty: '0'},
      {name: 'Repair', qty: '1', stockQty: null},
    ]);
  });

  it('flags negative and low stock, and omits items without stock', async () => {
    await shop.addItem({
      name: 'Available',
      stockQty: '6',
      reorderLevel: '5',
      cost: '10.5',
    });
    await shop.addItem({name: 'Low', stockQty: '4', reorderLevel: '5'});
    await shop.addItem({name: 'Service', stockTracking: 'none'});
    await shop.addItem({name: 'Discontinued', active: false});
    await shop.addSale({
      createdAt,
      lines: [
        {item: await shop.addItem({name: 'Oversold', stockQty: '1'}), qty: '3'},
      ],
    });

    expect(await getRows('stock')).toMatchObject([
      {
        name: 'Oversold',
        stockQty: '-2',
        isNegative: true,
        isBelowReorderLevel: true,
      },
      {
        name: 'Low',
        stockQty: '4',
        isNegative: false,
        isBelowReorderLevel: true,
      },
      {
        name: 'Available',
        stockValue: '63.00',
        isNegative: false,
        isBelowReorderLevel: false,
      },
    ]);
  });

  it('accepts the widest date range', async () => {
    await shop.addSale({createdAt, lines: [{item: await shop.addItem()}]});
    expect(
      await getRows('top-items', {from: '1900-01-01', to: '9998-12-31'}),
    ).toMatchObject([{qty: '1'}]);
  });
});

describe('regular customers', () => {
  async function addVisits(dates) {
    const customer = await shop.addCustomer();
    const lines = [{item: await shop.addItem()}];
    const sales = await Promise.all(
      dates.map(date =>
        shop.addSale({
          customerId: customer.id,
          createdAt: `${date}T05:00:00.000Z`,
          lines,
        }),
      ),
    );
    return {customer, sales};
  }

  it('needs 3 visits in the 30 days that end today', async () => {
    const {customer} = await addVisits(['2025-03-02', '2025-03-20', TODAY]);
    await addVisits(['2025-03-01', '2025-03-20', TODAY]);
    expect(
      await getRows('regular-customers', {from: TODAY, to: '2025-12-31'}),
    ).toMatchObject([
      {
        customerId: customer.id,
        visitCount: 3,
        totalSpent: '354.00',
        lastVisitDate: TODAY,
      },
    ]);
  });

  it('does not count a cancelled bill as a visit', async () => {
    const {sales} = await addVisits([TODAY, TODAY, TODAY]);
    await shop.owner.push(buildSalesPush(buildCancelledSale(sales[0])));
    expect(await getRows('regular-customers')).toEqual([]);
  });

  it('adds up merged customers, less their returns', async () => {
    const survivor = await addVisits([TODAY]);
    const duplicate = await addVisits([TODAY, TODAY]);
    await shop.owner.push(buildCreditNotePush(duplicate.sales[0]));
    await shop.owner.post(`/customers/${duplicate.customer.id}/merge`, {
      intoCustomerId: survivor.customer.id,
    });
    expect(await getRows('regular-customers')).toMatchObject([
      {customerId: survivor.customer.id, visitCount: 3, totalSpent: '236.00'},
    ]);
  });
});

describe('access and parameters', () => {
  it.each([
    ['accountant', 200],
    ['biller', 403],
  ])('answers the role %s with %i', async (role, expectedStatus) => {
    const member = await signInAsMember(server, shop, role);
    for (const path of [
      '/dashboard',
      ...REPORT_NAMES.map(name => `/reports/${name}`),
    ]) {
      expect((await member.request('GET', path)).status, path).toBe(
        expectedStatus,
      );
    }
  });

  it.each([
    ['sales-by-day?from=2025-03-02&to=2025-03-01', 400],
    ['top-items?limit=0', 400],
    ['unknown', 404],
  ])('answers /reports/%s with %i', async (path, expectedStatus) => {
    expect((await shop.owner.request('GET', `/reports/${path}`)).status).toBe(
      expectedStatus,
    );
  });
});
