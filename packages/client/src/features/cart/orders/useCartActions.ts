import {calculateTicketLines} from '@counterfoil/domain/cart';
import type {UnknownAction} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {useAppStore} from '../../../store';
import {
  cartCleared,
  exchangeCancelled,
  selectCart,
  type Cart,
} from '../state/cartSlice';
import {heldBillRemoved, holdCart, selectHeldBills} from '../state/heldBills';
import type {HeldBillRow} from './useHeldBillRows';
import {useTicketContent, type OutputTicket} from './useTicketContent';

interface Feedback {
  confirm(request: {
    title: string;
    message: string;
    confirmLabel: string;
    isDestructive: boolean;
  }): Promise<boolean>;
  showMessage(message: string, tone: 'success' | 'danger'): void;
  outputTicket: OutputTicket;
}

export interface CartActions {
  holdBill(): void;
  clearBill(): Promise<void>;
  cancelExchange(): void;
  discardHeldBill(row: HeldBillRow): Promise<void>;
}

export function useCartActions({
  confirm,
  showMessage,
  outputTicket,
}: Feedback): CartActions {
  const {t} = useTranslation('orders');
  const {dispatch, getState} = useAppStore();
  const describeTicket = useTicketContent();

  /** After a confirmation, dispatches discardAction and cancels what the kitchen was sent for cart. */
  async function discardCart(
    title: string,
    cart: Cart | undefined,
    discardAction: UnknownAction,
  ): Promise<void> {
    const cancelledLines = calculateTicketLines([], cart?.ticketedLines ?? []);
    const needsTicket = cart && cancelledLines.length > 0;
    const isConfirmed = await confirm({
      title,
      message: t(needsTicket ? 'discard.ticketedMessage' : 'discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    dispatch(discardAction);
    if (
      needsTicket &&
      !(await outputTicket(describeTicket(cart.order, cancelledLines)))
    ) {
      showMessage(t('ticket.cancellationFailed'), 'danger');
    }
  }

  return {
    holdBill() {
      const outcome = dispatch(holdCart());
      if (outcome === 'held') {
        showMessage(t('billHeld'), 'success');
      } else if (outcome === 'heldBillsFull') {
        showMessage(t('heldBillsFull'), 'danger');
      }
    },
    clearBill: () =>
      discardCart(t('discard.openBill'), selectCart(getState()), cartCleared()),
    cancelExchange: () => dispatch(exchangeCancelled()),
    discardHeldBill: ({id, title}) =>
      discardCart(
        t('discard.heldBill', {name: title}),
        selectHeldBills(getState()).bills.find(bill => bill.id === id)?.cart,
        heldBillRemoved(id),
      ),
  };
}
