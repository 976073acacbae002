import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';
import {prepareStatement, type Db} from '../database';

export const STORE_CHANGED_CHANNEL = 'store_changed';
export const MEMBER_REMOVED_CHANNEL = 'member_removed';

const MIN_PUBLISH_INTERVAL_MS = 25;

const notifyChannel = prepareStatement(
  'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
);

/** Disconnects the member's sockets on every instance when the transaction commits. */
export async function publishMemberRemoval(
  db: Db,
  memberId: string,
): Promise<void> {
  await notifyChannel(db, [MEMBER_REMOVED_CHANNEL, [memberId]]);
}

/**
 * Tells every instance which stores changed. It notifies in batches after the
 * commit, because NOTIFY in a transaction serializes the commits of all stores.
 */
export class ChangePublisher {
  private readonly pendingStoreIds = new Set<string>();
  private publishing: Promise<void> | null = null;

  constructor(
    private readonly db: Db,
    private readonly log: FastifyBaseLogger,
  ) {}

  publishStoreChange(storeId: string): void {
    this.pendingStoreIds.add(storeId);
    this.publishing ??= this.publishPending();
  }

  async waitUntilIdle(): Promise<void> {
    await this.publishing;
  }

  private async publishPending(): Promise<void> {
    while (this.pendingStoreIds.size > 0) {
      const storeIds = [...this.pendingStoreIds];
      this.pendingStoreIds.clear();
      // A lost event only delays devices until their next periodic sync.
      await notifyChannel(this.db, [STORE_CHANGED_CHANNEL, storeIds]).catch(
        error => this.log.warn({err: error}, 'cannot publish store changes'),
      );
      await sleep(MIN_PUBLISH_INTERVAL_MS);
    }
    this.publishing = null;
  }
}
