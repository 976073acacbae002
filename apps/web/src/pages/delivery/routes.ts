import type {PageRoute} from '../../routing/pageRoute';

export const routes: PageRoute[] = [
  {
    path: '/settings/sms',
    roles: ['owner'],
    loadPage: async () => (await import('./SmsSettingsPage')).SmsSettingsPage,
  },
];
