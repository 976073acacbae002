export * from './classifyQuery';
export * from './resolveScannedCode';
export * from './serialNumber';
