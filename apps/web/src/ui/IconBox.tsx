import clsx from 'clsx';
import type {ReactElement} from 'react';
import type {IconType} from 'react-icons';
import {TONE_CLASSES, type Tone} from './tones';

interface IconBoxProps {
  icon: IconType;
  tone?: Tone;
  size?: 'medium' | 'large';
}

export function IconBox({
  icon: Icon,
  tone = 'accent',
  size = 'medium',
}: IconBoxProps): ReactElement {
  return (
    <span
      className={clsx(
        'grid shrink-0 place-items-center',
        size === 'large' ? 'size-16 rounded-card' : 'size-10 rounded-control',
        TONE_CLASSES[tone],
      )}>
      <Icon aria-hidden className="size-1/2" />
    </span>
  );
}
