import type {LabeledValue} from '@counterfoil/client/features/formatting';
import clsx from 'clsx';
import type {ReactElement, ReactNode} from 'react';

export function DetailList({children}: {children: ReactNode}): ReactElement {
  return <dl className="space-y-2">{children}</dl>;
}

interface DetailRowProps {
  label: ReactNode;
  isTotal?: boolean;
  children: ReactNode;
}

export function DetailRow({
  label,
  isTotal = false,
  children,
}: DetailRowProps): ReactElement {
  return (
    <div
      className={clsx(
        'flex flex-wrap items-baseline gap-x-4',
        isTotal && 'border-t pt-3 text-lg font-black',
      )}>
      <dt className={clsx('flex-1', !isTotal && 'text-secondary')}>{label}</dt>
      <dd
        className={clsx(
          'ml-auto max-w-2/3 text-right wrap-anywhere tabular-nums',
          !isTotal && 'font-semibold',
        )}>
        {children}
      </dd>
    </div>
  );
}

export function KeyValueList({rows}: {rows: LabeledValue[]}): ReactElement {
  return (
    <DetailList>
      {rows.map(({label, value, isTotal}, index) => (
        <DetailRow key={index} label={label} isTotal={isTotal}>
          {value}
        </DetailRow>
      ))}
    </DetailList>
  );
}
