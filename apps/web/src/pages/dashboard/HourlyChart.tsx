import type {HourlyPoint} from '@counterfoil/client/features/dashboard';
import {CHART_COLORS} from '@counterfoil/client/features/reports';
import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Area, AreaChart, CartesianGrid, Tooltip, XAxis, YAxis} from 'recharts';
import {
  GRID_PROPS,
  LABEL_AXIS_PROPS,
  useAmountAxisProps,
} from '../reports/charts/chartStyles';
import {ChartTooltip} from '../reports/charts/ChartTooltip';

const AREA_PROPS = {type: 'monotone', isAnimationActive: false} as const;

export default function HourlyChart({
  points,
}: {
  points: HourlyPoint[];
}): ReactElement {
  const {t} = useTranslation('dashboard');
  const gradientId = useId();
  const amountAxisProps = useAmountAxisProps(
    points.flatMap(point => [point.today ?? 0, point.lastWeek]),
  );

  return (
    <AreaChart
      responsive
      width="100%"
      height="100%"
      data={points}
      margin={{top: 8, right: 20}}
      aria-label={t('hourly.title')}>
      <defs>
        <linearGradient id={gradientId} x2="0" y2="1">
          <stop offset="0" stopColor={CHART_COLORS.accent} stopOpacity={0.45} />
          <stop offset="1" stopColor={CHART_COLORS.accent} stopOpacity={0} />
        </linearGradient>
      </defs>
      <CartesianGrid {...GRID_PROPS} />
      <XAxis {...LABEL_AXIS_PROPS} />
      <YAxis {...amountAxisProps} />
      <Tooltip
        isAnimationActive={false}
        cursor={{stroke: CHART_COLORS.neutral, strokeOpacity: 0.4}}
        content={({label}) => {
          const point = points.find(candidate => candidate.label === label);
          return (
            point && (
              <ChartTooltip
                title={point.label}
                rows={[
                  [t('hourly.today'), point.todayText],
                  [t('hourly.lastWeek'), point.lastWeekText],
                ]}
              />
            )
          );
        }}
      />
      <Area
        {...AREA_PROPS}
        dataKey="lastWeek"
        stroke={CHART_COLORS.neutral}
        strokeWidth={1.5}
        strokeDasharray="5 5"
        fill="none"
      />
      <Area
        {...AREA_PROPS}
        dataKey="today"
        stroke={CHART_COLORS.accent}
        strokeWidth={3}
        fill={`url(#${gradientId})`}
        fillOpacity={1}
        dot={{r: 2, fill: CHART_COLORS.accent}}
      />
    </AreaChart>
  );
}
