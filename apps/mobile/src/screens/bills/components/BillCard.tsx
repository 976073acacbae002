import {useBillSummarizer} from '@counterfoil/client/features/bills';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {useToday} from '@counterfoil/client/features/session';
import type {ListedBill} from '@counterfoil/domain/bills';
import type {ReactElement} from 'react';
import {AppText, ListCard} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {BillBadges} from './BillBadges';

interface BillCardProps {
  bill: ListedBill;
  targetScreen?: 'BillDetail' | 'NewReturn';
}

export function BillCard({
  bill,
  targetScreen = 'BillDetail',
}: BillCardProps): ReactElement {
  const navigation = useAppNavigation();
  const {formatDateTime, formatMoney, formatTime} = useFormatters();
  const {customerName, counterName, paymentModes} = useBillSummarizer()(bill);
  const formatCreatedAt =
    bill.businessDate === useToday() ? formatTime : formatDateTime;
  return (
    <ListCard
      title={bill.billNo}
      subtitle={`${formatCreatedAt(bill.createdAt)} · ${counterName}`}
      value={formatMoney(bill.grandTotal)}
      trailing={
        <AppText variant="caption" align="right">
          {paymentModes}
        </AppText>
      }
      onPress={() => navigation.navigate(targetScreen, {billId: bill.id})}>
      {bill.buyer && (
        <AppText variant="caption" color="text" numberOfLines={1}>
          {customerName}
        </AppText>
      )}
      <BillBadges bill={bill} hasReturn={bill.hasReturn} />
    </ListCard>
  );
}
