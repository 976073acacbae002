import {ROLES} from '@counterfoil/domain/schemas';
import {IoReceipt, IoReceiptOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/bills',
    roles: ROLES,
    sidebar: {
      section: 'sales',
      order: 2,
      getLabel: t => t('bills:title'),
      icon: IoReceiptOutline,
      activeIcon: IoReceipt,
    },
    loadPage: async () => (await import('./BillsPage')).BillsPage,
  },
  {
    path: '/bills/:billId',
    roles: ROLES,
    loadPage: async () => (await import('./BillDetailPage')).BillDetailPage,
  },
];
