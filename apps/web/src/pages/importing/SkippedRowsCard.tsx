import {
  useSkippedRows,
  type SkippedRowDescription,
} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DataTable, type Column} from '../../ui';

export function SkippedRowsCard({importId}: {importId: string}): ReactElement {
  const {t} = useTranslation('importing');
  const {rows, error, refetch} = useSkippedRows(importId);
  const columns: Column<SkippedRowDescription>[] = [
    {
      id: 'row',
      header: t('result.row'),
      width: 90,
      renderCell: row => row.rowNumber,
    },
    {
      id: 'reason',
      header: t('result.reasonHeader'),
      renderCell: row => <span title={row.reason}>{row.reason}</span>,
    },
    {
      id: 'content',
      header: t('result.cells'),
      hideBelow: 'md',
      renderCell: row => row.content,
    },
  ];
  return (
    <Card title={t('result.skippedRows')} isPadded={false}>
      <DataTable
        label={t('result.skippedRows')}
        columns={columns}
        rows={rows}
        getRowKey={row => String(row.rowNumber)}
        empty={null}
        error={error}
        onRetry={refetch}
      />
    </Card>
  );
}
