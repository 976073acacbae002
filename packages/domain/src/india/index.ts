export * from './gst';
export * from './gstin';
export * from './states';
