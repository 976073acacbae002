import {useAppSelector} from '@counterfoil/client/store';
import clsx from 'clsx';
import {Dialog} from 'radix-ui';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoClose, IoMenu} from 'react-icons/io5';
import {useSidebarLinks} from '../routing/useSidebarLinks';
import {IconButton} from '../ui';
import {Sidebar} from './Sidebar';

export function SidebarDrawer(): ReactElement {
  const {t} = useTranslation(['web', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const links = useSidebarLinks();
  const hasBadge = useAppSelector(state =>
    links.some(link => link.selectBadgeCount?.(state)),
  );
  return (
    <Dialog.Root open={isOpen} onOpenChange={setIsOpen}>
      <Dialog.Trigger asChild>
        <IconButton
          icon={IoMenu}
          label={t('navigation.menu')}
          className={clsx(
            hasBadge &&
              'relative after:absolute after:top-1.5 after:right-1.5 after:size-2 after:rounded-full after:bg-warning',
          )}
        />
      </Dialog.Trigger>
      <Dialog.Portal>
        <div
          data-modal-backdrop
          className="pointer-events-auto fixed inset-0 z-40 bg-black/60">
          <Dialog.Content
            aria-describedby={undefined}
            className="relative h-full w-72 max-w-[80vw] shadow-2xl outline-none motion-safe:animate-slide-in">
            <Dialog.Title className="sr-only">
              {t('navigation.menu')}
            </Dialog.Title>
            <Dialog.Close asChild>
              <IconButton
                icon={IoClose}
                label={t('common:actions.close')}
                variant="secondary"
                className="absolute top-2 left-full ml-2"
              />
            </Dialog.Close>
            <Sidebar onNavigate={() => setIsOpen(false)} />
          </Dialog.Content>
        </div>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
