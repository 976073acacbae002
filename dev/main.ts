import {parseArgs} from 'node:util';
import {SHOP_TYPES} from '@counterfoil/domain/schemas';
import {getOwnerEmail, STAFF} from './demo/logins';
import {seedTrade} from './demo/seedTrade';
import {TRADES} from './demo/trades';
import {createDevDatabase} from './createDevDatabase';
import {findFreePort, LOOPBACK} from './findFreePort';
import {startInbox} from './inbox/startInbox';
import {startPhonePreview} from './phone/startPhonePreview';
import {startDevServer} from './startDevServer';
import {startWebDevServer} from './startWebDevServer';

const FIRST_PORTS = {api: 3000, web: 5173, phone: 5273, inbox: 8025};

function printRows(title: string, rows: string[][]): void {
  const width = Math.max(...rows.map(([label = '']) => label.length));
  console.log(`\n${title}`);
  for (const [label = '', value] of rows) {
    console.log(`  ${label.padEnd(width)}  ${value}`);
  }
}

/** Everything runs in this process, so Ctrl-C stops all of it. */
async function startDevelopment(): Promise<void> {
  const {values} = parseArgs({
    options: {reset: {type: 'boolean', default: false}},
  });
  const databaseUrl = await createDevDatabase(values.reset);
  const inbox = await startInbox(await findFreePort(FIRST_PORTS.inbox));
  const webPort = await findFreePort(FIRST_PORTS.web);
  const publicUrl = `http://${LOOPBACK}:${webPort}`;
  const server = await startDevServer({
    databaseUrl,
    inbox,
    publicUrl,
    port: await findFreePort(FIRST_PORTS.api),
  });

  const memberEmails = await server.listMemberEmails();
  for (const shopType of SHOP_TYPES) {
    if (!memberEmails.includes(getOwnerEmail(shopType))) {
      console.log(`Creating the demo store ${TRADES[shopType].name}`);
      await seedTrade(server.url, inbox, shopType);
    }
  }
  inbox.clear();

  await startWebDevServer(server.url, webPort);
  const phonePreview = await startPhonePreview({
    apiUrl: server.url,
    port: FIRST_PORTS.phone,
  });
  printRows('Counterfoil is running. Ctrl-C stops it.', [
    ['Web app', `${publicUrl}/app/`],
    ['Phone preview', phonePreview.url],
    ['Inbox', inbox.url],
    ['API', server.url],
  ]);
  const [mainStore = [], ...otherStores] = SHOP_TYPES.map(shopType => [
    getOwnerEmail(shopType),
    `owner of ${TRADES[shopType].name}`,
  ]);
  printRows('Test logins. The sign-in code arrives in the inbox.', [
    mainStore,
    ...STAFF.map(({email, role}) => [
      email,
      `${role} of ${TRADES.grocery.name}`,
    ]),
    ...otherStores,
    ['any other address', 'starts an empty store'],
  ]);
}

startDevelopment().catch((error: Error) => {
  console.error(`Counterfoil did not start: ${error.message}`);
  process.exit(1);
});
