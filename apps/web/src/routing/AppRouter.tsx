import type {ReactElement} from 'react';
import {createBrowserRouter, type RouteObject} from 'react-router';
import {RouterProvider} from 'react-router/dom';
import {CrashState} from '../shell/CrashState';
import {NotFoundPage} from '../shell/NotFoundPage';
import {RootLayout} from '../shell/RootLayout';
import {Splash} from '../shell/Splash';
import {PageGate, HomeRedirect} from './PageGate';
import type {PageRoute} from './pageRoute';
import {PAGE_ROUTES} from './pageRoutes';

const loadCounterGate: PageRoute['loadPage'] = async () =>
  (await import('../pages/account/CounterGate')).CounterGate;

function createRouteObject(route: PageRoute): RouteObject {
  const page: RouteObject = {
    path: route.path,
    lazy: {Component: route.loadPage},
  };
  return {
    element: <PageGate route={route} />,
    errorElement: <CrashState />,
    children: [
      route.needsCounter
        ? {lazy: {Component: loadCounterGate}, children: [page]}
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
