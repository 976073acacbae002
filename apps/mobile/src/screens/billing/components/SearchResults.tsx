import {useItemOptionText} from '@counterfoil/client/features/cart';
import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {hasCapability} from '@counterfoil/domain/capabilities';
import {
  classifyQuery,
  isValidImei,
  type ScannedItem,
} from '@counterfoil/domain/scanning';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {List, ListCard, type EmptyStateProps} from '../../../components';
import {useOpenForResult} from '../../../navigation';

interface SearchResultsProps {
  query: string;
  options: ScannedItem[];
  onSelect: (option: ScannedItem) => void;
  /** Handles query as a scanned code. */
  onSubmit: () => void;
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
  query,
  options,
  onSelect,
  onSubmit,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation(['common', 'billing']);
  const openForResult = useOpenForResult();
  const isOwner = useAppSelector(selectIsOwner);
  const isImei =
    hasCapability(useCurrentStore(), 'serialNumbers') && isValidImei(query);
  const imeiState: EmptyStateProps = {
    icon: 'phone-portrait-outline',
    title: t('billing:search.imei.title'),
    message: t('billing:search.imei.message'),
    action: {
      icon: 'add',
      label: t('billing:search.imei.action'),
      onPress: onSubmit,
    },
  };

  async function createItem(): Promise<void> {
    const item = await openForResult('ItemForm', classifyQuery(query));
    if (item) {
      onSelect({item, pack: null});
    }
  }

  return (
    <List
      isTypeAhead
      data={options}
      renderItem={({item: option}) => (
        <ResultCard option={option} onPress={() => onSelect(option)} />
      )}
      empty={
        isImei
          ? imeiState
          : {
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
            }
      }
    />
  );
}
