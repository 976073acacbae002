import {sumDecimals, type Decimal} from '@counterfoil/domain/money';
import type {Item} from '@counterfoil/domain/schemas';
import {getItemSortName} from '@counterfoil/domain/stock';
import {createTableIndex} from '../../../replica';
import type {RootState} from '../../../store';
import {selectItemTable} from '../../catalog';
import {selectCart} from '../state/cartSlice';

/** A shorter code is a scale or menu number, which no package carries. */
const MIN_BARCODE_LENGTH = 8;

interface ItemNameIndex {
  itemsById: Map<string, Item>;
  /** Null after a change that can affect the order. A change of stock does not. */
  sortedIds: string[] | null;
}

function isQuickPickItem(item: Item | undefined): item is Item {
  return (
    item !== undefined &&
    item.active &&
    (item.isQuickPick || (item.code?.length ?? 0) < MIN_BARCODE_LENGTH)
  );
}

// The search index would also answer this, but only after indexing the whole catalog at start-up.
const getQuickPickIndex = createTableIndex<Item, ItemNameIndex>(
  () => ({itemsById: new Map(), sortedIds: null}),
  (index, previous, next) => {
    const removed = isQuickPickItem(previous) ? previous : undefined;
    const added = isQuickPickItem(next) ? next : undefined;
    if (added) {
      index.itemsById.set(added.id, added);
    } else if (removed) {
      index.itemsById.delete(removed.id);
    }
    if (
      (removed && getItemSortName(removed)) !==
      (added && getItemSortName(added))
    ) {
      index.sortedIds = null;
    }
  },
);

export function selectHasQuickPickItems(state: RootState): boolean {
  return getQuickPickIndex(selectItemTable(state)).itemsById.size > 0;
}

/** Returns the first limit items in the order of getItemSortName. */
export function selectQuickPickItems(state: RootState, limit: number): Item[] {
  const index = getQuickPickIndex(selectItemTable(state));
  index.sortedIds ??= Array.from(index.itemsById.values(), item => ({
    id: item.id,
    sortKey: getItemSortName(item).toLowerCase(),
  }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({id}) => id);
  return index.sortedIds
    .slice(0, limit)
    .flatMap(id => index.itemsById.get(id) ?? []);
}

/** Null when the item is not in the cart. */
export function selectCartQtyOfItem(
  state: RootState,
  itemId: string,
): Decimal | null {
  const lines = selectCart(state).lines.filter(line => line.itemId === itemId);
  return lines.length > 0 ? sumDecimals(lines.map(line => line.qty)) : null;
}
