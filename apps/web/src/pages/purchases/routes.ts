import {IoCart, IoCartOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/purchases',
    roles: ['owner', 'accountant'],
    sidebar: {
      section: 'stock',
      order: 2,
      getLabel: t => t('items:tools.purchases'),
      icon: IoCartOutline,
      activeIcon: IoCart,
    },
    loadPage: async () => (await import('./PurchasesPage')).PurchasesPage,
  },
  {
    path: '/purchases/new',
    roles: ['owner'],
    loadPage: async () => (await import('./NewPurchasePage')).NewPurchasePage,
  },
  {
    path: '/purchases/:purchaseId',
    roles: ['owner', 'accountant'],
    loadPage: async () =>
      (await import('./PurchaseDetailPage')).PurchaseDetailPage,
  },
];
