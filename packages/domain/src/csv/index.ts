export * from './formatCsv';
