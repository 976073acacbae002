import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  usePurchase,
  usePurchaseView,
} from '@counterfoil/client/features/purchases';
import {listPurchaseLabels} from '@counterfoil/domain/labels';
import type {PurchaseDetail} from '@counterfoil/domain/purchases';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  ErrorState,
  IconButton,
  KeyValueCard,
  ListRow,
  RowGroup,
  Screen,
  Skeleton,
} from '../../components';
import {useAppNavigation, type ScreenProps} from '../../navigation';

function PurchaseBody({purchase}: {purchase: PurchaseDetail}): ReactElement {
  const {t} = useTranslation('purchases');
  const {formatDate, formatMoney} = useFormatters();
  const navigation = useAppNavigation();
  const {details, lines, totals} = usePurchaseView(purchase);
  const {supplierId, linkedPurchaseId} = purchase;
  const openPurchase = (purchaseId: string): void =>
    navigation.push('PurchaseDetail', {purchaseId});

  return (
    <>
      <RowGroup>
        <ListRow
          icon="business-outline"
          title={purchase.supplier}
          onPress={() => navigation.navigate('SupplierDetail', {supplierId})}
        />
        {linkedPurchaseId && (
          <ListRow
            icon="cart-outline"
            title={t('detail.original')}
            onPress={() => openPurchase(linkedPurchaseId)}
          />
        )}
        {purchase.returns.map(({id, date, total}) => (
          <ListRow
            key={id}
            icon="return-up-back-outline"
            tone="warning"
            title={t('kinds.return')}
            subtitle={`${formatDate(date)} · ${formatMoney(total)}`}
            onPress={() => openPurchase(id)}
          />
        ))}
      </RowGroup>
      <KeyValueCard rows={details} />
      <RowGroup>
        {lines.map(({id, name, description, total, returnedLabel}) => (
          <ListRow key={id} title={name} subtitle={description} value={total}>
            {returnedLabel ? (
              <Badge tone="warning" label={returnedLabel} />
            ) : null}
          </ListRow>
        ))}
      </RowGroup>
      <KeyValueCard rows={totals} />
    </>
  );
}

export function PurchaseDetailScreen({
  route,
  navigation,
}: ScreenProps<'PurchaseDetail'>): ReactElement {
  const {t} = useTranslation(['purchases', 'items']);
  const {purchase, error, onRetry, canPrintLabels, canReturn} = usePurchase(
    route.params.purchaseId,
  );

  if (!purchase) {
    return (
      <Screen title={t('kinds.purchase')}>
        {error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton />}
      </Screen>
    );
  }

  return (
    <Screen
      title={t(`kinds.${purchase.kind}`)}
      actions={
        canPrintLabels && (
          <IconButton
            icon="pricetags-outline"
            label={t('items:tools.labels')}
            onPress={() =>
              navigation.navigate('Labels', {
                entries: listPurchaseLabels(purchase.lines),
              })
            }
          />
        )
      }
      footer={
        canReturn && (
          <Button
            variant="secondary"
            icon="return-up-back-outline"
            label={t('return.title')}
            onPress={() => navigation.navigate('PurchaseReturn', {purchase})}
          />
        )
      }>
      <PurchaseBody purchase={purchase} />
    </Screen>
  );
}
