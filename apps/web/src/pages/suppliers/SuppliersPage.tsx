import {joinDetails} from '@counterfoil/client/features/formatting';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {
  useDescribeBalance,
  useSupplierList,
} from '@counterfoil/client/features/suppliers';
import {useAppSelector} from '@counterfoil/client/store';
import type {Supplier} from '@counterfoil/domain/suppliers';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoBusinessOutline} from 'react-icons/io5';
import {useUrlQuery, useUrlSort} from '../../hooks/urlState';
import {
  Button,
  DataTable,
  EmptyState,
  Page,
  SearchInput,
  Toolbar,
  TwoLineCell,
  type Column,
} from '../../ui';
import {SupplierDialog} from './SupplierDialog';

export function SuppliersPage(): ReactElement {
  const {t} = useTranslation(['purchases', 'items']);
  const describeBalance = useDescribeBalance();
  const isOwner = useAppSelector(selectIsOwner);
  const [query, setQuery] = useUrlQuery();
  const [sort, setSort] = useUrlSort({columnId: 'name', direction: 'asc'});
  const [isAdding, setIsAdding] = useState(false);
  const {totalDueLabel, emptyState, ...list} = useSupplierList(query);
  const title = t('items:tools.suppliers');

  const columns: Column<Supplier>[] = [
    {
      id: 'name',
      header: t('form.supplier'),
      getSortValue: supplier => supplier.name,
      renderCell: ({name, phone, taxId}) => (
        <TwoLineCell primary={name} secondary={joinDetails([phone, taxId])} />
      ),
    },
    {
      id: 'balance',
      header: t('suppliers.balance'),
      width: 150,
      isNumeric: true,
      getSortValue: supplier => supplier.balance,
      renderCell: ({balance}) => {
        const {amount, label} = describeBalance(balance);
        return <TwoLineCell primary={amount} secondary={label} />;
      },
    },
  ];

  const addButton = isOwner && (
    <Button variant="primary" icon={IoAdd} onClick={() => setIsAdding(true)}>
      {t('suppliers.add')}
    </Button>
  );

  return (
    <Page
      title={title}
      description={totalDueLabel}
      layout="fill"
      actions={list.rows?.length !== 0 && addButton}>
      <Toolbar>
        <SearchInput
          label={t('suppliers.search')}
          value={query}
          onChange={setQuery}
        />
      </Toolbar>
      <DataTable
        {...list}
        label={title}
        columns={columns}
        sort={sort}
        onSortChange={setSort}
        getRowKey={({id}) => id}
        getRowLink={({id}) => `/suppliers/${id}`}
        empty={
          <EmptyState
            icon={IoBusinessOutline}
            {...emptyState}
            action={addButton}
          />
        }
      />
      {isAdding && <SupplierDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
