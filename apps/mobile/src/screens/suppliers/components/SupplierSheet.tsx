import {useFormatters} from '@counterfoil/client/features/formatting';
import {useSupplierForm} from '@counterfoil/client/features/suppliers';
import type {Supplier} from '@counterfoil/domain/suppliers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DecimalField,
  FormSheet,
  SelectField,
  TextField,
} from '../../../components';

interface SupplierSheetProps {
  supplier?: Supplier;
  onClose: () => void;
}

export function SupplierSheet({
  supplier,
  onClose,
}: SupplierSheetProps): ReactElement {
  const {t} = useTranslation(['purchases', 'common', 'customers']);
  const {currencySymbol} = useFormatters();
  const form = useSupplierForm(supplier, onClose);
  const {control, stateOptions} = form;
  return (
    <FormSheet
      title={t(supplier ? 'suppliers.edit' : 'suppliers.add')}
      form={form}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common:fields.name')}
        autoCapitalize="words"
      />
      <TextField
        optional
        control={control}
        name="phone"
        label={t('common:fields.phone')}
        inputMode="tel"
      />
      <TextField
        optional
        control={control}
        name="taxId"
        label={form.taxIdLabel}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {stateOptions && (
        <SelectField
          control={control}
          name="stateCode"
          label={t('suppliers.state')}
          emptyLabel={t('customers:form.automaticState')}
          options={stateOptions}
        />
      )}
      <TextField
        optional
        control={control}
        name="address"
        label={t('common:fields.address')}
      />
      <DecimalField
        control={control}
        name="openingBalance"
        label={t('suppliers.openingBalance')}
        hint={t('suppliers.openingBalanceHint')}
        prefix={currencySymbol}
        placeholder="0"
      />
    </FormSheet>
  );
}
