import closeWithGrace from 'close-with-grace';
import {buildServer} from './buildServer';
import {createDatabase} from './database';
import {isConnectionError} from './database/isConnectionError';
import {migrateDatabase} from './database/migrate';
import {SmtpMailer} from './mail/SmtpMailer';
import {WEB_APP_DIRECTORY} from './paths';
import {parseEnvironment} from './settings';
import {KannelSmsGateway} from './sms/KannelSmsGateway';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function startServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const database = createDatabase(
    environment.DATABASE_URL,
    environment.DATABASE_POOL_SIZE,
  );
  await migrateDatabase(database).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `cannot migrate the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });

  const app = await buildServer({
    database,
    mailer: new SmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    smsGateway: environment.SMS_GATEWAY_URL
      ? new KannelSmsGateway(environment.SMS_GATEWAY_URL)
      : null,
    clock: {now: () => new Date()},
    settings: {
      jwtSecret: environment.JWT_SECRET,
      signInLimitPerAddress: environment.SIGN_IN_LIMIT_PER_ADDRESS,
      publicUrl: environment.PUBLIC_URL,
      trustProxy: environment.TRUST_PROXY,
      smsLimits: {
        dailySegmentLimit: environment.SMS_DAILY_LIMIT,
        allowedCountries: environment.SMS_ALLOWED_COUNTRIES,
      },
      webAppDirectory: WEB_APP_DIRECTORY,
    },
    log: {level: environment.LOG_LEVEL},
  });

  // graphile-worker does not await the statement that records a job's result.
  // If its connection is lost, the job stays locked until runMaintenance releases it.
  process.on('unhandledRejection', error => {
    if (!isConnectionError(error)) {
      throw error;
    }
    app.log.warn({err: error}, 'a background statement lost its connection');
  });
  closeWithGrace(
    {delay: SHUTDOWN_TIMEOUT_MS, logger: app.log, skip: ['unhandledRejection']},
    async ({err, signal}) => {
      app.log[err ? 'error' : 'info'](
        {...(err && {err}), signal},
        'shutting down',
      );
      await app.close();
      await database.close();
    },
  );
  await app.listen({host: environment.HOST, port: environment.PORT});
}

startServer().catch((error: Error) => {
  console.error(`Counterfoil did not start: ${error.message}`);
  process.exit(1);
});
