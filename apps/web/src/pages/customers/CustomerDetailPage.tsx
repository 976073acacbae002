import type {PaymentFormOptions} from '@counterfoil/client/features/credit';
import {
  useCustomer,
  useFormatPhone,
} from '@counterfoil/client/features/customers';
import {selectRole} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {LedgerEntry} from '@counterfoil/domain/credit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPersonOutline} from 'react-icons/io5';
import {useParams} from 'react-router';
import {useUrlChoice} from '../../hooks/urlState';
import {EmptyState, Page, Tabs} from '../../ui';
import {BillsPanel} from './BillsPanel';
import {CustomerActions} from './CustomerActions';
import {CustomerSummary} from './CustomerSummary';
import {PaymentDialog} from './PaymentDialog';
import {ReceiptDialog} from './ReceiptDialog';
import {StatementPanel} from './StatementPanel';

export function CustomerDetailPage(): ReactElement {
  const {t} = useTranslation(['customers', 'credit']);
  const formatPhone = useFormatPhone();
  const canEdit = useAppSelector(selectRole) !== 'accountant';
  const customer = useCustomer(useParams().customerId);
  const [tab, setTab] = useUrlChoice('tab', ['statement', 'bills']);
  const [paymentOptions, setPaymentOptions] =
    useState<PaymentFormOptions | null>(null);
  const [receiptPayment, setReceiptPayment] = useState<LedgerEntry | null>(
    null,
  );

  if (!customer) {
    return (
      <Page title={t('fields.customer')} backTo="/customers">
        <EmptyState
          icon={IoPersonOutline}
          title={t('detail.notFound')}
          message={t('detail.notFoundHint')}
        />
      </Page>
    );
  }

  return (
    <Page
      title={customer.name}
      description={formatPhone(customer.phone)}
      backTo="/customers"
      actions={
        canEdit && (
          <CustomerActions
            customer={customer}
            onCollect={() => setPaymentOptions({kind: 'payment'})}
          />
        )
      }>
      <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[21rem_minmax(0,1fr)]">
        <CustomerSummary
          customer={customer}
          onRefund={() => setPaymentOptions({kind: 'refund'})}
        />
        <Tabs
          label={t('filters.label')}
          tabs={[
            {value: 'statement', label: t('credit:statement.title')},
            {value: 'bills', label: t('detail.bills')},
          ]}
          value={tab}
          onChange={setTab}>
          {tab === 'statement' ? (
            <StatementPanel
              customer={customer}
              onOpenReceipt={setReceiptPayment}
            />
          ) : (
            <BillsPanel customerId={customer.id} />
          )}
        </Tabs>
      </div>
      {paymentOptions && (
        <PaymentDialog
          customer={customer}
          options={paymentOptions}
          onClose={() => setPaymentOptions(null)}
          onSaved={payment => {
            setPaymentOptions(null);
            setReceiptPayment(payment);
          }}
        />
      )}
      {receiptPayment && (
        <ReceiptDialog
          customer={customer}
          payment={receiptPayment}
          onRefund={() => {
            setReceiptPayment(null);
            setPaymentOptions({
              kind: 'refund',
              refundedPayment: receiptPayment,
            });
          }}
          onClose={() => setReceiptPayment(null)}
        />
      )}
    </Page>
  );
}
