import './configureZod';
import './styles/index.css';
import {ClientProvider} from '@counterfoil/client/app';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {RouterProvider} from 'react-router/dom';
import {client} from './platform/browserClient';
import {createRouter} from './routing/createRouter';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

// Web Locks exist only in a secure context; SessionGate explains that to the user.
if (isSecureContext) {
  void client.start();
}

createRoot(rootElement).render(
  <StrictMode>
    <ClientProvider client={client}>
      <RouterProvider
        router={createRouter()}
        onError={error => reportError(error)}
      />
    </ClientProvider>
  </StrictMode>,
);
