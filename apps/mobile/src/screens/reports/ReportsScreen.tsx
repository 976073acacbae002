import {useDashboard} from '@counterfoil/client/features/dashboard';
import {useReportNotice} from '@counterfoil/client/features/reports';
import {REPORT_NAMES, type ReportName} from '@counterfoil/domain/reports';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  ErrorBanner,
  ListRow,
  RowGroup,
  Screen,
  Skeleton,
  SyncBadge,
  type IconName,
} from '../../components';
import type {Tone} from '../../context/ThemeContext';
import type {ScreenProps} from '../../navigation';
import {TodayFigures} from './components/TodayFigures';

const REPORT_ICONS: Record<ReportName, {icon: IconName; tone: Tone}> = {
  'sales-by-day': {icon: 'bar-chart-outline', tone: 'accent'},
  'sales-by-counter': {icon: 'storefront-outline', tone: 'accent'},
  'payment-modes': {icon: 'wallet-outline', tone: 'success'},
  'tax-summary': {icon: 'calculator-outline', tone: 'accent'},
  stock: {icon: 'cube-outline', tone: 'warning'},
  'top-items': {icon: 'trending-up-outline', tone: 'success'},
  'slow-items': {icon: 'trending-down-outline', tone: 'danger'},
  'regular-customers': {icon: 'people-outline', tone: 'accent'},
};

function TodaySection(): ReactElement {
  const {dashboard, error, retry} = useDashboard(useIsFocused());
  const notice = useReportNotice();

  return (
    <>
      {dashboard && notice ? (
        <Banner tone="warning" message={notice} />
      ) : (
        <ErrorBanner error={error} onRetry={retry} />
      )}
      {dashboard ? (
        <TodayFigures dashboard={dashboard} />
      ) : (
        !error && <Skeleton rowCount={3} />
      )}
    </>
  );
}

export function ReportsScreen({
  navigation,
}: ScreenProps<'Reports'>): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <Screen title={t('title')} actions={<SyncBadge />}>
      <TodaySection />
      <RowGroup>
        {REPORT_NAMES.map(name => (
          <ListRow
            key={name}
            {...REPORT_ICONS[name]}
            title={t(`names.${name}`)}
            subtitle={t(`descriptions.${name}`)}
            onPress={() => navigation.navigate('Report', {name})}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
