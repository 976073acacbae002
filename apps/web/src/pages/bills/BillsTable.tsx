import {
  useBillSummarizer,
  type BillList,
} from '@counterfoil/client/features/bills';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {ListedBill} from '@counterfoil/domain/bills';
import clsx from 'clsx';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCloudUpload} from 'react-icons/io5';
import {DataTable, TwoLineCell, type Column} from '../../ui';
import {BillBadges} from './BillBadges';

interface BillsTableProps {
  label: string;
  list: Pick<BillList, 'rows'> & Partial<BillList>;
  empty: ReactNode;
  /** A row links to this path followed by the bill's id. */
  basePath?: string;
}

export function BillsTable({
  label,
  list,
  empty,
  basePath = '/bills',
}: BillsTableProps): ReactElement {
  const {t} = useTranslation(['bills', 'common']);
  const {formatDateTime, formatMoney} = useFormatters();
  const summarizeBill = useBillSummarizer();
  const {label: totalLabel, amount: totalAmount} = list.totals ?? {};

  // New columns would render every row again when a live refresh starts.
  const columns = useMemo(
    (): Column<ListedBill>[] => [
      {
        id: 'billNo',
        header: t('fields.billNo'),
        width: 190,
        renderCell: bill => (
          <TwoLineCell
            primary={bill.billNo}
            secondary={formatDateTime(bill.createdAt)}
          />
        ),
        total: totalLabel,
      },
      {
        id: 'customer',
        header: t('fields.customer'),
        hideBelow: 'sm',
        renderCell: bill => (
          <span className={clsx(!bill.buyer && 'text-secondary')}>
            {summarizeBill(bill).customerName}
          </span>
        ),
      },
      {
        id: 'counter',
        header: t('fields.counter'),
        hideBelow: 'lg',
        renderCell: bill => summarizeBill(bill).counterName,
      },
      {
        id: 'payment',
        header: t('fields.payment'),
        width: 150,
        hideBelow: 'lg',
        renderCell: bill => summarizeBill(bill).paymentModes,
      },
      {
        id: 'status',
        header: t('fields.status'),
        width: 190,
        hideBelow: 'md',
        renderCell: bill => (
          <BillBadges bill={bill} hasReturn={bill.hasReturn} />
        ),
      },
      {
        id: 'grandTotal',
        header: t('common:fields.total'),
        width: 134,
        isNumeric: true,
        // The icon and the strike-through carry the state where the status column is hidden.
        renderCell: ({status, syncState, grandTotal}) => (
          <span
            className={clsx(
              'inline-flex items-center gap-1.5 font-bold',
              status === 'cancelled' && 'text-secondary line-through',
            )}>
            {syncState === 'local' && (
              <IoCloudUpload
                role="img"
                aria-label={t('status.unsynced')}
                className="text-warning"
              />
            )}
            {formatMoney(grandTotal)}
          </span>
        ),
        total: totalAmount,
      },
    ],
    [t, formatDateTime, formatMoney, summarizeBill, totalLabel, totalAmount],
  );

  return (
    <DataTable
      label={label}
      columns={columns}
      rows={list.rows}
      getRowKey={bill => bill.id}
      getRowLink={bill => `${basePath}/${bill.id}`}
      empty={empty}
      hasMore={list.hasMore}
      isLoadingMore={list.isLoadingMore}
      onLoadMore={list.loadMore}
    />
  );
}
