import {
  useDescribeCustomerBalance,
  useDescribeEntry,
} from '@counterfoil/client/features/credit';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {LedgerEntry} from '@counterfoil/domain/credit';
import {isNegative} from '@counterfoil/domain/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ListCard} from '../../../components';
import {useAppNavigation} from '../../../navigation';

interface LedgerEntryCardProps {
  customerId: string;
  entry: LedgerEntry;
}

function RunningBalance({balance}: {balance: string}): ReactElement {
  const {t} = useTranslation('credit');
  const {label, amount} = useDescribeCustomerBalance()(balance);
  return (
    <AppText variant="caption" align="right">
      {isNegative(balance) ? label : t('balance.label')} {amount}
    </AppText>
  );
}

export function LedgerEntryCard({
  customerId,
  entry,
}: LedgerEntryCardProps): ReactElement {
  const navigation = useAppNavigation();
  const {formatMoney} = useFormatters();
  const {title, details} = useDescribeEntry()(entry);
  const {kind, billId, amount, balance} = entry;

  function openDocument(): void {
    if (billId) {
      navigation.navigate('BillDetail', {billId});
    } else {
      navigation.navigate('PaymentReceipt', {customerId, payment: entry});
    }
  }

  return (
    <ListCard
      title={title}
      subtitle={details}
      trailing={
        <>
          <AppText
            variant="strong"
            color={isNegative(amount) ? 'successText' : 'text'}>
            {formatMoney(amount)}
          </AppText>
          {balance !== undefined && <RunningBalance balance={balance} />}
        </>
      }
      onPress={kind === 'opening' ? undefined : openDocument}
    />
  );
}
