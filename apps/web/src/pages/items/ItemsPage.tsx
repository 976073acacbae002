import {
  ITEM_STATUS_FILTERS,
  useItemList,
} from '@counterfoil/client/features/items';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {getItemCodeFromScan} from '@counterfoil/domain/scanning';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoCubeOutline} from 'react-icons/io5';
import {
  useUrlChoice,
  useUrlFilters,
  useUrlQuery,
  useUrlSort,
} from '../../hooks/urlState';
import {useKeyboardScanner} from '../../scanner';
import {
  Button,
  ButtonLink,
  DataTable,
  EmptyState,
  Page,
  SearchInput,
  SegmentedControl,
  Select,
  Toolbar,
  useToast,
} from '../../ui';
import {ItemFormDialog} from './ItemFormDialog';
import {ItemToolsMenu} from './ItemToolsMenu';
import {useItemColumns} from './useItemColumns';

export function ItemsPage(): ReactElement {
  const {t} = useTranslation('items');
  const showToast = useToast();
  const columns = useItemColumns();
  const isOwner = useAppSelector(selectIsOwner);
  const [isAdding, setIsAdding] = useState(false);
  const [query, setQuery] = useUrlQuery();
  const [status, setStatus] = useUrlChoice('status', ITEM_STATUS_FILTERS);
  const [{category}, setFilters] = useUrlFilters({category: ''});
  const [sort, setSort] = useUrlSort({columnId: '', direction: 'asc'});
  const list = useItemList({
    query,
    status,
    category,
    // The table can sort only the rows that it has.
    pageSize: sort.columnId ? Infinity : undefined,
  });
  const {emptyReason, categories} = list;
  useKeyboardScanner(({value}) => setQuery(getItemCodeFromScan(value)));

  const renderAddButton = (label: string): ReactElement => (
    <Button variant="primary" icon={IoAdd} onClick={() => setIsAdding(true)}>
      {label}
    </Button>
  );
  const emptyActions = {
    noTaxRate: (
      <ButtonLink variant="primary" to="/settings/tax-rates">
        {t('empty.noTaxRate.action')}
      </ButtonLink>
    ),
    noItems: (
      <>
        {renderAddButton(t('empty.noItems.action'))}
        <ButtonLink to="/import">{t('tools.import')}</ButtonLink>
      </>
    ),
    noItemsForReader: null,
    noMatches: null,
  };

  return (
    <Page
      title={t('title')}
      description={list.countLabel}
      layout="fill"
      actions={
        list.itemCount > 0 && (
          <>
            <ItemToolsMenu />
            {isOwner && renderAddButton(t('add'))}
          </>
        )
      }>
      {list.itemCount > 0 && (
        <Toolbar>
          <SearchInput label={t('search')} value={query} onChange={setQuery} />
          {categories.length > 0 && (
            <Select
              aria-label={t('fields.category')}
              placeholder={t('filters.allCategories')}
              options={categories.map(value => ({value, label: value}))}
              value={category}
              onChange={value => setFilters({category: value})}
            />
          )}
          <SegmentedControl
            label={t('filters.status')}
            options={list.statusOptions}
            value={status}
            onChange={setStatus}
          />
        </Toolbar>
      )}
      <DataTable
        label={t('title')}
        columns={columns}
        rows={list.rows}
        sort={sort}
        onSortChange={setSort}
        hasMore={list.hasMore}
        onLoadMore={list.loadMore}
        getRowKey={item => item.id}
        getRowLink={item => `/items/${item.id}`}
        empty={
          <EmptyState
            icon={IoCubeOutline}
            title={t(`empty.${emptyReason}.title`)}
            message={t(`empty.${emptyReason}.message`)}
            action={emptyActions[emptyReason]}
          />
        }
      />
      {isAdding && (
        <ItemFormDialog
          onClose={() => setIsAdding(false)}
          onSaved={() => {
            setIsAdding(false);
            showToast(t('saved'));
          }}
        />
      )}
    </Page>
  );
}
