import {useItemList} from '@counterfoil/client/features/items';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, List, Screen, SearchBar} from '../../components';
import {useOpenForResult, useReturnResult} from '../../navigation';
import {ItemCard} from './components/ItemCard';

export function ItemPickerScreen(): ReactElement {
  const {t} = useTranslation('items');
  const openForResult = useOpenForResult();
  const returnResult = useReturnResult<'ItemPicker'>();
  const isOwner = useAppSelector(selectIsOwner);
  const [query, setQuery] = useState('');
  const {rows, loadMore, emptyReason} = useItemList({
    query,
    status: 'all',
    category: '',
  });

  async function pickFromScreen(
    screen: 'ItemForm' | 'ItemScanner',
  ): Promise<void> {
    const item = await openForResult(screen);
    if (item) {
      returnResult(item);
    }
  }

  const newItemAction = {
    icon: 'add',
    label: t('form.newTitle'),
    onPress: () => pickFromScreen('ItemForm'),
  } as const;

  return (
    <Screen
      title={t('pick')}
      scroll={false}
      actions={isOwner && <IconButton {...newItemAction} />}
      toolbar={
        <SearchBar
          autoFocus
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
          onScan={() => pickFromScreen('ItemScanner')}
        />
      }>
      <List
        data={rows}
        keyExtractor={item => item.id}
        onEndReached={loadMore}
        empty={{
          icon: 'search-outline',
          title: t(`empty.${emptyReason}.title`),
          message: t(`empty.${emptyReason}.message`),
          action:
            isOwner && emptyReason !== 'noTaxRate' ? newItemAction : undefined,
        }}
        renderItem={({item}) => (
          <ItemCard item={item} onPress={() => returnResult(item)} />
        )}
      />
    </Screen>
  );
}
