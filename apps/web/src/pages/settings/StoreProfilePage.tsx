import {useStoreProfileForm} from '@counterfoil/client/features/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FieldGrid, SelectField, TextField} from '../../ui';
import {SettingsForm, useSavedToast} from './SettingsForm';
import {StateField} from './StateField';

export function StoreProfilePage(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const form = useStoreProfileForm(useSavedToast());
  const {control} = form;
  return (
    <SettingsForm form={form}>
      <Card title={t('store.title')}>
        <FieldGrid>
          <TextField control={control} name="name" label={t('store.name')} />
          <TextField
            control={control}
            name="phone"
            label={t('common:fields.phone')}
            type="tel"
            isOptional
          />
          <TextField
            control={control}
            name="address"
            label={t('common:fields.address')}
            hint={t('store.addressHint')}
            rows={2}
            isOptional
            className="col-span-full"
          />
          <StateField control={control} name="state" storeFields={form} />
          <TextField
            control={control}
            name="taxId"
            label={form.taxIdLabel}
            isOptional
          />
          {form.isIndian && (
            <>
              <SelectField
                control={control}
                name="registration"
                label={t('store.registration')}
                hint={form.registrationHint}
                options={form.registrationOptions}
              />
              <TextField
                control={control}
                name="upiId"
                label={t('store.upiId')}
                hint={t('store.upiIdHint')}
                inputMode="email"
                isOptional
              />
            </>
          )}
          <SelectField
            control={control}
            name="currency"
            label={t('store.currency')}
            hint={form.currencyHint}
            options={form.currencyOptions}
          />
          <TextField
            control={control}
            name="timeZone"
            label={t('store.timeZone')}
            hint={t('store.timeZoneHint')}
          />
        </FieldGrid>
      </Card>
    </SettingsForm>
  );
}
