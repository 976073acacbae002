import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type BillingParams = {
  Bill: undefined;
};

export const billingScreens: ScreenComponents<BillingParams> = {
  Bill: PendingScreen,
};
