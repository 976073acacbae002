export * from './useFixForm';
export * from './useGstr3bTables';
export * from './useGstReturn';
export * from './usePeriodLock';
export * from './usePeriods';
