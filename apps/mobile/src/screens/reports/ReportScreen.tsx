import {getPresetRange} from '@counterfoil/client/features/dateRanges';
import {
  getRowBillFilter,
  useReport,
  useReportExport,
  useStockFilterOptions,
  type ReportRecord,
  type StockFilter,
} from '@counterfoil/client/features/reports';
import {useToday} from '@counterfoil/client/features/session';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  ChipGroup,
  DateRangeControl,
  ErrorBanner,
  List,
  Screen,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {useShareFile} from '../delivery';
import {ReportRowCard} from './components/ReportRowCard';
import {ReportSummary} from './components/ReportSummary';

/** The summary leaves room for few rows on the first screen. */
const INITIAL_ROW_COUNT = 3;

export function ReportScreen({
  route,
  navigation,
}: ScreenProps<'Report'>): ReactElement {
  const {name} = route.params;
  const {t} = useTranslation('common');
  const shareFile = useShareFile();
  const today = useToday();
  const [range, setRange] = useState(() => getPresetRange('last7Days', today));
  const [stockFilter, setStockFilter] = useState<StockFilter>('all');
  const stockFilterOptions = useStockFilterOptions();
  const report = useReport(name, range, stockFilter);
  const {exportCsv, isExporting, exportError} = useReportExport(
    report,
    shareFile,
  );

  function renderRow(row: ReportRecord): ReactElement {
    const filter = getRowBillFilter(row, range);
    return (
      <ReportRowCard
        row={row}
        columns={report.columns}
        onPress={
          filter ? () => navigation.navigate('Bills', filter) : undefined
        }
      />
    );
  }

  function renderToolbar(): ReactElement {
    if (name === 'stock') {
      return (
        <ChipGroup
          options={stockFilterOptions}
          value={stockFilter}
          onChange={setStockFilter}
        />
      );
    }
    return report.hasDateRange ? (
      <DateRangeControl value={range} onChange={setRange} />
    ) : (
      <AppText variant="caption">{report.description}</AppText>
    );
  }

  return (
    <Screen
      title={report.title}
      scroll={false}
      toolbar={renderToolbar()}
      footer={
        report.rows?.length ? (
          <>
            <ErrorBanner error={exportError} />
            <Button
              icon="share-outline"
              label={t('actions.exportCsv')}
              isLoading={isExporting}
              onPress={exportCsv}
            />
          </>
        ) : null
      }>
      <List
        data={report.rows}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyExtractor={report.getRowKey}
        renderItem={({item}) => renderRow(item)}
        isLoading={!report.rows && !report.error}
        error={report.error}
        onRetry={report.retry}
        empty={{icon: 'bar-chart-outline', ...report.emptyState}}
        header={
          <>
            {report.notice && <Banner tone="warning" message={report.notice} />}
            <ReportSummary report={report} />
          </>
        }
        footer={
          report.truncationNote ? (
            <Banner message={report.truncationNote} />
          ) : null
        }
      />
    </Screen>
  );
}
