import {useAppSelector} from '@counterfoil/client/store';
import clsx from 'clsx';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Link, useMatch} from 'react-router';
import type {SidebarLink} from '../routing/useSidebarLinks';
import {Badge, TONE_CLASSES} from '../ui';

interface SidebarRowProps {
  link: SidebarLink;
  onNavigate: (() => void) | undefined;
}

const RowLink = memo(function RowLink({
  link,
  isActive,
  onNavigate,
}: SidebarRowProps & {isActive: boolean}): ReactElement {
  const {i18n} = useTranslation();
  const badgeCount = useAppSelector(
    state => link.selectBadgeCount?.(state) ?? 0,
  );
  const Icon = isActive ? link.activeIcon : link.icon;
  return (
    <Link
      to={link.targetPath ?? link.path}
      aria-current={isActive ? 'page' : undefined}
      onClick={onNavigate}
      className={clsx(
        'flex min-h-7.5 basis-9 items-center gap-3 rounded-control px-3 font-semibold focus-visible:-outline-offset-2 pointer-coarse:min-h-12',
        isActive ? TONE_CLASSES.accent : 'hover:bg-raised active:bg-raised',
      )}>
      <Icon
        aria-hidden
        className={clsx('size-4.5 shrink-0', !isActive && 'opacity-70')}
      />
      <span className="flex-1 truncate py-1">{link.getLabel(i18n.t)}</span>
      {badgeCount > 0 ? (
        <Badge tone="warning">{badgeCount}</Badge>
      ) : (
        isActive && <span className="size-1.5 rounded-full bg-accent" />
      )}
    </Link>
  );
});

export function SidebarRow(props: SidebarRowProps): ReactElement {
  const isActive = useMatch({path: props.link.path, end: false}) !== null;
  return <RowLink {...props} isActive={isActive} />;
}
