import type {
  CreateOfferRequest,
  OfferMessage,
  OfferPage,
} from '@counterfoil/domain/offers';
import {api} from '../../services';
import {CURSOR_PAGING} from '../paging';

const OFFER_TAGS = ['Offer'] as const;

export const offersApi = api
  .enhanceEndpoints({addTagTypes: OFFER_TAGS})
  .injectEndpoints({
    endpoints: build => ({
      getOffers: build.infiniteQuery<OfferPage, void, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({pageParam}) => ({url: '/offers', params: {cursor: pageParam}}),
        providesTags: OFFER_TAGS,
      }),
      getOffer: build.query<OfferMessage, string>({
        query: offerId => ({url: `/offers/${offerId}`}),
        providesTags: OFFER_TAGS,
      }),
      createOffer: build.mutation<OfferMessage, CreateOfferRequest>({
        query: data => ({url: '/offers', method: 'POST', data}),
        invalidatesTags: OFFER_TAGS,
      }),
      changeOffer: build.mutation<
        OfferMessage,
        {offerId: string; action: 'retry' | 'stop'}
      >({
        query: ({offerId, action}) => ({
          url: `/offers/${offerId}/${action}`,
          method: 'POST',
          data: {},
        }),
        invalidatesTags: OFFER_TAGS,
      }),
    }),
  });
