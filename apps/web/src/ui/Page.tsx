import clsx from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoArrowBack} from 'react-icons/io5';
import {useLocation, useNavigate} from 'react-router';
import {IconButton} from './Button';

interface PageProps {
  title: string;
  description?: ReactNode;
  /** Shown beside the title. */
  badge?: ReactNode;
  actions?: ReactNode;
  /** Shows a back button, which opens this path when the tab has no earlier page. */
  backTo?: string;
  /** "fill" fits the page to the window, so that a table scrolls inside it. "narrow" suits a form. */
  layout?: 'wide' | 'narrow' | 'fill';
  children: ReactNode;
}

const LAYOUT_CLASSES = {
  wide: 'max-w-[100rem]',
  narrow: 'max-w-4xl',
  fill: 'flex-1 lg:min-h-0',
};

function BackButton({fallbackPath}: {fallbackPath: string}): ReactElement {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const isFirstEntry = useLocation().key === 'default';
  return (
    <IconButton
      icon={IoArrowBack}
      label={t('actions.back')}
      variant="secondary"
      onClick={() => (isFirstEntry ? navigate(fallbackPath) : navigate(-1))}
    />
  );
}

export function Page({
  title,
  description,
  badge,
  actions,
  backTo,
  layout = 'wide',
  children,
}: PageProps): ReactElement {
  return (
    <div
      data-layout={layout}
      className={clsx(
        'mx-auto flex w-full flex-col gap-4 p-4 lg:px-6 lg:py-5',
        LAYOUT_CLASSES[layout],
      )}>
      <title>{`${title} · Counterfoil`}</title>
      <header className="flex min-h-control shrink-0 flex-wrap items-center justify-between gap-x-4 gap-y-3">
        <div className="flex min-w-0 items-center gap-3">
          {backTo && <BackButton fallbackPath={backTo} />}
          <div className="min-w-0">
            <div className="flex flex-wrap items-center gap-x-2.5">
              <h1 className="flex items-center gap-2.5 text-xl font-black tracking-tight wrap-anywhere before:h-4 before:w-1 before:shrink-0 before:rounded-full before:bg-accent">
                {title}
              </h1>
              {badge}
            </div>
            {description && (
              <p className="pl-3.5 wrap-anywhere text-secondary">
                {description}
              </p>
            )}
          </div>
        </div>
        {actions && (
          <div className="flex flex-wrap items-center gap-2 print:hidden">
            {actions}
          </div>
        )}
      </header>
      {children}
    </div>
  );
}

/** A wrapping row of filters above a table. */
export function Toolbar({children}: {children: ReactNode}): ReactElement {
  return (
    <div data-toolbar className="flex flex-wrap items-center gap-2">
      {children}
    </div>
  );
}
