export * from './parseIntegerInput';
export * from './useSchemaResolver';
export * from './useSubmitForm';
