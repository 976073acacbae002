import {
  createBillParties,
  isBuyerAddressMissing,
  type BillParties,
} from '@counterfoil/domain/billing';
import {
  priceItemLines,
  type CartLine,
  type PricedLine,
} from '@counterfoil/domain/cart';
import type {IsoDate} from '@counterfoil/domain/dates';
import type {Decimal} from '@counterfoil/domain/money';
import type {Customer, Item, Store} from '@counterfoil/domain/schemas';
import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {RootState} from '../../../store';
import {
  selectCustomerById,
  selectItemById,
  selectStore,
  selectTaxRateById,
} from '../../catalog';
import {selectIsOwner} from '../../session';
import {selectCart, type Cart} from './cartSlice';
import {priceCart, summarizeLines, type PricedCart} from './priceCart';

const groupLinesByItemId = weakMapMemoize((lines: CartLine[]) => {
  const groups = new Map<string, [CartLine, ...CartLine[]]>();
  for (const line of lines) {
    const group = groups.get(line.itemId);
    groups.set(line.itemId, group ? [...group, line] : [line]);
  }
  return groups;
});

/**
 * Each line is a separate cache key, so a scan reprices only the scanned item. A line
 * comes first, because the cache's nested maps would otherwise live as long as the item.
 */
const priceLineGroup = weakMapMemoize(
  (
    firstLine: CartLine,
    item: Item,
    store: Store,
    ratePercent: Decimal,
    priceList: string | null,
    today: IsoDate,
    ...otherLines: CartLine[]
  ) =>
    priceItemLines([firstLine, ...otherLines], item, ratePercent, {
      store,
      priceList,
      today,
    }),
);

export function selectCustomerOfCart(
  state: RootState,
  {customerId}: Cart,
): Customer | null {
  return (customerId && selectCustomerById(state, customerId)) || null;
}

/** Omits a line whose item the catalog does not hold. */
export function selectLinesOfCart(state: RootState, cart: Cart): PricedLine[] {
  const store = selectStore(state);
  const priceList = selectCustomerOfCart(state, cart)?.priceList ?? null;
  const linesById = new Map<string, PricedLine>();
  for (const [itemId, [firstLine, ...otherLines]] of groupLinesByItemId(
    cart.lines,
  )) {
    const item = selectItemById(state, itemId);
    const taxRate = item && selectTaxRateById(state, item.taxRateId);
    if (store && taxRate) {
      priceLineGroup(
        firstLine,
        item,
        store,
        taxRate.percent,
        priceList,
        cart.pricingDate,
        ...otherLines,
      ).forEach(line => linesById.set(line.id, line));
    }
  }
  return cart.lines.flatMap(line => linesById.get(line.id) ?? []);
}

const selectLinesBeforeBillDiscount = lruMemoize(
  (state: RootState) => selectLinesOfCart(state, selectCart(state)),
  {
    resultEqualityCheck: shallowEqual,
  },
);

export const selectPricedCart: (state: RootState) => PricedCart =
  createSelector(
    [
      selectLinesBeforeBillDiscount,
      (state: RootState) => selectCart(state).discount,
    ],
    priceCart,
  );

export const selectCartLinesNewestFirst: (state: RootState) => PricedLine[] =
  createSelector([selectPricedCart], ({lines}) => [...lines].reverse());

export function selectCartLineById(
  state: RootState,
  lineId: string | null,
): PricedLine | undefined {
  return lineId
    ? selectPricedCart(state).lines.find(({id}) => id === lineId)
    : undefined;
}

export function selectCartGrandTotal(state: RootState): Decimal {
  return selectPricedCart(state).grandTotal;
}

export function selectCartLineCount(state: RootState): number {
  return selectPricedCart(state).lines.length;
}

export function selectHasCartLines(state: RootState): boolean {
  return selectCartLineCount(state) > 0;
}

export function selectCartCustomer(state: RootState): Customer | null {
  return selectCustomerOfCart(state, selectCart(state));
}

export const selectCartParties: (state: RootState) => BillParties | null =
  createSelector(
    [
      selectStore,
      selectCartCustomer,
      (state: RootState) => selectCart(state).placeOfSupply,
    ],
    (store, customer, placeOfSupply) =>
      store && {
        ...createBillParties(store, customer),
        ...(placeOfSupply && {placeOfSupply}),
      },
  );

export const selectIsBuyerAddressMissing: (state: RootState) => boolean =
  createSelector(
    [selectCartParties, selectPricedCart],
    (parties, {lines}) =>
      parties !== null &&
      isBuyerAddressMissing(parties, summarizeLines(lines).rateTotals),
  );

/** Null for an owner, who has no limit. */
export function selectMaxDiscountPercent(state: RootState): Decimal | null {
  return selectIsOwner(state)
    ? null
    : (selectStore(state)?.maxBillerDiscountPercent ?? '0');
}
