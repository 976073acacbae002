export * from './scanFilter';
export type * from './scanResult';
