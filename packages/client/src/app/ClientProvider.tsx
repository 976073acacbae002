import {createContext, use, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';
import type {Client} from './createBaseClient';

const ClientContext = createContext<Client | null>(null);

interface ClientProviderProps {
  client: Client;
  children?: ReactNode;
}

export function ClientProvider({
  client,
  children,
}: ClientProviderProps): ReactElement {
  return (
    <ClientContext value={client}>
      <Provider store={client.store}>
        <I18nextProvider i18n={client.i18n}>{children}</I18nextProvider>
      </Provider>
    </ClientContext>
  );
}

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) {
    throw new Error('useClient must be called inside ClientProvider');
  }
  return client;
}
