import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Spinner} from '../ui';
import {Logo} from './Logo';

/** Fills the window before the app can show a page. Without children it shows a loading state. */
export function Splash({children}: {children?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-5">
      {children ?? (
        <>
          <Logo className="size-16" />
          <p
            role="status"
            className="flex items-center gap-2 font-semibold text-secondary">
            <Spinner />
            {t('states.loading')}
          </p>
        </>
      )}
    </main>
  );
}
