export {isCustomerSortKey} from './sortCustomers';
export * from './useCustomer';
export * from './useCustomerForm';
export * from './useCustomerList';
