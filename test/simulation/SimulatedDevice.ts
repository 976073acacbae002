import {createClient} from '@counterfoil/client/app';
import {selectSessionStage} from '@counterfoil/client/features/session';
import {toApiError} from '@counterfoil/client/services';
import {selectBootStatus} from '@counterfoil/client/store';
import {
  createHttpAdapter,
  createTestServices,
  MemoryStorage,
  VirtualClock,
} from '../support/client';

const WRITE_FAULT_WEIGHTS = {
  none: 93,
  failWrite: 2,
  failAfterWrite: 1,
  crashBeforeWrite: 2,
  crashAfterWrite: 2,
};
const READ_FAILURE_PROBABILITY = 0.05;
const EXPECTED_ERROR_CODES = [
  'NETWORK',
  'STORAGE_WRITE',
  'SIGNED_OUT',
  'MEMBER_REMOVED',
  'INVALID_CODE',
  'BILL_HAS_RETURN',
  'DUPLICATE_CODE',
];

function waitForever() {
  return new Promise(() => {});
}

/** A phone that runs the real client. Its storage and keychain outlive each app process. */
export class SimulatedDevice {
  name;
  client;
  clock;
  isStorageFull = false;
  services = createTestServices({connectSocket: () => () => {}});
  private storage = new MemoryStorage();
  private appProcess;
  private world;
  private randoms;

  constructor(name, world) {
    this.name = name;
    this.world = world;
    this.clock = new VirtualClock(world.server.clock.now().getTime());
    this.randoms = {
      id: world.random.createChild(),
      network: world.random.createChild(),
      storage: world.random.createChild(),
    };
  }

  logEvent = (kind, detail = '') =>
    this.world.events.push({device: this.name, kind, detail});

  selectState(selector, ...args) {
    return selector(this.client.store.getState(), ...args);
  }

  /** Returns the session stage, or "stopped" after a crash or a failed read. */
  getStage() {
    return this.appProcess?.isAlive &&
      this.selectState(selectBootStatus) === 'ready'
      ? this.selectState(selectSessionStage)
      : 'stopped';
  }

  /** Ends the app process at once: nothing that it still tries reaches storage or the network. */
  killApp() {
    if (this.appProcess?.isAlive) {
      this.appProcess.isAlive = false;
      void this.client.stop();
    }
  }

  async restartApp() {
    this.killApp();
    const appProcess = {isAlive: true};
    this.appProcess = appProcess;
    this.client = createClient({
      ...this.services,
      clock: this.clock,
      createId: this.randoms.id.createId,
      storage: this.createStorage(appProcess),
      httpAdapter: createHttpAdapter(async request => {
        const response =
          appProcess.isAlive &&
          this.services.network.value &&
          (await this.world.network.sendRequest(
            request,
            this.randoms.network,
            this.logEvent,
          ));
        return appProcess.isAlive ? response : waitForever();
      }),
    });
    await this.waitForOutcome(this.client.start());
  }

  /** Resolves to {outcome, value}. The outcome is "confirmed", "refused" with an error, or "interrupted" by a crash. */
  runThunk(thunk) {
    return this.waitForOutcome(this.client.store.dispatch(thunk));
  }

  private async waitForOutcome(promise) {
    const {network} = this.world;
    let result;
    promise.then(
      value => (result = {outcome: 'confirmed', value}),
      error => (result = {outcome: 'refused', error}),
    );
    await network.waitUntilIdle();
    for (
      let releaseCount = 0;
      !result && this.appProcess.isAlive;
      releaseCount += 1
    ) {
      if (releaseCount === 100) {
        throw new Error(`An operation of ${this.name} never settles`);
      }
      network.releaseDelayedDeliveries();
      await network.waitUntilIdle();
    }
    if (
      result?.error &&
      !EXPECTED_ERROR_CODES.includes(toApiError(result.error).code)
    ) {
      throw result.error;
    }
    // A crash can also come between a write that reported failure and its rollback.
    return this.appProcess.isAlive || result?.outcome === 'confirmed'
      ? result
      : {outcome: 'interrupted'};
  }

  private createStorage(appProcess) {
    const {storage, randoms, world} = this;
    return {
      getAllKeys: () => storage.getAllKeys(),
      removeMany: keys => storage.removeMany(keys),
      getMany: async keys => {
        if (
          world.network.hasFaults &&
          randoms.storage.getBoolean(READ_FAILURE_PROBABILITY)
        ) {
          this.logEvent('failRead');
          throw new Error('Injected fault: failRead');
        }
        return storage.getMany(keys);
      },
      setMany: entries =>
        appProcess.isAlive ? this.writeEntries(entries) : waitForever(),
    };
  }

  private async writeEntries(entries) {
    if (!this.world.network.hasFaults) {
      return this.storage.setMany(entries);
    }
    const fault = this.isStorageFull
      ? 'failWrite'
      : this.randoms.storage.pickKeyByWeight(WRITE_FAULT_WEIGHTS);
    if (fault === 'none') {
      return this.storage.setMany(entries);
    }
    this.logEvent(fault);
    if (fault.endsWith('AfterWrite')) {
      await this.storage.setMany(entries);
    }
    if (fault.startsWith('fail')) {
      throw new Error(`Injected fault: ${fault}`);
    }
    this.killApp();
    return waitForever();
  }
}
