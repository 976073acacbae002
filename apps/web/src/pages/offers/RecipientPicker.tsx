import {useFormatters} from '@counterfoil/client/features/formatting';
import type {OfferRecipients} from '@counterfoil/client/features/offers';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPeopleOutline} from 'react-icons/io5';
import {
  Checkbox,
  DataTable,
  EmptyState,
  ErrorBanner,
  SearchInput,
  SegmentedControl,
  TwoLineCell,
  type Column,
} from '../../ui';

export function RecipientPicker({
  recipients,
}: {
  recipients: OfferRecipients;
}): ReactElement {
  const {t} = useTranslation('offers');
  const {formatMoney} = useFormatters();
  const {selectedIds, toggleCustomer, describeCustomer} = recipients;
  const columns: Column<Customer>[] = [
    {
      id: 'selection',
      header: <span className="sr-only">{t('recipients.title')}</span>,
      width: 56,
      renderCell: ({id, name}) => (
        <Checkbox
          label={name}
          isLabelHidden
          checked={selectedIds.has(id)}
          onChange={() => toggleCustomer(id)}
        />
      ),
    },
    {
      id: 'name',
      header: t('recipients.selected', {count: selectedIds.size}),
      renderCell: customer => (
        <TwoLineCell
          primary={customer.name}
          secondary={describeCustomer(customer)}
        />
      ),
    },
    {
      id: 'spent',
      header: t('columns.spent'),
      width: 130,
      isNumeric: true,
      hideBelow: 'sm',
      renderCell: customer => formatMoney(customer.totalSpent),
    },
  ];
  return (
    <div className="flex min-h-0 min-w-0 flex-col gap-3">
      <SegmentedControl
        label={t('recipients.title')}
        options={recipients.audienceOptions}
        value={recipients.audience}
        onChange={recipients.chooseAudience}
        className="shrink-0"
      />
      <div>
        <SearchInput
          label={t('recipients.search')}
          value={recipients.query}
          onChange={recipients.setQuery}
        />
      </div>
      <ErrorBanner error={recipients.error} />
      <DataTable
        label={t('recipients.title')}
        columns={columns}
        rows={recipients.rows}
        getRowKey={customer => customer.id}
        hasMore={recipients.hasMore}
        onLoadMore={recipients.loadMore}
        empty={<EmptyState icon={IoPeopleOutline} {...recipients.emptyState} />}
      />
    </div>
  );
}
