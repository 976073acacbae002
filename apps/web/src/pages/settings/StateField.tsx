import type {StoreFields} from '@counterfoil/client/features/settings';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField, TextField, type FormBinding} from '../../ui';

/** A list of India's states, or free text for a store elsewhere. */
export function StateField<Values extends FieldValues, Output>({
  storeFields,
  ...binding
}: FormBinding<Values, Output> & {storeFields: StoreFields}): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  return storeFields.isIndian ? (
    <SelectField
      {...binding}
      label={t('store.state')}
      placeholder={t('common:fields.choose')}
      options={storeFields.stateOptions}
    />
  ) : (
    <TextField {...binding} label={t('store.region')} />
  );
}
