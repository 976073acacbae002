import {useBillDiscountForm} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {DiscountField} from './DiscountField';

export function BillDiscountSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const discountForm = useBillDiscountForm(onClose);
  return (
    <FormSheet
      title={t('discount.onBill')}
      form={discountForm}
      submitLabel={t('common:actions.apply')}
      onClose={onClose}>
      <FormProvider {...discountForm.form}>
        <DiscountField autoFocus />
      </FormProvider>
    </FormSheet>
  );
}
