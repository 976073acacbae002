import {
  useDescribeBalance,
  useSupplierList,
} from '@counterfoil/client/features/suppliers';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  FloatingButton,
  List,
  ListCard,
  Screen,
  SearchBar,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {SupplierSheet} from './components/SupplierSheet';

export function SuppliersScreen({
  navigation,
}: ScreenProps<'Suppliers'>): ReactElement {
  const {t} = useTranslation(['purchases', 'items']);
  const describeBalance = useDescribeBalance();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const {rows, totalDueLabel, emptyState, error, onRetry} =
    useSupplierList(query);
  const addAction = {
    label: t('suppliers.add'),
    onPress: () => setIsAdding(true),
  };

  return (
    <Screen
      title={t('items:tools.suppliers')}
      subtitle={totalDueLabel}
      scroll={false}
      toolbar={
        <SearchBar
          value={query}
          onChangeText={setQuery}
          placeholder={t('suppliers.search')}
        />
      }>
      <List
        data={rows}
        keyExtractor={supplier => supplier.id}
        isLoading={!rows && !error}
        error={error}
        onRetry={onRetry}
        empty={{icon: 'business-outline', ...emptyState, action: addAction}}
        renderItem={({item: {id, name, phone, balance}}) => {
          const {amount, ...badge} = describeBalance(balance);
          return (
            <ListCard
              title={name}
              subtitle={phone}
              value={amount}
              trailing={<Badge {...badge} />}
              onPress={() =>
                navigation.navigate('SupplierDetail', {supplierId: id})
              }
            />
          );
        }}
      />
      {rows?.length ? <FloatingButton {...addAction} /> : null}
      {isAdding && <SupplierSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
