import {IoCash, IoCashOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/shifts',
    roles: ['owner', 'accountant'],
    isAvailable: store => store.shiftsEnabled,
    sidebar: {
      section: 'sales',
      order: 4,
      getLabel: t => t('shifts:title'),
      icon: IoCashOutline,
      activeIcon: IoCash,
    },
    loadPage: async () => (await import('./ShiftsPage')).ShiftsPage,
  },
  // Always available, so that a shift can still be closed after shifts are switched off.
  {
    path: '/shifts/current',
    roles: ['owner', 'biller'],
    needsCounter: true,
    loadPage: async () => (await import('./CashDrawerPage')).CashDrawerPage,
  },
  {
    path: '/shifts/:shiftId',
    roles: ['owner', 'accountant'],
    loadPage: async () => (await import('./ShiftDetailPage')).ShiftDetailPage,
  },
];
