import {isIndianStore} from '@counterfoil/domain/india';
import {
  isValidSupplierTaxId,
  supplierProfileSchema,
} from '@counterfoil/domain/suppliers';
import {describeRule} from '@counterfoil/domain/validation';
import {useTranslation} from 'react-i18next';
import {useCurrentStore} from '../catalog';

interface TaxIdField {
  label: string;
  schema: typeof supplierProfileSchema.shape.taxId;
}

export function useSupplierTaxIdField(): TaxIdField {
  const {t} = useTranslation('purchases');
  const store = useCurrentStore();
  return {
    label: t(isIndianStore(store) ? 'suppliers.gstin' : 'suppliers.taxId'),
    schema: supplierProfileSchema.shape.taxId.refine(
      taxId => isValidSupplierTaxId(taxId, store),
      describeRule('gstin', 'must be a valid GSTIN'),
    ),
  };
}
