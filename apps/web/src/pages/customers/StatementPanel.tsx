import {
  useDescribeEntry,
  useStatement,
} from '@counterfoil/client/features/credit';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {LedgerEntry} from '@counterfoil/domain/credit';
import {isNegative} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import clsx from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoBookOutline} from 'react-icons/io5';
import {useNavigate} from 'react-router';
import {useUrlDateRange} from '../../hooks/urlState';
import {
  Banner,
  Button,
  Card,
  DataTable,
  DateRangeControl,
  EmptyState,
  Toolbar,
  TwoLineCell,
  type Column,
} from '../../ui';
import {StatementMenu} from './StatementMenu';

interface StatementPanelProps {
  customer: Customer;
  onOpenReceipt: (payment: LedgerEntry) => void;
}

function useEntryColumns(hasBalances: boolean): Column<LedgerEntry>[] {
  const {t} = useTranslation(['credit', 'common']);
  const {formatMoney} = useFormatters();
  const describeEntry = useDescribeEntry();
  const columns: Column<LedgerEntry>[] = [
    {
      id: 'entry',
      header: t('statement.entry'),
      renderCell: entry => {
        const {title, details} = describeEntry(entry);
        return <TwoLineCell primary={title} secondary={details} />;
      },
    },
    {
      id: 'amount',
      header: t('common:fields.amount'),
      isNumeric: true,
      width: 130,
      renderCell: ({amount}) => (
        <span
          className={clsx('font-bold', isNegative(amount) && 'text-success')}>
          {formatMoney(amount, {fixed: true})}
        </span>
      ),
    },
    {
      id: 'balance',
      header: t('balance.label'),
      isNumeric: true,
      width: 140,
      hideBelow: 'sm',
      renderCell: ({balance}) => balance && formatMoney(balance, {fixed: true}),
    },
  ];
  return columns.filter(({id}) => hasBalances || id !== 'balance');
}

export function StatementPanel({
  customer,
  onOpenReceipt,
}: StatementPanelProps): ReactElement {
  const {t} = useTranslation(['credit', 'common']);
  const navigate = useNavigate();
  const [range, setRange] = useUrlDateRange('last30Days');
  const statement = useStatement(customer, range);
  const {isDeviceOnly, notice, retry, outputs, summary} = statement;
  const columns = useEntryColumns(!isDeviceOnly);

  function openDocument(entry: LedgerEntry): void {
    if (entry.billId) {
      void navigate(`/bills/${entry.billId}`);
    } else if (entry.paymentMode) {
      onOpenReceipt(entry);
    }
  }

  return (
    <>
      {!isDeviceOnly && (
        <Toolbar>
          <DateRangeControl value={range} onChange={setRange} />
          {outputs && (
            <StatementMenu outputs={outputs} phone={customer.phone} />
          )}
        </Toolbar>
      )}
      {notice && (
        <Banner
          tone="warning"
          action={
            retry && (
              <Button size="small" onClick={retry}>
                {t('common:actions.retry')}
              </Button>
            )
          }>
          {notice}
        </Banner>
      )}
      <Card isPadded={false}>
        {summary.length > 0 && (
          <dl className="grid grid-cols-2 gap-4 border-b p-4 sm:grid-cols-4 sm:px-5">
            {summary.map(({label, value}) => (
              <div key={label} className="wrap-anywhere">
                <dt className="caption text-secondary">{label}</dt>
                <dd className="text-lg font-black tabular-nums">{value}</dd>
              </div>
            ))}
          </dl>
        )}
        <DataTable
          label={t('statement.title')}
          columns={columns}
          rows={statement.entries}
          getRowKey={entry => entry.id}
          onRowClick={openDocument}
          empty={<EmptyState icon={IoBookOutline} {...statement.emptyState} />}
        />
      </Card>
    </>
  );
}
