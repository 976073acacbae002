import {
  selectLanguage,
  selectThemePreference,
} from '@counterfoil/client/features/preferences';
import {useAppSelector} from '@counterfoil/client/store';
import {Suspense, useLayoutEffect, type ReactElement} from 'react';
import {ScrollRestoration} from 'react-router';
import {PrintProvider} from '../printing';
import {ConfirmProvider, ToastProvider} from '../ui';
import {UpdatePrompt} from '../update/UpdatePrompt';
import {SessionGate} from './SessionGate';
import {Splash} from './Splash';

export function RootLayout(): ReactElement {
  const theme = useAppSelector(selectThemePreference);
  const language = useAppSelector(selectLanguage);

  useLayoutEffect(() => {
    document.documentElement.dataset.theme = theme;
    document.documentElement.lang = language;
  }, [theme, language]);

  return (
    <ToastProvider>
      <ConfirmProvider>
        <PrintProvider>
          <Suspense fallback={<Splash />}>
            <SessionGate />
          </Suspense>
          <UpdatePrompt />
          <ScrollRestoration />
        </PrintProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
