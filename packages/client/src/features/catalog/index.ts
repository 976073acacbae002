export * from './customerSelectors';
export * from './itemSelectors';
export * from './selectScannedItem';
export * from './settingsSelectors';
export * from './useSearch';
export * from './warmUpIndexes';
