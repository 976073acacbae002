import {randomUUID} from 'node:crypto';
import {createDocumentRecorder} from './months';
import {createEmail, createUserClient} from './server/accounts';

const DATE = '2025-11-10';

/** Makes one change of each kind that the audit log records. */
export async function seedAuditedChanges(server, shop) {
  const {owner, store, counter} = shop;
  const recorder = createDocumentRecorder(shop);
  const phone = createUserClient(server, owner, {
    'x-installation-id': 'phone-1',
  });
  await phone.post(`/counters/${counter.id}/claim`, {
    installationId: 'phone-1',
  });

  const item = await recorder.addItem({
    code: 'TEA-1',
    stockQty: '10',
    updatedAt: `${DATE}T01:00:00Z`,
  });
  await recorder.addItem({name: 'Green tea 100 g', code: item.code});
  await phone.push({
    items: [{...item, price: '125', updatedAt: `${DATE}T03:00:00Z`}],
  });
  await phone.push({
    items: [{...item, price: '99', updatedAt: `${DATE}T02:00:00Z`}],
  });
  await recorder.adjustStock(DATE, item, '-2', 'damage');
  await recorder.cancelSale(
    await recorder.addSale(DATE, [{item}]),
    'Wrong customer',
  );

  const taxRate = await owner.post('/tax-rates', {
    id: randomUUID(),
    label: 'GST 12%',
    percent: '12',
  });
  await owner.patch(`/tax-rates/${taxRate.id}`, {
    label: 'GST 5%',
    percent: '5',
  });
  await owner.push({
    items: [
      {
        ...item,
        price: '125',
        taxRateId: taxRate.id,
        updatedAt: `${DATE}T04:00:00Z`,
      },
    ],
  });

  const duplicate = await shop.addCustomer({name: 'Asha'});
  const customer = await shop.addCustomer({updatedAt: `${DATE}T01:00:00Z`});
  await owner.push({
    customers: [
      {...customer, creditLimit: '5000', updatedAt: `${DATE}T02:00:00Z`},
    ],
  });
  await recorder.addCustomerEntry(DATE, customer, {
    kind: 'opening',
    amount: '750',
  });
  await owner.post(`/customers/${duplicate.id}/merge`, {
    intoCustomerId: customer.id,
  });

  const supplier = await recorder.addSupplier({name: 'Nilgiri Agencies'});
  await owner.put(`/suppliers/${supplier.id}`, {
    name: supplier.name,
    openingBalance: '1200',
  });
  await recorder.addPurchase(DATE, supplier, [{item}], {paymentMode: 'bank'});

  const email = createEmail('ravi');
  await owner.post('/members', {email, role: 'biller'});
  const member = await owner.post('/members', {email, role: 'accountant'});
  await owner.delete(`/members/${member.id}`);
  await owner.patch(`/stores/${store.id}`, {
    billPrefix: 'LS',
    shiftsEnabled: true,
    capabilities: ['batches'],
  });
}
