import {IoGrid, IoGridOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/dashboard',
    roles: ['owner', 'accountant'],
    namespaceSet: 'sales',
    sidebar: {
      section: 'overview',
      order: 1,
      getLabel: t => t('dashboard:title'),
      icon: IoGridOutline,
      activeIcon: IoGrid,
    },
    loadPage: async () => (await import('./DashboardPage')).DashboardPage,
  },
];
