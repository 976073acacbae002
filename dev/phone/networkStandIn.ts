import type {ClientServices} from '@counterfoil/client/platform';
import axios, {AxiosError} from 'axios';

const STORAGE_KEY = 'isAirplaneMode';

/** Follows the browser's connection and the page's airplane mode switch, which survives a reload. */
export function createNetworkStandIn(): Pick<
  ClientServices,
  'network' | 'httpAdapter'
> {
  const offlineSwitch = document.getElementById(
    'offline-switch',
  ) as HTMLInputElement;
  offlineSwitch.checked = sessionStorage.getItem(STORAGE_KEY) === 'true';
  offlineSwitch.addEventListener('change', () =>
    sessionStorage.setItem(STORAGE_KEY, String(offlineSwitch.checked)),
  );
  const isOnline = (): boolean => navigator.onLine && !offlineSwitch.checked;
  const sendRequest = axios.getAdapter('xhr');

  return {
    httpAdapter: config =>
      isOnline()
        ? sendRequest(config)
        : Promise.reject(
            new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
          ),
    network: {
      subscribe(listener) {
        const controller = new AbortController();
        const {signal} = controller;
        const notifyListener = (): void => listener(isOnline());
        window.addEventListener('online', notifyListener, {signal});
        window.addEventListener('offline', notifyListener, {signal});
        offlineSwitch.addEventListener('change', notifyListener, {signal});
        notifyListener();
        return () => controller.abort();
      },
    },
  };
}
