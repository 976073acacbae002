import {
  limitRefunds,
  suggestCashAmounts,
  type Tender,
} from '@counterfoil/domain/cart';
import {sumPaymentsByMode} from '@counterfoil/domain/billing';
import {isPositive, toDecimal, type Decimal} from '@counterfoil/domain/money';
import {PAYMENT_MODES, type PaymentMode} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../store';
import {useCurrentStore} from '../../catalog';
import {useFormatters} from '../../formatting';
import {
  paymentAmountChanged,
  paymentModeChanged,
  selectCart,
} from '../state/cartSlice';
import {
  isInvalidPaymentAmount,
  selectNextBillNo,
  selectSettlement,
} from '../state/checkoutSelectors';

export interface PaymentFigure {
  label: string;
  value: string;
}

export interface PaymentField {
  mode: PaymentMode;
  label: string;
  text: string;
  /** The amount that blank text stands for. */
  placeholder: string;
  error: string | undefined;
  /** Amounts to offer for one tap: likely banknotes, or the unpaid part of a split. */
  suggestions: Decimal[];
  setText(text: string): void;
}

interface PaymentBalance extends PaymentFigure {
  isSettled: boolean;
}

interface PaymentInput {
  /** False when an exchange's returned goods pay for the whole bill. */
  needsPayment: boolean;
  mode: Tender['mode'];
  modeOptions: {value: Tender['mode']; label: string}[];
  setMode(mode: Tender['mode']): void;
  fields: PaymentField[];
  /** The change, shortfall or excess. Null while the exact amount is assumed. */
  balance: PaymentBalance | null;
  /** Null when nothing is paid by UPI or the store has no UPI id. */
  upiPayment: {amount: Decimal; reference: string | undefined} | null;
  /** True when any part goes on the customer's account. */
  usesCredit: boolean;
  /** Set for a payment that is taken outside the app. */
  reminder: string | null;
}

/** Returns the amount to collect or, when an exchange returns more than it sells, to refund. */
export function useAmountDue(): PaymentFigure {
  const {t} = useTranslation(['billing', 'common']);
  const {formatMoney} = useFormatters();
  const {amountDue, refundDue} = useAppSelector(selectSettlement);
  const refunds = useAppSelector(
    state => selectCart(state).pendingReturn?.creditNote.refunds,
  );
  const mode = limitRefunds(refunds ?? [], refundDue)
    .map(refund => t(`common:paymentModes.${refund.mode}`))
    .join(' + ');
  return isPositive(refundDue)
    ? {label: t('done.refund', {mode}), value: formatMoney(refundDue)}
    : {label: t('payment.toPay'), value: formatMoney(amountDue)};
}

function usePaymentBalance(): PaymentBalance | null {
  const {t} = useTranslation('billing');
  const {formatMoney} = useFormatters();
  const settlement = useAppSelector(selectSettlement);
  const key =
    (['excess', 'shortfall'] as const).find(name =>
      isPositive(settlement[name]),
    ) ?? 'change';
  return key === 'change' && settlement.cashTendered === null
    ? null
    : {
        label: t(`payment.${key}`),
        value: formatMoney(settlement[key]),
        isSettled: key === 'change',
      };
}

export function usePayment(): PaymentInput {
  const {t} = useTranslation(['billing', 'common']);
  const dispatch = useAppDispatch();
  const {paymentMode, paymentAmounts, pendingReturn} =
    useAppSelector(selectCart);
  const {amountDue, shortfall, payments} = useAppSelector(selectSettlement);
  const store = useCurrentStore();
  const reference = useAppSelector(selectNextBillNo);
  // A typed amount keeps the controls, so that it can be cleared.
  const needsPayment =
    !pendingReturn ||
    isPositive(amountDue) ||
    Object.values(paymentAmounts).some(Boolean);
  const isSplit = paymentMode === 'split';
  const upiAmount = sumPaymentsByMode(payments, 'upi');
  const upiPayment =
    store.upiId && isPositive(upiAmount)
      ? {amount: upiAmount, reference}
      : null;

  function createField(mode: PaymentMode): PaymentField {
    const text = paymentAmounts[mode] ?? '';
    const remainder =
      text === '' && isPositive(shortfall) ? [toDecimal(shortfall)] : [];
    return {
      mode,
      label: isSplit
        ? t(`common:paymentModes.${mode}`)
        : t('payment.cashReceived'),
      text,
      placeholder: isSplit ? '0' : toDecimal(amountDue),
      error: isInvalidPaymentAmount(text)
        ? t('errors.invalidAmount')
        : undefined,
      suggestions: isSplit ? remainder : suggestCashAmounts(amountDue),
      setText: nextText =>
        dispatch(paymentAmountChanged({mode, text: nextText})),
    };
  }

  return {
    needsPayment,
    mode: paymentMode,
    modeOptions: [
      ...PAYMENT_MODES.map(mode => ({
        value: mode,
        label: t(`common:paymentModes.${mode}`),
      })),
      {value: 'split', label: t('payment.split')},
    ],
    setMode: mode => dispatch(paymentModeChanged(mode)),
    fields: PAYMENT_MODES.filter(
      mode =>
        needsPayment &&
        (isSplit || (mode === 'cash' && paymentMode === 'cash')),
    ).map(createField),
    balance: usePaymentBalance(),
    upiPayment,
    reminder:
      needsPayment &&
      (paymentMode === 'card' || (paymentMode === 'upi' && !upiPayment))
        ? t('payment.confirmFirst')
        : null,
    usesCredit: payments.some(({mode}) => mode === 'credit'),
  };
}
