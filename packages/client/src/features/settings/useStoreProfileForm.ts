import {findIndianState, isIndianStore} from '@counterfoil/domain/india';
import {
  REGISTRATIONS,
  storeProfileSchema,
  type Registration,
} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {useUpdateStore} from './settingsApi';
import {
  addIndianStoreChecks,
  useStoreFields,
  type SelectOption,
  type StoreFields,
} from './storeFields';

const profileSchema = storeProfileSchema.pick({
  name: true,
  currency: true,
  state: true,
  taxId: true,
  registration: true,
  address: true,
  phone: true,
  upiId: true,
  timeZone: true,
});
type StoreProfile = z.infer<typeof profileSchema>;

export interface StoreProfileForm
  extends SubmitForm<StoreProfile>, StoreFields {
  registrationOptions: SelectOption<Registration>[];
  registrationHint: string;
  /** Set while the selected currency differs from the saved one. */
  currencyHint: string | undefined;
}

/** Outside India the UPI field is hidden, so its validation error could not be shown. */
function omitHiddenUpiId(profile: StoreProfile): StoreProfile {
  return isIndianStore(profile) ? profile : {...profile, upiId: null};
}

export function useStoreProfileForm(onSaved?: () => void): StoreProfileForm {
  const {t} = useTranslation('settings');
  const store = useCurrentStore();
  const updateStore = useUpdateStore();
  const profileForm = useSubmitForm<StoreProfile>({
    schema: z.preprocess(
      omitHiddenUpiId,
      addIndianStoreChecks(profileSchema, t),
    ),
    defaultValues: {
      name: store.name,
      currency: store.currency,
      state:
        (isIndianStore(store) && findIndianState(store.state)?.name) ||
        store.state,
      taxId: store.taxId ?? '',
      registration: store.registration,
      address: store.address ?? '',
      phone: store.phone ?? '',
      upiId: store.upiId ?? '',
      timeZone: store.timeZone,
    },
    onSubmit: async ({
      taxId = null,
      address = null,
      phone = null,
      upiId = null,
      ...requiredFields
    }) => {
      await updateStore({...requiredFields, taxId, address, phone, upiId});
      onSaved?.();
    },
  });
  const [currency, registration] = profileForm.form.watch([
    'currency',
    'registration',
  ]);

  return {
    ...profileForm,
    ...useStoreFields(currency),
    registrationOptions: REGISTRATIONS.map(value => ({
      value,
      label: t(`registrations.${value}.label`),
    })),
    registrationHint: t(`registrations.${registration}.hint`),
    currencyHint:
      currency === store.currency ? undefined : t('store.currencyHint'),
  };
}
