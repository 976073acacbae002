import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SidebarSection} from '../routing/pageRoute';
import {useSidebarLinks} from '../routing/useSidebarLinks';
import {SidebarRow} from './SidebarRow';
import {SignOutButton} from './SignOutButton';
import {StoreHeader} from './StoreHeader';
import {SyncBadge} from './SyncBadge';

const TITLED_SECTIONS = ['sales', 'stock', 'customers', 'books'] as const;

export function Sidebar({onNavigate}: {onNavigate?: () => void}): ReactElement {
  const {t} = useTranslation('web');
  const links = useSidebarLinks();

  function renderRows(section: SidebarSection): ReactElement[] {
    return links
      .filter(link => link.section === section)
      .map(link => (
        <SidebarRow key={link.path} link={link} onNavigate={onNavigate} />
      ));
  }

  return (
    <nav
      aria-label={t('navigation.menu')}
      className="flex h-full flex-col bg-card">
      <StoreHeader />
      {/* The rows are flex items, so they shrink to fit a short window before they scroll. */}
      <div className="flex min-h-0 flex-1 flex-col overflow-y-auto px-2 py-1.5">
        {renderRows('overview')}
        {TITLED_SECTIONS.filter(section =>
          links.some(link => link.section === section),
        ).map(section => (
          <Fragment key={section}>
            <p className="caption shrink-0 px-3 pt-2 pb-0.5 text-[0.6875rem] tracking-widest text-secondary">
              {t(`navigation.${section}`)}
            </p>
            {renderRows(section)}
          </Fragment>
        ))}
      </div>
      <div className="flex flex-col gap-1 border-t px-2 py-1.5">
        {renderRows('footer')}
        <div className="flex items-center gap-1">
          <SyncBadge />
          <SignOutButton isCompact />
        </div>
      </div>
    </nav>
  );
}
