import {
  selectLanguage,
  selectThemePreference,
} from '@counterfoil/client/features/preferences';
import {selectSessionStage} from '@counterfoil/client/features/session';
import {
  selectBootStatus,
  useAppSelector,
  type RootState,
} from '@counterfoil/client/store';
import {
  lazy,
  Suspense,
  useDeferredValue,
  useLayoutEffect,
  type ComponentType,
  type ReactElement,
} from 'react';
import {client} from './platform/browserClient';
import {loadNamespaces} from './platform/translations';
import {ErrorBoundary} from './shell/ErrorBoundary';
import {Splash} from './shell/Splash';
import {InsecureContextState, StorageErrorState} from './shell/startupErrors';
import {UpdatePrompt} from './update/UpdatePrompt';

/** The router also starts to load the page of the current URL. */
export async function loadSignedInScreen(): Promise<{default: ComponentType}> {
  const [{AppRouter}] = await Promise.all([
    import('./routing/AppRouter'),
    loadNamespaces(client.i18n, 'sales'),
  ]);
  return {default: AppRouter};
}

/** The sign-in has no path of its own, so the link that the user opened survives it. */
const SCREENS = {
  insecureContext: InsecureContextState,
  loading: Splash,
  storageError: StorageErrorState,
  signedOut: lazy(async () => ({
    default: (await import('./pages/account/SignInPage')).SignInPage,
  })),
  signedIn: lazy(loadSignedInScreen),
};

function selectScreenName(state: RootState): keyof typeof SCREENS {
  const bootStatus = isSecureContext
    ? selectBootStatus(state)
    : 'insecureContext';
  if (bootStatus !== 'ready') {
    return bootStatus;
  }
  return selectSessionStage(state) === 'signedOut' ? 'signedOut' : 'signedIn';
}

export function App(): ReactElement {
  const theme = useAppSelector(selectThemePreference);
  const language = useAppSelector(selectLanguage);
  // Deferring avoids the Suspense fallback, which React would show for at least 300 ms.
  const Screen = SCREENS[useDeferredValue(useAppSelector(selectScreenName))];

  useLayoutEffect(() => {
    document.documentElement.dataset.theme = theme;
    document.documentElement.lang = language;
  }, [theme, language]);

  return (
    <>
      <ErrorBoundary>
        <Suspense fallback={<Splash />}>
          <Screen />
        </Suspense>
      </ErrorBoundary>
      <UpdatePrompt />
    </>
  );
}
