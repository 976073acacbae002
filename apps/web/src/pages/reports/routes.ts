import {IoBarChart, IoBarChartOutline} from 'react-icons/io5';
import type {PageRoute} from '../../routing/pageRoute';

const page: Omit<PageRoute, 'path'> = {
  roles: ['owner', 'accountant'],
  loadPage: async () => (await import('./ReportsPage')).ReportsPage,
};

export const routes: PageRoute[] = [
  {
    ...page,
    path: '/reports',
    sidebar: {
      section: 'books',
      order: 1,
      targetPath: '/reports/sales-by-day',
      getLabel: t => t('reports:title'),
      icon: IoBarChartOutline,
      activeIcon: IoBarChart,
    },
  },
  {...page, path: '/reports/:reportName'},
];
