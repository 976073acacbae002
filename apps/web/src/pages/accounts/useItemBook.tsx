import {useBook, type Book} from '@counterfoil/client/features/accounting';
import {useDebouncedSearch} from '@counterfoil/client/features/bills';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  bookFilterSchema,
  type BookFilter,
  type BookPage,
  type BookRow,
  type ItemBookName,
} from '@counterfoil/domain/accounting';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUrlQuery, useUrlSort} from '../../hooks/urlState';
import {
  Banner,
  SearchInput,
  TwoLineCell,
  type Column,
  type Sort,
} from '../../ui';
import {useBookRange} from './useBookRange';

type ItemRow = BookRow<ItemBookName>;

interface ItemBook {
  layoutProps: Book<ItemBookName>['list'] & {
    name: ItemBookName;
    filter: BookFilter;
    sort: Sort;
    onSortChange(sort: Sort): void;
    getRowKey(row: ItemRow): string;
    getRowLink(row: ItemRow): string;
  };
  totals: BookPage<ItemBookName>['totals'] | undefined;
  nameColumn: Column<ItemRow>;
  createQtyColumn(field: 'stockQty' | 'soldQty'): Column<ItemRow>;
  searchInput: ReactElement;
  warningBanner: ReactElement | false;
}

const QTY_WIDTH_PX = 112;
const WARNINGS = {
  'stock-valuation': ['missingCost', 'negativeStock'],
  'profit-by-item': ['missingCost'],
} as const;

/** The parts that stock valuation and gross profit by item share. */
export function useItemBook(
  name: ItemBookName,
  defaultSort: NonNullable<BookFilter['sort']>,
): ItemBook {
  const {t} = useTranslation('accounting');
  const {formatQty} = useFormatters();
  const {range} = useBookRange();
  const [search, setSearch] = useUrlQuery();
  const [sort, setSort] = useUrlSort({
    columnId: defaultSort,
    direction: 'desc',
  });
  const filter = {
    ...range,
    search: useDebouncedSearch(search),
    sort: bookFilterSchema.shape.sort.safeParse(sort.columnId).data,
    direction: sort.direction,
  };
  const {list, firstPage} = useBook(name, filter);
  const totals = firstPage?.totals;
  const warnings = WARNINGS[name].flatMap(warning => {
    const count = totals?.[`${warning}Count`];
    return count ? t(warning, {count}) : [];
  });

  return {
    layoutProps: {
      ...list,
      name,
      filter,
      sort,
      onSortChange: setSort,
      getRowKey: row => row.id,
      getRowLink: row => `/items/${row.id}`,
    },
    totals,
    nameColumn: {
      id: 'name',
      header: t('columns.item'),
      isSortable: true,
      total: t('columns.total'),
      renderCell: row => (
        <TwoLineCell
          primary={row.name}
          secondary={
            row.unitCost === null ? (
              <span className="font-semibold text-warning">{t('noCost')}</span>
            ) : (
              row.code
            )
          }
        />
      ),
    },
    createQtyColumn: field => ({
      id: field,
      header: t(`columns.${field}`),
      isNumeric: true,
      width: QTY_WIDTH_PX,
      hideBelow: 'sm',
      renderCell: row => formatQty(row[field], row.unit),
    }),
    searchInput: (
      <SearchInput
        label={t('searchItems')}
        value={search}
        onChange={setSearch}
      />
    ),
    warningBanner: warnings.length > 0 && (
      <Banner tone="warning">
        {warnings.map(text => (
          <p key={text}>{text}</p>
        ))}
      </Banner>
    ),
  };
}
