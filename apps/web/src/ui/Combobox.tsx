import {
  useId,
  useState,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AnchoredPopup} from './AnchoredPopup';
import {SearchInput, type SearchInputProps} from './SearchInput';

interface ComboboxProps<Entry> extends Omit<
  SearchInputProps,
  'value' | 'onChange' | 'onSelect'
> {
  query: string;
  /** The matches for `query`, already filtered and limited by the caller. */
  options: readonly Entry[];
  getOptionKey: (option: Entry) => string;
  renderOption: (option: Entry) => ReactNode;
  /** Shown when `query` matches nothing. */
  emptyMessage: ReactNode;
  onQueryChange: (query: string) => void;
  onSelect: (option: Entry) => void;
}

/** A search box with a result list. `onKeyDown` receives only the keys that the list does not use. */
export function Combobox<Entry>({
  query,
  options,
  getOptionKey,
  renderOption,
  emptyMessage,
  onQueryChange,
  onSelect,
  onKeyDown,
  className,
  ...inputProps
}: ComboboxProps<Entry>): ReactElement {
  const listId = useId();
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  const [isDismissed, setIsDismissed] = useState(!inputProps.autoFocus);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const activeIndex = Math.min(requestedIndex, options.length - 1);
  const isOpen = !isDismissed && (options.length > 0 || query.trim() !== '');
  const activeOption = isOpen ? options[activeIndex] : undefined;
  const hasList = activeOption !== undefined;
  const getOptionId = (option: Entry): string =>
    `${listId}-${getOptionKey(option)}`;

  function activateOption(index: number): void {
    setIsDismissed(false);
    setRequestedIndex(index);
    document
      .getElementById(listId)
      ?.children[index]?.scrollIntoView({block: 'nearest'});
  }

  function changeQuery(nextQuery: string): void {
    activateOption(0);
    onQueryChange(nextQuery);
  }

  function selectOption(option: Entry): void {
    setIsDismissed(true);
    onSelect(option);
  }

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    if (event.nativeEvent.isComposing) {
      return;
    }
    if (
      options.length > 0 &&
      (event.key === 'ArrowDown' || event.key === 'ArrowUp')
    ) {
      event.preventDefault();
      const step = event.key === 'ArrowDown' ? 1 : -1;
      activateOption(
        isOpen ? (activeIndex + step + options.length) % options.length : 0,
      );
    } else if (event.key === 'Enter' && hasList) {
      event.preventDefault();
      selectOption(activeOption);
    } else if (event.key === 'Escape' && isOpen) {
      event.preventDefault();
      setIsDismissed(true);
    } else if (!event.defaultPrevented) {
      onKeyDown?.(event);
    }
  }

  return (
    <div
      ref={setAnchor}
      className={className}
      onFocus={() => activateOption(0)}
      onBlur={() => setIsDismissed(true)}>
      <SearchInput
        {...inputProps}
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={hasList}
        aria-controls={hasList ? listId : undefined}
        aria-activedescendant={hasList ? getOptionId(activeOption) : undefined}
        value={query}
        onChange={changeQuery}
        onKeyDown={handleKeyDown}
      />
      {isOpen && (
        <AnchoredPopup
          anchor={anchor}
          id={listId}
          role={hasList ? 'listbox' : 'status'}
          aria-label={inputProps.label}
          // Keeps the focus in the input.
          onMouseDown={event => event.preventDefault()}>
          {options.length === 0 && (
            <div className="p-3 wrap-anywhere text-secondary">
              {emptyMessage}
            </div>
          )}
          {options.map((option, index) => (
            <div
              // Reusing the elements for the next results avoids a style calculation.
              key={index}
              id={getOptionId(option)}
              role="option"
              aria-selected={index === activeIndex}
              onMouseMove={() => setRequestedIndex(index)}
              onClick={() => selectOption(option)}
              className="min-h-control cursor-pointer scroll-my-1.5 content-center rounded-lg px-3 py-1.5 ring-accent ring-inset aria-selected:bg-background aria-selected:ring-1">
              {renderOption(option)}
            </div>
          ))}
        </AnchoredPopup>
      )}
    </div>
  );
}
