import {Dialog} from 'radix-ui';
import type {ReactElement, RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {IoClose} from 'react-icons/io5';
import {IconButton} from '../ui';
import {Sidebar} from './Sidebar';

interface SidebarDialogProps {
  /** Receives the focus when the dialog closes. */
  triggerRef: RefObject<HTMLElement | null>;
  onClose: () => void;
}

export function SidebarDialog({
  triggerRef,
  onClose,
}: SidebarDialogProps): ReactElement {
  const {t} = useTranslation(['web', 'common']);
  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <div
          data-modal-backdrop
          className="pointer-events-auto fixed inset-0 z-40 bg-black/60">
          <Dialog.Content
            aria-describedby={undefined}
            onCloseAutoFocus={() => triggerRef.current?.focus()}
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
            <Sidebar onNavigate={onClose} />
          </Dialog.Content>
        </div>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
