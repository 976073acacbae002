import {useBill} from '@counterfoil/client/features/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoReceiptOutline} from 'react-icons/io5';
import {useParams} from 'react-router';
import {Card, EmptyState, ErrorState, Page, SkeletonRows} from '../../ui';
import {BillDetailView} from './BillDetailView';

export function BillDetailPage(): ReactElement {
  const {t} = useTranslation('bills');
  const {billId = ''} = useParams();
  const {bill, isNotFound, error, retry} = useBill(billId);
  if (bill) {
    return <BillDetailView key={bill.id} bill={bill} />;
  }

  const failure = isNotFound ? (
    <EmptyState
      icon={IoReceiptOutline}
      title={t('notFound.title')}
      message={t('notFound.message')}
    />
  ) : (
    <ErrorState error={error} onRetry={retry} />
  );
  return (
    <Page title={t('detailTitle')} backTo="/bills">
      <Card isPadded={false}>{error ? failure : <SkeletonRows />}</Card>
    </Page>
  );
}
