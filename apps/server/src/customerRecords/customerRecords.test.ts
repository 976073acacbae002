import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {
  buildCancelledSale,
  buildCustomer,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  createTestStore,
  getNoticeDetails,
  pullRow,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

let shop, customer;
beforeEach(async () => {
  shop = await createTestStore(server);
  customer = await shop.addCustomer({
    phone: '+919876543210',
    creditLimit: '1000',
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
});

it("applies a biller's edit except for the credit limit, the price list and derived figures", async () => {
  const biller = await signInAsBiller(server, shop);
  await biller.push({
    customers: [
      buildCustomer({
        id: customer.id,
        name: 'Asha R',
        creditLimit: '99999',
        priceList: 'Wholesale',
        visitCount: 9,
        balance: '-5',
      }),
    ],
  });
  const stored = await pullRow(shop, 'customers', customer);
  expect(stored).toMatchObject({
    name: 'Asha R',
    creditLimit: '1000.00',
    visitCount: 0,
    balance: '0.00',
  });
  expect(stored).not.toHaveProperty('priceList');
});

it('keeps two customers with one phone and lists them once', async () => {
  const duplicate = await shop.addCustomer({
    phone: '98765 43210',
    updatedAt: customer.updatedAt,
  });
  await shop.addCustomer({
    id: duplicate.id,
    phone: duplicate.phone,
    name: 'Renamed',
  });

  expect((await shop.owner.pull()).customers).toHaveLength(2);
  expect(await getNoticeDetails(shop)).toMatchObject([
    {
      kind: 'duplicateCustomerPhone',
      customerId: duplicate.id,
      otherCustomerId: customer.id,
    },
  ]);
});

describe('merge', () => {
  function mergeCustomer(source, target) {
    return shop.owner.post(`/customers/${source.id}/merge`, {
      intoCustomerId: target.id,
    });
  }

  async function addCreditSale({id}) {
    return shop.addSale({
      customerId: id,
      paymentMode: 'credit',
      lines: [{item: await shop.addItem()}],
    });
  }

  it('moves the figures once and resolves the notice', async () => {
    const duplicate = await shop.addCustomer({phone: customer.phone});
    await addCreditSale(customer);
    const {bill} = await addCreditSale(duplicate);
    await mergeCustomer(duplicate, customer);

    expect(await mergeCustomer(duplicate, customer)).toMatchObject({
      id: customer.id,
      visitCount: 2,
      totalSpent: '236.00',
      balance: '236.00',
      lastVisitAt: bill.createdAt,
    });
    expect(await pullRow(shop, 'customers', duplicate)).toMatchObject({
      mergedIntoId: customer.id,
      visitCount: 0,
      balance: '0.00',
    });
    expect(await getNoticeDetails(shop)).toEqual([]);
  });

  it('applies late sales and cancellations to the survivor of a chain of merges', async () => {
    const [first, second] = [
      await shop.addCustomer(),
      await shop.addCustomer(),
    ];
    await mergeCustomer(first, second);
    await mergeCustomer(second, customer);
    const {bill} = await addCreditSale(first);
    await shop.owner.push(
      buildSalesPush(buildCancelledSale(await addCreditSale(second))),
    );

    expect(await pullRow(shop, 'customers', customer)).toMatchObject({
      visitCount: 1,
      balance: '118.00',
      lastVisitAt: bill.createdAt,
    });
  });

  const getLaterTime = () => new Date(Date.now() + 1000).toISOString();

  it("fills the survivor's blank fields from the duplicate", async () => {
    const details = {
      phone: '+919876500000',
      address: '4 Mint Street',
      taxId: '27AAPFU0939F1ZV',
      stateCode: '27',
      creditLimit: '0.00',
      priceList: 'Dealer',
      optInOffers: true,
    };
    const survivor = await shop.addCustomer({name: 'Ravi', phone: null});

    expect(
      await mergeCustomer(await shop.addCustomer(details), survivor),
    ).toMatchObject({name: 'Ravi', ...details});
    expect(await getNoticeDetails(shop)).toEqual([]);
  });

  it.each([
    ['500', '500.00'],
    ['2000', '1000.00'],
    [null, '1000.00'],
  ])(
    'keeps the lower of the credit limits 1000 and %s',
    async (creditLimit, expectedLimit) => {
      const duplicate = await shop.addCustomer({creditLimit});
      expect(await mergeCustomer(duplicate, customer)).toMatchObject({
        creditLimit: expectedLimit,
      });
    },
  );

  it('takes the state from the customer whose GSTIN it keeps', async () => {
    const survivor = await shop.addCustomer({stateCode: '33'});
    const registration = {taxId: '27AAPFU0939F1ZV', stateCode: '27'};
    expect(
      await mergeCustomer(await shop.addCustomer(registration), survivor),
    ).toMatchObject(registration);
  });

  it("records the duplicate's discarded values in the audit log", async () => {
    const survivor = await shop.addCustomer({priceList: 'Retail'});
    await mergeCustomer(
      await shop.addCustomer({priceList: 'Dealer'}),
      survivor,
    );

    const {rows} = await shop.owner.get('/audit');
    expect(rows[0].changes).toContainEqual({
      field: 'priceList',
      oldValue: 'Dealer',
      newValue: 'Retail',
    });
  });

  it('keeps consent that was given for the shared phone', async () => {
    const {phone} = customer;
    const duplicate = await shop.addCustomer({phone, optInOffers: true});
    await shop.addCustomer({...customer, updatedAt: getLaterTime()});
    expect(await mergeCustomer(duplicate, customer)).toMatchObject({
      optInOffers: true,
    });
  });

  it('keeps a later withdrawal of consent for the shared phone', async () => {
    const consent = {phone: '+919876500000', optInOffers: true};
    const survivor = await shop.addCustomer(consent);
    const duplicate = await shop.addCustomer(consent);
    await shop.addCustomer({
      ...duplicate,
      optInOffers: false,
      updatedAt: getLaterTime(),
    });
    expect(await mergeCustomer(duplicate, survivor)).toMatchObject({
      optInOffers: false,
    });
  });

  it('does not carry consent to another phone', async () => {
    const duplicate = await shop.addCustomer({
      phone: '+919876500000',
      optInOffers: true,
    });
    expect(await mergeCustomer(duplicate, customer)).toMatchObject({
      optInOffers: false,
    });
  });

  it('applies a late edit of the duplicate to the survivor', async () => {
    const duplicate = await shop.addCustomer({name: 'Duplicate'});
    await mergeCustomer(duplicate, customer);
    const changes = {creditLimit: '300.00', address: '4 Mint Street'};
    await shop.addCustomer({
      ...duplicate,
      ...changes,
      updatedAt: getLaterTime(),
    });

    expect(await pullRow(shop, 'customers', customer)).toMatchObject({
      name: customer.name,
      ...changes,
    });
  });

  it('refuses to merge a customer into itself', async () => {
    await expect(mergeCustomer(customer, customer)).rejects.toMatchObject({
      status: 400,
    });
  });
});
