export * from './customerForm';
