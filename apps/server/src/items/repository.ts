import type {Item, ItemInput} from '@counterfoil/domain/schemas';
import {
  getFieldNames,
  groupBy,
  matchAny,
  prepareBulkInsert,
  prepareBulkUpsert,
  type Db,
} from '../database';

const ITEM_COLUMNS = {
  id: 'uuid',
  name: 'text',
  code: 'text',
  unit: 'text',
  price: 'numeric',
  priceIncludesTax: 'boolean',
  taxRateId: 'uuid',
  reorderLevel: 'numeric',
  active: 'boolean',
  updatedAt: 'timestamptz',
  mrp: 'numeric',
  cost: 'numeric',
  category: 'text',
  hsn: 'text',
  zeroTaxKind: 'text',
  stockTracking: 'text',
  warrantyMonths: 'integer',
  brand: 'text',
  author: 'text',
  extraCodes: 'jsonb',
  variant: 'jsonb',
  packs: 'jsonb',
  priceRules: 'jsonb',
  isQuickPick: 'boolean',
} satisfies Record<keyof ItemInput, string>;

export const STORED_ITEM_COLUMNS = {...ITEM_COLUMNS, stockQty: 'numeric'};

export interface CodeHolder {
  codeKey: string;
  itemId: string;
  itemName: string;
}

export const saveItems = prepareBulkUpsert('item', {
  ...ITEM_COLUMNS,
  changedAt: 'timestamptz',
});

export const insertItemCodes = prepareBulkInsert('item_code', {
  codeKey: 'text',
  itemId: 'uuid',
});

/** Returns the items without their batches. */
export function findItems(
  db: Db,
  storeId: string,
  ids: readonly string[],
): Promise<Item[]> {
  return db
    .selectFrom('item')
    .select(getFieldNames(STORED_ITEM_COLUMNS))
    .where('storeId', '=', storeId)
    .where('id', '=', matchAny(ids))
    .execute();
}

/** Adds to each batch-tracked item the batches that are in stock or oversold, earliest expiry first. */
export async function attachBatches(
  db: Db,
  storeId: string,
  items: Item[],
): Promise<Item[]> {
  const itemIds = items
    .filter(item => item.stockTracking === 'batch')
    .map(item => item.id);
  if (itemIds.length === 0) {
    return items;
  }
  const rows = await db
    .selectFrom('itemBatch')
    .select(['itemId', 'batchNo', 'expiryDate', 'qty'])
    .where('storeId', '=', storeId)
    .where('itemId', '=', matchAny(itemIds))
    .where('qty', '<>', '0')
    .orderBy('expiryDate')
    .orderBy('batchNo')
    .execute();
  const rowsByItemId = groupBy(rows, row => row.itemId);
  return items.map(item => ({
    ...item,
    batches: rowsByItemId.get(item.id)?.map(({itemId, ...batch}) => batch),
  }));
}

export function findCodeHolders(
  db: Db,
  storeId: string,
  codeKeys: readonly string[],
): Promise<CodeHolder[]> {
  return db
    .selectFrom('itemCode')
    .select(builder => [
      'codeKey',
      'itemId',
      builder
        .selectFrom('item')
        .select('name')
        .whereRef('item.storeId', '=', 'itemCode.storeId')
        .whereRef('item.id', '=', 'itemCode.itemId')
        .$asScalar()
        .$notNull()
        .as('itemName'),
    ])
    .where('storeId', '=', storeId)
    .where('codeKey', '=', matchAny(codeKeys))
    .execute();
}

export async function deleteItemCodes(
  db: Db,
  storeId: string,
  codeKeys: readonly string[],
): Promise<void> {
  await db
    .deleteFrom('itemCode')
    .where('storeId', '=', storeId)
    .where('codeKey', '=', matchAny(codeKeys))
    .execute();
}
