import type {TabCoordinator, Unsubscribe} from '@counterfoil/client/platform';

const WRITER_LOCK = 'counterfoil:writer';
const REFRESH_LOCK = 'counterfoil:refresh';

/** Coordinates tabs through Web Locks, which the browser releases when a tab closes or crashes. */
export class BrowserTabCoordinator implements TabCoordinator {
  private readonly sessionChannel = new BroadcastChannel('counterfoil:session');
  private readonly takeoverChannel = new BroadcastChannel(
    'counterfoil:takeover',
  );
  private onAcquiredLater: (() => void) | null = null;
  private releaseWriterLock: (() => void) | null = null;
  private queuedRequest: AbortController | null = null;

  /** `stopWriting` must resolve only when this tab will write nothing more. */
  constructor(private readonly stopWriting: () => Promise<void>) {
    this.takeoverChannel.onmessage = () => this.yieldWriterLock();
  }

  requestWriterLock(onAcquiredLater: () => void): Promise<boolean> {
    this.onAcquiredLater = onAcquiredLater;
    if (this.releaseWriterLock) {
      return Promise.resolve(true);
    }
    return new Promise((resolve, reject) => {
      navigator.locks
        .request(WRITER_LOCK, {ifAvailable: true}, lock => {
          resolve(lock !== null);
          return lock ? this.holdWriterLock() : this.queueForWriterLock();
        })
        .catch(reject);
    });
  }

  /** Makes every other tab requeue for the writer lock, which leaves this tab first. */
  requestTakeover(): void {
    this.takeoverChannel.postMessage(null);
  }

  async runWithRefreshLock<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    return navigator.locks.request(REFRESH_LOCK, task);
  }

  announceSessionChange(): void {
    this.sessionChannel.postMessage(null);
  }

  subscribeToSessionChanges(listener: () => void): Unsubscribe {
    this.sessionChannel.addEventListener('message', listener);
    return () => this.sessionChannel.removeEventListener('message', listener);
  }

  private holdWriterLock(): Promise<void> {
    return new Promise(resolve => {
      this.releaseWriterLock = resolve;
    });
  }

  private queueForWriterLock(): void {
    this.queuedRequest?.abort();
    this.queuedRequest = new AbortController();
    const {signal} = this.queuedRequest;
    navigator.locks
      .request(WRITER_LOCK, {signal}, () => {
        const released = this.holdWriterLock();
        this.onAcquiredLater?.();
        return released;
      })
      .catch(error => {
        if (!signal.aborted) {
          throw error;
        }
      });
  }

  private async yieldWriterLock(): Promise<void> {
    const release = this.releaseWriterLock;
    if (release) {
      await this.stopWriting();
      this.releaseWriterLock = null;
      release();
    }
    this.queueForWriterLock();
  }
}
