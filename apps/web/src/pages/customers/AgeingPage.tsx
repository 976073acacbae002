import {
  AGEING_CSV_REQUEST,
  useAgeing,
} from '@counterfoil/client/features/credit';
import {useFormatPhone} from '@counterfoil/client/features/customers';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  AGE_BUCKETS,
  AGEING_COLUMNS,
  type AgeingAmounts,
  type AgeingColumn,
  type AgeingRow,
} from '@counterfoil/domain/credit';
import {isZero} from '@counterfoil/domain/money';
import clsx from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline, IoHourglassOutline} from 'react-icons/io5';
import {useUrlChoice} from '../../hooks/urlState';
import {useDownload} from '../../hooks/useDownload';
import {
  Banner,
  Button,
  DataTable,
  EmptyState,
  FigureCard,
  FigureGrid,
  Page,
  SegmentedControl,
  Toolbar,
  TwoLineCell,
  type Column,
} from '../../ui';

const TONES_BY_BUCKET = {
  days0To30: 'success',
  days31To60: 'accent',
  days61To90: 'warning',
  daysOver90: 'danger',
} as const;

/** A narrow table shows only the amounts of selectedColumn. */
function useAgeingColumns(
  selectedColumn: AgeingColumn,
  totals: AgeingAmounts | undefined,
): Column<AgeingRow>[] {
  const {t} = useTranslation(['credit', 'customers', 'common']);
  const {formatMoney} = useFormatters();
  const formatPhone = useFormatPhone();

  function createAmountColumn(id: AgeingColumn): Column<AgeingRow> {
    const isSelected = id === selectedColumn;
    // totals cover all customers, so under a filter only the selected column adds up to them.
    const hasTotal = isSelected || selectedColumn === 'balance';
    return {
      id,
      header: id === 'balance' ? t('balance.label') : t(`ageing.columns.${id}`),
      isNumeric: true,
      width: 134,
      hideBelow: isSelected ? undefined : 'lg',
      renderCell: row =>
        !isZero(row[id]) && (
          <span className={clsx(isSelected && 'font-bold')}>
            {formatMoney(row[id])}
          </span>
        ),
      total: hasTotal && totals ? formatMoney(totals[id]) : undefined,
    };
  }

  return [
    {
      id: 'customer',
      header: t('customers:fields.customer'),
      renderCell: ({name, phone}) => (
        <TwoLineCell primary={name} secondary={formatPhone(phone)} />
      ),
      total: t('common:fields.total'),
    },
    ...([...AGE_BUCKETS, 'advance', 'balance'] as const).map(
      createAmountColumn,
    ),
  ];
}

export function AgeingPage(): ReactElement {
  const {t} = useTranslation(['credit', 'customers', 'common']);
  const {formatMoney} = useFormatters();
  const {download, isDownloading} = useDownload();
  const [column, setColumn] = useUrlChoice('column', AGEING_COLUMNS);
  const {list, totals, columnOptions, notice, emptyTitle} = useAgeing(column);
  const columns = useAgeingColumns(column, totals);
  return (
    <Page
      title={t('ageing.title')}
      description={t('ageing.description')}
      backTo="/customers"
      layout="fill"
      actions={
        <Button
          icon={IoDownloadOutline}
          isLoading={isDownloading}
          onClick={() => download(AGEING_CSV_REQUEST)}>
          {t('common:actions.exportCsv')}
        </Button>
      }>
      {notice && <Banner tone="warning">{notice}</Banner>}
      {(totals || !list.error) && (
        <FigureGrid>
          {AGE_BUCKETS.map(bucket => (
            <FigureCard
              key={bucket}
              icon={IoHourglassOutline}
              tone={TONES_BY_BUCKET[bucket]}
              label={t(`ageing.columns.${bucket}`)}
              value={totals && formatMoney(totals[bucket])}
            />
          ))}
        </FigureGrid>
      )}
      <Toolbar>
        <SegmentedControl
          label={t('customers:filters.label')}
          options={columnOptions}
          value={column}
          onChange={setColumn}
        />
      </Toolbar>
      <DataTable
        {...list}
        label={t('ageing.title')}
        columns={columns}
        getRowKey={row => row.customerId}
        getRowLink={row => `/customers/${row.customerId}`}
        empty={<EmptyState icon={IoHourglassOutline} title={emptyTitle} />}
      />
    </Page>
  );
}
