import {STORE_CHANGED_EVENT} from '@counterfoil/domain/schemas';
import type {FastifyInstance} from 'fastify';
import {Server, type Socket} from 'socket.io';
import {authenticateToken, requireMember} from '../auth/sessions';
import type {ServerContext} from '../context';
import {HttpError} from '../http';
import {MEMBER_REMOVED_CHANNEL, STORE_CHANGED_CHANNEL} from './ChangePublisher';
import {ChannelListener} from './ChannelListener';

// Clients send nothing but their access token.
const MAX_MESSAGE_BYTES = 8192;

async function joinRooms(
  context: ServerContext,
  socket: Socket,
): Promise<void> {
  const {token} = socket.handshake.auth;
  const member = requireMember(
    await authenticateToken(
      context,
      typeof token === 'string' ? token : undefined,
    ),
  );
  await socket.join([`store:${member.storeId}`, `member:${member.id}`]);
}

/** Sends store:changed, which has no payload, to the connected members of each store that changes. */
export function attachSockets(
  app: FastifyInstance,
  context: ServerContext,
  databaseUrl: string,
): void {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  const listener = new ChannelListener({
    databaseUrl,
    handlers: {
      [STORE_CHANGED_CHANNEL]: storeId =>
        io.to(`store:${storeId}`).emit(STORE_CHANGED_EVENT),
      [MEMBER_REMOVED_CHANNEL]: memberId => {
        // The event makes the device sync, and so learn of its removal.
        io.to(`member:${memberId}`).emit(STORE_CHANGED_EVENT);
        io.in(`member:${memberId}`).disconnectSockets();
      },
    },
    onConnected: () => io.emit(STORE_CHANGED_EVENT),
    log: context.log,
  });

  io.use(async (socket, next) => {
    try {
      await listener.waitForConnection();
      await joinRooms(context, socket);
      next();
    } catch (error) {
      next(new Error(error instanceof HttpError ? error.code : 'UNAVAILABLE'));
    }
  });

  app.addHook('onListen', async () => listener.start());
  // Closing the transports, unlike disconnecting the sockets, makes clients reconnect to another instance.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await context.changePublisher.waitUntilIdle();
    await listener.stop();
  });
}
