import {
  calculateBarPercent,
  type Chart,
} from '@counterfoil/client/features/reports';
import type {ReactElement} from 'react';

/** Horizontal bars as a list, so that long names truncate and each figure is readable text. */
export function BarList({
  chart: {title, points},
}: {
  chart: Chart;
}): ReactElement {
  return (
    <div className="@container">
      <ol
        aria-label={title}
        className="grid grid-cols-[minmax(0,1fr)_auto] gap-x-4 gap-y-3 @2xl:grid-cols-[fit-content(35%)_1fr_auto]">
        {points.map(point => (
          <li
            key={point.key}
            className="col-span-full grid grid-cols-subgrid items-center gap-y-1.5">
            <span className="truncate font-semibold">{point.label}</span>
            <span className="text-right font-bold tabular-nums @2xl:order-last">
              {point.text}
            </span>
            <span className="h-2 rounded-full bg-secondary/15 @max-2xl:col-span-full @2xl:h-3">
              <span
                className="block h-full rounded-full bg-accent motion-safe:transition-[width]"
                style={{width: `${calculateBarPercent(point, points)}%`}}
              />
            </span>
          </li>
        ))}
      </ol>
    </div>
  );
}
