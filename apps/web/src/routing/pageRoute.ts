import type {RootState} from '@counterfoil/client/store';
import type {Role, Store} from '@counterfoil/domain/schemas';
import type {ComponentType} from 'react';
import type {useTranslation} from 'react-i18next';
import type {IconType} from 'react-icons';
import type {NamespaceSetName} from '../platform/translations';

export const SIDEBAR_SECTIONS = [
  'overview',
  'sales',
  'stock',
  'customers',
  'books',
  'footer',
] as const;
export type SidebarSection = (typeof SIDEBAR_SECTIONS)[number];

/** Translates a key of any namespace, such as "bills:title". */
type Translate = ReturnType<typeof useTranslation>['i18n']['t'];

export interface SidebarEntry {
  section: SidebarSection;
  /** The position within the section, ascending. */
  order: number;
  /** The path that the route redirects to. Linking to it saves a navigation. */
  targetPath?: string;
  getLabel: (t: Translate) => string;
  icon: IconType;
  activeIcon: IconType;
  selectBadgeCount?: (state: RootState) => number;
}

export interface PageRoute {
  path: string;
  roles: readonly Role[];
  /** Hides the page from a store that does not use it. */
  isAvailable?: (store: Store) => boolean;
  /** The page writes counter records, so it needs a picked counter and the writer lock. */
  needsCounter?: boolean;
  /** The translations that the page uses. The default is "all". */
  namespaceSet?: NamespaceSetName;
  sidebar?: SidebarEntry;
  loadPage: () => Promise<ComponentType>;
}

export function canOpenPage(
  {roles, isAvailable}: PageRoute,
  role: Role | null | undefined,
  store: Store,
): boolean {
  return role != null && roles.includes(role) && (isAvailable?.(store) ?? true);
}
