import assert from 'node:assert/strict';
import {selectUnsyncedCount} from '@counterfoil/client/features/outbox';
import {
  claimCounter,
  requestCode,
  selectMember,
  selectSignOutReason,
  signOut,
  verifyCode,
} from '@counterfoil/client/features/session';
import {syncNow} from '@counterfoil/client/sync';
import {DAY_MS} from '@counterfoil/domain/dates';
import {MemoryStorage} from '../support/client';
import {createEmail} from '../support/server';
import {SimulatedDevice} from './SimulatedDevice';

const MINUTE_MS = 60_000;
const ACCESS_TOKEN_TTL_MS = 15 * MINUTE_MS;
const MAX_DEVICE_COUNT = 4;

async function inviteBiller({requestAsOwner}) {
  const email = createEmail('biller');
  await requestAsOwner('POST', '/members', {email, role: 'biller'});
  return email;
}

async function signInDevice(world, device, role) {
  const {network, server} = world;
  const email = role === 'owner' ? world.ownerEmail : await inviteBiller(world);
  // A repeated request would mail a second code, and the simulation reads only one.
  const {hasFaults} = network;
  network.hasFaults = false;
  await device.runThunk(requestCode(email));
  network.hasFaults = hasFaults;
  const code = await server.mailer.waitForCode(email);
  await device.runThunk(verifyCode({email, code}));
}

/** Does what a user does until the device can bill. A fault may stop it part of the way. */
export async function prepareDevice(world, device, role) {
  if (device.getStage() === 'stopped') {
    await device.restartApp();
  }
  if (
    device.getStage() === 'signedOut' ||
    device.getStage() === 'needsCounter'
  ) {
    device.services.network.set(true);
    await world.network.waitUntilIdle();
  }
  if (device.getStage() === 'signedOut') {
    // A sign-out whose write was lost leaves a session without a token. Nothing else may end one as expired.
    const isExpired = device.selectState(selectSignOutReason) === 'expired';
    assert(
      !isExpired || device.hasSignedOut,
      `a fault signed ${device.name} out`,
    );
    await signInDevice(world, device, role);
  }
  if (device.getStage() === 'needsCounter') {
    await device.runThunk(syncNow());
  }
  if (device.getStage() === 'needsCounter') {
    await device.runThunk(claimCounter(device.counterId));
  }
}

/** What happens to a device, whatever its user is doing. Each takes (world, device). */
export const DEVICE_OPERATIONS = {
  toggleNetwork(_world, {services: {network}}) {
    network.set(!network.value);
  },

  /** Every device pushes and pulls at the same moment. */
  reconnectAllDevices({devices, network}) {
    network.releaseDelayedDeliveries();
    devices.forEach(device => device.services.network.set(true));
  },

  disconnectAllDevices({devices}) {
    devices.forEach(device => device.services.network.set(false));
  },

  releaseDelayedRequests({network}) {
    network.releaseDelayedDeliveries();
  },

  restartApp: (_world, device) => device.restartApp(),

  runBackgroundTask: (_world, device) => device.runBackgroundTask(),

  /** The keychain survives, as on iOS. Uninstalling deletes the queue, so it must be empty. */
  async reinstallApp(_world, device) {
    if (
      device.getStage() === 'ready' &&
      device.selectState(selectUnsyncedCount) === 0
    ) {
      device.storage = new MemoryStorage();
      await device.restartApp();
    }
  },

  /** A device transfer copies the queue and the sequence, and both phones stay in use. */
  async clonePhone(world, device) {
    if (world.devices.length < MAX_DEVICE_COUNT) {
      const clone = new SimulatedDevice(world, device.counterId);
      clone.storage = new MemoryStorage(device.storage.values);
      world.devices.push(clone);
      await clone.restartApp();
    }
  },

  broadcastStoreChanged({devices}) {
    devices.forEach(device => device.receiveStoreChanged());
  },

  fillStorage(_world, device) {
    device.isStorageFull = true;
  },

  /** The user leaves the app to delete files, and the operating system ends it meanwhile. */
  freeStorage({devices}) {
    for (const device of devices.filter(({isStorageFull}) => isStorageFull)) {
      device.killApp();
      device.isStorageFull = false;
    }
  },

  advanceTime({random, server, devices}) {
    const durationMs = random.pickValue([
      5000,
      MINUTE_MS,
      5 * MINUTE_MS,
      2 * DAY_MS,
    ]);
    [server, ...devices].forEach(({clock}) => clock.advanceBy(durationMs));
  },

  skewClock({random}, {clock}) {
    clock.advanceBy(random.pickValue([-3, -2, 2, 3]) * DAY_MS);
  },

  expireTokens({server}) {
    server.clock.advanceBy(ACCESS_TOKEN_TTL_MS + MINUTE_MS);
  },

  async removeMember({requestAsOwner, removedEmails}, device) {
    const member = device.selectState(selectMember);
    if (member?.role === 'biller' && !removedEmails.has(member.email)) {
      removedEmails.add(member.email);
      device.hasSignedOut = true;
      await requestAsOwner('DELETE', `/members/${member.id}`);
    }
  },

  async signOutMember(_world, device) {
    if (device.getStage() !== 'stopped') {
      device.hasSignedOut = true;
      await device.runThunk(signOut());
    }
  },
};
