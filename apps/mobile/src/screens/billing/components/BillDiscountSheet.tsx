import {useBillDiscountForm} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button} from '../../../components';
import {DiscountField} from './DiscountField';

export function BillDiscountSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const {form, isDirty, submit} = useBillDiscountForm(onClose);
  return (
    <BottomSheet
      title={t('discount.onBill')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common:actions.apply')} onPress={submit} />}>
      <FormProvider {...form}>
        <DiscountField autoFocus />
      </FormProvider>
    </BottomSheet>
  );
}
