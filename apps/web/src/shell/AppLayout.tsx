import {selectHasOpenBill} from '@counterfoil/client/features/cart';
import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {useDelayedFlag} from '@counterfoil/client/hooks';
import {selectIsWriter, useAppSelector} from '@counterfoil/client/store';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Outlet, useNavigation} from 'react-router';
import {useUpdateBlocker} from '../update/updateLock';
import {Sidebar} from './Sidebar';
import {SidebarDrawer} from './SidebarDrawer';
import {StatusBanners} from './StatusBanners';
import {SyncBadge} from './SyncBadge';

/** A cached page loads sooner, and the progress bar's frames would only delay it. */
const PROGRESS_DELAY_MS = 200;

/** A separate component, so that starting or completing a bill does not render the sidebar. */
function OpenBillUpdateBlocker(): null {
  // In a tab without the writer lock, the cart is a stale copy.
  useUpdateBlocker(
    useAppSelector(state => selectIsWriter(state) && selectHasOpenBill(state)),
  );
  return null;
}

/** A separate component, so that a navigation does not render the rest of the layout. */
function MainContent({children}: {children: ReactNode}): ReactElement {
  const isLoadingPage = useNavigation().state === 'loading';
  const showsProgress = useDelayedFlag(isLoadingPage, PROGRESS_DELAY_MS);
  return (
    <main
      id="content"
      aria-busy={isLoadingPage}
      className="flex min-h-0 flex-1 flex-col">
      {showsProgress && (
        <div className="fixed top-0 left-0 z-50 h-0.5 w-1/3 animate-indeterminate bg-accent" />
      )}
      {children}
    </main>
  );
}

export function AppLayout(): ReactElement {
  const {t} = useTranslation('web');
  const store = useCurrentStore();

  return (
    <div className="flex min-h-dvh flex-col lg:not-print:pl-60 lg:has-[>main>[data-layout=fill]]:h-dvh">
      <a
        href="#content"
        className="popup fixed top-2 left-2 px-4 py-2 font-bold not-focus:sr-only">
        {t('navigation.skipToContent')}
      </a>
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
      <MainContent>
        <StatusBanners />
        <Outlet />
      </MainContent>
    </div>
  );
}
