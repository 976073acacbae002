import {
  useBillFilterFields,
  useBillList,
} from '@counterfoil/client/features/bills';
import {selectCustomerById} from '@counterfoil/client/features/catalog';
import {useAppSelector} from '@counterfoil/client/store';
import {billFilterSchema, type BillFilter} from '@counterfoil/domain/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoClose, IoReceiptOutline} from 'react-icons/io5';
import {
  useUrlDateRange,
  useUrlFilters,
  useUrlQuery,
} from '../../hooks/urlState';
import {
  Button,
  DateRangeControl,
  EmptyState,
  NoMatchesState,
  Page,
  SearchInput,
  Select,
  Toolbar,
} from '../../ui';
import {BillsTable} from './BillsTable';
import {DeviceOnlyBanner} from './DeviceOnlyBanner';

const EMPTY_FILTERS = {
  q: '',
  counterId: '',
  paymentMode: '',
  status: '',
  customerId: '',
};

/** Ignores each value in the URL that is empty or invalid. */
function parseFilters(values: typeof EMPTY_FILTERS): BillFilter {
  const {counterId, customerId, paymentMode, status} = billFilterSchema.shape;
  return {
    counterId: counterId.safeParse(values.counterId).data,
    customerId: customerId.safeParse(values.customerId).data,
    paymentMode: paymentMode.safeParse(values.paymentMode).data,
    status: status.safeParse(values.status).data,
  };
}

export function BillsPage(): ReactElement {
  const {t} = useTranslation('bills');
  const [range, setRange] = useUrlDateRange('today');
  const [search, setSearch] = useUrlQuery();
  const [urlFilters, setUrlFilters] = useUrlFilters(EMPTY_FILTERS);
  const filter = parseFilters(urlFilters);
  const fields = useBillFilterFields();
  const list = useBillList({...filter, ...range, search});
  const customer = useAppSelector(state =>
    selectCustomerById(state, filter.customerId ?? ''),
  );

  const empty = Object.values(urlFilters).some(Boolean) ? (
    <NoMatchesState
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      onClearFilters={() => setUrlFilters(EMPTY_FILTERS)}
    />
  ) : (
    <EmptyState
      icon={IoReceiptOutline}
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );

  return (
    <Page
      title={t('title')}
      layout="fill"
      actions={
        list.ignoresDates ? (
          <p className="text-secondary">{t('filters.allDates')}</p>
        ) : (
          <DateRangeControl value={range} onChange={setRange} />
        )
      }>
      <Toolbar>
        <SearchInput label={t('search')} value={search} onChange={setSearch} />
        {fields.map(({name, label, emptyLabel, options}) => (
          <Select
            key={name}
            aria-label={label}
            placeholder={emptyLabel}
            options={options}
            value={filter[name] ?? ''}
            onChange={value => setUrlFilters({[name]: value})}
            className="max-sm:grow"
          />
        ))}
        {filter.customerId && (
          <Button
            icon={IoClose}
            onClick={() => setUrlFilters({customerId: ''})}>
            {t('filters.customer', {name: customer?.name ?? ''})}
          </Button>
        )}
      </Toolbar>
      {list.isDeviceOnly && (
        <DeviceOnlyBanner onRetry={list.retry}>
          {t('deviceOnly')}
        </DeviceOnlyBanner>
      )}
      <BillsTable label={t('title')} list={list} empty={empty} />
    </Page>
  );
}
