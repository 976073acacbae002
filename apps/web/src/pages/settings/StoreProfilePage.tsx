import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {
  useStoreProfileForm,
  type StoreProfileForm,
} from '@counterfoil/client/features/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FieldGrid, SelectField, TextField} from '../../ui';
import {SettingsForm, useSavedToast} from './SettingsForm';
import {StateField} from './StateField';

function ContactCard({control, isIndian}: StoreProfileForm): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  return (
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
        />
        {isIndian && (
          <TextField
            control={control}
            name="upiId"
            label={t('store.upiId')}
            hint={t('store.upiIdHint')}
            inputMode="email"
            isOptional
          />
        )}
      </FieldGrid>
    </Card>
  );
}

function TaxDetailsCard(form: StoreProfileForm): ReactElement {
  const {t} = useTranslation(['settings', 'web']);
  const {control} = form;
  return (
    <Card title={t('web:settings.taxDetails')}>
      <FieldGrid>
        <StateField control={control} name="state" storeFields={form} />
        <TextField
          control={control}
          name="taxId"
          label={form.taxIdLabel}
          isOptional
        />
        {form.isIndian && (
          <SelectField
            control={control}
            name="registration"
            label={t('store.registration')}
            hint={form.registrationHint}
            options={form.registrationOptions}
          />
        )}
      </FieldGrid>
    </Card>
  );
}

function CurrencyAndTimeCard({
  control,
  currencyHint,
  currencyOptions,
}: StoreProfileForm): ReactElement {
  const {t} = useTranslation(['settings', 'web']);
  const store = useCurrentStore();
  // A browser lists one name for each zone, and the store may have another (Asia/Kolkata, Asia/Calcutta).
  const timeZones = new Set([
    store.timeZone,
    ...Intl.supportedValuesOf('timeZone'),
  ]);
  return (
    <Card title={t('web:settings.currencyAndTime')}>
      <FieldGrid>
        <SelectField
          control={control}
          name="currency"
          label={t('store.currency')}
          hint={currencyHint}
          options={currencyOptions}
        />
        <SelectField
          control={control}
          name="timeZone"
          label={t('store.timeZone')}
          hint={t('store.timeZoneHint')}
          options={[...timeZones].sort().map(value => ({value, label: value}))}
        />
      </FieldGrid>
    </Card>
  );
}

export function StoreProfilePage(): ReactElement {
  const form = useStoreProfileForm(useSavedToast());
  return (
    <SettingsForm form={form}>
      <ContactCard {...form} />
      <TaxDetailsCard {...form} />
      <CurrencyAndTimeCard {...form} />
    </SettingsForm>
  );
}
