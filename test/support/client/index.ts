export * from './createHttpAdapter';
export * from './createTestClient';
export * from './fakes';
export * from './MemoryStorage';
