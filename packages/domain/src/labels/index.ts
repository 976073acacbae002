export * from './inStoreCode';
export * from './labelFormats';
