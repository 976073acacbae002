export * from './calculateReturn';
export * from './refunds';
export * from './returnableLines';
