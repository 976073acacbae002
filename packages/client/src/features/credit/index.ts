export * from './useAgeing';
export * from './useDescribeCustomerBalance';
export * from './useOpeningBalanceForm';
export * from './usePaymentForm';
export * from './usePaymentReceipt';
export * from './useStatement';
