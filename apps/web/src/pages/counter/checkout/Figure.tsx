import type {PaymentFigure} from '@counterfoil/client/features/cart';
import clsx from 'clsx';
import type {ReactElement} from 'react';

interface FigureProps extends PaymentFigure {
  detail?: string;
  className?: string;
}

export function Figure({
  label,
  value,
  detail,
  className,
}: FigureProps): ReactElement {
  return (
    <div
      role="group"
      aria-label={`${label}: ${value}`}
      className={clsx('min-w-0', className)}>
      <p className="font-semibold text-secondary">
        {detail ? `${label} · ${detail}` : label}
      </p>
      <p className="text-2xl font-black tracking-tight wrap-anywhere tabular-nums sm:text-4xl">
        {value}
      </p>
    </div>
  );
}
