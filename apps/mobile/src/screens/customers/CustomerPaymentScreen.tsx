import {usePaymentForm} from '@counterfoil/client/features/credit';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  Column,
  DecimalField,
  KeyValueCard,
  Screen,
  SegmentedControl,
  SubmitFooter,
  TextField,
  useDiscardGuard,
} from '../../components';
import {UpiQrCode} from '../delivery';
import type {CustomerScreenProps} from './withCustomer';

export function CustomerPaymentScreen({
  customer,
  route,
  navigation,
}: CustomerScreenProps<'CustomerPayment'>): ReactElement {
  const {t} = useTranslation(['credit', 'common']);
  const {currencySymbol} = useFormatters();
  const form = usePaymentForm(customer, route.params, payment => {
    disableGuard();
    navigation.replace('PaymentReceipt', {customerId: customer.id, payment});
  });
  const disableGuard = useDiscardGuard(form.isDirty);
  const {control, fullAmountAction, upiAmount} = form;

  return (
    <Screen
      title={form.title}
      subtitle={customer.name}
      footer={<SubmitFooter form={form} submitLabel={form.submitLabel} />}>
      {form.isAmountEditable && (
        <Column gap="xs">
          <DecimalField
            autoFocus
            control={control}
            name="amount"
            label={t('common:fields.amount')}
            prefix={currencySymbol}
          />
          {fullAmountAction && (
            <Column align="flex-start">
              <Chip {...fullAmountAction} />
            </Column>
          )}
        </Column>
      )}
      <SegmentedControl {...form.modeGroup} />
      {upiAmount !== null && <UpiQrCode amount={upiAmount} />}
      <KeyValueCard rows={form.balances} />
      <TextField
        optional
        control={control}
        name="note"
        label={t('common:fields.note')}
      />
    </Screen>
  );
}
