import {IoCart, IoCartOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/counter',
    roles: ['owner', 'biller'],
    needsCounter: true,
    namespaceSet: 'sales',
    sidebar: {
      section: 'sales',
      order: 0,
      getLabel: t => t('counter:title'),
      icon: IoCartOutline,
      activeIcon: IoCart,
    },
    loadPage: async () => (await import('./CounterPage')).CounterPage,
  },
];
