export * from './customerForm';
export * from './ownerFields';
