import {STORE_CHANGED_EVENT} from '@counterfoil/domain/schemas';
import {io} from 'socket.io-client';

/** Connects as user and counts store:changed events. The socket ends when the server closes. */
export async function connectSocket(
  server: {url: string},
  user: {accessToken?: string},
) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: {token: user.accessToken},
    forceNew: true,
    reconnection: false,
  });
  const connection = {socket, changeCount: 0};
  socket.on(STORE_CHANGED_EVENT, () => (connection.changeCount += 1));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return connection;
}
