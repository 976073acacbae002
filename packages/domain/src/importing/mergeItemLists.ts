import {getCodeKey, getItemCodes} from '../barcodes';
import {isSamePack} from '../cart/cart';
import {isSamePriceList} from '../cart/listPrice';
import {isEqualDecimal} from '../money';
import {
  MAX_LIST_LENGTHS,
  type ItemInput,
  type Pack,
  type PriceRule,
} from '../schemas';
import type {ImportField} from './fields';
import {isEquivalentCode} from './readItemCode';
import type {ItemLists} from './readItemLists';
import type {ImportIssue} from './schemas';

type Matcher<Entry> = (left: Entry, right: Entry) => boolean;

const FIELDS_BY_LIST: Record<keyof ItemLists, ImportField> = {
  extraCodes: 'extraCode',
  packs: 'packUnit',
  priceRules: 'rulePrice',
};

const hasSameUnit: Matcher<Pack> = (left, right) => left.unit === right.unit;

const isSameRule: Matcher<PriceRule> = (left, right) =>
  isSamePriceList(left.priceList ?? '', right.priceList ?? '') &&
  isEqualDecimal(left.minQty, right.minQty);

const isSamePricedRule: Matcher<PriceRule> = (left, right) =>
  isSameRule(left, right) && isEqualDecimal(left.price, right.price);

/** Updates each stored entry from the first row entry that it matches, trying matchers in order, and appends the rest. */
function mergeEntries<Entry>(
  stored: readonly Entry[],
  entries: readonly Entry[],
  matchers: Matcher<Entry>[],
  updateEntry: (storedEntry: Entry, entry: Entry) => Entry,
): Entry[] {
  const unmatched = [...entries];
  const updates: (Entry | undefined)[] = [];
  for (const isMatch of matchers) {
    stored.forEach((storedEntry, storedIndex) => {
      const index = unmatched.findIndex(entry => isMatch(storedEntry, entry));
      if (index >= 0) {
        updates[storedIndex] ??= unmatched.splice(index, 1)[0];
      }
    });
  }
  return stored
    .map((storedEntry, index) =>
      updates[index] ? updateEntry(storedEntry, updates[index]) : storedEntry,
    )
    .concat(unmatched);
}

function updatePack(stored: Pack, {size, price, code}: Pack): Pack {
  const keepsCode =
    !code || (stored.code && isEquivalentCode(stored.code, code));
  return {
    ...stored,
    size,
    price: price ?? stored.price,
    code: keepsCode ? stored.code : code,
  };
}

/** Adds to and updates the item's lists. It never removes an entry. */
export function mergeItemLists(
  item: ItemInput,
  {extraCodes, packs, priceRules}: ItemLists,
): ItemInput {
  const merged = {...item};
  if (packs.length > 0) {
    merged.packs = mergeEntries<Pack>(
      item.packs ?? [],
      packs,
      [isSamePack, hasSameUnit],
      updatePack,
    );
  }
  if (priceRules.length > 0) {
    merged.priceRules = mergeEntries(
      item.priceRules ?? [],
      priceRules,
      [isSamePricedRule, isSameRule],
      (stored, {price}) => ({...stored, price}),
    );
  }
  for (const code of extraCodes) {
    if (!getItemCodes(merged).some(other => isEquivalentCode(other, code))) {
      merged.extraCodes = [...(merged.extraCodes ?? []), code];
    }
  }
  return merged;
}

/** Takes the result of mergeItemLists. */
export function findListIssues(
  item: ItemInput,
  {packs}: ItemLists,
): ImportIssue[] {
  const issues: ImportIssue[] = [];
  for (const list of Object.keys(FIELDS_BY_LIST) as (keyof ItemLists)[]) {
    const maxLength = MAX_LIST_LENGTHS[list];
    if ((item[list]?.length ?? 0) > maxLength) {
      issues.push({
        code: 'tooManyEntries',
        field: FIELDS_BY_LIST[list],
        detail: String(maxLength),
      });
    }
  }
  for (const {code} of packs) {
    const isSameCode = (other: string): boolean =>
      !!code && getCodeKey(other) === getCodeKey(code);
    if (code && getItemCodes(item).filter(isSameCode).length > 1) {
      return [
        ...issues,
        {code: 'repeatedCode', field: 'packCode', value: code},
      ];
    }
  }
  return issues;
}
