export * from './syncNow';
export {
  selectIsOnline,
  selectLastSyncedAt,
  selectSyncStatus,
  syncCompleted,
  type SyncStatus,
} from './syncSlice';
export * from './useSyncSummary';
