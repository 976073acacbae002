import {useBillList} from '@counterfoil/client/features/bills';
import {selectCustomerById} from '@counterfoil/client/features/catalog';
import {useToday} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {BillFilter} from '@counterfoil/domain/bills';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  DateRangeControl,
  IconButton,
  KeyValueRow,
  List,
  Screen,
  SearchBar,
  SyncBadge,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {BillCard} from './components/BillCard';
import {BillFilterSheet} from './components/BillFilterSheet';
import {DeviceOnlyBanner} from './components/DeviceOnlyBanner';

export function BillsScreen({route}: ScreenProps<'Bills'>): ReactElement {
  const {t} = useTranslation('bills');
  const today = useToday();
  const {
    from = today,
    to = today,
    customerId,
    ...initialFilter
  } = route.params ?? {};
  const customer = useAppSelector(state =>
    selectCustomerById(state, customerId),
  );
  const [range, setRange] = useState({from, to});
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<BillFilter>(initialFilter);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const list = useBillList({
    ...filter,
    ...range,
    search,
    customerId,
  });
  const activeFilterCount = Object.values(filter).filter(Boolean).length;

  function clearFilters(): void {
    setSearch('');
    setFilter({});
  }

  return (
    <Screen
      title={t('title')}
      subtitle={customer?.name}
      scroll={false}
      actions={
        <>
          <SyncBadge />
          <IconButton
            icon="options-outline"
            label={t('filters.title')}
            badgeCount={activeFilterCount}
            onPress={() => setIsFilterOpen(true)}
          />
        </>
      }
      toolbar={
        <>
          <SearchBar
            value={search}
            onChangeText={setSearch}
            placeholder={t('search')}
          />
          {list.ignoresDates ? (
            <AppText variant="caption">{t('filters.allDates')}</AppText>
          ) : (
            <DateRangeControl value={range} onChange={setRange} />
          )}
        </>
      }>
      <List
        data={list.rows}
        keyExtractor={bill => bill.id}
        renderItem={({item}) => <BillCard bill={item} />}
        isLoading={!list.rows}
        isLoadingMore={list.isLoadingMore}
        onEndReached={list.loadMore}
        header={
          <>
            {list.isDeviceOnly && (
              <DeviceOnlyBanner
                message={t('deviceOnly')}
                onRetry={list.retry}
              />
            )}
            {list.totals && list.rows?.length ? (
              <Card>
                <KeyValueRow
                  isTotal
                  label={list.totals.label}
                  value={list.totals.amount}
                  valueColor="accentText"
                />
              </Card>
            ) : null}
          </>
        }
        empty={
          search || activeFilterCount > 0
            ? {
                icon: 'search-outline',
                title: t('noMatches.title'),
                message: t('noMatches.message'),
                action: {label: t('filters.clear'), onPress: clearFilters},
              }
            : {
                icon: 'receipt-outline',
                title: t('empty.title'),
                message: t('empty.message'),
              }
        }
      />
      {isFilterOpen && (
        <BillFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
