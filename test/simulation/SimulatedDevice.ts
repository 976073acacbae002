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
  'HTTP_504',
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
  counterId;
  client;
  clock;
  isStorageFull = false;
  /** True once a sign-out may have left a stored session without its token. */
  hasSignedOut = false;
  /** Whether the last sync of the run succeeded. */
  isSynced = false;
  services = createTestServices();
  storage = new MemoryStorage();
  /** True from a store write that committed but reported a failure until the write that reverses it. */
  private hasUnreversedWrite = false;
  private appProcess;
  private world;
  private randoms;

  constructor(world, counterId) {
    this.name = `device ${world.devices.length + 1}`;
    this.counterId = counterId;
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

  receiveStoreChanged() {
    this.appProcess?.socket?.onStoreChanged();
  }

  /** Ends the app process at once: nothing that it still tries reaches storage or the network. */
  killApp() {
    if (this.appProcess?.isAlive) {
      this.appProcess.isAlive = false;
      void this.client.stop();
    }
  }

  async restartApp() {
    this.launchAppProcess();
    await this.waitForOutcome(this.client.start());
  }

  async runBackgroundTask() {
    this.launchAppProcess();
    await this.waitForOutcome(this.client.syncOnce());
    this.killApp();
  }

  /** Resolves to {outcome, value}. The outcome is "confirmed", "refused" with an error, or "interrupted" when either may hold. */
  runThunk(thunk) {
    return this.waitForOutcome(this.client.store.dispatch(thunk));
  }

  private launchAppProcess() {
    this.killApp();
    const appProcess = {isAlive: true, socket: null};
    this.appProcess = appProcess;
    this.client = createClient({
      ...this.services,
      clock: this.clock,
      createId: this.randoms.id.createId,
      storage: this.createStorage(appProcess),
      connectSocket: options => {
        appProcess.socket = options;
        return () => (appProcess.socket = null);
      },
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
    const isDurable = this.appProcess.isAlive && !this.hasUnreversedWrite;
    return isDurable || result?.outcome === 'confirmed'
      ? result
      : {outcome: 'interrupted'};
  }

  private createStorage(appProcess) {
    const {storage, randoms, world} = this;
    return {
      getAllKeys: () => storage.getAllKeys(),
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
        this.runWrite(appProcess, fault => {
          if (Object.keys(entries)[0].startsWith('store-')) {
            this.hasUnreversedWrite = fault === 'failAfterWrite';
          }
          return storage.setMany(entries);
        }),
      removeMany: keys =>
        this.runWrite(appProcess, () => storage.removeMany(keys)),
    };
  }

  private pickWriteFault() {
    if (!this.world.network.hasFaults) {
      return 'none';
    }
    return this.isStorageFull
      ? 'failWrite'
      : this.randoms.storage.pickKeyByWeight(WRITE_FAULT_WEIGHTS);
  }

  private async runWrite(appProcess, applyWrite) {
    if (!appProcess.isAlive) {
      return waitForever();
    }
    const fault = this.pickWriteFault();
    if (fault === 'none') {
      return applyWrite(fault);
    }
    this.logEvent(fault);
    if (fault.endsWith('AfterWrite')) {
      await applyWrite(fault);
    }
    if (fault.startsWith('fail')) {
      throw new Error(`Injected fault: ${fault}`);
    }
    this.killApp();
    return waitForever();
  }
}
