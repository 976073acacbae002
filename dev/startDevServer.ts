import {buildServer} from '../apps/server/src/buildServer';
import {createDatabase} from '../apps/server/src/database';
import {migrateDatabase} from '../apps/server/src/database/migrate';
import {SmtpMailer} from '../apps/server/src/mail/SmtpMailer';
import {KannelSmsGateway} from '../apps/server/src/sms/KannelSmsGateway';
import {LOOPBACK} from './findFreePort';
import type {Inbox} from './inbox/startInbox';

interface DevServerOptions {
  databaseUrl: string;
  inbox: Inbox;
  port: number;
  publicUrl?: string;
}

export interface DevServer {
  url: string;
  listMemberEmails(): Promise<string[]>;
  close(): Promise<void>;
}

/** Starts the API on the loopback interface, with its mail and SMS going to inbox. */
export async function startDevServer({
  databaseUrl,
  inbox,
  port,
  publicUrl,
}: DevServerOptions): Promise<DevServer> {
  const database = createDatabase(databaseUrl);
  await migrateDatabase(database);
  const app = await buildServer({
    database,
    mailer: new SmtpMailer(
      inbox.smtpUrl,
      'Counterfoil <counterfoil@example.com>',
    ),
    smsGateway: new KannelSmsGateway(inbox.smsGatewayUrl),
    clock: {now: () => new Date()},
    settings: {
      jwtSecret: 'development-only-secret-of-the-loopback-server',
      signInLimitPerAddress: 10_000,
      publicUrl,
    },
    log: {level: 'error'},
  });
  return {
    url: await app.listen({host: LOOPBACK, port}),
    async listMemberEmails() {
      const members = await database.db
        .selectFrom('member')
        .select('email')
        .execute();
      return members.map(member => member.email);
    },
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await database.close();
    },
  };
}
