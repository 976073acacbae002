import {createBaseClient, type Client} from '@counterfoil/client/app';
import startupTranslations from '@counterfoil/client/locales/en/startup';
import {BrowserTabCoordinator} from './BrowserTabCoordinator';
import {connectSocket} from './connectSocket';
import {createIndexedDbStorage} from './indexedDbStorage';
import {foregroundStatus, networkStatus} from './statusSources';
import {loadTranslations} from './translations';

export const tabCoordinator = new BrowserTabCoordinator(() =>
  client.stopWriting(),
);

export const client: Client = createBaseClient({
  apiUrl: location.origin,
  storage: createIndexedDbStorage(),
  secretStore: null,
  network: networkStatus,
  foreground: foregroundStatus,
  // Crashlytics has no browser SDK.
  crashReporter: {
    recordError: error => console.error(error),
    setUserId: () => {},
  },
  tabs: tabCoordinator,
  deviceLanguage: navigator.language,
  defaultTranslations: startupTranslations,
  loadTranslations,
  connectSocket,
});
