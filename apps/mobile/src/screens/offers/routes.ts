import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type OffersParams = {
  Offers: undefined;
};

export const offersScreens: ScreenComponents<OffersParams> = {
  Offers: PendingScreen,
};
