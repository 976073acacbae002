import {IoBusiness, IoBusinessOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/suppliers',
    roles: ['owner', 'accountant'],
    sidebar: {
      section: 'stock',
      order: 3,
      getLabel: t => t('items:tools.suppliers'),
      icon: IoBusinessOutline,
      activeIcon: IoBusiness,
    },
    loadPage: async () => (await import('./SuppliersPage')).SuppliersPage,
  },
  {
    path: '/suppliers/:supplierId',
    roles: ['owner', 'accountant'],
    loadPage: async () =>
      (await import('./SupplierDetailPage')).SupplierDetailPage,
  },
];
