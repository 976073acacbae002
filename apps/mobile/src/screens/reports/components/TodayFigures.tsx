import {
  useDashboardView,
  type DashboardFigure,
} from '@counterfoil/client/features/dashboard';
import type {Dashboard} from '@counterfoil/domain/dashboard';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  FigureCard,
  Row,
} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {HourlyChart} from './HourlyChart';

const TREND_BADGES = {
  up: {tone: 'success', icon: 'arrow-up'},
  down: {tone: 'danger', icon: 'arrow-down'},
  flat: {tone: 'neutral', icon: 'remove'},
} as const;

function getFigureProps({label, value, change}: DashboardFigure): {
  label: string;
  value: string;
  caption?: string;
} {
  return {label, value, caption: change?.label};
}

export const TodayFigures = memo(function TodayFigures({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const {t} = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const {figures, returnsNote, hourlyPoints} = useDashboardView(dashboard);
  const {label, value, change, lastWeekUntilNow} = figures.grandTotal;

  return (
    <Column>
      <Card>
        <Row justify="space-between" wrap>
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
          {change && (
            <Badge {...TREND_BADGES[change.trend]} label={change.label} />
          )}
        </Row>
        <Column gap="none">
          <AppText
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            aria-label={`${label}: ${value}`}>
            {value}
          </AppText>
          {returnsNote && <AppText variant="caption">{returnsNote}</AppText>}
          <AppText variant="caption">{`${t('comparison.untilNow')}: ${lastWeekUntilNow}`}</AppText>
        </Column>
        {hourlyPoints.length > 0 && <HourlyChart points={hourlyPoints} />}
      </Card>
      <Row align="stretch">
        <FigureCard
          icon="receipt-outline"
          {...getFigureProps(figures.billCount)}
          onPress={() => navigation.navigate('Bills')}
        />
        <FigureCard
          icon="basket-outline"
          tone="warning"
          {...getFigureProps(figures.averageBill)}
        />
      </Row>
    </Column>
  );
});
