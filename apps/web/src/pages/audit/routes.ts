import {IoShieldCheckmark, IoShieldCheckmarkOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/audit',
    roles: ['owner', 'accountant'],
    sidebar: {
      section: 'books',
      order: 4,
      getLabel: t => t('web:navigation.pages.audit'),
      icon: IoShieldCheckmarkOutline,
      activeIcon: IoShieldCheckmark,
    },
    loadPage: async () => (await import('./AuditPage')).AuditPage,
  },
];
