export * from './getUpdatedAt';
export * from './isoDate';
export * from './timeZone';
