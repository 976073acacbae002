export * from './useSchemaResolver';
export * from './useSubmitForm';
