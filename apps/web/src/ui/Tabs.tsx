import clsx from 'clsx';
import {Tabs as RadixTabs} from 'radix-ui';
import type {ReactElement, ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {NavLink, type To} from 'react-router';
import type {Option} from './option';

const LIST_CLASSES =
  'relative flex shrink-0 gap-1 overflow-x-auto shadow-[inset_0_-1px_var(--color-border)]';
const TAB_CLASSES =
  'flex min-h-control shrink-0 items-center gap-2 border-b-2 border-transparent px-3 font-bold whitespace-nowrap text-secondary hover:text-foreground focus-visible:-outline-offset-2 aria-selected:border-accent aria-selected:text-accent-text aria-[current]:border-accent aria-[current]:text-accent-text';

function centerActiveTab(list: HTMLElement | null): void {
  const tab = list?.querySelector<HTMLElement>(
    '[aria-current], [aria-selected=true]',
  );
  if (list && tab) {
    list.scrollLeft = tab.offsetLeft - (list.clientWidth - tab.offsetWidth) / 2;
  }
}

interface TabsProps<Value extends string> {
  label: string;
  tabs: readonly (Option<Value> & {badge?: ReactNode})[];
  value: Value;
  onChange: (value: Value) => void;
  /** The selected tab's content. */
  children: ReactNode;
}

export function Tabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
  children,
}: TabsProps<Value>): ReactElement {
  return (
    <RadixTabs.Root
      value={value}
      onValueChange={nextValue => onChange(nextValue as Value)}
      className="flex min-h-0 flex-1 flex-col gap-4">
      <RadixTabs.List
        ref={centerActiveTab}
        aria-label={label}
        className={LIST_CLASSES}>
        {tabs.map(tab => (
          <RadixTabs.Trigger
            key={tab.value}
            value={tab.value}
            className={TAB_CLASSES}>
            {tab.label}
            {tab.badge}
          </RadixTabs.Trigger>
        ))}
      </RadixTabs.List>
      <RadixTabs.Content
        value={value}
        className="flex min-h-0 flex-1 flex-col gap-4">
        {children}
      </RadixTabs.Content>
    </RadixTabs.Root>
  );
}

const VERTICAL_LIST_CLASSES =
  'xl:sticky xl:top-5 xl:w-52 xl:flex-col xl:self-start xl:shadow-none';
const VERTICAL_TAB_CLASSES =
  'xl:gap-3 xl:rounded-control xl:border xl:py-1.5 xl:whitespace-normal xl:hover:bg-card xl:aria-[current]:border-border xl:aria-[current]:bg-card';

interface TabLinksProps {
  label: string;
  links: readonly {to: To; label: string; icon?: IconType}[];
  /** From 1280 px the links are a column, for a parent that puts the content beside it. */
  isVerticalWhenWide?: boolean;
}

/** Tabs that are routes. */
export function TabLinks({
  label,
  links,
  isVerticalWhenWide = false,
}: TabLinksProps): ReactElement {
  return (
    <nav
      ref={centerActiveTab}
      aria-label={label}
      className={clsx(
        LIST_CLASSES,
        isVerticalWhenWide && VERTICAL_LIST_CLASSES,
      )}>
      {links.map(({icon: Icon, ...link}) => (
        <NavLink
          key={link.label}
          to={link.to}
          end
          className={clsx(
            TAB_CLASSES,
            isVerticalWhenWide && VERTICAL_TAB_CLASSES,
          )}>
          {Icon && (
            <Icon aria-hidden className="size-4.5 shrink-0 max-xl:hidden" />
          )}
          {link.label}
        </NavLink>
      ))}
    </nav>
  );
}
