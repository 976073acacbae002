export * from './adjustments';
export * from './batchCorrections';
export * from './serialNumberHistory';
export * from './stockHistory';
export * from './stockStatus';
export * from './taxRateChange';
export * from './variants';
export * from './writeOffCorrections';
