import {selectAttentionCount} from '@counterfoil/client/features/attention';
import {IoAlertCircle, IoAlertCircleOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/attention',
    roles: ['owner', 'biller'],
    sidebar: {
      section: 'overview',
      order: 2,
      getLabel: t => t('web:navigation.pages.attention'),
      icon: IoAlertCircleOutline,
      activeIcon: IoAlertCircle,
      selectBadgeCount: selectAttentionCount,
    },
    loadPage: async () => (await import('./AttentionPage')).AttentionPage,
  },
];
