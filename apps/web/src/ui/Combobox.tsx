import {Popover} from 'radix-ui';
import {
  useId,
  useState,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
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
  /** Keeps the list closed while `options` does not yet answer `query`. */
  isPending?: boolean;
  onQueryChange: (query: string) => void;
  onSelect: (option: Entry) => void;
}

function scrollOptionIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({block: 'nearest'});
}

/** A search box with a result list. `onKeyDown` receives only the keys that the list does not use. */
export function Combobox<Entry>({
  query,
  options,
  getOptionKey,
  renderOption,
  emptyMessage,
  isPending = false,
  onQueryChange,
  onSelect,
  onKeyDown,
  className,
  ...inputProps
}: ComboboxProps<Entry>): ReactElement {
  const listId = useId();
  const [isDismissed, setIsDismissed] = useState(!inputProps.autoFocus);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const activeIndex = Math.min(requestedIndex, options.length - 1);
  const isOpen =
    !isDismissed && !isPending && (options.length > 0 || query.trim() !== '');
  const activeOption = isOpen ? options[activeIndex] : undefined;
  const hasList = activeOption !== undefined;

  function changeQuery(nextQuery: string): void {
    setIsDismissed(false);
    setRequestedIndex(0);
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
      setRequestedIndex(
        isOpen ? (activeIndex + step + options.length) % options.length : 0,
      );
      setIsDismissed(false);
    } else if (event.key === 'Enter' && hasList) {
      event.preventDefault();
      selectOption(activeOption);
    } else if (!event.defaultPrevented) {
      onKeyDown?.(event);
    }
  }

  return (
    <Popover.Root open={isOpen}>
      <Popover.Anchor
        className={className}
        onFocus={() => setIsDismissed(false)}
        onBlur={() => setIsDismissed(true)}>
        <SearchInput
          {...inputProps}
          role="combobox"
          aria-autocomplete="list"
          aria-expanded={hasList}
          aria-controls={hasList ? listId : undefined}
          aria-activedescendant={
            hasList ? `${listId}-${activeIndex}` : undefined
          }
          value={query}
          onChange={changeQuery}
          onKeyDown={handleKeyDown}
        />
      </Popover.Anchor>
      <Popover.Portal>
        <Popover.Content
          id={listId}
          role={hasList ? 'listbox' : 'status'}
          aria-label={inputProps.label}
          align="start"
          sideOffset={6}
          collisionPadding={8}
          onEscapeKeyDown={() => setIsDismissed(true)}
          // The focus stays in the input while the list opens, is clicked and closes.
          onOpenAutoFocus={event => event.preventDefault()}
          onCloseAutoFocus={event => event.preventDefault()}
          onMouseDown={event => event.preventDefault()}
          className="popup max-h-[min(24rem,var(--radix-popover-content-available-height))] w-(--radix-popover-trigger-width) min-w-64 overflow-y-auto">
          {options.length === 0 && (
            <div className="p-3 wrap-anywhere text-secondary">
              {emptyMessage}
            </div>
          )}
          {options.map((option, index) => (
            <div
              key={getOptionKey(option)}
              id={`${listId}-${index}`}
              ref={index === activeIndex ? scrollOptionIntoView : undefined}
              role="option"
              aria-selected={index === activeIndex}
              onMouseMove={() => setRequestedIndex(index)}
              onClick={() => selectOption(option)}
              className="min-h-control cursor-pointer scroll-my-1.5 content-center rounded-lg px-3 py-1.5 ring-accent ring-inset aria-selected:bg-background aria-selected:ring-1">
              {renderOption(option)}
            </div>
          ))}
        </Popover.Content>
      </Popover.Portal>
    </Popover.Root>
  );
}
