import type {Customer} from '@counterfoil/domain/schemas';
import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type BillingParams = {
  Bill: undefined;
  CustomerPicker: undefined;
};

export type BillingResults = {
  CustomerPicker: Customer;
};

export const billingScreens: ScreenComponents<BillingParams> = {
  Bill: PendingScreen,
  CustomerPicker: PendingScreen,
};
