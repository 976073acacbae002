export * from './useAdjustmentForm';
export * from './useExpiringBatches';
export * from './useSerialNumberLookup';
export * from './useStockCount';
export * from './useStockHistory';
export * from './useTaxRateChangeForm';
export * from './writeOffBatch';
