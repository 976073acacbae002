export * from './SearchIndex';
export * from './searchIndexes';
export * from './tokenizeText';
