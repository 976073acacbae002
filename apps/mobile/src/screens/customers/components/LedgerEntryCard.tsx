import {
  useDescribeCustomerBalance,
  useDescribeEntry,
} from '@counterfoil/client/features/credit';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {LedgerEntry} from '@counterfoil/domain/credit';
import {isNegative, type Decimal} from '@counterfoil/domain/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Column, Row} from '../../../components';
import {useAppNavigation} from '../../../navigation';

interface LedgerEntryCardProps {
  customerId: string;
  entry: LedgerEntry;
}

function RunningBalance({balance}: {balance: Decimal}): ReactElement {
  const {t} = useTranslation('credit');
  const {label, amount} = useDescribeCustomerBalance()(balance);
  return (
    <AppText variant="caption" align="right" style={styles.amount}>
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
    <Card onPress={kind === 'opening' ? undefined : openDocument}>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <AppText variant="strong">{title}</AppText>
          <AppText
            variant="strong"
            align="right"
            color={isNegative(amount) ? 'successText' : 'text'}
            style={styles.amount}>
            {formatMoney(amount)}
          </AppText>
        </Row>
        <Row justify="space-between" gap="xs" wrap>
          <AppText variant="caption">{details}</AppText>
          {balance !== undefined && <RunningBalance balance={balance} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({amount: {flexGrow: 1}});
