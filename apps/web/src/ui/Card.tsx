import clsx from 'clsx';
import type {ReactElement, ReactNode} from 'react';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** False lets a table or a list reach the card's edges. */
  isPadded?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({
  title,
  description,
  actions,
  isPadded = true,
  className,
  children,
}: CardProps): ReactElement {
  return (
    <section
      data-card
      className={clsx(
        'min-w-0 rounded-card border bg-card',
        isPadded ? 'p-4 sm:p-5' : 'overflow-hidden',
        className,
      )}>
      {title && (
        <div
          className={clsx(
            'flex flex-wrap items-center justify-between gap-x-4 gap-y-2 pb-4',
            !isPadded && 'px-4 pt-4 sm:px-5 sm:pt-5',
          )}>
          <div className={clsx('min-w-0 grow', description && 'basis-56')}>
            <h2 className="text-base font-extrabold wrap-anywhere">{title}</h2>
            {description && (
              <p className="mt-0.5 text-secondary">{description}</p>
            )}
          </div>
          {actions && (
            <div className="flex flex-wrap items-center gap-2">{actions}</div>
          )}
        </div>
      )}
      {children}
    </section>
  );
}
