import type {ReactElement, ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {Card, IconBox, type Tone} from '../../../ui';

interface StepCardProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  message: string;
  /** The step's buttons. */
  children?: ReactNode;
}

export function StepCard({
  icon,
  tone,
  title,
  message,
  children,
}: StepCardProps): ReactElement {
  return (
    <Card className="flex gap-3 sm:p-4!">
      <IconBox icon={icon} tone={tone} />
      <div className="flex min-w-0 flex-1 flex-col wrap-anywhere">
        <h2 className="font-extrabold">{title}</h2>
        <p className="grow text-[0.8125rem] text-secondary">{message}</p>
        {children && (
          <div className="mt-3 flex flex-wrap gap-2">{children}</div>
        )}
      </div>
    </Card>
  );
}
