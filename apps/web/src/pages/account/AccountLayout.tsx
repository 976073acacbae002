import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Logo} from '../../shell/Logo';
import {LanguageControl} from '../settings/LanguageControl';
import {BillBookIllustration} from './BillBookIllustration';

interface AccountLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AccountLayout({
  title,
  description,
  children,
}: AccountLayoutProps): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  return (
    <div className="flex min-h-dvh max-lg:flex-col">
      <title>{`${title} · Counterfoil`}</title>
      <header className="flex flex-col justify-between gap-3 bg-button p-5 text-button-text max-lg:rounded-b-sheet lg:w-5/12 lg:p-12">
        <p className="flex items-center gap-3 text-xl font-black tracking-tight">
          <Logo className="size-10 rounded-control ring-2 ring-white/30" />
          {t('common:appName')}
        </p>
        <BillBookIllustration className="mx-auto w-full max-w-md max-lg:hidden" />
        <p className="font-semibold text-balance lg:text-3xl/snug lg:font-black lg:tracking-tight">
          {t('tagline')}
        </p>
      </header>
      <main className="mx-auto flex w-full max-w-md flex-1 flex-col items-center gap-8 p-5 lg:py-12">
        <div className="w-full lg:my-auto">
          <h1 className="text-2xl font-black tracking-tight">{title}</h1>
          <p className="mt-1 mb-6 wrap-anywhere text-secondary">
            {description}
          </p>
          {children}
        </div>
        <LanguageControl />
      </main>
    </div>
  );
}
