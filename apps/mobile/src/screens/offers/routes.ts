import type {ScreenComponents} from '../../navigation';
import {NewOfferScreen} from './NewOfferScreen';
import {OfferDetailScreen} from './OfferDetailScreen';
import {OfferRecipientsScreen} from './OfferRecipientsScreen';
import {OffersScreen} from './OffersScreen';

export type OffersParams = {
  Offers: undefined;
  OfferRecipients: undefined;
  NewOffer: {customerIds: string[]};
  OfferDetail: {offerId: string};
};

export const offersScreens: ScreenComponents<OffersParams> = {
  Offers: OffersScreen,
  OfferRecipients: OfferRecipientsScreen,
  NewOffer: NewOfferScreen,
  OfferDetail: OfferDetailScreen,
};
