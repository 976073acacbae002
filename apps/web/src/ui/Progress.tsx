import clsx from 'clsx';
import {Progress as RadixProgress} from 'radix-ui';
import type {ReactElement} from 'react';

interface ProgressProps {
  label: string;
  /** Omit it when the amount of work is unknown. */
  value?: number;
  max?: number;
}

export function Progress({
  label,
  value,
  max = 100,
}: ProgressProps): ReactElement {
  const percent =
    value === undefined
      ? null
      : Math.min(100, Math.floor((value / Math.max(max, 1)) * 100));
  return (
    <div className="space-y-2">
      <div className="flex justify-between gap-4 font-semibold">
        <span>{label}</span>
        {percent !== null && (
          <span className="text-secondary tabular-nums">{percent}%</span>
        )}
      </div>
      <RadixProgress.Root
        aria-label={label}
        value={percent}
        className="h-2 overflow-hidden rounded-full bg-secondary/20">
        <RadixProgress.Indicator
          className={clsx(
            'h-full rounded-full bg-accent transition-[width]',
            percent === null && 'w-1/3 animate-indeterminate',
          )}
          style={percent === null ? undefined : {width: `${percent}%`}}
        />
      </RadixProgress.Root>
    </div>
  );
}

export function Spinner(): ReactElement {
  return (
    <span
      aria-hidden
      className="inline-block size-4 shrink-0 animate-spin rounded-full border-2 border-current border-r-transparent"
    />
  );
}
