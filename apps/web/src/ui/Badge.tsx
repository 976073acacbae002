import clsx from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {TONE_CLASSES, type Tone} from './tones';

interface BadgeProps {
  tone?: Tone;
  icon?: IconType;
  children: ReactNode;
}

export function Badge({
  tone = 'neutral',
  icon: Icon,
  children,
}: BadgeProps): ReactElement {
  return (
    <span
      className={clsx(
        'inline-flex shrink-0 items-center gap-1 rounded-lg px-2 py-0.5 text-xs/5 font-bold whitespace-nowrap tabular-nums',
        TONE_CLASSES[tone],
      )}>
      {Icon && <Icon aria-hidden className="size-3.5" />}
      {children}
    </span>
  );
}
