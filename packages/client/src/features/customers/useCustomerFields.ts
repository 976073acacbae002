import {hasCapability} from '@counterfoil/domain/capabilities';
import {isIndianStore} from '@counterfoil/domain/india';
import type {Customer} from '@counterfoil/domain/schemas';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectPriceLists, useCurrentStore} from '../catalog';
import {selectIsOwner} from '../session';
import type {SelectOption} from '../settings';
import {STATE_OPTIONS} from '../suppliers';
import type {CustomerFormValues} from './customerFormValues';
import {useTaxIdLabel} from './useCustomer';

interface FieldProps {
  control: Control<CustomerFormValues, unknown, CustomerFormValues>;
  name: keyof CustomerFormValues;
  label: string;
  hint?: string;
}
type AmountFieldProps = FieldProps & {placeholder: string};
type SelectFieldProps = FieldProps & {options: SelectOption[]};

/** Props for the field components of both apps. A field is false when the member or the store has no use for it. */
export interface CustomerFields {
  name: FieldProps;
  phone: FieldProps;
  optInOffers: FieldProps;
  taxId: FieldProps;
  address: FieldProps;
  stateCode: SelectFieldProps | false;
  openingBalance: AmountFieldProps | false;
  creditLimit: AmountFieldProps | false;
  priceList: SelectFieldProps | false;
}

/** savedPriceList stays an option after its last price is removed. */
function usePriceListOptions(
  savedPriceList: Customer['priceList'],
): SelectOption[] {
  const names = new Set(useAppSelector(selectPriceLists));
  if (savedPriceList) {
    names.add(savedPriceList);
  }
  return Array.from(names, value => ({value, label: value}));
}

export function useCustomerFields(
  control: FieldProps['control'],
  customer: Customer | undefined,
): CustomerFields {
  const {t} = useTranslation(['customers', 'credit', 'common', 'billing']);
  const store = useCurrentStore();
  const isOwner = useAppSelector(selectIsOwner);
  const priceListOptions = usePriceListOptions(customer?.priceList);
  const canSetOpeningBalance = isOwner && !customer;
  const canSetPriceList =
    isOwner && hasCapability(store, 'packUnits') && priceListOptions.length > 0;
  const bindField = (name: FieldProps['name'], label: string): FieldProps => ({
    control,
    name,
    label,
  });

  return {
    name: bindField('name', t('common:fields.name')),
    phone: bindField('phone', t('common:fields.phone')),
    optInOffers: bindField('optInOffers', t('billing:customer.optIn')),
    taxId: bindField('taxId', useTaxIdLabel()),
    address: bindField('address', t('common:fields.address')),
    stateCode: isIndianStore(store) && {
      ...bindField('stateCode', t('fields.state')),
      hint: t('form.stateHint'),
      options: STATE_OPTIONS,
    },
    openingBalance: canSetOpeningBalance && {
      ...bindField('openingBalance', t('credit:kinds.opening')),
      hint: t('form.openingBalanceHint'),
      placeholder: '0',
    },
    creditLimit: isOwner && {
      ...bindField('creditLimit', t('fields.creditLimit')),
      hint: t('form.creditLimitHint'),
      placeholder: t('form.noCreditLimit'),
    },
    priceList: canSetPriceList && {
      ...bindField('priceList', t('fields.priceList')),
      options: priceListOptions,
    },
  };
}
