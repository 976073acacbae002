import {useBillingSettingsForm} from '@counterfoil/client/features/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DecimalField,
  IntegerField,
  RowGroup,
  SwitchField,
  TextField,
} from '../../components';
import {SettingsFormScreen} from './components/SettingsFormScreen';

export function BillingSettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const form = useBillingSettingsForm();
  const {control} = form;
  return (
    <SettingsFormScreen title={t('billing.title')} form={form}>
      <TextField
        control={control}
        name="billPrefix"
        label={t('billing.prefix')}
        hint={form.prefixHint}
        autoCapitalize="characters"
        autoCorrect={false}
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
        label={t('billing.discountLimit')}
        hint={t('billing.discountLimitHint')}
        suffix="%"
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="shiftsEnabled"
          label={t('billing.shifts')}
          hint={t('billing.shiftsHint')}
        />
      </RowGroup>
    </SettingsFormScreen>
  );
}
