import type {CartError} from '@counterfoil/domain/cart';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDelayedFlag} from '../../../hooks';
import {toApiError, useErrorMessage} from '../../../services';
import {useAppSelector, useAppStore} from '../../../store';
import {useShiftGuard, type ShiftEntryFormProps} from '../../shifts';
import {selectCart, type Cart} from '../state/cartSlice';
import {
  selectCartError,
  selectCreditLimitError,
} from '../state/checkoutSelectors';
import {completeSale, type CompletedSale} from '../state/completeSale';
import {useCartErrorMessage} from '../useCartErrorMessage';

/** A bill is usually stored sooner, and a spinner's frames would only delay Bill done. */
const SPINNER_DELAY_MS = 200;

interface CheckoutHandlers {
  onCompleted(sale: CompletedSale): void;
  /** Lets the screen open the input that resolves the error. */
  onRefused?(error: CartError): void;
}

export interface Checkout {
  /** Never rejects, and is ignored while an earlier call is pending. */
  complete(): Promise<void>;
  isCompleting: boolean;
  showsSpinner: boolean;
  notice: {tone: 'danger' | 'warning'; message: string} | null;
  /** Set while the sale waits for the opening cash. It completes once the shift is open. */
  shiftPrompt: ShiftEntryFormProps | null;
}

export function useCheckout({
  onCompleted,
  onRefused,
}: CheckoutHandlers): Checkout {
  const {t} = useTranslation('billing');
  const {dispatch, getState} = useAppStore();
  const getCartErrorMessage = useCartErrorMessage();
  const getErrorMessage = useErrorMessage();
  const {ensureShift, shiftPrompt} = useShiftGuard(complete);
  const isPending = useRef(false);
  const [isCompleting, setIsCompleting] = useState(false);
  // A failure is shown until the cart changes.
  const [failure, setFailure] = useState<{cart: Cart; message: string}>();
  const errorMessage = useAppSelector(state =>
    failure?.cart === selectCart(state) ? failure.message : null,
  );
  const warningMessage = useAppSelector(state => {
    const error = selectCreditLimitError(state);
    return error && getCartErrorMessage(error);
  });

  async function complete(): Promise<void> {
    if (isPending.current) {
      return;
    }
    const error = selectCartError(getState());
    if (error) {
      setFailure({
        cart: selectCart(getState()),
        message: getCartErrorMessage(error),
      });
      onRefused?.(error);
      return;
    }
    if (!ensureShift()) {
      return;
    }
    isPending.current = true;
    setIsCompleting(true);
    const sale = await dispatch(completeSale()).catch(saveError =>
      setFailure({
        cart: selectCart(getState()),
        message:
          toApiError(saveError).code === 'STORAGE_WRITE'
            ? t('errors.saveFailed')
            : getErrorMessage(saveError),
      }),
    );
    isPending.current = false;
    setIsCompleting(false);
    if (sale) {
      setFailure(undefined);
      onCompleted(sale);
    }
  }

  const message = errorMessage ?? warningMessage;
  return {
    complete,
    isCompleting,
    showsSpinner: useDelayedFlag(isCompleting, SPINNER_DELAY_MS),
    shiftPrompt,
    notice: message
      ? {tone: errorMessage ? 'danger' : 'warning', message}
      : null,
  };
}
