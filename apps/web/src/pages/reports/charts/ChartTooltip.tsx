import type {ReactElement} from 'react';
import {DetailList, DetailRow} from '../../../ui';

interface ChartTooltipProps {
  title: string;
  rows: [label: string, value: string][];
}

export function ChartTooltip({title, rows}: ChartTooltipProps): ReactElement {
  return (
    <div
      role="status"
      className="popup min-w-44 space-y-1.5 px-3 py-2 whitespace-nowrap">
      <p className="font-bold">{title}</p>
      <DetailList>
        {rows.map(([label, value]) => (
          <DetailRow key={label} label={label}>
            {value}
          </DetailRow>
        ))}
      </DetailList>
    </div>
  );
}
