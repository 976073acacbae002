import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  PURCHASE_KIND_FILTERS,
  usePurchaseEntry,
  usePurchaseList,
} from '@counterfoil/client/features/purchases';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {Purchase} from '@counterfoil/domain/purchases';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoCartOutline} from 'react-icons/io5';
import {useUrlChoice, useUrlDateRange, useUrlQuery} from '../../hooks/urlState';
import {
  Badge,
  Banner,
  ButtonLink,
  DataTable,
  DateRangeControl,
  EmptyState,
  Page,
  SearchInput,
  SegmentedControl,
  Toolbar,
  TwoLineCell,
  type Column,
} from '../../ui';

export function PurchasesPage(): ReactElement {
  const {t} = useTranslation(['purchases', 'items', 'common']);
  const {formatDate} = useFormatters();
  const isOwner = useAppSelector(selectIsOwner);
  const hasDraft = usePurchaseEntry().lines.length > 0;
  const [query, setQuery] = useUrlQuery();
  const [kind, setKind] = useUrlChoice('kind', PURCHASE_KIND_FILTERS);
  const [range, setRange] = useUrlDateRange();
  const {kindOptions, emptyState, formatAmount, ...list} = usePurchaseList(
    query,
    kind,
    range,
  );
  const title = t('items:tools.purchases');

  const columns: Column<Purchase>[] = [
    {
      id: 'supplier',
      header: t('form.supplier'),
      renderCell: ({supplier, date}) => (
        <TwoLineCell primary={supplier} secondary={formatDate(date)} />
      ),
    },
    {
      id: 'invoiceNo',
      header: t('form.invoiceNo'),
      width: 240,
      hideBelow: 'md',
      renderCell: purchase => (
        <span className="flex items-center gap-2">
          {purchase.kind === 'return' && (
            <Badge tone="warning">{t('kinds.return')}</Badge>
          )}
          {purchase.invoiceNo}
        </span>
      ),
    },
    {
      id: 'taxTotal',
      header: t('common:fields.tax'),
      width: 140,
      isNumeric: true,
      hideBelow: 'md',
      renderCell: purchase => formatAmount(purchase, 'taxTotal'),
    },
    {
      id: 'total',
      header: t('common:fields.total'),
      width: 150,
      isNumeric: true,
      renderCell: purchase => (
        <strong>{formatAmount(purchase, 'total')}</strong>
      ),
    },
  ];

  const addButton = isOwner && (
    <ButtonLink variant="primary" icon={IoAdd} to="/purchases/new">
      {t('new')}
    </ButtonLink>
  );

  return (
    <Page
      title={title}
      layout="fill"
      actions={list.rows?.length !== 0 && addButton}>
      {isOwner && hasDraft && (
        <Banner
          action={
            <ButtonLink size="small" to="/purchases/new">
              {t('common:actions.continue')}
            </ButtonLink>
          }>
          {t('draftNotice')}
        </Banner>
      )}
      <Toolbar>
        <SearchInput label={t('search')} value={query} onChange={setQuery} />
        <SegmentedControl
          label={t('items:filters.status')}
          options={kindOptions}
          value={kind}
          onChange={setKind}
        />
        <DateRangeControl isOptional value={range} onChange={setRange} />
      </Toolbar>
      <DataTable
        {...list}
        label={title}
        columns={columns}
        getRowKey={({id}) => id}
        getRowLink={({id}) => `/purchases/${id}`}
        empty={
          <EmptyState icon={IoCartOutline} {...emptyState} action={addButton} />
        }
      />
    </Page>
  );
}
