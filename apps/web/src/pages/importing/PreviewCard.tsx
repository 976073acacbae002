import type {PreviewTable} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoGridOutline} from 'react-icons/io5';
import {Card, DataTable, EmptyState, type Column} from '../../ui';

type PreviewRow = PreviewTable['rows'][number];

const NUMERIC_COLUMN_WIDTH_PX = 104;
const NARROW_COLUMN_COUNT = 2;
const TEXT_COLUMN_WIDTH_PX = 140;

export function PreviewCard({table}: {table: PreviewTable}): ReactElement {
  const {t} = useTranslation('importing');
  const columns: Column<PreviewRow>[] = [
    ...table.columns.map(({field, label, isNumeric}, index) => ({
      id: field,
      header: label,
      isNumeric,
      ...(field !== 'name' && {
        width:
          isNumeric || field === 'unit'
            ? NUMERIC_COLUMN_WIDTH_PX
            : TEXT_COLUMN_WIDTH_PX,
      }),
      ...(index >= NARROW_COLUMN_COUNT && {hideBelow: 'sm' as const}),
      renderCell: (row: PreviewRow) => row.getText(field),
    })),
    {
      id: 'outcome',
      header: t('review.outcome'),
      width: 120,
      hideBelow: 'sm',
      renderCell: row => row.outcomeLabel,
    },
  ];
  return (
    <Card title={t('review.preview')} isPadded={false}>
      <DataTable
        label={t('review.preview')}
        columns={columns}
        rows={table.rows}
        getRowKey={row => String(row.rowNumber)}
        empty={
          <EmptyState
            icon={IoGridOutline}
            title={t('review.noRows')}
            message={t('review.noRowsHint')}
          />
        }
      />
    </Card>
  );
}
