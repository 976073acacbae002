export * from './usePastDateSchema';
export * from './useSupplierForm';
export * from './useSupplierPaymentForm';
export * from './useSuppliers';
export * from './useSupplierTaxIdField';
