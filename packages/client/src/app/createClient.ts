import en from '../locales/en';
import type {ClientServices} from '../platform';
import {connectSocketIo} from '../socket';
import {createBaseClient, type Client} from './createBaseClient';

/** Bundles socket.io and every English namespace. The web app calls createBaseClient and loads them on demand. */
export function createClient(services: ClientServices): Client {
  return createBaseClient({
    ...services,
    defaultTranslations: en,
    connectSocket: services.connectSocket ?? connectSocketIo,
  });
}
