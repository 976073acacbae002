import {getCodeKey, getItemCodes} from '@counterfoil/domain/barcodes';
import {hasSameOwnerFields} from '@counterfoil/domain/customers';
import {getUpdatedAt} from '@counterfoil/domain/dates';
import {isEqualDecimal, isZero} from '@counterfoil/domain/money';
import {
  customerInputSchema,
  itemInputSchema,
  stockMoveSchema,
  type Customer,
  type CustomerInput,
  type Item,
  type ItemInput,
  type StockMove,
} from '@counterfoil/domain/schemas';
import {createClosingCount} from '@counterfoil/domain/stock';
import type {UnknownAction} from '@reduxjs/toolkit';
import {getRow, NEW_CUSTOMER_FIGURES} from '../../replica';
import {ClientError} from '../../services';
import {commitActions, type AppThunk, type RootState} from '../../store';
import {
  selectCustomerById,
  selectItemById,
  selectItemsWithCode,
} from '../catalog';
import {selectIsOwner} from '../session';
import {parseRow, queueRecords, type OutboxTransaction} from './queueRecords';

/** Without an id, the row is created. Defaulted fields may be omitted. */
type RowDraft<Row, Defaulted extends keyof Row> = Omit<
  Row,
  'updatedAt' | Defaulted
> &
  Partial<Pick<Row, Defaulted>>;

export type ItemDraft = RowDraft<ItemInput, 'id' | 'reorderLevel' | 'active'>;
export type CustomerDraft = RowDraft<CustomerInput, 'id' | 'optInOffers'>;
/** at defaults to the current time. */
export type StockAdjustment = Omit<StockMove, 'id' | 'reason' | 'at'> &
  Partial<Pick<StockMove, 'at'>>;
export type ItemAdjustment = Omit<StockAdjustment, 'itemId'>;

export interface ItemChange {
  item: ItemDraft;
  adjustments?: readonly ItemAdjustment[];
}

/** Checks the codes of items against each other and against the rest of the catalog. */
function assertCodesUnused(state: RootState, items: ItemInput[]): void {
  const savedIds = new Set(items.map(({id}) => id));
  const savedIdsByCodeKey = new Map<string, string>();
  for (const item of items) {
    for (const code of getItemCodes(item)) {
      const ownerId =
        savedIdsByCodeKey.get(getCodeKey(code)) ??
        selectItemsWithCode(state, code).find(({id}) => !savedIds.has(id))?.id;
      if (ownerId && ownerId !== item.id) {
        throw new ClientError(
          'DUPLICATE_CODE',
          `code "${code}" already belongs to item ${ownerId}`,
        );
      }
      savedIdsByCodeKey.set(getCodeKey(code), item.id);
    }
  }
}

/** A count that matches the device's stock still fixes the stock at its time. */
function hasEffect({delta, countedQty}: StockAdjustment): boolean {
  return countedQty != null || !isZero(delta);
}

function addAdjustment(
  {now, createId, records}: OutboxTransaction,
  adjustment: StockAdjustment,
): void {
  const row = parseRow(stockMoveSchema, {
    ...adjustment,
    id: createId(),
    reason: 'adjust',
    at: adjustment.at ?? now,
  });
  if (hasEffect(row)) {
    records.push({kind: 'adjustment', row});
  }
}

/** Omits a cost that the owner did not change, so that the edit does not undo the cost of a purchase that syncs before it. */
function selectEditedCost(
  state: RootState,
  {id, cost}: ItemInput,
): ItemInput['cost'] {
  const currentCost = selectItemById(state, id)?.cost;
  const isUnchanged =
    cost === undefined ||
    (cost && currentCost && isEqualDecimal(cost, currentCost));
  if (!isUnchanged) {
    return cost;
  }
  const entry = getRow(state.replica.data.outbox, id);
  return entry?.kind === 'item' ? entry.row.cost : undefined;
}

function addItem(
  transaction: OutboxTransaction,
  {item, adjustments = []}: ItemChange,
): ItemInput {
  const {state, now, createId} = transaction;
  const existing = selectItemById(state, item.id);
  const row = parseRow(itemInputSchema, {
    ...item,
    id: item.id ?? createId(),
    updatedAt: getUpdatedAt(now, existing),
  });
  transaction.records.push({
    kind: 'item',
    row: {...row, cost: selectEditedCost(state, row)},
  });
  const closingCount = createClosingCount(row, existing?.stockQty ?? '0');
  (closingCount ? [closingCount] : adjustments).forEach(adjustment =>
    addAdjustment(transaction, {...adjustment, itemId: row.id}),
  );
  return row;
}

export function saveItems(
  changes: readonly ItemChange[],
): AppThunk<Promise<Item[]>> {
  return async (dispatch, getState) => {
    const rows = await dispatch(
      queueRecords(transaction => {
        const items = changes.map(change => addItem(transaction, change));
        assertCodesUnused(transaction.state, items);
        return items;
      }),
    );
    return rows.map(
      row => selectItemById(getState(), row.id) ?? {...row, stockQty: '0'},
    );
  };
}

export function saveItem(
  item: ItemDraft,
  adjustments?: readonly ItemAdjustment[],
): AppThunk<Promise<Item>> {
  return async dispatch =>
    (await dispatch(saveItems([{item, adjustments}])))[0] as Item;
}

/** Stores the adjustments and the result of actions in one write. Only a count writes a move with a delta of zero. */
export function adjustStock(
  adjustments: readonly StockAdjustment[],
  actions: readonly UnknownAction[] = [],
): AppThunk<Promise<void>> {
  if (!adjustments.some(hasEffect)) {
    return commitActions(actions);
  }
  return queueRecords(
    transaction =>
      adjustments.forEach(adjustment => addAdjustment(transaction, adjustment)),
    actions,
  );
}

export function saveCustomer(
  draft: CustomerDraft,
): AppThunk<Promise<Customer>> {
  return async (dispatch, getState) => {
    const savedRow = await dispatch(
      queueRecords(({state, now, createId, records}) => {
        const id = draft.id ?? createId();
        const existing = getRow(state.replica.customers, id);
        const row = parseRow(customerInputSchema, {
          ...draft,
          id,
          updatedAt: getUpdatedAt(now, existing),
        });
        const isOwnerOnly =
          selectIsOwner(state) && !hasSameOwnerFields(row, existing);
        records.push({
          kind: 'customer',
          row: {...row, keepsOwnerFields: !isOwnerOnly},
          isOwnerOnly,
        });
        return row;
      }),
    );
    return (
      selectCustomerById(getState(), savedRow.id) ?? {
        ...savedRow,
        ...NEW_CUSTOMER_FIGURES,
      }
    );
  };
}
