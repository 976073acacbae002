export * from './useBook';
export * from './useBookFormatters';
