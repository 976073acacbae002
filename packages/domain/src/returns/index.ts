export * from './calculateReturn';
export * from './lineInput';
export * from './refunds';
export * from './returnableLines';
export * from './schemas';
