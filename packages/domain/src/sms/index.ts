export * from './messages';
export * from './refusals';
export * from './result';
export * from './segments';
export * from './settings';
export * from './templates';
