import {
  getCodeKey,
  getItemCodes,
  getLookupKeys,
  type ScannedCode,
} from '@counterfoil/domain/barcodes';
import type {Item, Pack} from '@counterfoil/domain/schemas';
import {searchItems} from '@counterfoil/domain/search';
import {countRows, getRow, type Table} from '../../replica';
import type {RootState} from '../../store';
import {
  getCategoryCounts,
  getCodeHash,
  getItemsByCodeHash,
  getItemSearchIndex,
  getPriceListCounts,
} from './catalogIndexes';
import {createListSelector, createSearchSelector} from './createListSelector';

export interface ItemMatch {
  item: Item;
  /** Set when the code is that of one of the item's packs. */
  pack: Pack | null;
}

export function selectItemTable(state: RootState): Table<Item> {
  return state.replica.items;
}

function isActive(item: Item): boolean {
  return item.active;
}

function findItemsByCodeKey(items: Table<Item>, codeKey: string): Item[] {
  const candidates = getItemsByCodeHash(items).get(getCodeHash(codeKey)) ?? [];
  return candidates.filter(item =>
    getItemCodes(item).some(code => getCodeKey(code) === codeKey),
  );
}

function findItemByCode(
  items: Table<Item>,
  scannedCode: ScannedCode,
): ItemMatch | null {
  for (const codeKey of getLookupKeys(scannedCode)) {
    const matches = findItemsByCodeKey(items, codeKey);
    const item = matches.find(isActive) ?? matches[0];
    if (item) {
      const pack = item.packs?.find(
        ({code}) => code && getCodeKey(code) === codeKey,
      );
      return {item, pack: pack ?? null};
    }
  }
  return null;
}

function sortLabels(labels: string[]): string[] {
  return [...labels].sort((left, right) =>
    left.toLowerCase() < right.toLowerCase() ? -1 : 1,
  );
}

export function selectItemById(
  state: RootState,
  itemId: string | null | undefined,
): Item | undefined {
  return itemId ? getRow(selectItemTable(state), itemId) : undefined;
}

export function selectItemCount(state: RootState): number {
  return countRows(selectItemTable(state));
}

/** Also finds an inactive item. */
export function selectItemByCode(
  state: RootState,
  code: ScannedCode,
): ItemMatch | null {
  return findItemByCode(selectItemTable(state), code);
}

/** Returns every item that has code, in any of its equivalent forms. */
export function selectItemsWithCode(state: RootState, code: string): Item[] {
  return findItemsByCodeKey(selectItemTable(state), getCodeKey(code));
}

/** An item whose code is the query ranks first. Without a filter, inactive items are omitted. */
export const selectItemSearchResults = createSearchSelector(
  selectItemTable,
  (items, query, {limit, filter = isActive}) => {
    const rows = searchItems(getItemSearchIndex(items), query, {limit, filter});
    const match = query.trim()
      ? findItemByCode(items, {value: query, symbology: 'unknown'})
      : null;
    return match && filter(match.item)
      ? [match.item, ...rows.filter(row => row !== match.item)].slice(0, limit)
      : rows;
  },
);

/** In name order. It takes time in proportion to the catalog after every sale. */
export const selectAllItems = createListSelector([selectItemTable], items =>
  getItemSearchIndex(items).search(''),
);

const selectUnsortedCategories = createListSelector([selectItemTable], items =>
  Array.from(getCategoryCounts(items).keys()),
);

export const selectCategories = createListSelector(
  [selectUnsortedCategories],
  sortLabels,
);

export const selectPriceLists = createListSelector([selectItemTable], items =>
  sortLabels(Array.from(getPriceListCounts(items).keys())),
);
