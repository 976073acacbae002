import clsx from 'clsx';
import type {ComponentProps, ReactElement} from 'react';
import {IoChevronDown} from 'react-icons/io5';
import type {Option} from './option';

interface SelectProps<Value extends string> extends Omit<
  ComponentProps<'select'>,
  'value' | 'onChange'
> {
  options: readonly Option<Value>[];
  value: Value;
  /** The label of a first option whose value is the empty string. */
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** The browser's own select, which has type-ahead and the phone's picker. */
export function Select<Value extends string>({
  options,
  placeholder,
  onChange,
  className,
  ...selectProps
}: SelectProps<Value>): ReactElement {
  return (
    <div className={clsx('relative max-w-full min-w-0', className)}>
      <select
        {...selectProps}
        onChange={event => onChange(event.target.value as Value)}
        className="control cursor-pointer appearance-none truncate pr-9">
        {placeholder !== undefined && <option value="">{placeholder}</option>}
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <IoChevronDown
        aria-hidden
        className="pointer-events-none absolute top-1/2 right-3 size-4 -translate-y-1/2 text-secondary"
      />
    </div>
  );
}
