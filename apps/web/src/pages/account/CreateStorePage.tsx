import {useCreateStoreForm} from '@counterfoil/client/features/account';
import {selectEmail} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SignOutButton} from '../../shell/SignOutButton';
import {
  Banner,
  Button,
  FieldGrid,
  Form,
  SelectField,
  TextField,
} from '../../ui';
import {StateField} from '../settings/StateField';
import {AccountLayout} from './AccountLayout';

export function CreateStorePage(): ReactElement {
  const {t} = useTranslation(['settings', 'account']);
  const email = useAppSelector(selectEmail);
  const storeForm = useCreateStoreForm();
  const {control, errorMessage} = storeForm;
  return (
    <AccountLayout
      title={t('account:createStore.title')}
      description={t('account:createStore.invitedHint', {email})}>
      <Form onSubmit={storeForm.submit}>
        <TextField
          control={control}
          name="name"
          label={t('store.name')}
          autoComplete="organization"
          autoFocus
        />
        <FieldGrid>
          <SelectField
            control={control}
            name="currency"
            label={t('store.currency')}
            options={storeForm.currencyOptions}
          />
          <StateField control={control} name="state" storeFields={storeForm} />
        </FieldGrid>
        <TextField
          control={control}
          name="taxId"
          label={storeForm.taxIdLabel}
          isOptional
        />
        <SelectField
          control={control}
          name="shopType"
          label={t('store.shopType')}
          hint={t('features.shopTypeHint')}
          placeholder={t('store.generalShop')}
          options={storeForm.shopTypeOptions}
        />
        {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
        <Button
          type="submit"
          variant="primary"
          isLoading={storeForm.isSubmitting}>
          {t('account:createStore.submit')}
        </Button>
        <SignOutButton />
      </Form>
    </AccountLayout>
  );
}
