import clsx from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function Skeleton({className}: {className: string}): ReactElement {
  return (
    <span
      aria-hidden
      data-skeleton
      className={clsx(
        'block rounded-lg bg-secondary/15 motion-safe:animate-pulse',
        className,
      )}
    />
  );
}

export function SkeletonRows({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <div
      role="status"
      aria-label={t('states.loading')}
      className="space-y-6 p-5">
      {Array.from({length: rowCount}, (_, index) => (
        <div key={index} className="flex gap-6">
          <Skeleton className="h-5 flex-3" />
          <Skeleton className="h-5 flex-2" />
          <Skeleton className="h-5 flex-1" />
        </div>
      ))}
    </div>
  );
}
