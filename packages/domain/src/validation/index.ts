export * from './describeValidationError';
export * from './fields';
