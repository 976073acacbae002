import {IoMegaphone, IoMegaphoneOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/offers',
    roles: ['owner'],
    sidebar: {
      section: 'customers',
      order: 2,
      getLabel: t => t('web:navigation.pages.offers'),
      icon: IoMegaphoneOutline,
      activeIcon: IoMegaphone,
    },
    loadPage: async () => (await import('./OffersPage')).OffersPage,
  },
  {
    path: '/offers/new',
    roles: ['owner'],
    loadPage: async () => (await import('./NewOfferPage')).NewOfferPage,
  },
  {
    path: '/offers/:offerId',
    roles: ['owner'],
    loadPage: async () => (await import('./OfferDetailPage')).OfferDetailPage,
  },
];
