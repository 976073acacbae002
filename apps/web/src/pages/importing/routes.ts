import {IoSwapVertical, IoSwapVerticalOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/import',
    roles: ['owner'],
    sidebar: {
      section: 'stock',
      order: 9,
      getLabel: t => t('web:navigation.pages.importing'),
      icon: IoSwapVerticalOutline,
      activeIcon: IoSwapVertical,
    },
    loadPage: async () => (await import('./ImportPage')).ImportPage,
  },
];
