import {sendQueuedSms} from '../features/delivery/smsQueue';
import type {AfterSyncTask} from '../sync/SyncLoop';

/** They run in order after each successful sync, also in the background task. A task must not await a sync. */
export const AFTER_SYNC_TASKS: AfterSyncTask[] = [sendQueuedSms];
