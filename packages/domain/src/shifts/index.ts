export * from './describeShift';
export * from './entries';
export * from './schemas';
export * from './summarizeShift';
