import {createCustomerFieldSchemas} from '@counterfoil/domain/customers';
import {isIndianStore} from '@counterfoil/domain/india';
import {normalizePhone} from '@counterfoil/domain/phone';
import {customerInputSchema, type Customer} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {useAppDispatch, useAppSelector} from '../../../store';
import {selectCustomerByPhone, useCurrentStore} from '../../catalog';
import {useSubmitForm, type SubmitForm} from '../../forms';
import {saveCustomer} from '../../outbox';
import {selectIsBuyerAddressMissing} from '../state/cartSelectors';

const PHONE_QUERY = /^[+\d][\d\s-]*$/;

const quickAddSchema = customerInputSchema.pick({
  name: true,
  phone: true,
  optInOffers: true,
  taxId: true,
  address: true,
});
type QuickAddValues = z.infer<typeof quickAddSchema>;

interface QuickAddForm extends SubmitForm<QuickAddValues> {
  /** Set when a customer already has the typed phone number. submit then selects them and adds nobody. */
  duplicateMessage: string | null;
  submitLabel: string;
  /** False outside India. */
  hasGstinField: boolean;
  /** A large invoice, or one for a registered buyer, must carry an address. */
  hasAddressField: boolean;
}

/** query, the text that found no customer, fills the name or the phone number. */
export function useQuickAddCustomer(
  query: string,
  onSelect: (customer: Customer) => void,
): QuickAddForm {
  const {t} = useTranslation(['billing', 'common']);
  const dispatch = useAppDispatch();
  const store = useCurrentStore();
  const isAddressMissing = useAppSelector(selectIsBuyerAddressMissing);
  const text = query.trim();
  const isPhoneQuery = PHONE_QUERY.test(text);
  const submitForm = useSubmitForm<QuickAddValues>({
    schema: quickAddSchema.extend(createCustomerFieldSchemas(store)),
    defaultValues: {
      name: isPhoneQuery ? '' : text,
      phone: isPhoneQuery ? text : '',
      optInOffers: false,
      taxId: '',
      address: '',
    },
    onSubmit: async values => onSelect(await dispatch(saveCustomer(values))),
  });
  const quickAddForm = {
    ...submitForm,
    hasGstinField: isIndianStore(store),
    hasAddressField:
      isAddressMissing || Boolean(submitForm.form.watch('taxId')),
  };
  const phone = normalizePhone(submitForm.form.watch('phone') ?? '', store);
  const existingCustomer = useAppSelector(
    state => (phone && selectCustomerByPhone(state, phone)) || null,
  );

  if (!existingCustomer) {
    return {
      ...quickAddForm,
      duplicateMessage: null,
      submitLabel: t('common:actions.add'),
    };
  }
  const {name} = existingCustomer;
  return {
    ...quickAddForm,
    duplicateMessage: t('customer.exists', {name}),
    submitLabel: t('customer.useExisting', {name}),
    submit: async () => onSelect(existingCustomer),
  };
}
