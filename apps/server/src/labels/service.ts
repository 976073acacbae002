import {
  calculateLineTotals,
  getChargedTaxPercent,
} from '@counterfoil/domain/billing';
import {LABEL_FORMATS, type LabelRequest} from '@counterfoil/domain/labels';
import {
  formatMoney,
  isEqualDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import type {Item, Seller} from '@counterfoil/domain/schemas';
import {tokenizeText} from '@counterfoil/domain/search';
import {formatVariantOptions} from '@counterfoil/domain/stock';
import type {Db} from '../database';
import {HttpError} from '../http';
import {loadItems} from '../stock/loadItems';
import {getStoreRow} from '../stores/repository';
import {listTaxRates} from '../taxRates/repository';
import type {Label} from './renderLabels';

/** Shows what the customer pays for one unit, and the MRP when it differs. */
function formatLabelPrice(
  item: Item,
  store: Seller,
  ratePercent: Decimal,
): string {
  const {lineTotal} = calculateLineTotals({
    qty: '1',
    unitPrice: item.price,
    priceIncludesTax: item.priceIncludesTax,
    taxPercent: getChargedTaxPercent(store, ratePercent),
  });
  const priceText = formatMoney(lineTotal, store.currency);
  return item.mrp && !isEqualDecimal(item.mrp, lineTotal)
    ? `${priceText} (MRP ${formatMoney(item.mrp, store.currency)})`
    : priceText;
}

/** A long name is cut at its end, so the size and colour come first, unless the item was renamed since they were set. */
function formatLabelName({name, variant}: Item): string {
  if (!variant) {
    return name;
  }
  const {productName, size, colour} = variant;
  const originalWords = tokenizeText([productName, size, colour].join(' '));
  return tokenizeText(name).join() === originalWords.join()
    ? `${formatVariantOptions(variant)} · ${productName}`
    : name;
}

function createLabel(item: Item, priceText: string): Label {
  const {id, code} = item;
  if (!code) {
    throw new HttpError(409, 'ITEM_HAS_NO_CODE', `item ${id} has no code`);
  }
  return {code, priceText, name: formatLabelName(item)};
}

export async function createLabelPdf(
  db: Db,
  storeId: string,
  {format, entries}: LabelRequest,
): Promise<Buffer> {
  const [store, taxRates, getItem] = await Promise.all([
    getStoreRow(db, storeId),
    listTaxRates(db, storeId),
    loadItems(db, storeId, entries),
  ]);
  const percentsByRateId = new Map(
    taxRates.map(({id, percent}) => [id, percent]),
  );
  const labels = entries.flatMap(({itemId, count}) => {
    const item = getItem(itemId);
    const priceText = formatLabelPrice(
      item,
      store,
      percentsByRateId.get(item.taxRateId) ?? '0',
    );
    return Array<Label>(count).fill(createLabel(item, priceText));
  });
  // The PDF libraries load on first use, as in sendDocumentPdf.
  const {renderLabels} = await import('./renderLabels');
  return renderLabels(labels, LABEL_FORMATS[format]);
}
