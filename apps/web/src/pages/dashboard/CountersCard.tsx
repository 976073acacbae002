import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {Dashboard} from '@counterfoil/domain/dashboard';
import {getLocalDate} from '@counterfoil/domain/dates';
import clsx from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoStorefrontOutline} from 'react-icons/io5';
import {EmptyState, TONE_CLASSES} from '../../ui';
import {DashboardCard} from './DashboardCard';

export function CountersCard({
  dashboard: {counters, today},
}: {
  dashboard: Dashboard;
}): ReactElement {
  const {t} = useTranslation(['dashboard', 'bills']);
  const {formatCount, formatDateTime, formatMoney, formatTime} =
    useFormatters();
  const {timeZone} = useCurrentStore();

  function describeLastSync(lastSeenAt: string | null): string {
    if (!lastSeenAt) {
      return t('counters.neverSynced');
    }
    const isToday = getLocalDate(lastSeenAt, timeZone) === today.date;
    return t('counters.lastSync', {
      time: isToday ? formatTime(lastSeenAt) : formatDateTime(lastSeenAt),
    });
  }

  return (
    <DashboardCard
      title={t('counters.title')}
      detailPath={`/reports/sales-by-counter?from=${today.date}&to=${today.date}`}>
      {counters.length === 0 && (
        <EmptyState icon={IoStorefrontOutline} title={t('counters.empty')} />
      )}
      <ul className="space-y-3">
        {counters.map(({id, code, name, lastSeenAt, billCount, grandTotal}) => (
          <li key={id} className="flex items-center gap-3">
            <span
              aria-hidden
              className={clsx(
                'grid size-10 shrink-0 place-items-center rounded-control font-black',
                TONE_CLASSES[billCount > 0 ? 'accent' : 'neutral'],
              )}>
              {code}
            </span>
            <div className="min-w-0 flex-1">
              <p className="truncate font-semibold">{name}</p>
              <p className="text-xs text-secondary">
                {describeLastSync(lastSeenAt)}
              </p>
            </div>
            <div className="text-right tabular-nums">
              <p className="font-bold">{formatMoney(grandTotal)}</p>
              <p className="text-xs text-secondary">
                {t('bills:totals.billCount', {
                  count: billCount,
                  formattedCount: formatCount(billCount),
                })}
              </p>
            </div>
          </li>
        ))}
      </ul>
    </DashboardCard>
  );
}
