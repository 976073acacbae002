import {selectIsCatalogLoaded} from '@counterfoil/client/features/catalog';
import {selectSessionStage} from '@counterfoil/client/features/session';
import {selectBootStatus, useAppSelector} from '@counterfoil/client/store';
import {lazy, type ReactElement} from 'react';
import {AppLayout} from './AppLayout';
import {Splash} from './Splash';
import {
  FirstSyncState,
  InsecureContextState,
  StorageErrorState,
} from './startupStates';

const SignInPage = lazy(async () => ({
  default: (await import('../pages/account/SignInPage')).SignInPage,
}));
const CreateStorePage = lazy(async () => ({
  default: (await import('../pages/account/CreateStorePage')).CreateStorePage,
}));

/** Shows each step before the app in place of the page, so that a link survives the sign-in. */
export function SessionGate(): ReactElement {
  const bootStatus = useAppSelector(selectBootStatus);
  const sessionStage = useAppSelector(selectSessionStage);
  const isCatalogLoaded = useAppSelector(selectIsCatalogLoaded);

  if (!isSecureContext) {
    return <InsecureContextState />;
  }
  if (bootStatus === 'loading') {
    return <Splash />;
  }
  if (bootStatus === 'storageError') {
    return <StorageErrorState />;
  }
  if (sessionStage === 'signedOut') {
    return <SignInPage />;
  }
  if (sessionStage === 'needsStore') {
    return <CreateStorePage />;
  }
  return isCatalogLoaded ? <AppLayout /> : <FirstSyncState />;
}
