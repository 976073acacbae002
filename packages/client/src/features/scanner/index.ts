export * from './scanFilter';
export * from './scanResult';
