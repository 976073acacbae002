import type {Discount} from '@counterfoil/domain/billing';
import {
  canMergeLines,
  type CartLine,
  type OrderedQty,
  type Tender,
} from '@counterfoil/domain/cart';
import type {IsoDate} from '@counterfoil/domain/dates';
import {addDecimals, isPositive} from '@counterfoil/domain/money';
import type {CalculatedReturn} from '@counterfoil/domain/returns';
import type {PaymentMode} from '@counterfoil/domain/schemas';
import {
  createSlice,
  original,
  type Action,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {registerSlice, type RootState} from '../../../store';
import type {CreditNoteDraft} from '../../outbox';

export type OrderKind = 'held' | 'table' | 'quotation';

export interface Order {
  kind: OrderKind;
  name?: string;
}

export interface PendingReturn {
  billNo: string;
  /** refunds are those of a plain return; checkout replaces the part that the new bill offsets. */
  creditNote: Omit<CreditNoteDraft, 'lines'> & CalculatedReturn;
  /** The bill's credit notes that creditNote was calculated against. */
  earlierNoteIds: string[];
}

export interface Cart {
  /** The most recently added line is last. */
  lines: CartLine[];
  /** The day that batch expiry is compared with. */
  pricingDate: IsoDate;
  customerId: string | null;
  placeOfSupply: string | null;
  discount: Discount | null;
  paymentMode: Tender['mode'];
  /** As typed, so a value may be invalid. */
  paymentAmounts: Partial<Record<PaymentMode, string>>;
  order: Order | null;
  /** The quantities that kitchen tickets have listed so far. */
  ticketedLines: OrderedQty[];
  pendingReturn: PendingReturn | null;
}

const EMPTY_CART: Cart = {
  lines: [],
  pricingDate: '1970-01-01',
  customerId: null,
  placeOfSupply: null,
  discount: null,
  paymentMode: 'cash',
  paymentAmounts: {},
  order: null,
  ticketedLines: [],
  pendingReturn: null,
};

function mergeLines(existing: CartLine, added: CartLine): CartLine {
  return {
    ...existing,
    qty: addDecimals(existing.qty, added.qty),
    serialNumbers: added.serialNumbers
      ? [...(existing.serialNumbers ?? []), ...added.serialNumbers]
      : existing.serialNumbers,
  };
}

const cartSlice = createSlice({
  name: 'cart',
  initialState: EMPTY_CART,
  reducers: {
    lineAdded(
      cart,
      {payload: {line, today}}: PayloadAction<{line: CartLine; today: IsoDate}>,
    ) {
      // Reading the lines through the draft would create a proxy for each of them.
      const {lines} = original(cart) ?? cart;
      const existing = lines.find(other => canMergeLines(other, line));
      cart.lines = [
        ...lines.filter(other => other !== existing),
        existing ? mergeLines(existing, line) : line,
      ];
      cart.pricingDate = today;
    },
    lineReplaced(cart, {payload}: PayloadAction<CartLine>) {
      cart.lines = cart.lines.map(line =>
        line.id === payload.id ? payload : line,
      );
    },
    /** Does nothing when the step would leave no positive qty. */
    lineQtyStepped(
      cart,
      {payload}: PayloadAction<{lineId: string; step: '1' | '-1'}>,
    ) {
      const line = cart.lines.find(({id}) => id === payload.lineId);
      const qty = addDecimals(line?.qty ?? '0', payload.step);
      if (line && isPositive(qty)) {
        line.qty = qty;
      }
    },
    lineRemoved(cart, {payload: lineId}: PayloadAction<string>) {
      cart.lines = cart.lines.filter(line => line.id !== lineId);
      // An empty cart does not show these, so they must not carry over to the next sale.
      if (cart.lines.length === 0) {
        cart.discount = null;
        cart.paymentMode = EMPTY_CART.paymentMode;
        cart.paymentAmounts = {};
      }
    },
    customerChanged(cart, {payload}: PayloadAction<string | null>) {
      cart.customerId = payload;
      cart.placeOfSupply = null;
    },
    placeOfSupplyChanged(cart, {payload}: PayloadAction<string | null>) {
      cart.placeOfSupply = payload;
    },
    billDiscountChanged(cart, {payload}: PayloadAction<Discount | null>) {
      cart.discount = payload;
    },
    paymentModeChanged(cart, {payload}: PayloadAction<Tender['mode']>) {
      if (cart.paymentMode !== payload) {
        cart.paymentMode = payload;
        cart.paymentAmounts = {};
      }
    },
    paymentAmountChanged(
      cart,
      {payload}: PayloadAction<{mode: PaymentMode; text: string}>,
    ) {
      cart.paymentAmounts[payload.mode] = payload.text;
    },
    orderChanged(cart, {payload}: PayloadAction<Order>) {
      cart.order = payload;
    },
    linesTicketed(cart, {payload}: PayloadAction<OrderedQty[]>) {
      cart.ticketedLines.push(...payload);
    },
    exchangeStarted(cart, {payload}: PayloadAction<PendingReturn>) {
      cart.pendingReturn = payload;
      cart.customerId ??= payload.creditNote.customerId ?? null;
    },
    exchangeCancelled(cart) {
      cart.pendingReturn = null;
    },
    cartRestored: (_cart, {payload}: PayloadAction<Cart>) => payload,
    cartCleared: () => EMPTY_CART,
  },
});

export const {
  billDiscountChanged,
  cartCleared,
  cartRestored,
  customerChanged,
  exchangeCancelled,
  exchangeStarted,
  lineAdded,
  lineQtyStepped,
  lineRemoved,
  lineReplaced,
  linesTicketed,
  orderChanged,
  paymentAmountChanged,
  paymentModeChanged,
  placeOfSupplyChanged,
} = cartSlice.actions;

/** True for an action that changes what the cart would sell or how it is paid. */
export function isCartEdit(action: Action): boolean {
  return (
    action.type.startsWith(`${cartSlice.name}/`) &&
    !cartCleared.match(action) &&
    !linesTicketed.match(action)
  );
}

export const selectCart = registerSlice(cartSlice, 'store');

export function selectHasOpenBill(state: RootState): boolean {
  const {lines, order, pendingReturn} = selectCart(state);
  return lines.length > 0 || order !== null || pendingReturn !== null;
}
