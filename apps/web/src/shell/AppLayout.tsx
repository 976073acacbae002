import {selectHasOpenBill} from '@counterfoil/client/features/cart';
import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {selectIsWriter, useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Outlet, useNavigation} from 'react-router';
import {useUpdateBlocker} from '../update/updateLock';
import {Sidebar} from './Sidebar';
import {SidebarDrawer} from './SidebarDrawer';
import {StatusBanners} from './StatusBanners';
import {SyncBadge} from './SyncBadge';

/** A separate component, so that starting or completing a bill does not render the sidebar. */
function OpenBillUpdateBlocker(): null {
  // In a tab without the writer lock, the cart is a stale copy.
  useUpdateBlocker(
    useAppSelector(state => selectIsWriter(state) && selectHasOpenBill(state)),
  );
  return null;
}

export function AppLayout(): ReactElement {
  const {t} = useTranslation('web');
  const store = useCurrentStore();
  const isLoadingPage = useNavigation().state === 'loading';

  return (
    <div className="flex min-h-dvh flex-col lg:not-print:pl-60 lg:has-[>main>[data-layout=fill]]:h-dvh">
      <a
        href="#content"
        className="popup fixed top-2 left-2 px-4 py-2 font-bold not-focus:sr-only">
        {t('navigation.skipToContent')}
      </a>
      {isLoadingPage && (
        <div className="fixed top-0 left-0 z-50 h-0.5 w-1/3 animate-indeterminate bg-accent" />
      )}
      <OpenBillUpdateBlocker />
      <aside className="fixed inset-y-0 left-0 w-60 border-r max-lg:hidden print:hidden">
        <Sidebar />
      </aside>
      <header className="sticky top-0 z-20 flex h-14 shrink-0 items-center gap-2 border-b bg-card pr-4 pl-2 lg:hidden print:hidden">
        <SidebarDrawer />
        <p className="min-w-12 flex-1 truncate text-base font-extrabold">
          {store.name}
        </p>
        <SyncBadge isCompact />
      </header>
      <main
        id="content"
        aria-busy={isLoadingPage}
        className="flex min-h-0 flex-1 flex-col">
        <StatusBanners />
        <Outlet />
      </main>
    </div>
  );
}
