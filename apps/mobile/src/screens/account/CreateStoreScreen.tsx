import {useCreateStoreForm} from '@counterfoil/client/features/account';
import {selectEmail} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, Screen, SelectField, SubmitFooter} from '../../components';
import {StoreIdentityFields} from '../settings/components/StoreIdentityFields';
import {SignOutButton} from './SignOutButton';

export function CreateStoreScreen(): ReactElement {
  const {t} = useTranslation(['account', 'settings']);
  const email = useAppSelector(selectEmail);
  const storeForm = useCreateStoreForm();
  return (
    <Screen
      title={t('createStore.title')}
      actions={<SignOutButton isIconOnly />}
      footer={
        <SubmitFooter form={storeForm} submitLabel={t('createStore.submit')} />
      }>
      <Banner message={t('createStore.invitedHint', {email})} />
      <FormProvider {...storeForm.form}>
        <StoreIdentityFields fields={storeForm} />
      </FormProvider>
      <SelectField
        control={storeForm.control}
        name="shopType"
        label={t('settings:store.shopType')}
        hint={t('settings:features.shopTypeHint')}
        emptyLabel={t('settings:store.generalShop')}
        options={storeForm.shopTypeOptions}
      />
    </Screen>
  );
}
