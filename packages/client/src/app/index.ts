export * from './ClientProvider';
export * from './createClient';
