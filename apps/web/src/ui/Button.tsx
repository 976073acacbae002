import clsx from 'clsx';
import type {ComponentProps, ReactElement} from 'react';
import type {IconType} from 'react-icons';
import {KeyHint} from './KeyHint';
import {Spinner} from './Progress';
import {TONE_CLASSES} from './tones';

const BASE_CLASSES =
  'inline-flex items-center justify-center gap-2 rounded-control font-bold transition-[color,background-color,border-color,filter,scale] select-none active:scale-[0.97] disabled:pointer-events-none disabled:opacity-50';

const VARIANT_CLASSES = {
  primary:
    'bg-button text-button-text shadow-sm shadow-button/30 hover:brightness-110',
  secondary:
    'border border-secondary/40 bg-card text-foreground hover:bg-raised',
  ghost: 'text-accent-text hover:bg-raised hover:text-foreground',
  danger: `${TONE_CLASSES.danger} border border-danger/40 hover:border-danger`,
};

const SIZE_CLASSES = {
  small: 'min-h-8 px-3 py-1 text-[0.8125rem] pointer-coarse:min-h-11',
  medium: 'min-h-control px-4 py-1.5',
  large: 'min-h-13 px-6 py-2 text-base',
};

export interface ButtonAppearance {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconType;
}

export function getButtonClasses({
  variant = 'secondary',
  size = 'medium',
}: ButtonAppearance): string {
  return clsx(BASE_CLASSES, VARIANT_CLASSES[variant], SIZE_CLASSES[size]);
}

interface ButtonProps extends ComponentProps<'button'>, ButtonAppearance {
  isLoading?: boolean;
  /** Displayed beside the label. The caller binds the key, with useShortcuts. */
  shortcut?: string;
}

export function Button({
  variant,
  size,
  icon: Icon,
  isLoading = false,
  shortcut,
  disabled,
  className,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      aria-keyshortcuts={shortcut}
      className={clsx(getButtonClasses({variant, size}), className)}
      {...buttonProps}>
      {isLoading ? (
        <Spinner />
      ) : (
        Icon && <Icon aria-hidden className="size-4.5 shrink-0" />
      )}
      {children}
      {shortcut && (
        <span aria-hidden className="contents">
          <KeyHint>{shortcut}</KeyHint>
        </span>
      )}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: IconType;
  label: string;
  variant?: ButtonAppearance['variant'];
  size?: 'small' | 'medium';
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'ghost',
  size = 'medium',
  className,
  ...buttonProps
}: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        BASE_CLASSES,
        VARIANT_CLASSES[variant],
        size === 'small' ? 'size-8 pointer-coarse:size-11' : 'size-control',
        'shrink-0',
        className,
      )}
      {...buttonProps}>
      <Icon aria-hidden className="size-5" />
    </button>
  );
}
