import {STORE_CHANGED_EVENT} from '@counterfoil/domain/schemas';
import {io} from 'socket.io-client';
import type {SocketConnector} from '../platform';

const RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export const connectSocketIo: SocketConnector = ({
  apiUrl,
  getAccessToken,
  onConnected,
  onStoreChanged,
}) => {
  // socket.io would read a path in the URL as a namespace.
  const [, origin = '/', basePath = ''] =
    /^(\w+:\/\/[^/]+)?(.*?)\/*$/.exec(apiUrl) ?? [];
  const socket = io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: sendCredentials =>
      getAccessToken().then(
        token => sendCredentials({token}),
        () => sendCredentials({}),
      ),
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  // socket.io does not reconnect after the server refuses or closes a connection, as it does when a token expires.
  const scheduleReconnect = (delayMs: number): void => {
    if (!socket.active) {
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(() => socket.connect(), delayMs);
    }
  };
  socket.on('connect', onConnected);
  socket.on(STORE_CHANGED_EVENT, onStoreChanged);
  socket.on('disconnect', () => scheduleReconnect(RECONNECT_DELAY_MS));
  socket.on('connect_error', () => scheduleReconnect(MAX_RECONNECT_DELAY_MS));
  return () => {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
};
