import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  usePurchaseView,
  type PurchaseLineView,
} from '@counterfoil/client/features/purchases';
import type {PurchaseDetail} from '@counterfoil/domain/purchases';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoBusinessOutline,
  IoCartOutline,
  IoReturnUpBackOutline,
} from 'react-icons/io5';
import {
  Badge,
  ButtonLink,
  Card,
  DataTable,
  KeyValueList,
  type Column,
} from '../../ui';

export function PurchaseBody({
  purchase,
}: {
  purchase: PurchaseDetail;
}): ReactElement {
  const {t} = useTranslation(['purchases', 'items', 'common']);
  const {formatDate, formatMoney} = useFormatters();
  const {details, lines, totals} = usePurchaseView(purchase);

  const columns: Column<PurchaseLineView>[] = [
    {
      id: 'item',
      header: t('items:fields.item'),
      renderCell: ({name, description, returnedLabel}) => (
        <span className="block py-1 whitespace-normal">
          <span className="mr-2 wrap-anywhere">{name}</span>
          {returnedLabel && <Badge tone="warning">{returnedLabel}</Badge>}
          <span className="block font-normal wrap-anywhere text-secondary">
            {description}
          </span>
        </span>
      ),
    },
    {
      id: 'total',
      header: t('common:fields.amount'),
      width: 140,
      isNumeric: true,
      renderCell: line => line.total,
    },
  ];

  return (
    <div className="grid items-start gap-4 lg:grid-cols-[1fr_22rem]">
      <DataTable
        label={t('items:title')}
        columns={columns}
        rows={lines}
        getRowKey={line => line.id}
        getRowLink={line => `/items/${line.itemId}`}
        empty={null}
      />
      <div className="flex min-w-0 flex-col gap-3">
        <Card>
          <KeyValueList rows={details} />
        </Card>
        <Card>
          <KeyValueList rows={totals} />
        </Card>
        {purchase.linkedPurchaseId && (
          <ButtonLink
            icon={IoCartOutline}
            to={`/purchases/${purchase.linkedPurchaseId}`}>
            {t('detail.original')}
          </ButtonLink>
        )}
        {purchase.returns.map(({id, date, total}) => (
          <ButtonLink
            key={id}
            icon={IoReturnUpBackOutline}
            to={`/purchases/${id}`}>{`${t('kinds.return')} · ${formatDate(date)} · ${formatMoney(total)}`}</ButtonLink>
        ))}
        <ButtonLink
          icon={IoBusinessOutline}
          to={`/suppliers/${purchase.supplierId}`}>
          {t('detail.supplierStatement')}
        </ButtonLink>
      </div>
    </div>
  );
}
