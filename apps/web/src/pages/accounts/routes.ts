import {IoBook, IoBookOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const ACCOUNT_TABS = [
  'day-book',
  'sales-register',
  'purchase-register',
  'ledgers',
  'trial-balance',
  'stock-valuation',
  'gross-profit',
] as const;
export type AccountTab = (typeof ACCOUNT_TABS)[number];

const roles: PageRoute['roles'] = ['owner', 'accountant'];

export const routes: PageRoute[] = [
  {
    path: '/accounts',
    roles,
    sidebar: {
      section: 'books',
      order: 3,
      getLabel: t => t('web:navigation.pages.accounting'),
      icon: IoBookOutline,
      activeIcon: IoBook,
    },
    loadPage: async () => (await import('./pages')).FirstTabRedirect,
  },
  ...ACCOUNT_TABS.map(tab => ({
    path: `/accounts/${tab}`,
    roles,
    loadPage: async () => (await import('./pages')).TAB_PAGES[tab],
  })),
];
