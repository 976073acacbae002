import {useItemOptionText} from '@counterfoil/client/features/cart';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {List, ListCard} from '../../../components';
import {useOpenForResult} from '../../../navigation';

interface SearchResultsProps {
  options: ScannedItem[];
  onSelect: (option: ScannedItem) => void;
}

function ResultCard({
  option,
  onPress,
}: {
  option: ScannedItem;
  onPress: () => void;
}): ReactElement {
  const {name, details, price} = useItemOptionText(option);
  return (
    <ListCard title={name} subtitle={details} value={price} onPress={onPress} />
  );
}

export function SearchResults({
  options,
  onSelect,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation(['common', 'billing']);
  const openForResult = useOpenForResult();
  const isOwner = useAppSelector(selectIsOwner);

  async function createItem(): Promise<void> {
    const item = await openForResult('ItemForm', {});
    if (item) {
      onSelect({item, pack: null});
    }
  }

  return (
    <List
      data={options}
      keyExtractor={({item}) => item.id}
      renderItem={({item: option}) => (
        <ResultCard option={option} onPress={() => onSelect(option)} />
      )}
      empty={{
        icon: 'search-outline',
        title: t('states.noMatches'),
        message: t('states.noMatchesHint'),
        action: isOwner
          ? {
              icon: 'add',
              label: t('billing:search.createItem'),
              onPress: createItem,
            }
          : undefined,
      }}
    />
  );
}
