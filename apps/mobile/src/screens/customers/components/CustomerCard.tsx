import {useDescribeCustomerBalance} from '@counterfoil/client/features/credit';
import {useFormatPhone} from '@counterfoil/client/features/customers';
import {isZero} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import {memo, type ReactElement} from 'react';
import {Badge, ListCard} from '../../../components';
import {useAppNavigation} from '../../../navigation';

export const CustomerCard = memo(function CustomerCard({
  customer,
}: {
  customer: Customer;
}): ReactElement {
  const navigation = useAppNavigation();
  const formatPhone = useFormatPhone();
  const {amount, ...badge} = useDescribeCustomerBalance()(customer.balance);
  return (
    <ListCard
      title={customer.name}
      subtitle={formatPhone(customer.phone)}
      {...(!isZero(customer.balance) && {
        value: amount,
        trailing: <Badge {...badge} />,
      })}
      onPress={() =>
        navigation.navigate('CustomerDetail', {customerId: customer.id})
      }
    />
  );
});
