import {formatBillNumber} from '@counterfoil/domain/billing';
import {
  billPrefixSchema,
  storeProfileSchema,
} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {useAppSelector} from '../../store';
import {useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {selectSeries} from '../session';
import {useUpdateStore} from './settingsApi';

const billingSettingsSchema = storeProfileSchema.pick({
  billPrefix: true,
  nextBillSeq: true,
  maxBillerDiscountPercent: true,
  shiftsEnabled: true,
});
type BillingSettings = z.infer<typeof billingSettingsSchema>;

export function useBillingSettingsForm(
  onSaved?: () => void,
): SubmitForm<BillingSettings> & {prefixHint: string} {
  const {t} = useTranslation('settings');
  const {billPrefix, nextBillSeq, maxBillerDiscountPercent, shiftsEnabled} =
    useCurrentStore();
  const series = useAppSelector(selectSeries);
  const updateStore = useUpdateStore();
  const settingsForm = useSubmitForm<BillingSettings>({
    schema: billingSettingsSchema,
    defaultValues: {
      billPrefix,
      nextBillSeq,
      maxBillerDiscountPercent,
      shiftsEnabled,
    },
    onSubmit: settings => updateStore(settings).then(onSaved),
  });

  const billNo = formatBillNumber({
    prefix:
      billPrefixSchema.safeParse(settingsForm.form.watch('billPrefix')).data ??
      billPrefix,
    counterCode: series?.counterCode ?? 'A',
    sequence: series?.nextBillSeq ?? nextBillSeq,
  });
  return {...settingsForm, prefixHint: t('billing.prefixHint', {billNo})};
}
