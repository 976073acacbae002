import {CHART_COLORS, type Chart} from '@counterfoil/client/features/reports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis} from 'recharts';
import {GRID_PROPS, LABEL_AXIS_PROPS, useAmountAxisProps} from './chartStyles';
import {ChartTooltip} from './ChartTooltip';

export default function TimelineChart({
  chart: {title, points},
}: {
  chart: Chart;
}): ReactElement {
  const {t} = useTranslation('reports');
  const amountAxisProps = useAmountAxisProps(points.map(point => point.value));
  return (
    <BarChart
      responsive
      width="100%"
      height="100%"
      data={points}
      aria-label={t('chartLabel', {label: title})}>
      <CartesianGrid {...GRID_PROPS} />
      <XAxis {...LABEL_AXIS_PROPS} />
      <YAxis {...amountAxisProps} />
      <Tooltip
        isAnimationActive={false}
        cursor={{fill: CHART_COLORS.neutral, fillOpacity: 0.1}}
        content={({label}) => {
          const point = points.find(candidate => candidate.label === label);
          return (
            point && (
              <ChartTooltip title={point.label} rows={[[title, point.text]]} />
            )
          );
        }}
      />
      <Bar
        dataKey="value"
        fill={CHART_COLORS.accent}
        radius={[6, 6, 0, 0]}
        maxBarSize={56}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
