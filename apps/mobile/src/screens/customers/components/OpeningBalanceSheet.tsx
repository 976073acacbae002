import {useOpeningBalanceForm} from '@counterfoil/client/features/credit';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DecimalField,
  FormSheet,
  KeyValueCard,
  SelectField,
  TextField,
} from '../../../components';

interface OpeningBalanceSheetProps {
  customer: Customer;
  onClose: () => void;
}

export function OpeningBalanceSheet({
  customer,
  onClose,
}: OpeningBalanceSheetProps): ReactElement {
  const {t} = useTranslation(['credit', 'common']);
  const {currencySymbol} = useFormatters();
  const form = useOpeningBalanceForm(customer, onClose);
  return (
    <FormSheet title={t('kinds.opening')} form={form} onClose={onClose}>
      <SelectField
        control={form.control}
        name="direction"
        label={t('opening.direction')}
        options={form.directionOptions}
      />
      <DecimalField
        control={form.control}
        name="amount"
        label={t('common:fields.amount')}
        prefix={currencySymbol}
      />
      <TextField
        optional
        control={form.control}
        name="note"
        label={t('common:fields.note')}
      />
      <KeyValueCard rows={form.balances} />
    </FormSheet>
  );
}
