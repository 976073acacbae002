import {
  createItemRowParser,
  mergeItem,
  type ItemRowValues,
  type PlannedRow,
  type RowResult,
} from '@counterfoil/domain/importing';
import {isIndianStore} from '@counterfoil/domain/india';
import {
  isEqualDecimal,
  isZero,
  toDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import type {
  Item,
  ItemInput,
  StockMove,
  TaxRate,
} from '@counterfoil/domain/schemas';
import {createClosingCount} from '@counterfoil/domain/stock';
import {v7 as createId} from 'uuid';
import {findChangedFields} from '../audit/compareValues';
import {indexById, matchAny, type StoreTransaction} from '../database';
import {getCodeKeys} from '../items/assignCodes';
import {findItems} from '../items/repository';
import {upsertItems} from '../items/upsertItems';
import {insertStockMoves} from '../stockMoves/insertStockMoves';
import {listTaxRates} from '../taxRates/repository';
import {createTaxRate} from '../taxRates/service';
import {
  createSavedResult,
  createSkippedResult,
  getStoredIds,
  hasErrors,
  IDENTITY_FETCH_SIZE,
  type Importer,
  type ImportScope,
} from './Importer';

async function findItemIdsWithMoves(
  {db, storeId}: ImportScope,
  ids: string[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('item')
    .select('id')
    .where('storeId', '=', storeId)
    .where('id', '=', matchAny(ids))
    .where(builder =>
      builder.exists(
        builder
          .selectFrom('stockMove')
          .select('itemId')
          .where('storeId', '=', storeId)
          .whereRef('itemId', '=', 'item.id'),
      ),
    )
    .execute();
  return new Set(rows.map(row => row.id));
}

/** Collects the items, opening stock and tax rates that one chunk of rows writes. */
class ItemChanges {
  private readonly items: ItemInput[] = [];
  private readonly moves: StockMove[] = [];
  private readonly newTaxRates: TaxRate[] = [];

  constructor(
    private readonly scope: ImportScope,
    private readonly storedItems: Map<string, Item>,
    private readonly itemIdsWithMoves: Set<string>,
    private readonly taxRates: TaxRate[],
  ) {}

  addRow(row: PlannedRow<ItemRowValues>): RowResult {
    if (hasErrors(row.issues)) {
      return createSkippedResult(row);
    }
    const {store, settings, now} = this.scope;
    const stored = this.storedItems.get(row.id);
    const taxRate = this.chooseTaxRate(row.values.taxPercent, stored);
    const {item, issues} = mergeItem(row, {
      stored,
      taxRate,
      store,
      settings,
      updatedAt: now,
    });
    row.issues.push(...issues);
    if (hasErrors(issues)) {
      return createSkippedResult(row);
    }

    if (!this.taxRates.includes(taxRate)) {
      this.taxRates.push(taxRate);
      this.newTaxRates.push(taxRate);
      row.issues.push({code: 'taxRateCreated', value: taxRate.label});
    }
    const isEdited =
      !stored ||
      findChangedFields({...stored, updatedAt: now}, item).length > 0;
    if (isEdited) {
      this.items.push(item);
    }
    const storedQty = stored?.stockQty ?? '0';
    const newQty =
      this.addClosingCount(row, item, storedQty) ??
      this.addOpeningStock(row, item, storedQty);
    const {name, code, price, mrp, unit} = item;
    const stockQty = newQty ?? storedQty;
    if (stored && stored.unit !== unit && !isZero(stockQty) && !newQty) {
      row.issues.push({
        code: 'unitChanged',
        value: `${stockQty} ${stored.unit}`,
        detail: `${stockQty} ${unit}`,
      });
    }
    return createSavedResult(row, isEdited || newQty !== undefined, {
      name,
      code,
      price,
      mrp,
      unit,
      stockQty,
      taxPercent: taxRate.percent,
    });
  }

  async save(transaction: StoreTransaction): Promise<void> {
    for (const taxRate of this.newTaxRates) {
      await createTaxRate(transaction, taxRate);
    }
    await upsertItems(transaction, this.items);
    await insertStockMoves(transaction, this.moves);
  }

  private chooseTaxRate(
    rowPercent: Decimal | undefined,
    stored: Item | undefined,
  ): TaxRate {
    const currentRate = this.taxRates.find(
      rate => rate.id === stored?.taxRateId,
    );
    const percent = toDecimal(
      rowPercent ??
        currentRate?.percent ??
        this.scope.settings.defaultTaxPercent,
    );
    const label = isIndianStore(this.scope.store)
      ? `GST ${percent}%`
      : `${percent}%`;
    return (
      [currentRate, ...this.taxRates].find(
        rate => rate && isEqualDecimal(rate.percent, percent),
      ) ?? {id: createId(), label, percent}
    );
  }

  private addMove(
    item: ItemInput,
    fields: Pick<StockMove, 'delta'> & Partial<StockMove>,
  ): void {
    this.moves.push({
      id: createId(),
      itemId: item.id,
      reason: 'adjust',
      at: this.scope.now,
      ...fields,
    });
  }

  private addClosingCount(
    row: PlannedRow<ItemRowValues>,
    item: ItemInput,
    stockQty: Decimal,
  ): Decimal | undefined {
    const closingCount = createClosingCount(item, stockQty);
    if (!closingCount) {
      return undefined;
    }
    this.addMove(item, closingCount);
    row.issues.push({
      code: 'stockCleared',
      value: item.name,
      detail: toDecimal(stockQty),
    });
    return '0';
  }

  /** Only an item without stock moves takes the file's stock, so importing again never undoes a sale. */
  private addOpeningStock(
    row: PlannedRow<ItemRowValues>,
    item: ItemInput,
    stockQty: Decimal,
  ): Decimal | undefined {
    const {openingStock} = row.values;
    if (
      !openingStock ||
      item.stockTracking === 'none' ||
      isEqualDecimal(openingStock, stockQty)
    ) {
      return undefined;
    }
    if (this.itemIdsWithMoves.has(item.id)) {
      row.issues.push({
        code: 'stockKept',
        value: openingStock,
        detail: toDecimal(stockQty),
      });
      return undefined;
    }
    this.addMove(item, {
      delta: openingStock,
      adjustmentReason: 'opening',
      cost: item.cost,
    });
    return openingStock;
  }
}

export const itemImporter: Importer<ItemRowValues> = {
  async *listIdentities({db, storeId}) {
    const items = db
      .selectFrom('item')
      .select(['id', 'name', 'code', 'extraCodes', 'packs'])
      .where('storeId', '=', storeId)
      .orderBy('id');
    for await (const item of items.stream(IDENTITY_FETCH_SIZE)) {
      yield {id: item.id, name: item.name, keys: getCodeKeys(item)};
    }
  },

  async createParser({db, storeId, store}) {
    return createItemRowParser(store, await listTaxRates(db, storeId));
  },

  async calculateChanges(scope, rows) {
    const {db, storeId} = scope;
    const storedIds = getStoredIds(rows);
    const changes = new ItemChanges(
      scope,
      indexById(await findItems(db, storeId, storedIds)),
      await findItemIdsWithMoves(scope, storedIds),
      await listTaxRates(db, storeId),
    );
    return {
      results: rows.map(row => changes.addRow(row)),
      save: transaction => changes.save(transaction),
    };
  },
};
