import {randomUUID} from 'node:crypto';
import {calculateGtinCheckDigit} from '@counterfoil/domain/barcodes';
import {multiplyDecimals, toMoney} from '@counterfoil/domain/money';
import type {ItemInput} from '@counterfoil/domain/schemas';
import {pushRows, type DemoShop} from './DemoShop';

export interface DemoItem extends ItemInput {
  taxPercent: string;
  cost: string;
}

const COST_SHARE_OF_NET_PRICE = 0.82;

export async function seedItems(shop: DemoShop): Promise<DemoItem[]> {
  const {api, random, trade} = shop;
  const taxRateIds: Record<string, string> = {};
  const items: DemoItem[] = [];
  for (const {items: entries, ...category} of trade.categories) {
    const {taxPercent: percent, priceIncludesTax = true} = category;
    const taxRateId = (taxRateIds[percent] ??= randomUUID());
    await api.post('/tax-rates', {
      id: taxRateId,
      label: `GST ${percent}%`,
      percent,
    });
    const costShare =
      COST_SHARE_OF_NET_PRICE /
      (priceIncludesTax ? 1 + Number(percent) / 100 : 1);

    for (const [name, price, overrides] of entries) {
      const codeBody = `890${random.getInteger(100_000_000, 999_999_999)}`;
      items.push({
        id: randomUUID(),
        name,
        price,
        cost: toMoney(multiplyDecimals(price, costShare.toFixed(2))),
        code: codeBody + calculateGtinCheckDigit(codeBody),
        unit: 'pcs',
        priceIncludesTax,
        taxRateId,
        reorderLevel: '5',
        active: true,
        updatedAt: new Date().toISOString(),
        ...category,
        ...overrides,
      });
    }
  }
  await pushRows(shop, {items});
  return items;
}
