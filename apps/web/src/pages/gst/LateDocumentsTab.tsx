import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  useFormatPeriod,
  useLateDocuments,
} from '@counterfoil/client/features/gst';
import type {ReturnPeriod} from '@counterfoil/domain/gstReturns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, DataTable, TwoLineCell} from '../../ui';
import {getDocumentLink} from './getDocumentLink';
import {useAmountColumns} from './useAmountColumns';

export function LateDocumentsTab({
  period,
}: {
  period: ReturnPeriod;
}): ReactElement {
  const {t} = useTranslation(['gst', 'common']);
  const {formatDate} = useFormatters();
  const formatPeriod = useFormatPeriod();
  return (
    <Card
      isPadded={false}
      title={t('late.title')}
      description={t('late.description')}>
      <DataTable
        {...useLateDocuments(period)}
        label={t('late.title')}
        empty={null}
        getRowKey={row => row.id}
        getRowLink={getDocumentLink}
        columns={[
          {
            id: 'number',
            header: t('columns.number'),
            renderCell: row => (
              <TwoLineCell primary={row.number} secondary={row.buyerName} />
            ),
          },
          {
            id: 'status',
            header: t('columns.status'),
            renderCell: ({filedPeriod}) =>
              filedPeriod ? (
                <TwoLineCell
                  primary={t('status.locked')}
                  secondary={formatPeriod(filedPeriod)}
                />
              ) : (
                <Badge tone="warning">{t('status.open')}</Badge>
              ),
          },
          {
            id: 'date',
            header: t('common:fields.date'),
            hideBelow: 'sm',
            renderCell: row => (
              <TwoLineCell
                primary={formatDate(row.businessDate)}
                secondary={t('late.received', {
                  date: formatDate(row.receivedAt),
                })}
              />
            ),
          },
          ...useAmountColumns(undefined, ['taxTotal', 'grandTotal']),
        ]}
      />
    </Card>
  );
}
