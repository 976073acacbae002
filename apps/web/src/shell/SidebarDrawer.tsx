import {useAppSelector} from '@counterfoil/client/store';
import clsx from 'clsx';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoMenu} from 'react-icons/io5';
import {useSidebarLinks} from '../routing/useSidebarLinks';
import {createLazyComponent, IconButton} from '../ui';

const SidebarDialog = createLazyComponent(
  async () => (await import('./SidebarDialog')).SidebarDialog,
);

export function SidebarDrawer(): ReactElement {
  const {t} = useTranslation('web');
  const [isOpen, setIsOpen] = useState(false);
  const triggerRef = useRef<HTMLButtonElement>(null);
  const links = useSidebarLinks();
  const hasBadge = useAppSelector(state =>
    links.some(link => link.selectBadgeCount?.(state)),
  );
  return (
    <>
      <IconButton
        ref={triggerRef}
        icon={IoMenu}
        label={t('navigation.menu')}
        aria-haspopup="dialog"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(true)}
        className={clsx(
          hasBadge &&
            'relative after:absolute after:top-1.5 after:right-1.5 after:size-2 after:rounded-full after:bg-warning',
        )}
      />
      {isOpen && (
        <SidebarDialog
          triggerRef={triggerRef}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
