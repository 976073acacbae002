import {createCustomerFieldSchemas} from '@counterfoil/domain/customers';
import {isPositive} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {useAppDispatch, useAppStore, useCreateId} from '../../store';
import {selectCustomerByPhone, useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {addCustomerEntry, saveCustomer} from '../outbox';
import {
  customerFormSchema,
  getDefaultValues,
  type CustomerFormValues,
} from './customerFormValues';
import {useCustomerFields, type CustomerFields} from './useCustomerFields';

interface CustomerForm extends SubmitForm<CustomerFormValues> {
  title: string;
  fields: CustomerFields;
}

/** Refuses a phone number that another customer has, unless the two already share it. */
function useCustomerFormSchema(
  id: string,
  savedPhone: Customer['phone'],
): z.ZodType<CustomerFormValues> {
  const {t} = useTranslation('billing');
  const appStore = useAppStore();
  const {phone, taxId} = createCustomerFieldSchemas(useCurrentStore());
  return customerFormSchema.extend({
    taxId,
    phone: phone.superRefine((value, context) => {
      const holder = selectCustomerByPhone(appStore.getState(), value);
      if (holder && holder.id !== id && value !== savedPhone) {
        context.addIssue(t('customer.exists', {name: holder.name}));
      }
    }),
  });
}

/** Without customer, the form creates one. */
export function useCustomerForm(
  customer: Customer | undefined,
  onSaved: (customer: Customer) => void,
): CustomerForm {
  const {t} = useTranslation('customers');
  const dispatch = useAppDispatch();
  const createId = useCreateId();
  // Fixed at mount: a retry repeats the ids, and a merge must not point the form at another customer.
  const [id] = useState(() => customer?.id ?? createId());
  const [entryId] = useState(createId);
  const submitForm = useSubmitForm<CustomerFormValues>({
    schema: useCustomerFormSchema(id, customer?.phone),
    defaultValues: getDefaultValues(customer),
    async onSubmit({openingBalance, ...fields}) {
      const savedCustomer = await dispatch(saveCustomer({...fields, id}));
      if (isPositive(openingBalance)) {
        await dispatch(
          addCustomerEntry({
            id: entryId,
            kind: 'opening',
            customerId: id,
            amount: openingBalance,
          }),
        );
      }
      onSaved(savedCustomer);
    },
  });
  return {
    ...submitForm,
    title: t(customer ? 'edit' : 'add'),
    fields: useCustomerFields(submitForm.control, customer),
  };
}
