import {
  CHART_COLORS,
  type ChartPoint,
} from '@counterfoil/client/features/reports';
import type {ReactElement} from 'react';
import {Pie, PieChart} from 'recharts';

export default function DonutRing({
  points,
}: {
  points: ChartPoint[];
}): ReactElement {
  const sectors = points
    .filter(({value}) => value > 0)
    .map(({value, tone}) => ({value, fill: CHART_COLORS[tone]}));
  return (
    <PieChart responsive width="100%" height="100%" accessibilityLayer={false}>
      <Pie
        data={sectors}
        dataKey="value"
        innerRadius="76%"
        outerRadius="100%"
        startAngle={90}
        endAngle={-270}
        paddingAngle={2}
        cornerRadius={sectors.length > 1 ? 4 : 0}
        stroke="none"
        rootTabIndex={-1}
        isAnimationActive={false}
      />
    </PieChart>
  );
}
