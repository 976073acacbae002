import type {LedgerEntry} from '@counterfoil/domain/credit';
import type {ScreenComponents} from '../../navigation';
import {AgeingScreen} from './AgeingScreen';
import {CollectPaymentScreen} from './CollectPaymentScreen';
import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerFormScreen} from './CustomerFormScreen';
import {CustomersScreen} from './CustomersScreen';
import {CustomerStatementScreen} from './CustomerStatementScreen';
import {PaymentReceiptScreen} from './PaymentReceiptScreen';
import {withCustomer} from './withCustomer';

export type CustomersParams = {
  Customers: undefined;
  /** Without customerId, the form adds a customer. */
  CustomerForm: {customerId?: string};
  CustomerDetail: {customerId: string};
  CustomerStatement: {customerId: string};
  CollectPayment: {customerId: string};
  PaymentReceipt: {customerId: string; payment: LedgerEntry};
  Ageing: undefined;
};

export const customersScreens: ScreenComponents<CustomersParams> = {
  Customers: CustomersScreen,
  CustomerForm: CustomerFormScreen,
  CustomerDetail: withCustomer(CustomerDetailScreen),
  CustomerStatement: withCustomer(CustomerStatementScreen),
  CollectPayment: withCustomer(CollectPaymentScreen),
  PaymentReceipt: withCustomer(PaymentReceiptScreen),
  Ageing: AgeingScreen,
};
