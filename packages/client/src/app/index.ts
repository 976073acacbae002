export * from './ClientProvider';
export * from './createBaseClient';
export * from './createClient';
