import {
  CUSTOMER_FILTERS,
  isCustomerSortKey,
  useCustomerList,
} from '@counterfoil/client/features/customers';
import {joinDetails} from '@counterfoil/client/features/formatting';
import {selectRole} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoAdd,
  IoCloudUploadOutline,
  IoHourglassOutline,
  IoPeopleOutline,
} from 'react-icons/io5';
import {useUrlChoice, useUrlQuery, useUrlSort} from '../../hooks/urlState';
import {
  Button,
  ButtonLink,
  DataTable,
  EmptyState,
  Page,
  SearchInput,
  SegmentedControl,
  Toolbar,
} from '../../ui';
import {CustomerDialog} from './CustomerDialog';
import {useCustomerColumns} from './useCustomerColumns';

export function CustomersPage(): ReactElement {
  const {t} = useTranslation(['customers', 'credit', 'common', 'billing']);
  const role = useAppSelector(selectRole);
  const columns = useCustomerColumns();
  const [isAdding, setIsAdding] = useState(false);
  const [query, setQuery] = useUrlQuery();
  const [filter, setFilter] = useUrlChoice('filter', CUSTOMER_FILTERS);
  const [{columnId, direction}, setSort] = useUrlSort({
    columnId: 'name',
    direction: 'asc',
  });
  const key = isCustomerSortKey(columnId) ? columnId : 'name';
  const {hasCustomers, countLabel, dues, filterOptions, emptyState, ...list} =
    useCustomerList({query, filter, sort: {key, direction}});
  const title = t('common:tabs.customers');

  const addButtons = (
    <>
      {role === 'owner' && (
        <ButtonLink
          icon={IoCloudUploadOutline}
          to="/import?kind=customers"
          className="max-sm:hidden">
          {t('import')}
        </ButtonLink>
      )}
      {role !== 'accountant' && (
        <Button
          variant="primary"
          icon={IoAdd}
          onClick={() => setIsAdding(true)}>
          {t('add')}
        </Button>
      )}
    </>
  );

  return (
    <Page
      title={title}
      description={joinDetails([
        countLabel,
        dues && `${t('credit:ageing.dues')} ${dues.amount}`,
      ])}
      layout="fill"
      actions={
        hasCustomers && (
          <>
            {role !== 'biller' && (
              <ButtonLink icon={IoHourglassOutline} to="/customers/ageing">
                {t('credit:ageing.title')}
              </ButtonLink>
            )}
            {addButtons}
          </>
        )
      }>
      {hasCustomers && (
        <Toolbar>
          <SearchInput
            label={t('billing:customer.search')}
            value={query}
            onChange={setQuery}
          />
          <SegmentedControl
            label={t('filters.label')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </Toolbar>
      )}
      <DataTable
        {...list}
        label={title}
        columns={columns}
        sort={{columnId: key, direction}}
        onSortChange={setSort}
        getRowKey={({id}) => id}
        getRowLink={({id}) => `/customers/${id}`}
        empty={
          <EmptyState
            {...emptyState}
            icon={IoPeopleOutline}
            action={!hasCustomers && addButtons}
          />
        }
      />
      {isAdding && <CustomerDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
