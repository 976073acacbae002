import {ROLES} from '@counterfoil/domain/schemas';
import {IoSettings, IoSettingsOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

const OWNER_PAGES: Record<string, PageRoute['loadPage']> = {
  '/settings/store': async () =>
    (await import('./StoreProfilePage')).StoreProfilePage,
  '/settings/billing': async () =>
    (await import('./BillingSettingsPage')).BillingSettingsPage,
  '/settings/features': async () =>
    (await import('./ShopFeaturesPage')).ShopFeaturesPage,
  '/settings/tax-rates': async () =>
    (await import('./TaxRatesPage')).TaxRatesPage,
  '/settings/counters': async () =>
    (await import('./CountersPage')).CountersPage,
  '/settings/team': async () => (await import('./TeamPage')).TeamPage,
};

export const routes: PageRoute[] = [
  {
    path: '/settings',
    roles: ROLES,
    sidebar: {
      section: 'footer',
      order: 1,
      getLabel: t => t('settings:title'),
      icon: IoSettingsOutline,
      activeIcon: IoSettings,
    },
    loadPage: async () =>
      (await import('./DeviceSettingsPage')).DeviceSettingsPage,
  },
  ...Object.entries(OWNER_PAGES).map(([path, loadPage]): PageRoute => ({
    path,
    roles: ['owner'],
    loadPage,
  })),
];
