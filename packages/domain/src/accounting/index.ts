export * from './accounts';
export * from './averageCost';
export * from './balances';
export * from './createPostings';
export * from './documents';
export * from './margin';
export * from './registers';
export * from './schemas';
