import {randomUUID} from 'node:crypto';
import {addDaysToDate} from '@counterfoil/domain/dates';
import {
  multiplyDecimals,
  roundToUnit,
  sumDecimals,
} from '@counterfoil/domain/money';
import type {PurchaseLineInput} from '@counterfoil/domain/purchases';
import {createGstin, type DemoShop} from './DemoShop';
import {createImei, getCurrentBatch, type DemoSale} from './generateSales';
import type {DemoItem} from './seedItems';

function createPurchaseLine(
  shop: DemoShop,
  item: DemoItem,
  sales: DemoSale[],
): PurchaseLineInput {
  const soldLines = sales
    .flatMap(sale => sale.lines)
    .filter(line => line.itemId === item.id);
  const remainingQty = shop.random.getInteger(2, 36);
  return {
    id: randomUUID(),
    itemId: item.id,
    qty: roundToUnit(
      sumDecimals([String(remainingQty), ...soldLines.map(line => line.qty)]),
    ),
    cost: item.cost,
    taxPercent: item.taxPercent,
    ...(item.stockTracking === 'batch' && getCurrentBatch(shop)),
    ...(item.stockTracking === 'serial' && {
      serialNumbers: [
        ...soldLines.flatMap(line => line.serialNumbers ?? []),
        ...Array.from({length: remainingQty}, () => createImei(shop)),
      ],
    }),
  };
}

/** Buys, on the first date, what sales will sell plus some stock that remains, and later pays half. */
export async function seedPurchases(
  shop: DemoShop,
  items: DemoItem[],
  sales: DemoSale[],
): Promise<void> {
  const {api, firstDate, trade} = shop;
  const stockedItems = items.filter(item => item.stockTracking !== 'none');
  const itemsPerSupplier = Math.ceil(
    stockedItems.length / trade.supplierNames.length,
  );
  for (const [index, supplier] of trade.supplierNames.entries()) {
    const {supplierId, total} = await api.post('/purchases', {
      id: randomUUID(),
      kind: 'purchase',
      supplier,
      supplierTaxId: createGstin('33', 10 + index),
      invoiceNo: `S-${shop.random.getInteger(1000, 9999)}`,
      date: firstDate,
      lines: stockedItems
        .splice(0, itemsPerSupplier)
        .map(item => createPurchaseLine(shop, item, sales)),
    });
    await api.post(`/suppliers/${supplierId}/payments`, {
      id: randomUUID(),
      amount: roundToUnit(multiplyDecimals(total, '0.5')),
      paymentMode: 'bank',
      date: addDaysToDate(firstDate, 30),
    });
  }
}
