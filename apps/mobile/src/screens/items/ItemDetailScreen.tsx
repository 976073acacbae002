import {
  joinDetails,
  useFormatters,
} from '@counterfoil/client/features/formatting';
import {
  selectCanAddVariants,
  useItem,
  useItemDetails,
  useStockBadge,
} from '@counterfoil/client/features/items';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {
  useStockHistory,
  type StockMoveView,
} from '@counterfoil/client/features/stock';
import {useAppSelector} from '@counterfoil/client/store';
import type {Item} from '@counterfoil/domain/schemas';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  KeyValueCard,
  List,
  ListCard,
  Row,
  Screen,
  Section,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {AdjustmentSheet} from '../stock/components/AdjustmentSheet';
import {useGetDocumentOpener} from '../stock/useGetDocumentOpener';

function ItemSummary({item}: {item: Item}): ReactElement {
  const {t} = useTranslation('items');
  const {formatMoney} = useFormatters();
  const stockBadge = useStockBadge(item);
  const details = useItemDetails(item);
  return (
    <Column>
      <Card>
        <AppText variant="heading">{item.name}</AppText>
        <Row wrap justify="space-between">
          <Column gap="none">
            <AppText variant="figure">{formatMoney(item.price)}</AppText>
            <AppText variant="caption">
              {t(item.priceIncludesTax ? 'detail.withTax' : 'detail.plusTax')}
            </AppText>
          </Column>
          <Badge {...stockBadge} />
        </Row>
        {!item.active && <Badge tone="neutral" label={t('filters.inactive')} />}
      </Card>
      <KeyValueCard rows={details} />
    </Column>
  );
}

function StockMoveCard({move}: {move: StockMoveView}): ReactElement {
  const getDocumentOpener = useGetDocumentOpener();
  return (
    <ListCard
      title={move.title}
      subtitle={joinDetails([move.details, move.time])}
      trailing={<Badge {...move.badge} />}
      onPress={getDocumentOpener(move)}
    />
  );
}

function SummaryWithMoves({
  item,
  children,
}: {
  item: Item;
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation('stock');
  const {rows, error, onRetry, onLoadMore, isLoadingMore} =
    useStockHistory(item);
  return (
    <List
      data={rows}
      keyExtractor={move => move.id}
      isLoading={!rows && !error}
      error={error}
      onRetry={onRetry}
      onEndReached={onLoadMore}
      isLoadingMore={isLoadingMore}
      header={
        <>
          <ItemSummary item={item} />
          {children}
          <Section title={t('history.title')}>{null}</Section>
        </>
      }
      empty={{
        icon: 'swap-vertical-outline',
        title: t('history.emptyTitle'),
        message: t('history.emptyMessage'),
      }}
      renderItem={({item: move}) => <StockMoveCard move={move} />}
    />
  );
}

export function ItemDetailScreen({
  route,
  navigation,
}: ScreenProps<'ItemDetail'>): ReactElement {
  const {t} = useTranslation(['items', 'stock']);
  const {itemId} = route.params;
  const item = useItem(itemId);
  const isOwner = useAppSelector(selectIsOwner);
  const canAddVariants = useAppSelector(state =>
    selectCanAddVariants(state, item),
  );
  const [isAdjusting, setIsAdjusting] = useState(false);

  if (!item || !isOwner) {
    return (
      <Screen title={t('fields.item')}>
        {item ? (
          <ItemSummary item={item} />
        ) : (
          <EmptyState
            icon="cube-outline"
            title={t('detail.notFound')}
            message={t('detail.notFoundHint')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('fields.item')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="pricetags-outline"
            label={t('tools.labels')}
            onPress={() =>
              navigation.navigate('Labels', {entries: [{itemId, count: 1}]})
            }
          />
          <IconButton
            icon="create-outline"
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('ItemForm', {itemId})}
          />
        </>
      }
      footer={
        item.stockTracking !== 'none' && (
          <Button
            variant="secondary"
            icon="swap-vertical"
            label={t('stock:adjust.title')}
            onPress={() => setIsAdjusting(true)}
          />
        )
      }>
      <SummaryWithMoves item={item}>
        {canAddVariants && (
          <Button
            variant="secondary"
            icon="add"
            label={t('variants.add')}
            onPress={() =>
              navigation.navigate('ItemForm', {sourceItemId: itemId})
            }
          />
        )}
      </SummaryWithMoves>
      {isAdjusting && (
        <AdjustmentSheet item={item} onClose={() => setIsAdjusting(false)} />
      )}
    </Screen>
  );
}
