import type {SocketConnector} from '@counterfoil/client/platform';

/** Loads socket.io on the first connection. If that fails, the sync loop's timer still pulls changes. */
export const connectSocket: SocketConnector = options => {
  const connection = import('@counterfoil/client/socket').then(
    ({connectSocketIo}) => connectSocketIo(options),
    () => null,
  );
  return () => void connection.then(disconnect => disconnect?.());
};
