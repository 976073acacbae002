import clsx from 'clsx';
import type {ReactElement} from 'react';

interface CheckboxProps {
  label: string;
  /** For a table cell, where the row already names the choice. */
  isLabelHidden?: boolean;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({
  label,
  isLabelHidden = false,
  onChange,
  ...inputProps
}: CheckboxProps): ReactElement {
  return (
    <label className="relative inline-flex min-h-6 cursor-pointer items-center gap-2.5 align-middle font-semibold has-disabled:cursor-default has-disabled:opacity-50 pointer-coarse:min-h-11 pointer-coarse:min-w-11">
      <input
        type="checkbox"
        {...inputProps}
        onChange={event => onChange(event.target.checked)}
        className="size-4.5 shrink-0 accent-button"
      />
      <span className={clsx(isLabelHidden && 'sr-only')}>{label}</span>
    </label>
  );
}
