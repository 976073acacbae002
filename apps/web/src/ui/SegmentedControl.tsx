import clsx from 'clsx';
import {RadioGroup} from 'radix-ui';
import type {ReactElement} from 'react';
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
  return (
    <RadioGroup.Root
      aria-label={label}
      value={value}
      onValueChange={nextValue => onChange(nextValue as Value)}
      className={clsx(
        'inline-flex min-h-control max-w-full flex-wrap gap-0.5 rounded-control border border-secondary/40 bg-card p-0.75',
        className,
      )}>
      {options.map(({icon: Icon, ...option}) => (
        <RadioGroup.Item
          key={option.value}
          value={option.value}
          disabled={option.disabled}
          className="flex grow items-center justify-center gap-1.5 rounded-lg px-3 py-1.5 font-bold text-secondary transition-colors hover:text-foreground disabled:opacity-50 aria-checked:bg-button aria-checked:text-button-text pointer-coarse:min-h-10">
          {Icon && <Icon aria-hidden className="size-4 shrink-0" />}
          {option.label}
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}
