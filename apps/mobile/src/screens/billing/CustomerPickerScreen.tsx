import {useCustomerDetails} from '@counterfoil/client/features/cart';
import {useCustomerSearch} from '@counterfoil/client/features/catalog';
import type {Customer} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, List, ListCard, Screen, SearchBar} from '../../components';
import {useReturnResult} from '../../navigation';
import {QuickAddSheet} from './components/QuickAddSheet';

interface CustomerCardProps {
  customer: Customer;
  onSelect: (customer: Customer) => void;
}

function CustomerCard({customer, onSelect}: CustomerCardProps): ReactElement {
  return (
    <ListCard
      icon="person-outline"
      title={customer.name}
      subtitle={useCustomerDetails(customer)}
      onPress={() => onSelect(customer)}
    />
  );
}

export function CustomerPickerScreen(): ReactElement {
  const {t} = useTranslation('billing');
  const returnResult = useReturnResult<'CustomerPicker'>();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const {rows, loadMore} = useCustomerSearch(query);

  function selectCustomer(customer: Customer): void {
    setIsAdding(false);
    returnResult(customer);
  }

  return (
    <Screen
      scroll={false}
      title={t('customer.title')}
      toolbar={
        <SearchBar
          autoFocus
          value={query}
          placeholder={t('customer.search')}
          onChangeText={setQuery}
        />
      }
      footer={
        <Button
          variant={rows.length > 0 ? 'secondary' : 'primary'}
          icon="person-add-outline"
          label={t('customer.add')}
          onPress={() => setIsAdding(true)}
        />
      }>
      <List
        isTypeAhead
        data={rows}
        renderItem={({item}) => (
          <CustomerCard customer={item} onSelect={selectCustomer} />
        )}
        onEndReached={loadMore}
        empty={{
          icon: 'people-outline',
          title: t('customer.empty'),
          message: t('customer.emptyHint'),
        }}
      />
      {isAdding && (
        <QuickAddSheet
          query={query}
          onSelect={selectCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
