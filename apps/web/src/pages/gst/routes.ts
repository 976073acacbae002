import {isIndianStore} from '@counterfoil/domain/india';
import {IoDocumentText, IoDocumentTextOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/gst',
    roles: ['owner', 'accountant'],
    isAvailable: isIndianStore,
    sidebar: {
      section: 'books',
      order: 2,
      getLabel: t => t('web:navigation.pages.gst'),
      icon: IoDocumentTextOutline,
      activeIcon: IoDocumentText,
    },
    loadPage: async () => (await import('./GstPage')).GstPage,
  },
];
