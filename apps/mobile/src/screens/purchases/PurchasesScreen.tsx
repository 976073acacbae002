import {
  joinDetails,
  useFormatters,
} from '@counterfoil/client/features/formatting';
import {
  usePurchaseEntry,
  usePurchaseList,
  type PurchaseKindFilter,
} from '@counterfoil/client/features/purchases';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Banner,
  ChipGroup,
  FloatingButton,
  List,
  ListCard,
  Screen,
  SearchBar,
} from '../../components';
import type {ScreenProps} from '../../navigation';

export function PurchasesScreen({
  navigation,
}: ScreenProps<'Purchases'>): ReactElement {
  const {t} = useTranslation(['purchases', 'items', 'common']);
  const {formatDate} = useFormatters();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<PurchaseKindFilter>('all');
  const list = usePurchaseList(query, kind);
  const hasDraft = usePurchaseEntry().lines.length > 0;
  const newAction = {
    label: t('new'),
    onPress: () => navigation.navigate('NewPurchase'),
  };

  return (
    <Screen
      title={t('items:tools.purchases')}
      scroll={false}
      toolbar={
        <>
          <SearchBar
            value={query}
            onChangeText={setQuery}
            placeholder={t('search')}
          />
          <ChipGroup
            options={list.kindOptions}
            value={kind}
            onChange={setKind}
          />
        </>
      }>
      <List
        data={list.rows}
        keyExtractor={purchase => purchase.id}
        isLoading={!list.rows && !list.error}
        error={list.error}
        onRetry={list.onRetry}
        onEndReached={list.onLoadMore}
        isLoadingMore={list.isLoadingMore}
        header={
          hasDraft ? (
            <Banner
              message={t('draftNotice')}
              action={{...newAction, label: t('common:actions.continue')}}
            />
          ) : null
        }
        empty={{icon: 'cart-outline', ...list.emptyState, action: newAction}}
        renderItem={({item: purchase}) => (
          <ListCard
            title={purchase.supplier}
            subtitle={joinDetails([
              formatDate(purchase.date),
              purchase.invoiceNo,
            ])}
            value={list.formatAmount(purchase, 'total')}
            trailing={
              purchase.kind === 'return' && (
                <Badge tone="warning" label={t('kinds.return')} />
              )
            }
            onPress={() =>
              navigation.navigate('PurchaseDetail', {purchaseId: purchase.id})
            }
          />
        )}
      />
      {list.rows?.length || list.error ? (
        <FloatingButton {...newAction} />
      ) : null}
    </Screen>
  );
}
