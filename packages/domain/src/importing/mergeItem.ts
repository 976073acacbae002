import {getItemCodes} from '../barcodes';
import {getChargedTaxPercent, isPriceAboveMrp} from '../billing';
import {isZero, multiplyDecimals, type Decimal} from '../money';
import type {ItemInput, Seller, TaxRate} from '../schemas';
import {findListIssues, mergeItemLists} from './mergeItemLists';
import type {ItemRowValues} from './parseItemRow';
import type {PlannedRow} from './planRow';
import {isEquivalentCode} from './readItemCode';
import type {ImportIssue, ImportSettings} from './schemas';

/** A new barcode replaces the item's code. A SKU is its code when it has no other, and otherwise an extra code. */
function mergeCodes(item: ItemInput, {barcode, sku}: ItemRowValues): ItemInput {
  const hasCode = (candidate: ItemInput, code: string): boolean =>
    getItemCodes(candidate).some(other => isEquivalentCode(other, code));
  const merged =
    barcode && !hasCode(item, barcode) ? {...item, code: barcode} : item;
  if (!sku || hasCode(merged, sku)) {
    return merged;
  }
  return merged.code
    ? {...merged, extraCodes: [...(merged.extraCodes ?? []), sku]}
    : {...merged, code: sku};
}

function mergeStockTracking(
  stored: ItemInput['stockTracking'],
  tracksStock: boolean | undefined,
): ItemInput['stockTracking'] {
  if (tracksStock === false) {
    return 'none';
  }
  return tracksStock && stored === 'none' ? null : stored;
}

/** A row with a pack's code describes the pack, so its name and price are not the item's. */
function findPackCodeIssues(
  {name, packs}: ItemInput,
  {barcode, sku}: ItemRowValues,
): ImportIssue[] {
  const codes = [
    {field: 'code', value: barcode},
    {field: 'sku', value: sku},
  ] as const;
  return codes.flatMap(({field, value}) => {
    const pack = packs?.find(
      ({code}) => code && value && isEquivalentCode(code, value),
    );
    return pack
      ? {code: 'keyInUse', field, value, detail: `${name} (${pack.unit})`}
      : [];
  });
}

/** Reports the first price of item, its packs or its price rules that a counter would refuse. */
function findMrpIssues(
  {price, priceIncludesTax, mrp, packs, priceRules}: ItemInput,
  taxPercent: Decimal,
): ImportIssue[] {
  if (!mrp) {
    return [];
  }
  const excessive = [
    {value: price, detail: mrp},
    ...(packs ?? []).flatMap(pack =>
      pack.price
        ? {value: pack.price, detail: multiplyDecimals(mrp, pack.size)}
        : [],
    ),
    ...(priceRules ?? []).map(rule => ({value: rule.price, detail: mrp})),
  ].find(({value, detail}) =>
    isPriceAboveMrp({unitPrice: value, priceIncludesTax, taxPercent}, detail),
  );
  return excessive
    ? [{code: 'priceAboveMrp', field: 'price', ...excessive}]
    : [];
}

export interface ItemMergeContext {
  stored: ItemInput | undefined;
  taxRate: TaxRate;
  store: Seller;
  settings: ImportSettings;
  updatedAt: string;
}

/** Applies a row to the stored item or, for a new one, to the import's defaults. */
export function mergeItem(
  {id, values}: PlannedRow<ItemRowValues>,
  {stored, taxRate, store, settings, updatedAt}: ItemMergeContext,
): {item: ItemInput; issues: ImportIssue[]} {
  const base = stored ?? {
    id,
    name: '',
    unit: settings.defaultUnit,
    price: settings.defaultPrice ?? '0',
    priceIncludesTax: settings.defaultPriceIncludesTax,
    reorderLevel: '0',
    active: true,
  };
  const stockTracking = mergeStockTracking(
    values.fields.stockTracking ?? stored?.stockTracking,
    values.tracksStock,
  );
  const withCodes = mergeCodes(
    {
      ...base,
      ...values.fields,
      stockTracking,
      taxRateId: taxRate.id,
      updatedAt,
    },
    values,
  );
  const {lists} = values;
  const item = lists ? mergeItemLists(withCodes, lists) : withCodes;

  const {price} = item;
  const packCodeIssues = stored ? findPackCodeIssues(stored, values) : [];
  const issues =
    packCodeIssues.length > 0
      ? packCodeIssues
      : findMrpIssues(item, getChargedTaxPercent(store, taxRate.percent));
  if (lists) {
    issues.push(...findListIssues(item, lists));
  }
  if (!stored && !values.fields.price) {
    issues.push({code: 'defaultPriceUsed', field: 'price', value: price});
  } else if (values.fields.price && isZero(price)) {
    issues.push({code: 'zeroPrice', field: 'price'});
  }
  if (!stored && values.taxPercent === undefined) {
    issues.push({code: 'defaultTaxUsed', value: taxRate.label});
  }
  return {item, issues};
}
