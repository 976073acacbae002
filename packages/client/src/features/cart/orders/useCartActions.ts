import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../../store';
import {cartCleared, exchangeCancelled} from '../state/cartSlice';
import {heldBillRemoved, holdCart} from '../state/heldBills';
import type {HeldBillRow} from './useHeldBillRows';

interface Feedback {
  confirm(request: {
    title: string;
    message: string;
    confirmLabel: string;
    isDestructive: boolean;
  }): Promise<boolean>;
  showMessage(message: string, tone: 'success' | 'danger'): void;
}

export interface CartActions {
  holdBill(): void;
  clearBill(): Promise<void>;
  cancelExchange(): void;
  discardHeldBill(row: HeldBillRow): Promise<void>;
}

export function useCartActions({confirm, showMessage}: Feedback): CartActions {
  const {t} = useTranslation('orders');
  const dispatch = useAppDispatch();
  const confirmDiscard = (title: string): Promise<boolean> =>
    confirm({
      title,
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });

  return {
    holdBill() {
      const isHeld = dispatch(holdCart());
      if (isHeld) {
        showMessage(t('billHeld'), 'success');
      } else if (isHeld === false) {
        showMessage(t('heldBillsFull'), 'danger');
      }
    },
    async clearBill() {
      if (await confirmDiscard(t('discard.openBill'))) {
        dispatch(cartCleared());
      }
    },
    cancelExchange: () => dispatch(exchangeCancelled()),
    async discardHeldBill({id, title}) {
      if (await confirmDiscard(t('discard.heldBill', {name: title}))) {
        dispatch(heldBillRemoved(id));
      }
    },
  };
}
