import {useDashboard} from '@counterfoil/client/features/dashboard';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {useReportNotice} from '@counterfoil/client/features/reports';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoReceiptOutline} from 'react-icons/io5';
import {
  Banner,
  EmptyState,
  ErrorBanner,
  ErrorState,
  Page,
  Skeleton,
} from '../../ui';
import {DashboardGrid} from './DashboardGrid';
import {SetupGuide} from './SetupGuide';

function DashboardSkeleton(): ReactElement {
  const {t} = useTranslation('common');
  return (
    <div
      role="status"
      aria-label={t('states.loading')}
      className="grid gap-4 *:rounded-card md:grid-cols-3">
      <Skeleton className="h-36" />
      <Skeleton className="h-36" />
      <Skeleton className="h-36" />
      <Skeleton className="h-88 md:col-span-2" />
      <Skeleton className="h-88" />
    </div>
  );
}

export function DashboardPage(): ReactElement {
  const {t} = useTranslation('dashboard');
  const {formatDate} = useFormatters();
  const {dashboard, error, retry} = useDashboard();
  const notice = useReportNotice();
  const isOwner = useAppSelector(selectIsOwner);

  if (!dashboard) {
    return (
      <Page title={t('title')}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <DashboardSkeleton />
        )}
      </Page>
    );
  }

  const emptyState = isOwner ? (
    <SetupGuide />
  ) : (
    <EmptyState
      icon={IoReceiptOutline}
      title={t('noBills.title')}
      message={t('noBills.message')}
    />
  );
  return (
    <Page
      title={t('title')}
      description={
        dashboard.hasBills &&
        t('comparison.subtitle', {today: formatDate(dashboard.today.date)})
      }>
      {notice ? (
        <Banner tone="warning">{notice}</Banner>
      ) : (
        <ErrorBanner error={error} onRetry={retry} />
      )}
      {dashboard.hasBills ? (
        <DashboardGrid dashboard={dashboard} />
      ) : (
        emptyState
      )}
    </Page>
  );
}
