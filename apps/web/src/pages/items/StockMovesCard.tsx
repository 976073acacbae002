import {
  useStockHistory,
  type StockMoveView,
} from '@counterfoil/client/features/stock';
import type {Item} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSwapVerticalOutline} from 'react-icons/io5';
import {
  Badge,
  Card,
  DataTable,
  EmptyState,
  TwoLineCell,
  type Column,
} from '../../ui';
import {getDocumentLink} from '../stock/getDocumentLink';

export function StockMovesCard({item}: {item: Item}): ReactElement {
  const {t} = useTranslation(['stock', 'common']);
  const history = useStockHistory(item);
  const columns: Column<StockMoveView>[] = [
    {
      id: 'reason',
      header: t('adjust.reason'),
      renderCell: move => (
        <TwoLineCell primary={move.title} secondary={move.details} />
      ),
    },
    {
      id: 'time',
      header: t('common:fields.date'),
      width: 200,
      hideBelow: 'sm',
      renderCell: move => move.time,
    },
    {
      id: 'delta',
      header: t('change'),
      width: 130,
      isNumeric: true,
      renderCell: ({badge}) => <Badge tone={badge.tone}>{badge.label}</Badge>,
    },
  ];
  return (
    <Card title={t('history.title')} isPadded={false}>
      <DataTable
        {...history}
        label={t('history.title')}
        columns={columns}
        getRowKey={move => move.id}
        getRowLink={getDocumentLink}
        empty={
          <EmptyState
            icon={IoSwapVerticalOutline}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Card>
  );
}
