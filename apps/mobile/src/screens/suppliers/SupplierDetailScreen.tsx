import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  useDescribeBalance,
  useSupplierDetail,
} from '@counterfoil/client/features/suppliers';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  IconButton,
  KeyValueCard,
  List,
  Row,
  Screen,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {SupplierPaymentSheet} from './components/SupplierPaymentSheet';
import {SupplierSheet} from './components/SupplierSheet';

export function SupplierDetailScreen({
  route,
  navigation,
}: ScreenProps<'SupplierDetail'>): ReactElement {
  const {t} = useTranslation('purchases');
  const {formatMoney} = useFormatters();
  const describeBalance = useDescribeBalance();
  const {supplier, details, entries} = useSupplierDetail(
    route.params.supplierId,
  );
  const [openSheet, setOpenSheet] = useState<'profile' | 'payment' | null>(
    null,
  );
  const balance = supplier && describeBalance(supplier.balance);
  const Sheet = openSheet === 'profile' ? SupplierSheet : SupplierPaymentSheet;

  return (
    <Screen
      title={supplier?.name ?? t('form.supplier')}
      scroll={false}
      actions={
        supplier && (
          <IconButton
            icon="create-outline"
            label={t('suppliers.edit')}
            onPress={() => setOpenSheet('profile')}
          />
        )
      }
      footer={
        supplier && (
          <Button
            icon="cash-outline"
            label={t('suppliers.recordPayment')}
            onPress={() => setOpenSheet('payment')}
          />
        )
      }>
      <List
        data={entries.rows}
        keyExtractor={entry => entry.id}
        isLoading={!entries.rows && !entries.error}
        error={entries.error}
        onRetry={entries.onRetry}
        onEndReached={entries.onLoadMore}
        isLoadingMore={entries.isLoadingMore}
        header={
          balance && (
            <KeyValueCard
              rows={[
                {label: balance.label, value: balance.amount, isTotal: true},
                ...details,
              ]}
            />
          )
        }
        empty={{icon: 'document-text-outline', title: t('suppliers.noEntries')}}
        renderItem={({item: {purchaseId, ...entry}}) => (
          <Card
            onPress={
              purchaseId
                ? () => navigation.navigate('PurchaseDetail', {purchaseId})
                : undefined
            }>
            <Row wrap gap="xs" justify="space-between">
              <AppText variant="strong">{entry.title}</AppText>
              <AppText variant="strong">{formatMoney(entry.amount)}</AppText>
            </Row>
            <Row wrap gap="xs" justify="space-between">
              <AppText variant="caption">{entry.details}</AppText>
              <AppText variant="caption">
                {t('suppliers.balance')} {formatMoney(entry.balance)}
              </AppText>
            </Row>
          </Card>
        )}
      />
      {supplier && openSheet && (
        <Sheet supplier={supplier} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
