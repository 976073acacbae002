import {useBillList} from '@counterfoil/client/features/bills';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {List, Screen, SearchBar} from '../../components';
import {BillCard} from '../bills/components/BillCard';
import {DeviceOnlyBanner} from '../bills/components/DeviceOnlyBanner';

export function FindReturnBillScreen(): ReactElement {
  const {t} = useTranslation(['returns', 'bills']);
  const [search, setSearch] = useState('');
  const {rows, isDeviceOnly, retry, isLoadingMore, loadMore} = useBillList({
    search,
  });
  return (
    <Screen
      title={t('findBill.title')}
      scroll={false}
      toolbar={
        <SearchBar
          value={search}
          onChangeText={setSearch}
          placeholder={t('bills:search')}
        />
      }>
      <List
        data={rows}
        keyExtractor={bill => bill.id}
        renderItem={({item}) => (
          <BillCard bill={item} targetScreen="NewReturn" />
        )}
        isLoading={!rows}
        isLoadingMore={isLoadingMore}
        onEndReached={loadMore}
        header={
          isDeviceOnly ? (
            <DeviceOnlyBanner message={t('bills:deviceOnly')} onRetry={retry} />
          ) : null
        }
        empty={{
          icon: 'search-outline',
          title: t('findBill.emptyTitle'),
          message: t('findBill.emptyMessage'),
        }}
      />
    </Screen>
  );
}
