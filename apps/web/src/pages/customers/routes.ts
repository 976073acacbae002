import {ROLES} from '@counterfoil/domain/schemas';
import {IoPeople, IoPeopleOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/customers',
    roles: ROLES,
    sidebar: {
      section: 'customers',
      order: 1,
      getLabel: t => t('common:tabs.customers'),
      icon: IoPeopleOutline,
      activeIcon: IoPeople,
    },
    loadPage: async () => (await import('./CustomersPage')).CustomersPage,
  },
  {
    path: '/customers/ageing',
    roles: ['owner', 'accountant'],
    loadPage: async () => (await import('./AgeingPage')).AgeingPage,
  },
  {
    path: '/customers/:customerId',
    roles: ROLES,
    loadPage: async () =>
      (await import('./CustomerDetailPage')).CustomerDetailPage,
  },
];
