export * from './createFormatters';
export * from './useFormatters';
