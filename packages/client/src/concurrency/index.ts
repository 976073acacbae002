export * from './coalesceCalls';
export * from './createMutex';
