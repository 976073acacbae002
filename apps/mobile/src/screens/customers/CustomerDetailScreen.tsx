import {useDescribeCustomerBalance} from '@counterfoil/client/features/credit';
import {
  useCustomerProfile,
  useFormatPhone,
} from '@counterfoil/client/features/customers';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {isPositive} from '@counterfoil/domain/money';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FigureCard,
  IconButton,
  KeyValueCard,
  ListRow,
  Row,
  RowGroup,
  Screen,
} from '../../components';
import {OpeningBalanceSheet} from './components/OpeningBalanceSheet';
import {ReminderRows} from './components/ReminderRows';
import type {CustomerScreenProps} from './withCustomer';

export function CustomerDetailScreen({
  customer,
  navigation,
}: CustomerScreenProps<'CustomerDetail'>): ReactElement {
  const {t} = useTranslation(['customers', 'credit']);
  const formatPhone = useFormatPhone();
  const isOwner = useAppSelector(selectIsOwner);
  const balance = useDescribeCustomerBalance()(customer.balance);
  const {figures, details, overLimitLabel, offerDisabledReason} =
    useCustomerProfile(customer);
  const [isEditingBalance, setIsEditingBalance] = useState(false);
  const hasDues = isPositive(customer.balance);
  const params = {customerId: customer.id};
  const openNewOffer = (): void =>
    navigation.navigate('NewOffer', {customerIds: [customer.id]});

  return (
    <Screen
      title={customer.name}
      subtitle={formatPhone(customer.phone)}
      actions={
        <IconButton
          icon="create-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('CustomerForm', params)}
        />
      }
      footer={
        <Button
          variant={hasDues ? 'primary' : 'secondary'}
          icon="cash-outline"
          label={t('credit:payment.title')}
          onPress={() =>
            navigation.navigate('CustomerPayment', {...params, kind: 'payment'})
          }
        />
      }>
      <Row>
        <FigureCard
          icon="wallet-outline"
          tone={overLimitLabel ? 'danger' : balance.tone}
          label={balance.label}
          value={balance.amount}
          caption={overLimitLabel ?? undefined}
        />
      </Row>
      <KeyValueCard rows={figures} />
      <RowGroup>
        <ListRow
          icon="book-outline"
          title={t('credit:statement.title')}
          onPress={() => navigation.navigate('CustomerStatement', params)}
        />
        <ListRow
          icon="receipt-outline"
          title={t('detail.bills')}
          onPress={() => navigation.navigate('Bills', params)}
        />
        {isOwner && (
          <ListRow
            icon="megaphone-outline"
            tone={offerDisabledReason ? 'neutral' : 'accent'}
            title={t('detail.sendOffer')}
            subtitle={offerDisabledReason}
            onPress={offerDisabledReason ? undefined : openNewOffer}
          />
        )}
      </RowGroup>
      {hasDues && <ReminderRows customer={customer} />}
      <KeyValueCard rows={details} />
      {isOwner && (
        <RowGroup>
          <ListRow
            icon="arrow-undo-outline"
            title={t('credit:refund.title')}
            subtitle={t('credit:refund.hint')}
            onPress={() =>
              navigation.navigate('CustomerPayment', {
                ...params,
                kind: 'refund',
              })
            }
          />
          <ListRow
            icon="flag-outline"
            title={t('credit:kinds.opening')}
            subtitle={t('credit:opening.hint')}
            onPress={() => setIsEditingBalance(true)}
          />
        </RowGroup>
      )}
      {isEditingBalance && (
        <OpeningBalanceSheet
          customer={customer}
          onClose={() => setIsEditingBalance(false)}
        />
      )}
    </Screen>
  );
}
