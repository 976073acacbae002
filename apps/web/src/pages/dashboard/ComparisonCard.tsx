import type {DashboardFigure} from '@counterfoil/client/features/dashboard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconType} from 'react-icons';
import {IoArrowDown, IoArrowUp, IoRemove} from 'react-icons/io5';
import {Badge, IconBox, type Tone} from '../../ui';

const TREND_BADGES = {
  up: {tone: 'success', icon: IoArrowUp},
  down: {tone: 'danger', icon: IoArrowDown},
  flat: {tone: 'neutral', icon: IoRemove},
} as const;

interface ComparisonCardProps {
  figure: DashboardFigure;
  icon: IconType;
  tone: Tone;
  note?: string | null;
}

export function ComparisonCard({
  figure,
  icon,
  tone,
  note,
}: ComparisonCardProps): ReactElement {
  const {t} = useTranslation('dashboard');
  const comparisons = [
    [t('comparison.untilNow'), figure.lastWeekUntilNow],
    [t('comparison.wholeDay'), figure.lastWeekWholeDay],
  ];

  return (
    <section
      aria-label={figure.label}
      className="flex min-w-0 flex-col overflow-hidden rounded-card border bg-card">
      <div className="flex grow gap-3 p-4">
        <IconBox icon={icon} tone={tone} />
        <div className="min-w-0 flex-1">
          <h2 className="caption text-secondary">{figure.label}</h2>
          <div className="flex flex-wrap items-center justify-between gap-x-2">
            <p className="text-[1.75rem]/9 font-black tracking-tight wrap-anywhere tabular-nums">
              {figure.value}
            </p>
            {figure.change && (
              <Badge {...TREND_BADGES[figure.change.trend]}>
                {figure.change.label}
              </Badge>
            )}
          </div>
          {note && <p className="text-xs text-secondary">{note}</p>}
        </div>
      </div>
      <dl className="grid grid-cols-2 divide-x divide-secondary/15 bg-background/50 py-2">
        {comparisons.map(([label, value]) => (
          <div key={label} className="flex flex-col justify-between px-4">
            <dt className="text-xs text-secondary">{label}</dt>
            <dd className="font-bold wrap-anywhere tabular-nums">{value}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
