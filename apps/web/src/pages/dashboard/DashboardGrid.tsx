import {useDashboardView} from '@counterfoil/client/features/dashboard';
import type {Dashboard} from '@counterfoil/domain/dashboard';
import {lazy, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoBasketOutline,
  IoPodiumOutline,
  IoReceiptOutline,
  IoTimeOutline,
  IoTrendingUp,
  IoWalletOutline,
} from 'react-icons/io5';
import {Card, Deferred, EmptyState, Skeleton} from '../../ui';
import {ReportChart} from '../reports/charts/ReportChart';
import {ComparisonCard} from './ComparisonCard';
import {CountersCard} from './CountersCard';
import {DashboardCard} from './DashboardCard';
import {StockAlertsCard} from './StockAlertsCard';

const HourlyChart = lazy(() => import('./HourlyChart'));
const NewestBillsCard = lazy(() => import('./NewestBillsCard'));

function HourlyLegend(): ReactElement {
  const {t} = useTranslation('dashboard');
  return (
    <p className="flex items-center gap-2 text-xs font-semibold text-secondary">
      <span className="w-5 border-t-3 border-accent" />
      {t('hourly.today')}
      <span className="ml-2 w-5 border-t-2 border-dashed border-secondary" />
      {t('hourly.lastWeek')}
    </p>
  );
}

export function DashboardGrid({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const {t} = useTranslation(['dashboard', 'reports']);
  const {figures, returnsNote, hourlyPoints, paymentChart, topItemsChart} =
    useDashboardView(dashboard);
  const todayQuery = `from=${dashboard.today.date}&to=${dashboard.today.date}`;

  return (
    <>
      <div className="grid gap-4 md:grid-cols-3">
        <ComparisonCard
          figure={figures.grandTotal}
          icon={IoTrendingUp}
          tone="success"
          note={returnsNote}
        />
        <ComparisonCard
          figure={figures.billCount}
          icon={IoReceiptOutline}
          tone="accent"
        />
        <ComparisonCard
          figure={figures.averageBill}
          icon={IoBasketOutline}
          tone="warning"
        />
      </div>
      <div className="grid gap-4 md:grid-cols-2 xl:grid-cols-3">
        <Card
          title={t('hourly.title')}
          actions={<HourlyLegend />}
          className="md:col-span-2">
          {hourlyPoints.length > 0 ? (
            <div className="h-68">
              <Deferred fallback={<Skeleton className="h-full" />}>
                <HourlyChart points={hourlyPoints} />
              </Deferred>
            </div>
          ) : (
            <EmptyState icon={IoTimeOutline} title={t('noSalesToday')} />
          )}
        </Card>
        <DashboardCard
          title={t('reports:names.payment-modes')}
          detailPath={`/reports/payment-modes?${todayQuery}`}>
          {paymentChart.points.length > 0 ? (
            <ReportChart chart={paymentChart} />
          ) : (
            <EmptyState icon={IoWalletOutline} title={t('noSalesToday')} />
          )}
        </DashboardCard>
        <DashboardCard
          title={t('reports:names.top-items')}
          detailPath={`/reports/top-items?${todayQuery}`}>
          {topItemsChart.points.length > 0 ? (
            <ReportChart chart={topItemsChart} />
          ) : (
            <EmptyState icon={IoPodiumOutline} title={t('noSalesToday')} />
          )}
        </DashboardCard>
        <StockAlertsCard alerts={dashboard.stockAlerts} />
        <CountersCard dashboard={dashboard} />
      </div>
      <Deferred fallback={<Skeleton className="h-104 rounded-card!" />}>
        <NewestBillsCard />
      </Deferred>
    </>
  );
}
