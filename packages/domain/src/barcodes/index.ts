export * from './codeKey';
export * from './gtin';
