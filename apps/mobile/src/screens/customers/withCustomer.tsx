import {useCustomer} from '@counterfoil/client/features/customers';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import type {ScreenProps} from '../../navigation';

type CustomerScreenName =
  'CustomerDetail' | 'CustomerStatement' | 'CustomerPayment' | 'PaymentReceipt';

export type CustomerScreenProps<Name extends CustomerScreenName> =
  ScreenProps<Name> & {customer: Customer};

/** Passes the customer of the route's customerId to CustomerScreen, or says that the device does not have them. */
export function withCustomer<
  Props extends {route: {params: {customerId: string}}},
>(
  CustomerScreen: ComponentType<Props & {customer: Customer}>,
): (props: Props) => ReactElement {
  return function ScreenWithCustomer(props) {
    const {t} = useTranslation('customers');
    const customer = useCustomer(props.route.params.customerId);
    return customer ? (
      <CustomerScreen {...props} customer={customer} />
    ) : (
      <Screen title={t('fields.customer')}>
        <EmptyState
          icon="person-outline"
          title={t('detail.notFound')}
          message={t('detail.notFoundHint')}
        />
      </Screen>
    );
  };
}
