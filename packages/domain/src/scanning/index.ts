export * from './resolveScannedCode';
export * from './serialNumber';
