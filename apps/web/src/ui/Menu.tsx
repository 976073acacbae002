import clsx from 'clsx';
import {DropdownMenu} from 'radix-ui';
import type {ReactElement} from 'react';
import type {IconType} from 'react-icons';

interface MenuItem {
  label: string;
  icon?: IconType;
  isDestructive?: boolean;
  disabled?: boolean;
  onSelect: () => void;
}

interface MenuProps {
  /** A Button or an IconButton. */
  trigger: ReactElement;
  items: readonly MenuItem[];
}

export function Menu({trigger, items}: MenuProps): ReactElement {
  return (
    // A modal menu injects an inline <style>, which the Content-Security-Policy refuses.
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{trigger}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align="end"
          sideOffset={6}
          collisionPadding={8}
          className="popup min-w-48">
          {items.map(
            ({label, icon: Icon, isDestructive, disabled, onSelect}) => (
              <DropdownMenu.Item
                key={label}
                disabled={disabled}
                onSelect={onSelect}
                className={clsx(
                  'flex min-h-control cursor-pointer items-center gap-2.5 rounded-lg px-3 font-semibold outline-none data-disabled:opacity-50 data-highlighted:bg-raised data-highlighted:text-foreground',
                  isDestructive && 'text-danger',
                )}>
                {Icon && <Icon aria-hidden className="size-4.5 shrink-0" />}
                {label}
              </DropdownMenu.Item>
            ),
          )}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}
