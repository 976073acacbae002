export * from './createFormatters';
export * from './displayValues';
export * from './useFormatters';
