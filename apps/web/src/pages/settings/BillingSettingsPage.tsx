import {useBillingSettingsForm} from '@counterfoil/client/features/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  DecimalField,
  FieldGrid,
  IntegerField,
  SwitchField,
  TextField,
} from '../../ui';
import {SettingsForm, useSavedToast} from './SettingsForm';

export function BillingSettingsPage(): ReactElement {
  const {t} = useTranslation('settings');
  const form = useBillingSettingsForm(useSavedToast());
  const {control} = form;
  return (
    <SettingsForm form={form}>
      <Card title={t('billing.title')}>
        <FieldGrid>
          <TextField
            control={control}
            name="billPrefix"
            label={t('billing.prefix')}
            hint={form.prefixHint}
            autoCapitalize="characters"
          />
          <IntegerField
            control={control}
            name="nextBillSeq"
            label={t('billing.firstNumber')}
            hint={t('billing.firstNumberHint')}
          />
          <DecimalField
            control={control}
            name="maxBillerDiscountPercent"
            label={`${t('billing.discountLimit')} (%)`}
            hint={t('billing.discountLimitHint')}
          />
        </FieldGrid>
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="shiftsEnabled"
          label={t('billing.shifts')}
          hint={t('billing.shiftsHint')}
        />
      </Card>
    </SettingsForm>
  );
}
