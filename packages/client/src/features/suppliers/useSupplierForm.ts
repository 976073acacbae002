import {INDIAN_STATES, isIndianStore} from '@counterfoil/domain/india';
import {toDecimal} from '@counterfoil/domain/money';
import {
  supplierProfileSchema,
  type Supplier,
  type SupplierProfile,
} from '@counterfoil/domain/suppliers';
import {useState} from 'react';
import {useCreateId} from '../../store';
import {useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import type {SelectOption} from '../settings';
import {suppliersApi} from './suppliersApi';
import {useSupplierTaxIdField} from './useSupplierTaxIdField';

export const STATE_OPTIONS = INDIAN_STATES.map(({code, name}) => ({
  value: code,
  label: name,
})).sort((left, right) => (left.label < right.label ? -1 : 1));

interface SupplierForm extends SubmitForm<SupplierProfile> {
  taxIdLabel: string;
  /** Null outside India, and when a GSTIN already names the state. */
  stateOptions: SelectOption[] | null;
}

/** Without supplier, the form creates one. */
export function useSupplierForm(
  supplier: Supplier | undefined,
  onSaved: () => void,
): SupplierForm {
  const isIndian = isIndianStore(useCurrentStore());
  const taxIdField = useSupplierTaxIdField();
  const [newId] = useState(useCreateId());
  const [saveSupplier] = suppliersApi.useSaveSupplierMutation();
  const submitForm = useSubmitForm<SupplierProfile>({
    schema: supplierProfileSchema.extend({taxId: taxIdField.schema}),
    defaultValues: {
      name: supplier?.name ?? '',
      phone: supplier?.phone ?? '',
      taxId: supplier?.taxId ?? '',
      stateCode: supplier?.stateCode ?? '',
      address: supplier?.address ?? '',
      openingBalance: supplier ? toDecimal(supplier.openingBalance) : '',
    },
    async onSubmit(profile) {
      await saveSupplier({
        ...profile,
        id: supplier?.id ?? newId,
        stateCode: profile.taxId ? null : profile.stateCode,
      }).unwrap();
      onSaved();
    },
  });
  return {
    ...submitForm,
    taxIdLabel: taxIdField.label,
    stateOptions:
      isIndian && !submitForm.form.watch('taxId') ? STATE_OPTIONS : null,
  };
}
