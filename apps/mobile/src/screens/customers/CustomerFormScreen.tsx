import {
  useCustomer,
  useCustomerForm,
} from '@counterfoil/client/features/customers';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DecimalField,
  RowGroup,
  Screen,
  SelectField,
  SubmitFooter,
  SwitchField,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../components';
import type {ScreenProps} from '../../navigation';

export function CustomerFormScreen({
  route,
  navigation,
}: ScreenProps<'CustomerForm'>): ReactElement {
  const {t} = useTranslation('customers');
  const {currencySymbol} = useFormatters();
  const showToast = useToast();
  const customer = useCustomer(route.params.customerId);
  const form = useCustomerForm(customer, ({id: customerId}) => {
    disableGuard();
    showToast(t('saved'));
    if (customer) {
      navigation.goBack();
    } else {
      navigation.replace('CustomerDetail', {customerId});
    }
  });
  const disableGuard = useDiscardGuard(form.isDirty);
  const {fields} = form;

  return (
    <Screen title={form.title} footer={<SubmitFooter form={form} />}>
      <TextField
        {...fields.name}
        autoFocus={!customer}
        autoCapitalize="words"
      />
      <TextField {...fields.phone} optional inputMode="tel" />
      <RowGroup>
        <SwitchField {...fields.optInOffers} />
      </RowGroup>
      {fields.openingBalance && (
        <DecimalField {...fields.openingBalance} prefix={currencySymbol} />
      )}
      {fields.creditLimit && (
        <DecimalField {...fields.creditLimit} prefix={currencySymbol} />
      )}
      {fields.priceList && (
        <SelectField {...fields.priceList} emptyLabel={t('form.noPriceList')} />
      )}
      <TextField
        {...fields.taxId}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField {...fields.address} optional multiline />
      {fields.stateCode && (
        <SelectField
          {...fields.stateCode}
          emptyLabel={t('form.automaticState')}
        />
      )}
    </Screen>
  );
}
