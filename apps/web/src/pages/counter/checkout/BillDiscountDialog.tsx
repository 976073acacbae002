import {useBillDiscountForm} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormDialog} from '../../../ui';
import {DiscountField} from '../lines/DiscountField';

export function BillDiscountDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const discountForm = useBillDiscountForm(onClose);
  return (
    <FormDialog
      size="small"
      title={t('discount.onBill')}
      formState={discountForm}
      submitLabel={t('common:actions.apply')}
      onSubmit={discountForm.submit}
      onClose={onClose}>
      <FormProvider {...discountForm.form}>
        <DiscountField />
      </FormProvider>
    </FormDialog>
  );
}
