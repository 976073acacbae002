import {
  calculateShare,
  CHART_COLORS,
  type Chart,
} from '@counterfoil/client/features/reports';
import {lazy, type ReactElement} from 'react';
import {Deferred} from '../../../ui';

const DonutRing = lazy(() => import('./DonutRing'));

export function DonutChart({
  chart: {points, total},
}: {
  chart: Chart;
}): ReactElement {
  return (
    <div className="flex flex-wrap items-center justify-center gap-x-10 gap-y-3">
      <div aria-hidden className="relative size-40 shrink-0">
        <Deferred>
          <DonutRing points={points} />
        </Deferred>
        <p className="absolute inset-6 grid place-items-center text-center text-base font-black wrap-anywhere tabular-nums">
          {total}
        </p>
      </div>
      <ul className="max-w-sm flex-1 basis-52 space-y-1.5">
        {points.map(point => (
          <li key={point.key} className="flex items-center gap-2 tabular-nums">
            <span
              className="size-2.5 shrink-0 rounded-full"
              style={{backgroundColor: CHART_COLORS[point.tone]}}
            />
            <span className="flex-1">{point.label}</span>
            <span className="font-bold">{point.text}</span>
            <span className="w-10 text-right text-secondary">
              {Math.round(100 * calculateShare(point, points))}%
            </span>
          </li>
        ))}
      </ul>
    </div>
  );
}
