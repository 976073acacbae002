import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {selectRole} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {canOpenPage, SIDEBAR_SECTIONS, type SidebarEntry} from './pageRoute';
import {PAGE_ROUTES} from './pageRoutes';

export interface SidebarLink extends SidebarEntry {
  path: string;
}

/** Returns the links that the member may open, in sidebar order. */
export function useSidebarLinks(): SidebarLink[] {
  const role = useAppSelector(selectRole);
  const store = useCurrentStore();
  return PAGE_ROUTES.filter(route => canOpenPage(route, role, store))
    .flatMap(({path, sidebar}) => (sidebar ? [{...sidebar, path}] : []))
    .sort(
      (left, right) =>
        SIDEBAR_SECTIONS.indexOf(left.section) -
          SIDEBAR_SECTIONS.indexOf(right.section) || left.order - right.order,
    );
}
