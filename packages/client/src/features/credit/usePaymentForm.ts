import {
  getEntryNumber,
  toLedgerEntry,
  type LedgerEntry,
} from '@counterfoil/domain/credit';
import {
  addDecimals,
  getAbsoluteDecimal,
  isPositive,
  negateDecimal,
  subtractDecimals,
  toDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import {
  customerEntrySchema,
  SETTLEMENT_MODES,
  type Customer,
  type SettlementKind,
  type SettlementMode,
} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {useAppDispatch, useAppStore, useCreateId} from '../../store';
import {selectCustomerById, useCurrentStore} from '../catalog';
import {
  listLabeledValues,
  useFormatters,
  type LabeledValue,
} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {addCustomerEntry} from '../outbox';
import type {SelectOption} from '../settings';
import {useFormatBalance} from './useDescribeCustomerBalance';

const [, paymentEntrySchema] = customerEntrySchema.options;
export const paymentFormSchema = paymentEntrySchema.pick({
  amount: true,
  paymentMode: true,
  note: true,
});
type PaymentFormValues = z.infer<typeof paymentFormSchema>;

export interface PaymentFormOptions {
  kind: SettlementKind;
  /** The payment that a refund undoes. It fills in the form. */
  refundedPayment?: LedgerEntry;
}

interface PaymentForm extends SubmitForm<PaymentFormValues> {
  title: string;
  /** False for an undo, which is for the payment's whole amount. */
  isAmountEditable: boolean;
  modeGroup: {
    options: SelectOption<SettlementMode>[];
    value: SettlementMode;
    onChange(mode: SettlementMode): void;
  };
  /** Fills in the whole balance. Null when there are no dues to collect, or no advance to pay back. */
  fullAmountAction: {label: string; onPress(): void} | null;
  /** The balance before and, once amount is valid, after the payment. */
  balances: LabeledValue[];
  /** Null unless a valid amount is collected by UPI. */
  upiAmount: Decimal | null;
  submitLabel: string;
}

export function usePaymentForm(
  {id: customerId, balance}: Customer,
  {kind, refundedPayment}: PaymentFormOptions,
  onSaved: (payment: LedgerEntry) => void,
): PaymentForm {
  const {t} = useTranslation(['credit', 'common']);
  const {formatMoney} = useFormatters();
  const formatBalance = useFormatBalance();
  const dispatch = useAppDispatch();
  const appStore = useAppStore();
  const {timeZone} = useCurrentStore();
  const [id] = useState(useCreateId());
  const submitForm = useSubmitForm<PaymentFormValues>({
    schema: paymentFormSchema,
    defaultValues: {
      amount: refundedPayment ? getAbsoluteDecimal(refundedPayment.amount) : '',
      paymentMode: refundedPayment?.paymentMode ?? 'cash',
      note: refundedPayment
        ? t('refund.note', {number: getEntryNumber(refundedPayment)})
        : '',
    },
    async onSubmit(values) {
      const entry = await dispatch(
        addCustomerEntry({
          ...values,
          id,
          customerId,
          kind,
          paymentId: refundedPayment?.id,
        }),
      );
      onSaved({
        ...toLedgerEntry(entry, timeZone),
        balance: selectCustomerById(appStore.getState(), customerId)?.balance,
      });
    },
  });
  const {watch, setValue} = submitForm.form;
  const paymentMode = watch('paymentMode');
  const amount = paymentFormSchema.shape.amount.safeParse(watch('amount')).data;
  const isRefund = kind === 'refund';
  const fullAmount = isRefund ? negateDecimal(balance) : balance;
  const applyAmount = isRefund ? addDecimals : subtractDecimals;

  return {
    ...submitForm,
    title: t(refundedPayment ? 'refund.undo' : `${kind}.title`),
    isAmountEditable: !refundedPayment,
    modeGroup: {
      options: SETTLEMENT_MODES.map(value => ({
        value,
        label: t(`common:paymentModes.${value}`),
      })),
      value: paymentMode,
      onChange: mode => setValue('paymentMode', mode),
    },
    fullAmountAction: isPositive(fullAmount)
      ? {
          label: t(`${kind}.fullAmount`, {amount: formatMoney(fullAmount)}),
          onPress: () =>
            setValue('amount', toDecimal(fullAmount), {shouldValidate: true}),
        }
      : null,
    balances: listLabeledValues([
      {label: t('balance.current'), value: formatBalance(balance)},
      {
        label: t('payment.balanceAfter'),
        value: amount && formatBalance(applyAmount(balance, amount)),
      },
    ]),
    upiAmount: amount && !isRefund && paymentMode === 'upi' ? amount : null,
    submitLabel: amount
      ? t(`${kind}.submit`, {amount: formatMoney(amount)})
      : t(`${kind}.title`),
  };
}
