import type {ReactElement, ReactNode} from 'react';

interface TwoLineCellProps {
  primary: ReactNode;
  secondary: ReactNode;
}

export function TwoLineCell({
  primary,
  secondary,
}: TwoLineCellProps): ReactElement {
  return (
    <span className="block min-w-0">
      <span className="block truncate font-semibold">{primary}</span>
      <span className="block truncate text-xs font-normal text-secondary">
        {secondary}
      </span>
    </span>
  );
}
