import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type CustomersParams = {
  Customers: undefined;
  CustomerDetail: {customerId: string};
};

export const customersScreens: ScreenComponents<CustomersParams> = {
  Customers: PendingScreen,
  CustomerDetail: PendingScreen,
};
