import {useBillList} from '@counterfoil/client/features/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSearchOutline} from 'react-icons/io5';
import {useUrlQuery} from '../../hooks/urlState';
import {EmptyState, Page, SearchInput} from '../../ui';
import {BillsTable} from '../bills/BillsTable';
import {DeviceOnlyBanner} from '../bills/DeviceOnlyBanner';

export function FindBillPage(): ReactElement {
  const {t} = useTranslation(['returns', 'bills']);
  const [search, setSearch] = useUrlQuery();
  const list = useBillList({search});
  return (
    <Page
      title={t('findBill.title')}
      description={t('findBill.description')}
      backTo="/returns"
      layout="fill">
      <SearchInput
        autoFocus
        size="large"
        label={t('bills:search')}
        value={search}
        onChange={setSearch}
      />
      {list.isDeviceOnly && (
        <DeviceOnlyBanner onRetry={list.retry}>
          {t('bills:deviceOnly')}
        </DeviceOnlyBanner>
      )}
      <BillsTable
        label={t('bills:title')}
        list={{...list, totals: null}}
        basePath="/returns/new"
        empty={
          <EmptyState
            icon={IoSearchOutline}
            title={t('findBill.emptyTitle')}
            message={t('findBill.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
