import {Tabs as RadixTabs} from 'radix-ui';
import type {ReactElement, ReactNode} from 'react';
import {NavLink, type To} from 'react-router';
import type {Option} from './option';

const LIST_CLASSES =
  'relative flex shrink-0 gap-1 overflow-x-auto shadow-[inset_0_-1px_var(--color-border)]';
const TAB_CLASSES =
  'flex min-h-control shrink-0 items-center gap-2 border-b-2 border-transparent px-3 font-bold whitespace-nowrap text-secondary transition-colors hover:text-foreground focus-visible:-outline-offset-2 [&:is([aria-current],[aria-selected=true])]:border-accent [&:is([aria-current],[aria-selected=true])]:text-accent-text';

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

interface TabLinksProps {
  label: string;
  links: readonly {to: To; label: string}[];
}

/** Tabs that are routes. */
export function TabLinks({label, links}: TabLinksProps): ReactElement {
  return (
    <nav ref={centerActiveTab} aria-label={label} className={LIST_CLASSES}>
      {links.map(link => (
        <NavLink key={link.label} to={link.to} end className={TAB_CLASSES}>
          {link.label}
        </NavLink>
      ))}
    </nav>
  );
}
