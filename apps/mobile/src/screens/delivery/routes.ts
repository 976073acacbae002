import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type DeliveryParams = {
  SmsSettings: undefined;
  PrinterSettings: undefined;
};

export const deliveryScreens: ScreenComponents<DeliveryParams> = {
  SmsSettings: PendingScreen,
  PrinterSettings: PendingScreen,
};
