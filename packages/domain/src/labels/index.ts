export * from './inStoreCode';
export * from './labelFormats';
export * from './purchaseLabels';
