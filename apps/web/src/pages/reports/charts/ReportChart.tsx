import type {Chart} from '@counterfoil/client/features/reports';
import {lazy, Suspense, type ReactElement} from 'react';
import {Skeleton} from '../../../ui';
import {BarList} from './BarList';
import {DonutChart} from './DonutChart';

const TimelineChart = lazy(() => import('./TimelineChart'));

export function ReportChart({chart}: {chart: Chart}): ReactElement {
  switch (chart.kind) {
    case 'bars':
      return <BarList chart={chart} />;
    case 'donut':
      return <DonutChart chart={chart} />;
    case 'timeline':
      return (
        <div className="h-52">
          <Suspense fallback={<Skeleton className="h-full" />}>
            <TimelineChart chart={chart} />
          </Suspense>
        </div>
      );
  }
}
