import type {ShopType} from '@counterfoil/domain/schemas';
import type {Inbox} from '../inbox/startInbox';
import {createCounter, createDemoShop, type DemoShop} from './DemoShop';
import {generateSales} from './generateSales';
import {STAFF} from './logins';
import {pushSales} from './pushSales';
import {seedCustomers} from './seedCustomers';
import {seedItems} from './seedItems';
import {seedPurchases} from './seedPurchases';
import {seedShifts} from './seedShifts';

/** Creates a trade's demo store with five weeks of sales, through the HTTP API. */
export async function seedTrade(
  apiUrl: string,
  inbox: Inbox,
  shopType: ShopType,
): Promise<DemoShop> {
  const shop = await createDemoShop(apiUrl, inbox, shopType);
  const counters = [await createCounter(shop, 'Front counter')];
  if (shopType === 'grocery') {
    counters.push(
      await createCounter(shop, 'Express counter'),
      await createCounter(shop, 'Delivery van'),
    );
    for (const member of STAFF) {
      await shop.api.post('/members', member);
    }
  }
  const items = await seedItems(shop);
  const sales = generateSales(shop, {
    counters,
    items,
    customers: await seedCustomers(shop),
  });
  await seedPurchases(shop, items, sales);
  if (shopType === 'bakery') {
    await seedShifts(
      shop,
      sales.map(sale => sale.bill),
    );
  }
  await pushSales(shop, sales);
  return shop;
}
