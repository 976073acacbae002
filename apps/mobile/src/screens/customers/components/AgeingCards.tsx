import {
  useDescribeCustomerBalance,
  type AgeingTotals,
} from '@counterfoil/client/features/credit';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {AGE_BUCKETS, type AgeingRow} from '@counterfoil/domain/credit';
import {isNegative, isZero} from '@counterfoil/domain/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  Divider,
  KeyValueRow,
  ListCard,
} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {BarList} from '../../reports/components/BarList';

export function AgeingTotalsCard({
  totals,
}: {
  totals: AgeingTotals;
}): ReactElement {
  const {t} = useTranslation('credit');
  const {formatMoney} = useFormatters();
  const title = t('ageing.dues');
  const points = AGE_BUCKETS.map(bucket => ({
    key: bucket,
    label: t(`ageing.columns.${bucket}`),
    value: Number(totals[bucket]),
    text: formatMoney(totals[bucket]),
    tone: 'accent' as const,
  }));
  return (
    <Card>
      <Column gap="xs">
        <KeyValueRow isTotal label={title} value={formatMoney(totals.dues)} />
        <AppText variant="caption">{t('ageing.description')}</AppText>
      </Column>
      <BarList chart={{kind: 'bars', title, points}} />
      {!isZero(totals.advance) && (
        <>
          <Divider />
          <KeyValueRow
            label={t('ageing.columns.advance')}
            value={formatMoney(totals.advance)}
          />
          <KeyValueRow
            label={t('ageing.netBalance')}
            value={formatMoney(totals.balance)}
          />
        </>
      )}
    </Card>
  );
}

export function AgeingRowCard({row}: {row: AgeingRow}): ReactElement {
  const {t} = useTranslation('credit');
  const navigation = useAppNavigation();
  const {formatMoney} = useFormatters();
  const {amount, ...badge} = useDescribeCustomerBalance()(row.balance);
  return (
    <ListCard
      title={row.name}
      value={amount}
      trailing={isNegative(row.balance) && <Badge {...badge} />}
      onPress={() =>
        navigation.navigate('CustomerDetail', {customerId: row.customerId})
      }>
      {AGE_BUCKETS.filter(bucket => !isZero(row[bucket])).map(bucket => (
        <AppText
          key={bucket}
          variant="caption"
          color={bucket === 'daysOver90' ? 'dangerText' : 'secondaryText'}>
          {t(`ageing.columns.${bucket}`)}: {formatMoney(row[bucket])}
        </AppText>
      ))}
    </ListCard>
  );
}
