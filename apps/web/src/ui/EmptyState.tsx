import type {ReactElement, ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {IconBox} from './IconBox';
import type {Tone} from './tones';

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <div className="m-auto flex max-w-md flex-col items-center px-4 py-10 text-center">
      <IconBox icon={icon} tone={tone} size="large" />
      <p className="mt-4 text-base font-extrabold wrap-anywhere">{title}</p>
      {message && (
        <p className="mt-1 text-pretty wrap-anywhere text-secondary">
          {message}
        </p>
      )}
      {action && (
        <div className="mt-5 flex flex-wrap justify-center gap-2">{action}</div>
      )}
    </div>
  );
}
