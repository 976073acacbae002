import {useOpeningBalanceForm} from '@counterfoil/client/features/credit';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DecimalField,
  FormDialog,
  KeyValueList,
  SelectField,
  TextField,
} from '../../ui';

interface OpeningBalanceDialogProps {
  customer: Customer;
  onClose: () => void;
}

export function OpeningBalanceDialog({
  customer,
  onClose,
}: OpeningBalanceDialogProps): ReactElement {
  const {t} = useTranslation(['credit', 'common']);
  const {control, ...form} = useOpeningBalanceForm(customer, onClose);
  return (
    <FormDialog
      size="small"
      title={t('kinds.opening')}
      description={t('opening.hint')}
      formState={form}
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      onClose={onClose}>
      <SelectField
        control={control}
        name="direction"
        label={t('opening.direction')}
        options={form.directionOptions}
      />
      <DecimalField
        control={control}
        name="amount"
        label={t('common:fields.amount')}
      />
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
