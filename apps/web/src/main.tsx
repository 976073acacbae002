import './configureZod';
import './styles/index.css';
import {ClientProvider} from '@counterfoil/client/app';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {App, loadSignedInScreen} from './App';
import {client} from './platform/browserClient';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

// Web Locks exist only in a secure context; App explains that to the user.
if (isSecureContext) {
  void client.start();
  // Cached code costs no download, so it loads while the stored state is read. App reports a failure.
  if (navigator.serviceWorker?.controller) {
    loadSignedInScreen().catch(() => {});
  }
}

createRoot(rootElement, {onCaughtError: error => reportError(error)}).render(
  <StrictMode>
    <ClientProvider client={client}>
      <App />
    </ClientProvider>
  </StrictMode>,
);
