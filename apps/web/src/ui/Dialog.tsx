import clsx from 'clsx';
import {Dialog as RadixDialog} from 'radix-ui';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoClose} from 'react-icons/io5';
import {IconButton} from './Button';

const SIZE_CLASSES = {
  small: 'sm:max-w-md',
  medium: 'sm:max-w-xl',
  large: 'sm:max-w-4xl',
};

export interface DialogProps {
  title: string;
  description?: string;
  size?: keyof typeof SIZE_CLASSES;
  role?: 'dialog' | 'alertdialog';
  footer?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** Escape closes the open list of a Combobox first. */
function preventCloseFromOpenList(event: KeyboardEvent): void {
  const {target} = event;
  if (target instanceof HTMLInputElement && target.ariaExpanded === 'true') {
    event.preventDefault();
  }
}

/** A modal that is open while it is mounted. On a narrow screen it is a bottom sheet. */
export function Dialog({
  title,
  description,
  size = 'medium',
  role = 'dialog',
  footer,
  onClose,
  children,
}: DialogProps): ReactElement {
  const {t} = useTranslation();
  // Radix restores focus only to its own Trigger, and shortcuts open dialogs without one.
  const [previouslyFocusedElement] = useState(document.activeElement);

  function restoreFocus(event: Event): void {
    event.preventDefault();
    if (
      document.activeElement === document.body &&
      previouslyFocusedElement instanceof HTMLElement
    ) {
      previouslyFocusedElement.focus({preventScroll: true});
    }
  }

  return (
    <RadixDialog.Root open onOpenChange={() => onClose()}>
      <RadixDialog.Portal>
        <div
          data-modal-backdrop
          className="pointer-events-auto fixed inset-0 z-40 flex items-end justify-center bg-black/60 pt-6 sm:items-center sm:p-6">
          <RadixDialog.Content
            role={role}
            {...(!description && {'aria-describedby': undefined})}
            onEscapeKeyDown={preventCloseFromOpenList}
            onCloseAutoFocus={restoreFocus}
            className={clsx(
              'relative flex max-h-full w-full flex-col rounded-t-sheet border bg-card shadow-2xl outline-none motion-safe:animate-enter sm:rounded-sheet',
              SIZE_CLASSES[size],
            )}>
            <div className="p-5 pr-16 pb-3">
              <RadixDialog.Title className="text-lg font-black wrap-anywhere">
                {title}
              </RadixDialog.Title>
              {description && (
                <RadixDialog.Description className="mt-1 wrap-anywhere text-secondary">
                  {description}
                </RadixDialog.Description>
              )}
            </div>
            {children && (
              <div className="min-h-0 space-y-4 overflow-y-auto px-5 pt-1 pb-5">
                {children}
              </div>
            )}
            {footer && (
              <div
                className={clsx(
                  'flex flex-wrap justify-end gap-2 px-5 py-4 max-sm:*:grow',
                  children && 'border-t',
                )}>
                {footer}
              </div>
            )}
            {/* Last in the DOM, so that the initial focus goes to the content. */}
            <RadixDialog.Close asChild>
              <IconButton
                icon={IoClose}
                label={t('actions.close')}
                className="absolute top-3.5 right-3.5"
              />
            </RadixDialog.Close>
          </RadixDialog.Content>
        </div>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
