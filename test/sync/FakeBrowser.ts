import {createMutex} from '@counterfoil/client/concurrency';
import {MemoryStorage} from '../support/client';
import {Connection, startDevice} from './devices';

/** A browser profile. Its tabs share one storage, one cookie jar and the locks. */
export class FakeBrowser {
  connection;
  storage = new MemoryStorage();
  private runWithRefreshLock = createMutex();
  private sessionListenersByTab = new Map();
  /** The first request holds the writer lock. */
  private lockRequests = [];

  constructor(server) {
    this.connection = new Connection(server);
  }

  openTab() {
    const {connection, runWithRefreshLock, sessionListenersByTab, storage} =
      this;
    const tabs = {
      runWithRefreshLock,
      requestWriterLock: async onAcquiredLater =>
        this.lockRequests.push(onAcquiredLater) === 1,
      announceSessionChange: () =>
        sessionListenersByTab.forEach(
          (listener, tab) => tab !== tabs && listener(),
        ),
      subscribeToSessionChanges(listener) {
        sessionListenersByTab.set(tabs, listener);
        return () => sessionListenersByTab.delete(tabs);
      },
    };
    return startDevice(connection, {storage, tabs, secretStore: null});
  }

  releaseWriterLock() {
    this.lockRequests.shift();
    this.lockRequests[0]?.();
  }
}
