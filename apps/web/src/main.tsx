import './configureZod';
import './styles/index.css';
import {ClientProvider} from '@counterfoil/client/app';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from './App';
import {client} from './platform/browserClient';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

// Web Locks exist only in a secure context; App explains that to the user.
if (isSecureContext) {
  void client.start();
}

createRoot(rootElement, {onCaughtError: error => reportError(error)}).render(
  <StrictMode>
    <ClientProvider client={client}>
      <App />
    </ClientProvider>
  </StrictMode>,
);
