export * from './billFilter';
export * from './cancellation';
export * from './schemas';
