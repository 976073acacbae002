import {
  priceItemLines,
  type CartLine,
  type PricedLine,
} from '@counterfoil/domain/cart';
import type {IsoDate} from '@counterfoil/domain/dates';
import type {Decimal} from '@counterfoil/domain/money';
import type {Item, Store, TaxRate} from '@counterfoil/domain/schemas';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {getRow, type Table} from '../../../replica';

/** All of a cart's lines of one item. */
type LineGroup = [CartLine, ...CartLine[]];

/** Omits a line whose item the catalog does not hold. */
export type LinePricer = (lines: CartLine[]) => PricedLine[];

function groupLinesByItemId(lines: CartLine[]): Map<string, LineGroup> {
  const groups = new Map<string, LineGroup>();
  lines.forEach(line => {
    const group = groups.get(line.itemId);
    groups.set(line.itemId, group ? [...group, line] : [line]);
  });
  return groups;
}

/**
 * Keeps the identity of priced lines when other items change. A line comes first,
 * because the cache's nested maps would otherwise live as long as the item.
 */
const priceLineGroup = weakMapMemoize(
  (
    firstLine: CartLine,
    item: Item,
    store: Store,
    ratePercent: Decimal,
    priceList: string | null,
    today: IsoDate,
    ...otherLines: CartLine[]
  ) =>
    priceItemLines([firstLine, ...otherLines], item, ratePercent, {
      store,
      priceList,
      today,
    }),
);

/** The pricer caches by line, so a scan looks up and reprices only the scanned item. */
export function createLinePricer(
  items: Table<Item>,
  taxRates: TaxRate[],
  store: Store | null,
  priceList: string | null,
  today: IsoDate,
): LinePricer {
  const priceGroup = weakMapMemoize(
    (...[firstLine, ...otherLines]: LineGroup) => {
      const item = getRow(items, firstLine.itemId);
      const taxRate = taxRates.find(({id}) => id === item?.taxRateId);
      return store && item && taxRate
        ? priceLineGroup(
            firstLine,
            item,
            store,
            taxRate.percent,
            priceList,
            today,
            ...otherLines,
          )
        : [];
    },
  );
  return weakMapMemoize(lines => {
    const groups = groupLinesByItemId(lines);
    return lines.flatMap(line => {
      const group = groups.get(line.itemId) ?? [line];
      return priceGroup(...group)[group.indexOf(line)] ?? [];
    });
  });
}
