import {
  useItemOptions,
  useItemOptionText,
} from '@counterfoil/client/features/cart';
import type {ScannedItem} from '@counterfoil/domain/scanning';
import {
  memo,
  useState,
  type KeyboardEvent,
  type ReactElement,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Combobox, TwoLineCell} from '../../../ui';
import {isTouchScreen} from '../isTouchScreen';
import {SHORTCUTS} from '../shortcuts';

const RESULT_LIMIT = 8;

interface ItemSearchProps {
  searchRef: RefObject<HTMLInputElement | null>;
  onSelect: (option: ScannedItem) => void;
  onSubmitQuery: (query: string) => void;
}

function ItemOption({option}: {option: ScannedItem}): ReactElement {
  const {name, details, price} = useItemOptionText(option);
  return (
    <div className="flex items-center justify-between gap-4">
      <TwoLineCell isWrapped primary={name} secondary={details} />
      <span className="shrink-0 font-bold tabular-nums">{price}</span>
    </div>
  );
}

export const ItemSearch = memo(function ItemSearch({
  searchRef,
  onSelect,
  onSubmitQuery,
}: ItemSearchProps): ReactElement {
  const {t} = useTranslation(['counter', 'common']);
  const [query, setQuery] = useState('');
  const options = useItemOptions(query, RESULT_LIMIT);

  function selectOption(option: ScannedItem): void {
    onSelect(option);
    setQuery('');
    if (isTouchScreen()) {
      searchRef.current?.blur();
    }
  }

  /** Text without a match may still be a serial number, or the code of a new item. */
  function submitUnmatchedQuery(event: KeyboardEvent): void {
    if (event.key === 'Enter' && query.trim() !== '') {
      event.preventDefault();
      onSubmitQuery(query.trim());
      setQuery('');
    }
  }

  return (
    <Combobox
      ref={searchRef}
      autoFocus={!isTouchScreen()}
      size="large"
      className="min-w-0 flex-1"
      label={t('search')}
      shortcut={SHORTCUTS.search}
      query={query}
      options={options}
      data-scan-input
      getOptionKey={({item}) => item.id}
      renderOption={option => <ItemOption option={option} />}
      emptyMessage={`${t('common:states.noMatches')}. ${t('common:states.noMatchesHint')}`}
      onQueryChange={setQuery}
      onKeyDown={submitUnmatchedQuery}
      onKeyUp={({key}) => key === 'Escape' && setQuery('')}
      onSelect={selectOption}
    />
  );
});
