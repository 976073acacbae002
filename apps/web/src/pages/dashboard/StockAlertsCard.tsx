import {useFormatters} from '@counterfoil/client/features/formatting';
import type {Dashboard} from '@counterfoil/domain/dashboard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCheckmarkDone} from 'react-icons/io5';
import {Badge, EmptyState} from '../../ui';
import {DashboardCard} from './DashboardCard';

export function StockAlertsCard({
  alerts: {negativeCount, lowCount, rows},
}: {
  alerts: Dashboard['stockAlerts'];
}): ReactElement {
  const {t} = useTranslation('dashboard');
  const {formatCount, formatQty} = useFormatters();
  const counts = t('stock.counts', {
    negativeCount: formatCount(negativeCount),
    lowCount: formatCount(lowCount),
  });

  return (
    <DashboardCard
      title={t('stock.title')}
      description={rows.length > 0 ? counts : undefined}
      detailPath="/reports/stock">
      {rows.length === 0 && (
        <EmptyState
          icon={IoCheckmarkDone}
          tone="success"
          title={t('stock.empty')}
        />
      )}
      <ul className="-my-2 divide-y divide-secondary/15">
        {rows.map(({itemId, name, stockQty, unit, isNegative}) => (
          <li
            key={itemId}
            className="flex items-center justify-between gap-3 py-2">
            <span className="truncate font-semibold">{name}</span>
            <Badge tone={isNegative ? 'danger' : 'warning'}>
              {formatQty(stockQty, unit)}
            </Badge>
          </li>
        ))}
      </ul>
    </DashboardCard>
  );
}
