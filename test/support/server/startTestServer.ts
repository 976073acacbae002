import {
  buildServer,
  type ServerOptions,
} from '../../../apps/server/src/buildServer';
import type {ServerSettings} from '../../../apps/server/src/context';
import {createDatabase} from '../../../apps/server/src/database';
import {migrateDatabase} from '../../../apps/server/src/database/migrate';
import {FakeClock} from './FakeClock';
import {FakeMailer} from './FakeMailer';
import {createHttpClient} from './httpClient';
import {createTestDatabase} from './testDatabase';
import {TEST_SETTINGS, TEST_POOL_SIZE} from './testSettings';

interface TestServerOptions extends Partial<
  Pick<ServerOptions, 'smsGateway' | 'log'>
> {
  /** An existing database, such as another instance's. It is not dropped on close. */
  databaseUrl?: string;
  mailer?: FakeMailer;
  clock?: FakeClock;
  settings?: Partial<ServerSettings>;
  port?: number;
  poolSize?: number;
}

/** Starts the real server in this process, on a loopback port, with a database of its own. */
export async function startTestServer({
  databaseUrl,
  mailer = new FakeMailer(),
  clock = new FakeClock(),
  smsGateway = null,
  log = {level: 'error'},
  settings,
  port = 0,
  poolSize = TEST_POOL_SIZE,
}: TestServerOptions = {}) {
  const ownDatabase = databaseUrl ? null : await createTestDatabase();
  const database = createDatabase(databaseUrl ?? ownDatabase!.url, poolSize);
  await migrateDatabase(database);
  const app = await buildServer({
    database,
    mailer,
    clock,
    smsGateway,
    log,
    settings: {...TEST_SETTINGS, ...settings},
  });
  const url = await app.listen({host: '127.0.0.1', port});

  return {
    url,
    app,
    mailer,
    clock,
    db: database.db,
    databaseUrl: database.url,
    /** A client without a token. */
    client: createHttpClient(url),
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await database.close();
      await ownDatabase?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
