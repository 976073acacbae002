import {randomUUID} from 'node:crypto';
import {buildCreditNotePush} from '../buildCreditNotePush';
import {buildCancelledSale, buildSalesPush} from '../builders';
import {createEmail, type TestStore} from './accounts';

export async function addItemsWithOneCode(shop: TestStore) {
  const code = '8901030865278';
  await shop.addItem({name: 'Aachi Sambar Powder 200 g', code});
  return shop.addItem({name: 'Sakthi Rasam Powder 100 g', code});
}

/** Each customer owes 118 for one bill. */
export async function addCustomersWithOnePhone(shop: TestStore) {
  const item = await shop.addItem();
  for (const name of ['Meena', 'Meenakshi Sundaram']) {
    const {id} = await shop.addCustomer({name, phone: '+919876543210'});
    await shop.addSale({
      lines: [{item}],
      customerId: id,
      paymentMode: 'credit',
    });
  }
}

/** Pushes the conflicts that offline devices can cause, so that the store gets one notice of each sync kind. */
export async function seedNotices(shop: TestStore) {
  const {owner, addItem, addSale} = shop;
  const item = await addItemsWithOneCode(shop);
  const lines = [{item}];
  await addCustomersWithOnePhone(shop);

  const returnedSale = await addSale({lines});
  await owner.push(buildCreditNotePush(returnedSale, {noteNo: 'CN-A-00007'}));
  await owner.push(buildCreditNotePush(returnedSale, {noteNo: 'CN-A-00007'}));
  const cancelledSale = await addSale({lines});
  await owner.push(buildSalesPush(buildCancelledSale(cancelledSale)));
  await owner.push(buildCreditNotePush(cancelledSale));

  const handsetLine = {
    item: await addItem({name: 'Redmi 13C 128 GB'}),
    serialNumbers: ['490154203237518'],
  };
  await addSale({lines: [handsetLine]});
  await addSale({lines: [handsetLine]});

  const biller = await owner.post('/members', {
    email: createEmail(),
    role: 'biller',
  });
  await addSale({
    lines: [{item, discountPercent: '40'}],
    createdBy: biller.userId,
  });
  await addSale({lines, billNo: returnedSale.bill.billNo});
  await addSale({lines, createdAt: '2001-01-01T04:30:00.000Z'});
  await addSale({lines: [{item: await addItem({active: false})}]});

  const counter = await owner.post('/counters', {
    id: randomUUID(),
    name: 'Festival stall',
  });
  await owner.patch(`/counters/${counter.id}`, {active: false});
  await addSale({lines, counterId: counter.id});
}
