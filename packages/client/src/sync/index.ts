export * from './syncNow';
export {selectIsOnline, selectSyncStatus, type SyncStatus} from './syncSlice';
export * from './useSyncSummary';
