import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {MAX_SMS_SEGMENTS} from '@counterfoil/domain/sms';
import {waitUntil} from '../support/server';

const BEARERBOX_PATH = '/usr/sbin/bearerbox';
const SMSBOX_PATH = '/usr/sbin/smsbox';
const FAKESMSC_PATH = '/usr/lib/kannel/test/fakesmsc';
const HOST = '127.0.0.1';

async function findFreePorts(count: number) {
  const servers = Array.from({length: count}, () =>
    createServer().listen(0, HOST),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

function formatConfiguration({adminPort, smsboxPort, smscPort, sendSmsPort}) {
  return `group = core
admin-port = ${adminPort}
admin-interface = ${HOST}
admin-password = admin-secret
smsbox-port = ${smsboxPort}
smsbox-interface = ${HOST}

group = smsc
smsc = fake
port = ${smscPort}
our-host = ${HOST}
connect-allow-ip = ${HOST}

group = smsbox
bearerbox-host = ${HOST}
sendsms-port = ${sendSmsPort}
sendsms-interface = ${HOST}

group = sendsms-user
username = counterfoil
password = gateway-secret
max-messages = ${MAX_SMS_SEGMENTS}
concatenation = true
`;
}

/** Starts bearerbox and smsbox, with fakesmsc in place of the operator. */
export async function startKannel() {
  const [adminPort, smsboxPort, smscPort, sendSmsPort] = await findFreePorts(4);
  const directory = await mkdtemp(join(tmpdir(), 'counterfoil-kannel-'));
  const configurationPath = join(directory, 'kannel.conf');
  await writeFile(
    configurationPath,
    formatConfiguration({adminPort, smsboxPort, smscPort, sendSmsPort}),
  );
  const children = [];

  /** Waits until the process logs readyText, and returns a function that reads its log. */
  async function startProcess(
    path: string,
    processArguments: string[],
    readyText: string,
  ) {
    const child = spawn(path, processArguments, {
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    await once(child, 'spawn');
    children.push(child);
    let log = '';
    child.stderr.setEncoding('utf8').on('data', chunk => (log += chunk));
    await waitUntil(() => {
      if (child.stderr.readableEnded) {
        throw new Error(`${path} exited during start-up: ${log}`);
      }
      return log.includes(readyText);
    }, `${path} to log "${readyText}"`);
    return () => log;
  }

  async function close() {
    children.forEach(child => child.kill('SIGKILL'));
    await rm(directory, {recursive: true});
  }

  try {
    await startProcess(BEARERBOX_PATH, [configurationPath], 'Start-up done');
    await startProcess(
      SMSBOX_PATH,
      [configurationPath],
      'Connected to bearerbox',
    );
    const getSmscLog = await startProcess(
      FAKESMSC_PATH,
      ['-H', HOST, '-r', String(smscPort), '-m', '0', '1 2 text unused'],
      'fakesmsc starting',
    );
    return {
      url: `http://${HOST}:${sendSmsPort}/cgi-bin/sendsms?username=counterfoil&password=gateway-secret`,
      getSmscLog,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
