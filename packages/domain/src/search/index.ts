export * from './findLowerBound';
export * from './SearchIndex';
export * from './searchIndexes';
export * from './tokenizeText';
