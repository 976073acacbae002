import {createClient, type Client} from '@counterfoil/client/app';
import {BrowserTabCoordinator} from './BrowserTabCoordinator';
import {createIndexedDbStorage} from './indexedDbStorage';
import {foregroundStatus, networkStatus} from './statusSources';

export const tabCoordinator = new BrowserTabCoordinator(() =>
  client.stopWriting(),
);

export const client: Client = createClient({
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
});
