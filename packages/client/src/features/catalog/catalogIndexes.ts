import {getCodeKey, getItemCodes} from '@counterfoil/domain/barcodes';
import type {Customer, Item} from '@counterfoil/domain/schemas';
import {
  createCustomerSearchIndex,
  createItemSearchIndex,
  type SearchIndex,
} from '@counterfoil/domain/search';
import {
  addToCount,
  createTableIndex,
  type IndexGetter,
  type TableRow,
} from '../../replica';

const UPC_E_LENGTH = 8;

export function createLookupIndex<Row extends TableRow>(
  getKeys: (row: Row) => string[],
): IndexGetter<Row, Map<string, Row[]>> {
  return createTableIndex(
    () => new Map<string, Row[]>(),
    (rowsByKey, previous, next) => {
      for (const key of previous ? getKeys(previous) : []) {
        const rows = rowsByKey.get(key) ?? [];
        rowsByKey.set(
          key,
          rows.filter(row => row !== previous),
        );
      }
      if (next) {
        for (const key of getKeys(next)) {
          rowsByKey.set(key, rowsByKey.get(key)?.concat(next) ?? [next]);
        }
      }
    },
  );
}

function createLabelIndex<Row extends TableRow>(
  getLabels: (row: Row) => (string | null | undefined)[],
): IndexGetter<Row, Map<string, number>> {
  const countLabels = (
    counts: Map<string, number>,
    row: Row | undefined,
    delta: number,
  ): void => {
    for (const label of row ? getLabels(row) : []) {
      if (label) {
        addToCount(counts, label, delta);
      }
    }
  };
  return createTableIndex(
    () => new Map<string, number>(),
    (counts, previous, next) => {
      countLabels(counts, next, 1);
      countLabels(counts, previous, -1);
    },
  );
}

function updateSearchIndex<Row extends Item | Customer>(
  index: SearchIndex<Row>,
  previous: Row | undefined,
  next: Row | undefined,
): void {
  if (next) {
    index.setRow(next);
  } else if (previous) {
    index.deleteRow(previous.id);
  }
}

/** Codes with one getCodeKey have one hash. It skips the check digit, which is slow for a whole catalog. */
export function getCodeHash(code: string): string {
  const text = code.length === UPC_E_LENGTH ? getCodeKey(code) : code;
  return text.startsWith('0') ? text.replace(/^0+/, '') : text;
}

export const getItemsByCodeHash = createLookupIndex<Item>(item =>
  getItemCodes(item).map(getCodeHash),
);
export const getCustomersByPhone = createLookupIndex<Customer>(
  ({phone, mergedIntoId}) => (phone && !mergedIntoId ? [phone] : []),
);

export const getCategoryCounts = createLabelIndex<Item>(item =>
  item.active ? [item.category] : [],
);
export const getPriceListCounts = createLabelIndex<Item>(
  item => item.priceRules?.map(rule => rule.priceList) ?? [],
);

export const getItemSearchIndex = createTableIndex(
  createItemSearchIndex,
  updateSearchIndex<Item>,
);
export const getCustomerSearchIndex = createTableIndex(
  createCustomerSearchIndex,
  updateSearchIndex<Customer>,
);
