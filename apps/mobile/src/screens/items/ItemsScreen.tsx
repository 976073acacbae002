import {
  useItemList,
  useItemTools,
  type ItemStatusFilter,
} from '@counterfoil/client/features/items';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ChipGroup,
  FloatingButton,
  IconButton,
  List,
  Screen,
  SearchBar,
} from '../../components';
import {useOpenForResult, type ScreenProps} from '../../navigation';
import {ItemCard} from './components/ItemCard';
import {ItemToolsSheet} from './components/ItemToolsSheet';

/** One row of chips holds the statuses and the categories; the prefix keeps their values apart. */
const CATEGORY_PREFIX = 'category:';

export function ItemsScreen({navigation}: ScreenProps<'Items'>): ReactElement {
  const {t} = useTranslation('items');
  const openForResult = useOpenForResult();
  const isOwner = useAppSelector(selectIsOwner);
  const tools = useItemTools();
  const [areToolsOpen, setAreToolsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<ItemStatusFilter>('all');
  const [category, setCategory] = useState('');
  const list = useItemList({query, status, category});
  const {emptyReason, statusOptions} = list;

  const openNewItem = (): void => navigation.navigate('ItemForm', {});
  const emptyActions = {
    noTaxRate: {
      label: t('empty.noTaxRate.action'),
      onPress: () => navigation.navigate('TaxRates'),
    },
    noItems: {label: t('empty.noItems.action'), onPress: openNewItem},
    noItemsForReader: undefined,
    noMatches: undefined,
  };

  function selectChip(value: string): void {
    const statusOption = statusOptions.find(option => option.value === value);
    setStatus(statusOption?.value ?? 'all');
    setCategory(statusOption ? '' : value.slice(CATEGORY_PREFIX.length));
  }

  async function openScannedItem(): Promise<void> {
    const item = await openForResult('ItemScanner');
    if (item) {
      navigation.navigate('ItemDetail', {itemId: item.id});
    }
  }

  return (
    <Screen
      title={t('title')}
      subtitle={list.countLabel}
      scroll={false}
      actions={
        <>
          {isOwner && (
            <IconButton
              icon="cart-outline"
              label={t('tools.purchases')}
              onPress={() => navigation.navigate('Purchases')}
            />
          )}
          {tools.length > 0 && (
            <IconButton
              icon="apps-outline"
              label={t('tools.title')}
              onPress={() => setAreToolsOpen(true)}
            />
          )}
        </>
      }
      toolbar={
        list.itemCount > 0 && (
          <>
            <SearchBar
              value={query}
              onChangeText={setQuery}
              placeholder={t('search')}
              onScan={openScannedItem}
            />
            <ChipGroup
              options={[
                ...statusOptions,
                ...list.categories.map(label => ({
                  value: CATEGORY_PREFIX + label,
                  label,
                })),
              ]}
              value={category ? CATEGORY_PREFIX + category : status}
              onChange={selectChip}
            />
          </>
        )
      }>
      <List
        data={list.rows}
        keyExtractor={item => item.id}
        onEndReached={list.loadMore}
        empty={{
          icon: emptyReason === 'noMatches' ? 'search-outline' : 'cube-outline',
          title: t(`empty.${emptyReason}.title`),
          message: t(`empty.${emptyReason}.message`),
          action: emptyActions[emptyReason],
          children: emptyReason === 'noItems' && (
            <Button
              variant="ghost"
              label={t('tools.import')}
              onPress={() => navigation.navigate('Import')}
            />
          ),
        }}
        renderItem={({item}) => (
          <ItemCard
            item={item}
            onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
          />
        )}
      />
      {isOwner && list.itemCount > 0 && (
        <FloatingButton label={t('add')} onPress={openNewItem} />
      )}
      {areToolsOpen && (
        <ItemToolsSheet tools={tools} onClose={() => setAreToolsOpen(false)} />
      )}
    </Screen>
  );
}
