import clsx from 'clsx';
import {useId, type ReactElement} from 'react';
import type {IconType} from 'react-icons';
import type {Option} from './option';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly (Option<Value> & {icon?: IconType; disabled?: boolean})[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const groupName = useId();
  return (
    <div
      role="radiogroup"
      aria-label={label}
      className={clsx(
        'inline-flex min-h-control max-w-full flex-wrap gap-0.5 rounded-control border border-secondary/40 bg-card p-0.75',
        className,
      )}>
      {options.map(({icon: Icon, ...option}) => (
        <label
          key={option.value}
          className="relative flex grow items-center justify-center gap-1.5 rounded-lg px-3 py-1.5 text-center font-bold text-secondary transition-colors not-has-checked:hover:text-foreground has-checked:bg-button has-checked:text-button-text has-disabled:opacity-50 pointer-coarse:min-h-10">
          <input
            type="radio"
            name={groupName}
            value={option.value}
            checked={option.value === value}
            disabled={option.disabled}
            onChange={() => onChange(option.value)}
            className="absolute inset-0 size-full appearance-none rounded-lg enabled:cursor-pointer"
          />
          {Icon && <Icon aria-hidden className="size-4 shrink-0" />}
          {option.label}
        </label>
      ))}
    </div>
  );
}
