import type {PageRoute} from './pageRoute';

const routesByArea = import.meta.glob<PageRoute[]>('../pages/*/routes.ts', {
  eager: true,
  import: 'routes',
});

/** Every page behind the sign-in: the `routes` export of each pages/<area>/routes.ts. */
export const PAGE_ROUTES = Object.values(routesByArea).flat();
