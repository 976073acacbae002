import {
  useStockCount,
  type CountRow,
  type StockCount,
} from '@counterfoil/client/features/stock';
import {selectIsWriter, useAppSelector} from '@counterfoil/client/store';
import type {Item} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoClipboardOutline} from 'react-icons/io5';
import {
  Badge,
  Banner,
  Button,
  DataTable,
  EmptyState,
  ErrorBanner,
  Page,
  Tabs,
  TwoLineCell,
  useConfirm,
  useToast,
  type Column,
} from '../../ui';
import {ItemEntryBar} from '../items/ItemEntryBar';
import {AdjustmentDialog} from './AdjustmentDialog';
import {RemoveButton} from './RemoveButton';

function useCountColumns({
  reason,
  describeRow,
  removeItem,
}: StockCount): Column<CountRow>[] {
  const {t} = useTranslation(['stock', 'items', 'common']);
  return [
    {
      id: 'item',
      header: t('items:fields.item'),
      renderCell: ({item}) => (
        <TwoLineCell primary={item.name} secondary={item.code} />
      ),
    },
    {
      id: 'stockQty',
      header: t('count.recorded'),
      width: 170,
      isNumeric: true,
      hideBelow: 'md',
      renderCell: row => describeRow(row).stockQty,
    },
    {
      id: 'qty',
      header: t(`qtyLabels.${reason}`),
      width: 120,
      isNumeric: true,
      renderCell: row => <strong>{describeRow(row).qty}</strong>,
    },
    {
      id: 'delta',
      header: t('change'),
      width: 150,
      isNumeric: true,
      hideBelow: 'sm',
      renderCell: row => {
        const {tone, label} = describeRow(row).badge;
        return <Badge tone={tone}>{label}</Badge>;
      },
    },
    {
      id: 'remove',
      header: <span className="sr-only">{t('common:actions.remove')}</span>,
      width: 64,
      isNumeric: true,
      renderCell: ({item}) => (
        <RemoveButton name={item.name} onClick={() => removeItem(item.id)} />
      ),
    },
  ];
}

export function StockCountPage(): ReactElement {
  const {t} = useTranslation(['stock', 'items', 'errors']);
  const showToast = useToast();
  const isWriter = useAppSelector(selectIsWriter);
  const count = useStockCount({confirm: useConfirm(), showToast});
  const columns = useCountColumns(count);
  const [editedItem, setEditedItem] = useState<Item | null>(null);
  const {reason, rows} = count;
  const title = t('items:tools.stockCount');

  // Another tab could not store the list, and could save the writer tab's list a second time.
  if (!isWriter) {
    return (
      <Page title={title}>
        <Banner tone="warning">{t('errors:codes.NOT_WRITER')}</Banner>
      </Page>
    );
  }

  function editItem(item: Item): void {
    const refusal = count.findRefusal(item);
    if (refusal) {
      showToast(refusal, {tone: 'warning'});
    } else {
      setEditedItem(item);
    }
  }

  return (
    <Page
      title={title}
      layout="fill"
      actions={
        rows.length > 0 && (
          <>
            <Button onClick={count.discardRows}>{t('count.discard')}</Button>
            <Button variant="primary" onClick={count.saveRows}>
              {t('count.save')}
            </Button>
          </>
        )
      }>
      <Tabs
        label={t('adjust.reason')}
        tabs={count.reasonOptions}
        value={reason}
        onChange={count.setReason}>
        <ErrorBanner error={count.saveError} />
        <ItemEntryBar
          key={reason}
          onPick={editItem}
          onScan={count.scanCode}
          isScannerPaused={editedItem !== null}
        />
        <DataTable
          label={title}
          columns={columns}
          rows={rows}
          getRowKey={row => row.itemId}
          onRowClick={row => setEditedItem(row.item)}
          empty={
            <EmptyState
              icon={IoClipboardOutline}
              title={t('count.emptyTitle')}
              message={t(`count.hints.${reason}`)}
            />
          }
        />
      </Tabs>
      {editedItem && (
        <AdjustmentDialog
          item={editedItem}
          listReason={reason}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Page>
  );
}
