import {Switch as RadixSwitch} from 'radix-ui';
import {useId, type ReactElement} from 'react';

export interface SwitchProps {
  label: string;
  hint?: string;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

export function Switch({
  label,
  hint,
  checked,
  disabled,
  onChange,
}: SwitchProps): ReactElement {
  const id = useId();
  const hintId = useId();
  return (
    <div className="flex min-h-control items-center justify-between gap-4">
      <div className="min-w-0">
        <label htmlFor={id} className="cursor-pointer font-bold">
          {label}
        </label>
        {hint && (
          <p id={hintId} className="text-secondary">
            {hint}
          </p>
        )}
      </div>
      <RadixSwitch.Root
        id={id}
        aria-describedby={hint ? hintId : undefined}
        checked={checked}
        disabled={disabled}
        onCheckedChange={onChange}
        className="relative h-6 w-11 shrink-0 rounded-full bg-secondary/70 p-0.5 transition-colors before:absolute before:-inset-x-0.5 before:-inset-y-3 disabled:opacity-50 aria-checked:bg-accent">
        <RadixSwitch.Thumb className="block size-5 rounded-full bg-white shadow transition-transform data-[state=checked]:translate-x-5" />
      </RadixSwitch.Root>
    </div>
  );
}
