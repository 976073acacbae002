export * from './summarizeShift';
