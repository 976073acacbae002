import {IoCube, IoCubeOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/items',
    roles: ['owner', 'biller', 'accountant'],
    sidebar: {
      section: 'stock',
      order: 1,
      getLabel: t => t('items:title'),
      icon: IoCubeOutline,
      activeIcon: IoCube,
    },
    loadPage: async () => (await import('./ItemsPage')).ItemsPage,
  },
  {
    path: '/items/:itemId',
    roles: ['owner', 'biller', 'accountant'],
    loadPage: async () => (await import('./ItemDetailPage')).ItemDetailPage,
  },
];
