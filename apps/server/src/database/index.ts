export * from './combinedWrite';
export * from './createDatabase';
export * from './expressions';
export * from './rows';
export * from './statements';
export * from './storeTransaction';
export type * from './tables';
