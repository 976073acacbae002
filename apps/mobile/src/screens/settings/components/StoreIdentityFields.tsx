import type {StoreFields} from '@counterfoil/client/features/settings';
import type {Store} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField, TextField} from '../../../components';

/** The fields that Create store and Store profile share. Needs a FormProvider. */
export function StoreIdentityFields({
  fields,
}: {
  fields: StoreFields & {currencyHint?: string};
}): ReactElement {
  const {t} = useTranslation('settings');
  const {control} =
    useFormContext<Pick<Store, 'name' | 'currency' | 'state' | 'taxId'>>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('store.name')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="currency"
        label={t('store.currency')}
        hint={fields.currencyHint}
        options={fields.currencyOptions}
      />
      {fields.isIndian ? (
        <SelectField
          control={control}
          name="state"
          label={t('store.state')}
          options={fields.stateOptions}
        />
      ) : (
        <TextField
          control={control}
          name="state"
          label={t('store.region')}
          autoCapitalize="words"
        />
      )}
      <TextField
        optional
        control={control}
        name="taxId"
        label={fields.taxIdLabel}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
