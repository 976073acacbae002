import {useItemOptionText} from '@counterfoil/client/features/cart';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {List, ListCard} from '../../../components';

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
  const {t} = useTranslation('common');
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
      }}
    />
  );
}
