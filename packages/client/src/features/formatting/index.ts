export * from './createFormatters';
export * from './displayValues';
export * from './useFormatBatch';
export * from './useFormatters';
