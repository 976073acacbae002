import {useFormatters} from '@counterfoil/client/features/formatting';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {
  useDescribeBalance,
  useSupplierDetail,
  type SupplierEntryView,
} from '@counterfoil/client/features/suppliers';
import {useAppSelector} from '@counterfoil/client/store';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoCashOutline,
  IoCreateOutline,
  IoDocumentTextOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import {useParams} from 'react-router';
import {
  Button,
  Card,
  DataTable,
  EmptyState,
  FigureCard,
  KeyValueList,
  Page,
  TwoLineCell,
  type Column,
} from '../../ui';
import {SupplierDialog} from './SupplierDialog';
import {SupplierPaymentDialog} from './SupplierPaymentDialog';

export function SupplierDetailPage(): ReactElement {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatMoney} = useFormatters();
  const describeBalance = useDescribeBalance();
  const isOwner = useAppSelector(selectIsOwner);
  const {supplier, details, entries} = useSupplierDetail(
    useParams().supplierId ?? '',
  );
  const [openDialog, setOpenDialog] = useState<'profile' | 'payment' | null>(
    null,
  );
  const balance = supplier && describeBalance(supplier.balance);
  const Dialog =
    openDialog === 'profile' ? SupplierDialog : SupplierPaymentDialog;

  const columns: Column<SupplierEntryView>[] = [
    {
      id: 'entry',
      header: t('suppliers.statement'),
      renderCell: entry => (
        <TwoLineCell primary={entry.title} secondary={entry.details} />
      ),
    },
    {
      id: 'amount',
      header: t('common:fields.amount'),
      width: 140,
      isNumeric: true,
      renderCell: entry => formatMoney(entry.amount, {fixed: true}),
    },
    {
      id: 'balance',
      header: t('suppliers.balance'),
      width: 150,
      isNumeric: true,
      hideBelow: 'sm',
      renderCell: entry => formatMoney(entry.balance, {fixed: true}),
    },
  ];

  return (
    <Page
      title={supplier?.name ?? t('form.supplier')}
      backTo="/suppliers"
      actions={
        supplier &&
        isOwner && (
          <>
            <Button
              icon={IoCreateOutline}
              onClick={() => setOpenDialog('profile')}>
              {t('suppliers.edit')}
            </Button>
            <Button
              variant="primary"
              icon={IoCashOutline}
              onClick={() => setOpenDialog('payment')}>
              {t('suppliers.recordPayment')}
            </Button>
          </>
        )
      }>
      <div className="flex flex-col gap-4 lg:flex-row lg:items-start">
        {balance && (
          <div className="shrink-0 space-y-4 lg:w-88">
            <FigureCard
              icon={IoWalletOutline}
              tone={balance.tone}
              label={balance.label}
              value={balance.amount}
            />
            {details.length > 0 && (
              <Card>
                <KeyValueList rows={details} />
              </Card>
            )}
          </div>
        )}
        <Card isPadded={false} className="flex-1">
          <DataTable
            {...entries}
            label={t('suppliers.statement')}
            columns={columns}
            getRowKey={entry => entry.id}
            getRowLink={({purchaseId}) =>
              purchaseId ? `/purchases/${purchaseId}` : undefined
            }
            empty={
              <EmptyState
                icon={IoDocumentTextOutline}
                title={t('suppliers.noEntries')}
              />
            }
          />
        </Card>
      </div>
      {supplier && openDialog && (
        <Dialog supplier={supplier} onClose={() => setOpenDialog(null)} />
      )}
    </Page>
  );
}
