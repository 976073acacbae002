import clsx from 'clsx';
import type {ReactElement} from 'react';
import {Link, type LinkProps} from 'react-router';
import {getButtonClasses, type ButtonAppearance} from './Button';

export function ButtonLink({
  variant,
  size,
  icon: Icon,
  className,
  children,
  ...linkProps
}: LinkProps & ButtonAppearance): ReactElement {
  return (
    <Link
      className={clsx(getButtonClasses({variant, size}), className)}
      {...linkProps}>
      {Icon && <Icon aria-hidden className="size-4.5 shrink-0" />}
      {children}
    </Link>
  );
}
