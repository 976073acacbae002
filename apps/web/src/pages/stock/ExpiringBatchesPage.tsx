import {useFormatters} from '@counterfoil/client/features/formatting';
import {useDescribeBatch} from '@counterfoil/client/features/items';
import {
  EXPIRY_WINDOWS,
  useExpiringBatches,
  type ExpiringBatch,
} from '@counterfoil/client/features/stock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoHourglassOutline} from 'react-icons/io5';
import {useUrlChoice} from '../../hooks/urlState';
import {
  Badge,
  Button,
  DataTable,
  EmptyState,
  ErrorBanner,
  Page,
  SegmentedControl,
  TwoLineCell,
  useConfirm,
  useToast,
  type Column,
} from '../../ui';

export function ExpiringBatchesPage(): ReactElement {
  const {t} = useTranslation(['stock', 'items']);
  const {formatQty} = useFormatters();
  const describeBatch = useDescribeBatch();
  const [expiryWindow, setExpiryWindow] = useUrlChoice('days', EXPIRY_WINDOWS);
  const {writeOff, ...batches} = useExpiringBatches(expiryWindow, {
    confirm: useConfirm(),
    showToast: useToast(),
  });
  const title = t('items:tools.expiring');

  const columns: Column<ExpiringBatch>[] = [
    {
      id: 'item',
      header: t('items:fields.item'),
      renderCell: batch => (
        <TwoLineCell
          primary={batch.item.name}
          secondary={
            <span className="whitespace-normal">{describeBatch(batch)}</span>
          }
        />
      ),
    },
    {
      id: 'expiry',
      header: t('reasons.expiry'),
      width: 160,
      hideBelow: 'sm',
      renderCell: batch => {
        const {tone, label} = batches.getBadge(batch);
        return <Badge tone={tone}>{label}</Badge>;
      },
    },
    {
      id: 'qty',
      header: t('items:fields.stock'),
      width: 120,
      isNumeric: true,
      hideBelow: 'sm',
      renderCell: ({qty, item}) => formatQty(qty, item.unit),
    },
    {
      id: 'writeOff',
      header: <span className="sr-only">{t('expiring.writeOff')}</span>,
      width: 150,
      isNumeric: true,
      renderCell: batch =>
        writeOff && (
          <Button size="small" onClick={() => writeOff(batch)}>
            {t('expiring.writeOff')}
          </Button>
        ),
    },
  ];

  return (
    <Page
      title={title}
      backTo="/items"
      layout="fill"
      actions={
        <SegmentedControl
          label={t('expiring.within')}
          options={batches.windowOptions}
          value={expiryWindow}
          onChange={setExpiryWindow}
        />
      }>
      <ErrorBanner error={batches.writeOffError} />
      <DataTable
        label={title}
        columns={columns}
        rows={batches.rows}
        getRowKey={batch => batch.key}
        getRowLink={({item}) => `/items/${item.id}`}
        empty={
          <EmptyState
            icon={IoHourglassOutline}
            tone="success"
            title={t('expiring.emptyTitle')}
            message={t('expiring.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
