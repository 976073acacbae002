export * from './createTableIndex';
export {NEW_CUSTOMER_FIGURES} from './localRows';
export * from './outboxEntries';
export {getOutboxIndex, isReverted, isUnsynced} from './outboxIndex';
export * from './replicaSlice';
export * from './table';
export type * from './types';
