import {URL} from 'node:url';
import {buildAdjustMove, buildCustomer, buildItem} from '../support/builders';
import {createEmail, signIn} from '../support/server';
import {Random} from './Random';
import {SimulatedDevice} from './SimulatedDevice';
import {SimulatedNetwork} from './SimulatedNetwork';

const TAX_PERCENTS = ['0', '5', '18', '28'];
const ITEM_TEMPLATES = [
  {name: 'Tea'},
  {name: 'Rice', unit: 'kg'},
  {name: 'Pen', priceIncludesTax: false, packs: [{unit: 'box', size: '12'}]},
  {name: 'Bread', stockTracking: 'batch', packs: [{unit: 'pack', size: '4'}]},
  {name: 'Phone', stockTracking: 'serial'},
  {name: 'Repair', stockTracking: 'none', priceIncludesTax: false},
];
const OPENING_BATCHES = [
  {batchNo: 'B1', expiryDate: '2090-01-01'},
  {batchNo: 'B2', expiryDate: '2091-01-01'},
];
/** The first two devices share a counter. */
const DEVICE_COUNTER_INDEXES = [0, 0, 1];

/** Returns a function that sends the owner's requests without faults, as the manager's web page would. */
function createOwnerRequester(network, credentials) {
  const sendRequest = async (method, path, body) => {
    const {status, text} = await network.deliverRequest({
      method,
      url: new URL(path, 'http://simulation.invalid'),
      headers: {authorization: `Bearer ${credentials.accessToken}`},
      text: body,
    });
    if (status === 401 && path !== '/auth/refresh') {
      await sendRequest('POST', '/auth/refresh', {
        refreshToken: credentials.refreshToken,
      });
      return sendRequest(method, path, body);
    }
    if (status >= 400) {
      throw new Error(`${method} ${path} answered ${status}: ${text}`);
    }
    const result = text && JSON.parse(text);
    credentials = result.accessToken ? result : credentials;
    return result;
  };
  return sendRequest;
}

async function createCatalog(random, requestAsOwner) {
  const taxRates = [];
  for (const percent of TAX_PERCENTS) {
    const taxRate = {id: random.createId(), label: `GST ${percent}%`, percent};
    taxRates.push(await requestAsOwner('POST', '/tax-rates', taxRate));
  }
  const items = ITEM_TEMPLATES.map(template =>
    buildItem({
      ...template,
      id: random.createId(),
      price: random.getDecimal(500, 2),
      taxRateId: random.pickValue(taxRates).id,
    }),
  );
  const stockMoves = items
    .filter(item => item.stockTracking !== 'none')
    .flatMap(item =>
      (item.stockTracking === 'batch' ? OPENING_BATCHES : [{}]).map(batch =>
        buildAdjustMove(item, '10', batch),
      ),
    );
  const customers = [buildCustomer({id: random.createId()})];
  await requestAsOwner('POST', '/sync/push', {items, customers, stockMoves});
  return items;
}

/** Creates a store on server, and devices that have not been started. */
export async function createWorld(server, seed) {
  server.clock.setTime(new Date());
  server.mailer.messages.length = 0;
  const random = new Random(seed);
  const network = new SimulatedNetwork(server.app);
  const ownerEmail = createEmail('owner');
  const requestAsOwner = createOwnerRequester(
    network,
    await signIn(server, ownerEmail),
  );
  const {store} = await requestAsOwner('POST', '/stores', {
    name: `Seed ${seed}`,
    state: 'Tamil Nadu',
    currency: 'INR',
  });
  const counters = [];
  for (const name of ['Front', 'Field']) {
    counters.push(
      await requestAsOwner('POST', '/counters', {id: random.createId(), name}),
    );
  }
  const [purchasedItem] = await createCatalog(random, requestAsOwner);

  const world = {
    server,
    random,
    network,
    store,
    counters,
    ownerEmail,
    requestAsOwner,
    purchasedItem,
    purchaseLines: [],
    counts: [],
    /** The ids of the items and customers whose save was confirmed. */
    savedRowIds: new Set(),
    /** The operations and faults so far, for a failure's report. */
    events: [],
    /** Each attempt to make a record, as {table, marker, outcome, row}. The record's text holds marker. */
    attempts: [],
    cancelledBillIds: {
      confirmed: new Set(),
      refused: new Set(),
      interrupted: new Set(),
    },
    removedEmails: new Set(),
    devices: [],
  };
  for (const index of DEVICE_COUNTER_INDEXES) {
    world.devices.push(new SimulatedDevice(world, counters[index].id));
  }
  return world;
}
