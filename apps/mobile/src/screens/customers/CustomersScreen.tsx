import {
  useCustomerList,
  type CustomerFilter,
} from '@counterfoil/client/features/customers';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ChipGroup,
  FloatingButton,
  IconButton,
  List,
  ListCard,
  Screen,
  SearchBar,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {CustomerCard} from './components/CustomerCard';

export function CustomersScreen({
  navigation,
}: ScreenProps<'Customers'>): ReactElement {
  const {t} = useTranslation([
    'customers',
    'credit',
    'common',
    'billing',
    'offers',
  ]);
  const isOwner = useAppSelector(selectIsOwner);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');
  const {hasCustomers, dues, ...list} = useCustomerList({
    query,
    filter,
    sort:
      filter === 'dues'
        ? {key: 'balance', direction: 'desc'}
        : {key: 'name', direction: 'asc'},
  });
  const addAction = {
    label: t('add'),
    onPress: () => navigation.navigate('CustomerForm', {}),
  };
  const importAction = {
    label: t('import'),
    onPress: () => navigation.navigate('Import', {kind: 'customers'}),
  };
  const firstCustomerActions = {
    action: addAction,
    children: isOwner && <Button variant="ghost" {...importAction} />,
  };

  return (
    <Screen
      title={t('common:tabs.customers')}
      subtitle={list.countLabel}
      scroll={false}
      actions={
        isOwner &&
        hasCustomers && (
          <>
            <IconButton
              icon="megaphone-outline"
              label={t('offers:title')}
              onPress={() => navigation.navigate('Offers')}
            />
            <IconButton icon="cloud-upload-outline" {...importAction} />
          </>
        )
      }
      toolbar={
        hasCustomers && (
          <>
            <SearchBar
              value={query}
              onChangeText={setQuery}
              placeholder={t('billing:customer.search')}
            />
            <ChipGroup
              options={list.filterOptions}
              value={filter}
              onChange={setFilter}
            />
          </>
        )
      }>
      <List
        key={filter}
        data={list.rows}
        keyExtractor={customer => customer.id}
        renderItem={({item}) => <CustomerCard customer={item} />}
        onEndReached={list.onLoadMore}
        isLoading={!list.rows && !list.error}
        error={list.error}
        onRetry={list.onRetry}
        header={
          dues && query === '' ? (
            <ListCard
              icon="hourglass-outline"
              tone="warning"
              title={t('credit:ageing.title')}
              subtitle={`${dues.amount} · ${dues.countLabel}`}
              onPress={() => navigation.navigate('Ageing')}
            />
          ) : null
        }
        empty={{
          icon: 'people-outline',
          ...list.emptyState,
          ...(!hasCustomers && firstCustomerActions),
        }}
      />
      {hasCustomers && <FloatingButton {...addAction} />}
    </Screen>
  );
}
