import type {ComponentType, ReactElement} from 'react';
import {createBrowserRouter, type RouteObject} from 'react-router';
import {RouterProvider} from 'react-router/dom';
import {client} from '../platform/browserClient';
import {loadNamespaces} from '../platform/translations';
import {CrashState} from '../shell/CrashState';
import {NotFoundPage} from '../shell/NotFoundPage';
import {RootLayout} from '../shell/RootLayout';
import {Splash} from '../shell/Splash';
import {PageGuard, HomeRedirect} from './PageGuard';
import type {PageRoute} from './pageRoute';
import {PAGE_ROUTES} from './pageRoutes';

const loadCounterGuard: PageRoute['loadPage'] = async () =>
  (await import('../pages/account/CounterGuard')).CounterGuard;

async function loadTranslatedPage({
  loadPage,
  namespaceSet = 'all',
}: PageRoute): Promise<ComponentType> {
  const [Page] = await Promise.all([
    loadPage(),
    loadNamespaces(client.i18n, namespaceSet),
  ]);
  return Page;
}

/** The object form of `lazy` ignores a failed import and renders an empty page; the function form reaches errorElement. */
function createLazyLoader(
  loadPage: PageRoute['loadPage'],
): RouteObject['lazy'] {
  return async () => ({Component: await loadPage()});
}

function createRouteObject(route: PageRoute): RouteObject {
  const page: RouteObject = {
    path: route.path,
    lazy: createLazyLoader(() => loadTranslatedPage(route)),
  };
  return {
    element: <PageGuard route={route} />,
    errorElement: <CrashState />,
    children: [
      route.needsCounter
        ? {lazy: createLazyLoader(loadCounterGuard), children: [page]}
        : page,
    ],
  };
}

const router = createBrowserRouter(
  [
    {
      element: <RootLayout />,
      errorElement: <CrashState />,
      hydrateFallbackElement: <Splash />,
      children: [
        {index: true, element: <HomeRedirect />},
        ...PAGE_ROUTES.map(createRouteObject),
        {path: '*', element: <NotFoundPage />},
      ],
    },
  ],
  {basename: import.meta.env.BASE_URL},
);

export function AppRouter(): ReactElement {
  return <RouterProvider router={router} />;
}
