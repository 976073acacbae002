import {isValidTimeZone} from '@counterfoil/domain/dates';
import {isIndianStore} from '@counterfoil/domain/india';
import {
  createStoreSchema,
  type CreateStoreRequest,
  type ShopType,
} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store';
import {useSubmitForm, type SubmitForm} from '../forms';
import {createStore} from '../session';
import {
  addIndianStoreChecks,
  useStoreFields,
  type StoreFields,
} from '../settings/storeFields';

export interface CreateStoreValues {
  name: string;
  currency: string;
  state: string;
  taxId: string;
  shopType: ShopType | null;
}

function getDefaultTimeZone(store: {currency: string}): string {
  if (isIndianStore(store)) {
    return 'Asia/Kolkata';
  }
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  return isValidTimeZone(timeZone) ? timeZone : 'UTC';
}

export function useCreateStoreForm(): SubmitForm<
  CreateStoreValues,
  CreateStoreRequest
> &
  StoreFields {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const storeForm = useSubmitForm<CreateStoreValues, CreateStoreRequest>({
    schema: addIndianStoreChecks(createStoreSchema, t),
    defaultValues: {
      name: '',
      currency: 'INR',
      state: '',
      taxId: '',
      shopType: null,
    },
    onSubmit: async store => {
      await dispatch(
        createStore({...store, timeZone: getDefaultTimeZone(store)}),
      );
    },
  });
  return {...storeForm, ...useStoreFields(storeForm.form.watch('currency'))};
}
