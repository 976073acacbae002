import type {PaymentFormOptions} from '@counterfoil/client/features/credit';
import type {LedgerEntry} from '@counterfoil/domain/credit';
import type {ScreenComponents} from '../../navigation';
import {AgeingScreen} from './AgeingScreen';
import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerFormScreen} from './CustomerFormScreen';
import {CustomerPaymentScreen} from './CustomerPaymentScreen';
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
  CustomerPayment: {customerId: string} & PaymentFormOptions;
  PaymentReceipt: {customerId: string; payment: LedgerEntry};
  Ageing: undefined;
};

export const customersScreens: ScreenComponents<CustomersParams> = {
  Customers: CustomersScreen,
  CustomerForm: CustomerFormScreen,
  CustomerDetail: withCustomer(CustomerDetailScreen),
  CustomerStatement: withCustomer(CustomerStatementScreen),
  CustomerPayment: withCustomer(CustomerPaymentScreen),
  PaymentReceipt: withCustomer(PaymentReceiptScreen),
  Ageing: AgeingScreen,
};
