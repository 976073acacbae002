export * from './schemas';
export * from './stockRows';
