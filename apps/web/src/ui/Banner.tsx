import clsx from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {TONE_CLASSES, TONE_ICONS, type Tone} from './tones';

interface BannerProps {
  tone?: Tone;
  icon?: IconType;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Banner({
  tone = 'accent',
  icon: Icon = TONE_ICONS[tone],
  title,
  action,
  children,
}: BannerProps): ReactElement {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx(
        'flex flex-wrap items-center gap-x-4 gap-y-2 rounded-control border border-current/25 px-3.5 py-2.5',
        TONE_CLASSES[tone],
      )}>
      <div className="flex min-w-0 flex-1 basis-56 gap-2.5">
        <Icon aria-hidden className="size-5 shrink-0" />
        <div className="min-w-0 wrap-anywhere">
          {title && <p className="font-bold">{title}</p>}
          <div className="text-foreground">{children}</div>
        </div>
      </div>
      {action}
    </div>
  );
}
