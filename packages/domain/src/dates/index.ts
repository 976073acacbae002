export * from './isoDate';
export * from './timeZone';
