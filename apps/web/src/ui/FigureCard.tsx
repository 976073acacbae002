import type {ReactElement, ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {IconBox} from './IconBox';
import {Skeleton} from './Skeleton';
import type {Tone} from './tones';

interface FigureCardProps {
  icon: IconType;
  tone?: Tone;
  label: string;
  /** Undefined shows a skeleton. */
  value: ReactNode;
  detail?: ReactNode;
}

export function FigureCard({
  icon,
  tone,
  label,
  value,
  detail,
}: FigureCardProps): ReactElement {
  return (
    <div className="@container min-w-0 rounded-card border bg-card p-4">
      <div className="flex flex-col gap-3 @[13rem]:flex-row">
        <IconBox icon={icon} tone={tone} />
        <dl className="min-w-0 flex-1">
          <dt className="caption wrap-anywhere text-secondary">{label}</dt>
          <dd className="mt-0.5 text-lg font-black tracking-tight wrap-anywhere tabular-nums @[10rem]:text-2xl">
            {value ?? <Skeleton className="h-[1lh] w-24" />}
          </dd>
          {detail && <dd className="mt-1 text-xs text-secondary">{detail}</dd>}
        </dl>
      </div>
    </div>
  );
}

export function FigureGrid({children}: {children: ReactNode}): ReactElement {
  return (
    <div className="grid grid-cols-2 gap-3 sm:gap-4 md:auto-cols-fr md:grid-flow-col md:grid-cols-none">
      {children}
    </div>
  );
}
