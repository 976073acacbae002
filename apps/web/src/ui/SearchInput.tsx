import clsx from 'clsx';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCloseCircle, IoSearchOutline} from 'react-icons/io5';
import {IconButton} from './Button';
import {KeyHint} from './KeyHint';

const MAX_QUERY_LENGTH = 200;

export interface SearchInputProps extends Omit<
  ComponentProps<'input'>,
  'value' | 'onChange' | 'size'
> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  size?: 'medium' | 'large';
  shortcut?: string;
  onChange: (value: string) => void;
}

export function SearchInput({
  label,
  value,
  size = 'medium',
  shortcut,
  onChange,
  className,
  ...inputProps
}: SearchInputProps): ReactElement {
  const {t} = useTranslation();
  return (
    <div
      className={clsx(
        'relative flex min-w-48 items-center text-secondary in-data-toolbar:flex-1',
        className,
      )}>
      <IoSearchOutline
        aria-hidden
        className="pointer-events-none absolute left-3 size-4.5"
      />
      <input
        role="searchbox"
        aria-label={label}
        aria-keyshortcuts={shortcut}
        placeholder={label}
        autoComplete="off"
        spellCheck={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...inputProps}
        value={value}
        onChange={event => onChange(event.target.value)}
        className={clsx(
          'control pr-11 pl-10 text-ellipsis',
          size === 'large' && 'min-h-12 text-base',
        )}
      />
      {value ? (
        <IconButton
          icon={IoCloseCircle}
          label={t('actions.clear')}
          size="small"
          tabIndex={-1}
          // Keeps the focus in the input.
          onMouseDown={event => event.preventDefault()}
          onClick={() => onChange('')}
          className="absolute right-1"
        />
      ) : (
        shortcut && (
          <span
            aria-hidden
            className="pointer-events-none absolute right-3 flex">
            <KeyHint>{shortcut}</KeyHint>
          </span>
        )
      )}
    </div>
  );
}
