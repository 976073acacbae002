import {selectIsCatalogLoaded} from '@counterfoil/client/features/catalog';
import {selectSessionStage} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {lazy, type ReactElement} from 'react';
import {ScrollRestoration} from 'react-router';
import {PrintProvider} from '../printing';
import {ConfirmProvider, ToastProvider} from '../ui';
import {AppLayout} from './AppLayout';
import {FirstSyncState} from './FirstSyncState';
import {Splash} from './Splash';

const CreateStorePage = lazy(async () => ({
  default: (await import('../pages/account/CreateStorePage')).CreateStorePage,
}));

/** Renders the pages only while there is a store whose catalog is on this device. */
function StoreGuard(): ReactElement {
  const sessionStage = useAppSelector(selectSessionStage);
  const isCatalogLoaded = useAppSelector(selectIsCatalogLoaded);
  if (sessionStage === 'signedOut') {
    return <Splash />;
  }
  if (sessionStage === 'needsStore') {
    return <CreateStorePage />;
  }
  return isCatalogLoaded ? <AppLayout /> : <FirstSyncState />;
}

export function RootLayout(): ReactElement {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <PrintProvider>
          <StoreGuard />
          <ScrollRestoration />
        </PrintProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
