import Big from 'big.js';
import type {ScannedCode} from '../barcodes';
import {hasCapability} from '../capabilities';
import {toDecimal, type Decimal} from '../money';
import type {BatchQty, Item, Pack, ScaleLabelLayout, Store} from '../schemas';
import {parseGs1} from './gs1';
import {parseScaleLabel} from './scaleLabel';

const UNITS_PER_KILOGRAM = new Map([
  ['kg', 1],
  ['kgs', 1],
  ['g', 1000],
  ['gm', 1000],
  ['gms', 1000],
]);

export type BatchIdentity = Pick<BatchQty, 'batchNo' | 'expiryDate'>;

export interface ScannedItem {
  item: Item;
  pack: Pack | null;
  /** The weight on the label, in the item's unit. It can be 0. */
  qty?: Decimal;
  /** The price on the label, including tax. */
  amount?: Decimal;
  /** The unit price at which qty costs amount. resolvePriceLabel sets both. */
  labelPrice?: Decimal;
  batch?: BatchIdentity;
  serialNumber?: string;
}

type ItemLookup = (code: ScannedCode) => ScannedItem | null;
type ScanSettings = Pick<Store, 'capabilities' | 'scaleLabelLayouts'>;

/** Returns undefined when the item's unit is not a unit of weight. */
function convertWeight(weightKg: Decimal, item: Item): Decimal | undefined {
  const factor = UNITS_PER_KILOGRAM.get(item.unit.toLowerCase());
  return factor === undefined
    ? undefined
    : toDecimal(new Big(weightKg).times(factor).round(3, Big.roundHalfUp));
}

function getScaleLabelLayouts(store?: ScanSettings | null): ScaleLabelLayout[] {
  return store && hasCapability(store, 'scaleLabels')
    ? store.scaleLabelLayouts
    : [];
}

function resolveScaleLabel(
  text: string,
  store: ScanSettings,
  findItemByCode: ItemLookup,
): ScannedItem | null {
  const label = parseScaleLabel(text, getScaleLabelLayouts(store));
  if (!label) {
    return null;
  }
  const {itemCode, valueKind, value} = label;
  const match =
    findItemByCode({value: itemCode, symbology: 'unknown'}) ??
    findItemByCode({value: toDecimal(itemCode), symbology: 'unknown'});
  if (!match) {
    return null;
  }
  return valueKind === 'price'
    ? {...match, amount: value}
    : {...match, pack: null, qty: convertWeight(value, match.item) ?? value};
}

/** Returns the EAN-8 or EAN-13 that a GTIN-14 with leading zeros contains. */
function shortenGtin(gtin: string): string {
  return gtin.replace(/^(0{6}(?!0)|0)/, '');
}

function resolveGs1(
  text: string,
  findItemByCode: ItemLookup,
): ScannedItem | null {
  const data = parseGs1(text);
  const match =
    data && findItemByCode({value: data.gtin, symbology: 'unknown'});
  if (!match) {
    return null;
  }
  const {item, pack} = match;
  const {weightKg, expiryDate, batchNo = expiryDate, serialNumber} = data;
  return {
    ...match,
    qty: weightKg && !pack ? convertWeight(weightKg, item) : undefined,
    batch:
      batchNo && item.stockTracking === 'batch'
        ? {batchNo, expiryDate}
        : undefined,
    serialNumber: item.stockTracking === 'serial' ? serialNumber : undefined,
  };
}

/** Finds the item of a code, with the data that the code carries. An item's own code takes precedence. */
export function resolveScannedCode(
  code: ScannedCode,
  store: ScanSettings,
  findItemByCode: ItemLookup,
): ScannedItem | null {
  const text = code.value.trim();
  return (
    findItemByCode(code) ??
    resolveScaleLabel(text, store, findItemByCode) ??
    resolveGs1(text, findItemByCode)
  );
}

/** Returns the code for a new item: the part of a GS1 code or scale label that is the same on every package. */
export function getItemCodeFromScan(
  value: string,
  store?: ScanSettings | null,
): string {
  const text = value.trim();
  const data = parseGs1(text);
  return data
    ? shortenGtin(data.gtin)
    : (parseScaleLabel(text, getScaleLabelLayouts(store))?.itemCode ?? text);
}
