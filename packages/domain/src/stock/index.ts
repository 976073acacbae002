export * from './adjustments';
export * from './serialNumberHistory';
export * from './stockHistory';
export * from './stockStatus';
export * from './taxRateChange';
export * from './variants';
