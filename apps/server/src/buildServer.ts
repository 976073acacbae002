import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifySwagger from '@fastify/swagger';
import fastify, {LogController, type FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import {deriveAuthKeys} from './auth/keys';
import type {Clock, ServerContext, ServerSettings} from './context';
import type {Database} from './database';
import {JOB_FACTORIES, ROUTE_PLUGINS} from './features';
import {enforceAccessRules} from './http/access';
import {checkBodyShape} from './http/bodyShape';
import {handleError, handleNotFound} from './http/errorHandler';
import {limitStreamedResponses} from './http/limitStreamedResponses';
import {
  getRequestId,
  logResponse,
  REQUEST_ID_HEADER,
  serializeError,
  type LogOptions,
} from './http/logging';
import {OPEN_API_OPTIONS} from './http/openApi';
import {
  CONTENT_SECURITY_POLICY,
  serveWebApp,
  WEB_APP_PREFIX,
} from './http/webApp';
import {attachJobWorker} from './jobs/worker';
import {ChangePublisher} from './live/ChangePublisher';
import {attachSockets} from './live/sockets';
import type {Mailer} from './mail/Mailer';
import {KeyedQueue} from './scheduling/KeyedQueue';
import type {SmsGateway} from './sms/SmsGateway';

// Long enough to upload a full push over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 300_000;
const SYNC_COMPRESSION_MAX_BYTES = 64 * 1024;

// @fastify/helmet would parse these options for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: CONTENT_SECURITY_POLICY,
  },
});

export interface ServerOptions {
  /** A migrated database. The caller closes it after the server. */
  database: Database;
  mailer: Mailer;
  smsGateway: SmsGateway | null;
  clock: Clock;
  settings: ServerSettings;
  log: LogOptions;
}

async function registerApi(
  app: FastifyInstance,
  {context}: {context: ServerContext},
): Promise<void> {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  enforceAccessRules(app, context);
  app.addHook('preValidation', checkBodyShape);
  // Slow downloads must leave connections for pushes.
  limitStreamedResponses(app, Math.floor(context.pool.options.max / 2));
  for (const plugin of ROUTE_PLUGINS) {
    await app.register(plugin, {context});
  }
}

/** Builds the server. Jobs and live updates start with `listen` and stop with `close`. */
export async function buildServer({
  database,
  log,
  ...dependencies
}: ServerOptions): Promise<FastifyInstance> {
  const {settings} = dependencies;
  const app = fastify({
    logger: {...log, serializers: {err: serializeError}},
    logController: new LogController({disableRequestLogging: true}),
    genReqId: getRequestId,
    trustProxy: settings.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  const context: ServerContext = {
    ...dependencies,
    db: database.db,
    pool: database.pool,
    authKeys: await deriveAuthKeys(settings.jwtSecret),
    accessTokenCache: new Map(),
    storeWriteQueue: new KeyedQueue(),
    changePublisher: new ChangePublisher(database.db, app.log),
    log: app.log,
  };

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onRequest', async (request, reply) => {
    reply.header(REQUEST_ID_HEADER, request.id);
  });
  app.addHook('onResponse', logResponse);
  app.addHook('onResponse', async () => {
    // close ends only the connections that are idle at that moment, and would wait for the others' keep-alive timeout.
    if (!app.server.listening) {
      app.server.closeIdleConnections();
    }
  });

  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // A zlib stream costs more than compressing a pull of a few bills.
    syncThreshold: SYNC_COMPRESSION_MAX_BYTES,
  });
  await app.register(fastifyCookie);
  await app.register(fastifySwagger, OPEN_API_OPTIONS);
  await app.register(registerApi, {context});
  if (settings.webAppDirectory) {
    await app.register(serveWebApp, {
      prefix: WEB_APP_PREFIX,
      directory: settings.webAppDirectory,
    });
  }

  attachSockets(app, context, database.url);
  attachJobWorker(app, context, JOB_FACTORIES);
  return app;
}
