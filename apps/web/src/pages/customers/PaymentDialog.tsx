import {
  usePaymentForm,
  type PaymentFormOptions,
} from '@counterfoil/client/features/credit';
import type {LedgerEntry} from '@counterfoil/domain/credit';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DecimalField,
  FormDialog,
  KeyValueList,
  SegmentedControl,
  TextField,
} from '../../ui';
import {UpiQrCode} from '../delivery';

interface PaymentDialogProps {
  customer: Customer;
  options: PaymentFormOptions;
  onSaved: (payment: LedgerEntry) => void;
  onClose: () => void;
}

export function PaymentDialog({
  customer,
  options,
  onSaved,
  onClose,
}: PaymentDialogProps): ReactElement {
  const {t} = useTranslation(['credit', 'common']);
  const {control, fullAmountAction, upiAmount, ...form} = usePaymentForm(
    customer,
    options,
    onSaved,
  );
  return (
    <FormDialog
      size="small"
      title={form.title}
      description={customer.name}
      formState={form}
      submitLabel={form.submitLabel}
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      onClose={onClose}>
      {form.isAmountEditable && (
        <div className="space-y-2">
          <DecimalField
            control={control}
            name="amount"
            label={t('common:fields.amount')}
          />
          {fullAmountAction && (
            <Button size="small" onClick={fullAmountAction.onPress}>
              {fullAmountAction.label}
            </Button>
          )}
        </div>
      )}
      <SegmentedControl
        {...form.modeGroup}
        label={t('payment.mode')}
        className="w-full"
      />
      {upiAmount && <UpiQrCode amount={upiAmount} />}
      <TextField
        isOptional
        control={control}
        name="note"
        label={t('common:fields.note')}
      />
      <KeyValueList rows={form.balances} />
    </FormDialog>
  );
}
