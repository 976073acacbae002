import {ROLES} from '@counterfoil/domain/schemas';
import {IoArrowUndo, IoArrowUndoOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/returns',
    roles: ROLES,
    sidebar: {
      section: 'sales',
      order: 3,
      getLabel: t => t('returns:title'),
      icon: IoArrowUndoOutline,
      activeIcon: IoArrowUndo,
    },
    loadPage: async () => (await import('./ReturnsPage')).ReturnsPage,
  },
  {
    path: '/returns/new',
    roles: ['owner', 'biller'],
    loadPage: async () => (await import('./FindBillPage')).FindBillPage,
  },
  {
    path: '/returns/new/:billId',
    roles: ['owner', 'biller'],
    needsCounter: true,
    loadPage: async () => (await import('./NewReturnPage')).NewReturnPage,
  },
  {
    path: '/returns/:creditNoteId',
    roles: ROLES,
    loadPage: async () => (await import('./CreditNotePage')).CreditNotePage,
  },
];
