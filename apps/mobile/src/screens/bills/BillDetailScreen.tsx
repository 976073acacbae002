import {useBill} from '@counterfoil/client/features/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState, Screen, Skeleton} from '../../components';
import type {ScreenProps} from '../../navigation';
import {BillDetailBody} from './components/BillDetailBody';

export function BillDetailScreen({
  route,
}: ScreenProps<'BillDetail'>): ReactElement {
  const {t} = useTranslation('bills');
  const {bill, isNotFound, error, retry} = useBill(route.params.billId);

  function renderPlaceholder(): ReactElement {
    if (isNotFound) {
      return (
        <EmptyState
          icon="receipt-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton />;
  }

  return (
    <Screen title={bill?.billNo ?? t('detailTitle')}>
      {bill ? <BillDetailBody bill={bill} /> : renderPlaceholder()}
    </Screen>
  );
}
