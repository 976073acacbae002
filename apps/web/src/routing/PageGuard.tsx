import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {selectRole} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {Navigate, Outlet} from 'react-router';
import {NotFoundPage} from '../shell/NotFoundPage';
import {canOpenPage, type PageRoute} from './pageRoute';
import {useSidebarLinks} from './useSidebarLinks';

export function PageGuard({route}: {route: PageRoute}): ReactElement {
  const role = useAppSelector(selectRole);
  const store = useCurrentStore();
  return canOpenPage(route, role, store) ? <Outlet /> : <NotFoundPage />;
}

export function HomeRedirect(): ReactElement | undefined {
  const [firstLink] = useSidebarLinks();
  const isBiller = useAppSelector(selectRole) === 'biller';
  return (
    firstLink && (
      <Navigate to={isBiller ? '/counter' : firstLink.path} replace />
    )
  );
}
