import type {Customer} from '@counterfoil/domain/schemas';
import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type CustomersParams = {
  Customers: undefined;
  CustomerDetail: {customerId: string};
  CustomerPicker: undefined;
};

export type CustomersResults = {
  CustomerPicker: Customer;
};

export const customersScreens: ScreenComponents<CustomersParams> = {
  Customers: PendingScreen,
  CustomerDetail: PendingScreen,
  CustomerPicker: PendingScreen,
};
