import {hasCapability} from '@counterfoil/domain/capabilities';
import {IoClipboard, IoClipboardOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/stock-count',
    roles: ['owner'],
    sidebar: {
      section: 'stock',
      order: 4,
      getLabel: t => t('items:tools.stockCount'),
      icon: IoClipboardOutline,
      activeIcon: IoClipboard,
    },
    loadPage: async () => (await import('./StockCountPage')).StockCountPage,
  },
  {
    path: '/items/expiring',
    roles: ['owner', 'biller', 'accountant'],
    isAvailable: store => hasCapability(store, 'batches'),
    loadPage: async () =>
      (await import('./ExpiringBatchesPage')).ExpiringBatchesPage,
  },
  {
    path: '/items/serial-numbers',
    roles: ['owner', 'biller', 'accountant'],
    isAvailable: store => hasCapability(store, 'serialNumbers'),
    loadPage: async () =>
      (await import('./SerialNumberLookupPage')).SerialNumberLookupPage,
  },
  {
    path: '/items/labels',
    roles: ['owner'],
    loadPage: async () => (await import('./LabelsPage')).LabelsPage,
  },
  {
    path: '/items/tax-rate-change',
    roles: ['owner'],
    loadPage: async () =>
      (await import('./TaxRateChangePage')).TaxRateChangePage,
  },
];
