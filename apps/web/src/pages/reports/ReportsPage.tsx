import {
  STOCK_FILTERS,
  useReport,
  useReportExport,
  useStockFilterOptions,
} from '@counterfoil/client/features/reports';
import {REPORT_NAMES, type ReportName} from '@counterfoil/domain/reports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline} from 'react-icons/io5';
import {Navigate, useParams, useSearchParams, type To} from 'react-router';
import {useUrlChoice, useUrlDateRange} from '../../hooks/urlState';
import {saveFile} from '../../platform/saveFile';
import {
  Banner,
  Button,
  Card,
  DateRangeControl,
  ErrorBanner,
  Page,
  SegmentedControl,
  TabLinks,
} from '../../ui';
import {ReportChart} from './charts/ReportChart';
import {ReportTable} from './ReportTable';

/** Returns a function that links to a report with the current dates, and without the current sort order. */
function useReportLink(): (name: ReportName) => To {
  const [searchParams] = useSearchParams();
  const search = new URLSearchParams(
    [...searchParams].filter(([key]) => key === 'from' || key === 'to'),
  ).toString();
  return name => ({pathname: `/reports/${name}`, search});
}

function ReportView({name}: {name: ReportName}): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const getReportLink = useReportLink();
  const [range, setRange] = useUrlDateRange('last30Days');
  const [stockFilter, setStockFilter] = useUrlChoice('status', STOCK_FILTERS);
  const stockFilterOptions = useStockFilterOptions();
  const report = useReport(name, range, stockFilter);
  const {exportCsv, isExporting, exportError} = useReportExport(
    report,
    saveFile,
  );

  return (
    <Page
      title={t('title')}
      actions={
        <>
          {report.hasDateRange && (
            <DateRangeControl value={range} onChange={setRange} />
          )}
          {name === 'stock' && (
            <SegmentedControl
              label={t('columns.status')}
              options={stockFilterOptions}
              value={stockFilter}
              onChange={setStockFilter}
            />
          )}
          <Button
            variant="primary"
            icon={IoDownloadOutline}
            isLoading={isExporting}
            disabled={!report.rows?.length}
            onClick={exportCsv}
            className="max-sm:grow">
            {t('common:actions.exportCsv')}
          </Button>
        </>
      }>
      <TabLinks
        label={t('title')}
        links={REPORT_NAMES.map(reportName => ({
          to: getReportLink(reportName),
          label: t(`names.${reportName}`),
        }))}
      />
      <ErrorBanner error={exportError} />
      {report.notice && <Banner tone="warning">{report.notice}</Banner>}
      {report.chart && (
        <Card
          title={report.title}
          description={report.description}
          actions={
            <div className="sm:text-right">
              <p className="caption text-secondary">{report.chart.title}</p>
              {report.chart.kind !== 'donut' && (
                <p className="text-2xl font-black tracking-tight tabular-nums">
                  {report.chart.total}
                </p>
              )}
            </div>
          }>
          <ReportChart chart={report.chart} />
        </Card>
      )}
      <ReportTable key={name} report={report} range={range} />
      {report.truncationNote && (
        <p className="text-center text-secondary">{report.truncationNote}</p>
      )}
    </Page>
  );
}

export function ReportsPage(): ReactElement {
  const {reportName} = useParams();
  const getReportLink = useReportLink();
  const name = REPORT_NAMES.find(candidate => candidate === reportName);
  return name ? (
    <ReportView name={name} />
  ) : (
    <Navigate replace to={getReportLink('sales-by-day')} />
  );
}
