import {spawn} from 'node:child_process';
import {FakeMailer} from './FakeMailer';
import {createHttpClient} from './httpClient';
import {startSmtpServer} from './startSmtpServer';
import {createTestDatabase} from './testDatabase';
import {TEST_POOL_SIZE, TEST_SETTINGS} from './testSettings';
import {waitUntil} from './waitUntil';

const SOURCE_ARGUMENTS = ['--import', 'tsx', 'apps/server/src/main.ts'];

/** Runs the production entry point with only the given settings. The working directory must be the repository's root. */
export function spawnServer(
  environment: Record<string, string>,
  nodeArguments = SOURCE_ARGUMENTS,
) {
  const {PATH, PGPASSWORD} = process.env;
  const child = spawn(process.execPath, nodeArguments, {
    env: {PATH, PGPASSWORD, ...environment},
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exitCode = new Promise<number | null>(resolve =>
    child.on('close', resolve),
  );
  return {child, exitCode, getOutput: () => output};
}

/**
 * Starts the server in a child process, with real SMTP. It imports no server
 * code, so it also works under Jest, which cannot load the server's ES modules.
 */
export async function startServerProcess({
  databaseUrl = '',
  environment = {},
  mailer = new FakeMailer(),
  nodeArguments = SOURCE_ARGUMENTS,
} = {}) {
  const ownDatabase = databaseUrl ? null : await createTestDatabase();
  databaseUrl ||= ownDatabase!.url;
  const smtpServer = await startSmtpServer(mailer);
  const {child, exitCode, getOutput} = spawnServer(
    {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: String(TEST_POOL_SIZE),
      JWT_SECRET: TEST_SETTINGS.jwtSecret,
      SIGN_IN_LIMIT_PER_ADDRESS: String(TEST_SETTINGS.signInLimitPerAddress),
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Counterfoil <counterfoil@example.com>',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
    nodeArguments,
  );

  /** Sends signal and returns the exit code. The database stays until close. */
  function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  async function close() {
    await kill('SIGKILL');
    await smtpServer.close();
    await ownDatabase?.drop();
  }

  try {
    const url = await waitUntil(() => {
      if (child.exitCode !== null) {
        throw new Error(`the server exited during start-up: ${getOutput()}`);
      }
      return /listening at (http:[^"]+)"/.exec(getOutput())?.[1];
    }, 'the server to listen');
    return {
      url,
      databaseUrl,
      mailer,
      client: createHttpClient(url),
      pid: child.pid,
      getOutput,
      kill,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
