import {toLedgerEntry, type LedgerEntry} from '@counterfoil/domain/credit';
import {
  isPositive,
  subtractDecimals,
  toDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import {
  customerEntrySchema,
  SETTLEMENT_MODES,
  type Customer,
  type SettlementMode,
} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useAppDispatch, useAppStore, useCreateId} from '../../store';
import {selectCustomerById, useCurrentStore} from '../catalog';
import {useFormatters} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {listFacts, type Fact} from '../items';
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

interface PaymentForm extends SubmitForm<PaymentFormValues> {
  modeGroup: {
    options: SelectOption<SettlementMode>[];
    value: SettlementMode;
    onChange(mode: SettlementMode): void;
  };
  /** Fills in the whole balance. Null when the customer owes nothing. */
  fullAmountAction: {label: string; onPress(): void} | null;
  /** The balance before and, once amount is valid, after the payment. */
  balances: Fact[];
  /** Null unless a valid amount is paid by UPI. */
  upiAmount: Decimal | null;
  submitLabel: string;
}

export function usePaymentForm(
  {id: customerId, balance}: Customer,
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
    // A payment cannot be undone, so amount is never filled in unasked.
    defaultValues: {amount: '', paymentMode: 'cash', note: ''},
    async onSubmit(values) {
      const entry = await dispatch(
        addCustomerEntry({...values, id, customerId, kind: 'payment'}),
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

  return {
    ...submitForm,
    modeGroup: {
      options: SETTLEMENT_MODES.map(value => ({
        value,
        label: t(`common:paymentModes.${value}`),
      })),
      value: paymentMode,
      onChange: mode => setValue('paymentMode', mode),
    },
    fullAmountAction: isPositive(balance)
      ? {
          label: t('payment.fullAmount', {amount: formatMoney(balance)}),
          onPress: () =>
            setValue('amount', toDecimal(balance), {shouldValidate: true}),
        }
      : null,
    balances: listFacts([
      {label: t('balance.current'), value: formatBalance(balance)},
      {
        label: t('payment.balanceAfter'),
        value: amount && formatBalance(subtractDecimals(balance, amount)),
      },
    ]),
    upiAmount: amount && paymentMode === 'upi' ? amount : null,
    submitLabel: amount
      ? t('payment.submit', {amount: formatMoney(amount)})
      : t('payment.title'),
  };
}
