import {
  createBillParties,
  isBuyerAddressMissing,
  type BillParties,
} from '@counterfoil/domain/billing';
import type {PricedLine} from '@counterfoil/domain/cart';
import type {Decimal} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {RootState} from '../../../store';
import {
  selectCustomerById,
  selectItemTable,
  selectStore,
  selectTaxRates,
} from '../../catalog';
import {selectIsOwner} from '../../session';
import {selectCart, type Cart} from './cartSlice';
import {createLinePricer} from './createLinePricer';
import {priceCart, summarizeLines, type PricedCart} from './priceCart';

const getLinePricer = lruMemoize(createLinePricer);

export function selectCustomerOfCart(
  state: RootState,
  {customerId}: Cart,
): Customer | null {
  return (customerId && selectCustomerById(state, customerId)) || null;
}

/** Omits a line whose item the catalog does not hold. */
export function selectLinesOfCart(state: RootState, cart: Cart): PricedLine[] {
  const priceLines = getLinePricer(
    selectItemTable(state),
    selectTaxRates(state),
    selectStore(state),
    selectCustomerOfCart(state, cart)?.priceList ?? null,
    cart.pricingDate,
  );
  return priceLines(cart.lines);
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
