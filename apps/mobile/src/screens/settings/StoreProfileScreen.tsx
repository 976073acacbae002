import {useStoreProfileForm} from '@counterfoil/client/features/settings';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField, TextField} from '../../components';
import {EMAIL_INPUT_PROPS} from '../../components/fields/TextField';
import {SettingsFormScreen} from './components/SettingsFormScreen';
import {StoreIdentityFields} from './components/StoreIdentityFields';

export function StoreProfileScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const profile = useStoreProfileForm();
  const {control} = profile;
  return (
    <SettingsFormScreen title={t('store.title')} form={profile}>
      <FormProvider {...profile.form}>
        <StoreIdentityFields fields={profile} />
      </FormProvider>
      {profile.isIndian && (
        <>
          <SelectField
            control={control}
            name="registration"
            label={t('store.registration')}
            hint={profile.registrationHint}
            options={profile.registrationOptions}
          />
          <TextField
            {...EMAIL_INPUT_PROPS}
            optional
            control={control}
            name="upiId"
            label={t('store.upiId')}
            hint={t('store.upiIdHint')}
          />
        </>
      )}
      <TextField
        optional
        multiline
        control={control}
        name="address"
        label={t('common:fields.address')}
        hint={t('store.addressHint')}
      />
      <TextField
        optional
        control={control}
        name="phone"
        label={t('common:fields.phone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="timeZone"
        label={t('store.timeZone')}
        hint={t('store.timeZoneHint')}
        autoCorrect={false}
      />
    </SettingsFormScreen>
  );
}
