import {randomUUID} from 'node:crypto';
import {CAPABILITIES} from '@counterfoil/domain/schemas';
import {buildCreditNotePush} from '../buildCreditNotePush';
import {buildShift} from '../buildShift';
import {buildPurchase} from '../purchaseBuilders';
import {createTestStore, type TestServer} from '../server';

export const MARKUP = '<img src=x onerror=alert(1)>';

/** Creates a store with every feature and one record of each kind, all named MARKUP. recordIds is keyed by route parameter. */
export async function createMarkupStore(server: TestServer) {
  const shop = await createTestStore(server, {
    name: MARKUP,
    taxId: '33AAACH7409R1Z8',
    smsEnabled: true,
    shiftsEnabled: true,
    capabilities: CAPABILITIES,
  });
  const {owner} = shop;
  const item = await shop.addItem({
    name: MARKUP,
    stockQty: '3',
    reorderLevel: '50',
  });
  const customer = await shop.addCustomer({
    name: MARKUP,
    phone: '+919876543210',
    optInOffers: true,
  });
  const sale = await shop.addSale({
    customerId: customer.id,
    lines: [{item, qty: '2'}],
  });
  const returnPush = buildCreditNotePush(sale);
  await owner.push(returnPush);
  const shift = buildShift(shop, [
    ['open', '500'],
    ['expense', '20', MARKUP],
    ['close', '470'],
  ]);
  await owner.push({shiftEntries: shift.entries});
  const purchase = await owner.post(
    '/purchases',
    buildPurchase([{item}], {supplier: MARKUP}),
  );
  const offer = await owner.post('/offers', {
    id: randomUUID(),
    text: MARKUP,
    customerIds: [customer.id],
  });
  return {
    ...shop,
    recordIds: {
      itemId: item.id,
      customerId: customer.id,
      billId: sale.bill.id,
      creditNoteId: returnPush.creditNotes[0].id,
      purchaseId: purchase.id,
      supplierId: purchase.supplierId,
      shiftId: shift.id,
      offerId: offer.id,
    },
  };
}
