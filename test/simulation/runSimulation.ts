import {selectUnsyncedCount} from '@counterfoil/client/features/outbox';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {syncNow} from '@counterfoil/client/sync';
import {BILLER_OPERATIONS, OWNER_OPERATIONS} from './counterOperations';
import {createWorld} from './createWorld';
import {DEVICE_OPERATIONS, prepareDevice} from './deviceOperations';
import {checkInvariants} from './invariants';
import {MANAGER_OPERATIONS} from './managerOperations';
import {readServerState} from './readServerState';

const STEP_COUNT = 70;
const INITIAL_ROLES = ['owner', 'biller', 'owner'];
const OPERATION_WEIGHTS = {
  sellItems: 30,
  returnItems: 7,
  addOrEditCustomer: 5,
  changeBalance: 4,
  recordShiftEntry: 6,
  switchCounter: 1,
  cancelSale: 8,
  addOrEditItem: 6,
  countStock: 3,
  writeOffBatch: 2,
  recordPurchase: 1,
  mergeCustomers: 2,
  viewReport: 2,
  toggleNetwork: 6,
  disconnectAllDevices: 5,
  reconnectAllDevices: 5,
  releaseDelayedRequests: 4,
  broadcastStoreChanged: 2,
  restartApp: 3,
  runBackgroundTask: 2,
  reinstallApp: 1,
  clonePhone: 1,
  fillStorage: 2,
  freeStorage: 6,
  advanceTime: 4,
  skewClock: 2,
  expireTokens: 2,
  removeMember: 3,
  signOutMember: 1,
};

async function runStep(world) {
  const {random} = world;
  const device = random.pickValue(world.devices);
  const name = random.pickKeyByWeight(OPERATION_WEIGHTS);
  if (name in MANAGER_OPERATIONS) {
    // Every device's pull then races with the operation.
    DEVICE_OPERATIONS.broadcastStoreChanged(world);
  }
  let operation = DEVICE_OPERATIONS[name] ?? MANAGER_OPERATIONS[name];
  if (!operation) {
    await prepareDevice(world, device, random.pickValue(['owner', 'biller']));
    const operations = {
      ...BILLER_OPERATIONS,
      ...(device.selectState(selectIsOwner) && OWNER_OPERATIONS),
    };
    operation = device.getStage() === 'ready' && operations[name];
  }
  if (operation) {
    device.logEvent(name, `(next record: #${world.attempts.length})`);
    await operation(world, device);
  }
  await world.network.waitUntilIdle();
}

async function drainQueue(world, device) {
  await prepareDevice(world, device, 'owner');
  await device.runThunk(syncNow());
  // Owner-only changes wait for an owner to sign in on the device.
  if (
    device.selectState(selectUnsyncedCount) > 0 &&
    !device.selectState(selectIsOwner)
  ) {
    await DEVICE_OPERATIONS.signOutMember(world, device);
  }
  await prepareDevice(world, device, 'owner');
}

/** Ends the faults and lets every device catch up. The final restart makes the checks read what storage holds. */
async function waitForConvergence(world) {
  world.network.hasFaults = false;
  DEVICE_OPERATIONS.reconnectAllDevices(world);
  await world.network.waitUntilIdle();
  for (const device of world.devices) {
    await drainQueue(world, device);
  }
  for (const device of world.devices) {
    device.isSynced = (await device.runThunk(syncNow())).value;
    device.services.network.set(false);
    await device.restartApp();
  }
}

/** Runs one seed in a new store on server. Resolves to its events, or rejects with an error that names the seed. */
export async function runSimulation(server, seed) {
  const world = await createWorld(server, seed);
  try {
    for (const [index, device] of world.devices.entries()) {
      await prepareDevice(world, device, INITIAL_ROLES[index]);
      await BILLER_OPERATIONS.recordShiftEntry(world, device);
    }
    world.network.hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await runStep(world);
    }
    await waitForConvergence(world);
    checkInvariants(world, await readServerState(world));
    return world.events;
  } catch (error) {
    const message = `Seed ${seed} failed; repeat it with "npm run simulate -- --seed ${seed} --count 1". ${error.message}`;
    throw Object.assign(new Error(message, {cause: error}), {
      events: world.events,
    });
  } finally {
    world.devices.forEach(device => device.killApp());
  }
}
