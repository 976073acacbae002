import type {Chart} from '@counterfoil/client/features/reports';
import {lazy, memo, type ReactElement} from 'react';
import {Deferred, Skeleton} from '../../../ui';
import {BarList} from './BarList';
import {DonutChart} from './DonutChart';

const TimelineChart = lazy(() => import('./TimelineChart'));

export const ReportChart = memo(function ReportChart({
  chart,
}: {
  chart: Chart;
}): ReactElement {
  switch (chart.kind) {
    case 'bars':
      return <BarList chart={chart} />;
    case 'donut':
      return <DonutChart chart={chart} />;
    case 'timeline':
      return (
        <div className="h-52">
          <Deferred fallback={<Skeleton className="h-full" />}>
            <TimelineChart chart={chart} />
          </Deferred>
        </div>
      );
  }
});
