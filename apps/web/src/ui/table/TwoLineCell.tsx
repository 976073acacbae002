import clsx from 'clsx';
import type {ReactElement, ReactNode} from 'react';

interface TwoLineCellProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** Wraps primary instead of truncating it. For rows without a fixed height. */
  isWrapped?: boolean;
}

export function TwoLineCell({
  primary,
  secondary,
  isWrapped,
}: TwoLineCellProps): ReactElement {
  return (
    <span className="block min-w-0">
      <span
        className={clsx(
          'block font-semibold',
          isWrapped ? 'wrap-anywhere' : 'truncate',
        )}>
        {primary}
      </span>
      <span className="block truncate text-xs font-normal text-secondary">
        {secondary}
      </span>
    </span>
  );
}
