import {useReturnedBill} from '@counterfoil/client/features/returns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState, Screen, Skeleton} from '../../components';
import type {ScreenProps} from '../../navigation';
import {ReturnEditor} from './components/ReturnEditor';

export function NewReturnScreen({
  route,
}: ScreenProps<'NewReturn'>): ReactElement {
  const {t} = useTranslation(['returns', 'common']);
  const {bill, blocker, error, retry} = useReturnedBill(route.params.billId);
  if (bill) {
    return <ReturnEditor key={bill.id} bill={bill} />;
  }
  const placeholder = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <Skeleton />
  );
  return (
    <Screen title={t('new')}>
      {blocker ? (
        <EmptyState
          {...blocker}
          icon="receipt-outline"
          tone="warning"
          action={retry && {label: t('common:actions.retry'), onPress: retry}}
        />
      ) : (
        placeholder
      )}
    </Screen>
  );
}
