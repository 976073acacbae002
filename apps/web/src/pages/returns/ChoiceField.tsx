import type {Choice} from '@counterfoil/client/features/returns';
import type {ReactElement} from 'react';
import {SegmentedControl} from '../../ui';

export function ChoiceField<Value extends string>(
  choice: Choice<Value>,
): ReactElement {
  return (
    <div className="flex max-w-full flex-col gap-1.5">
      <p aria-hidden className="caption text-accent-text">
        {choice.label}
      </p>
      <SegmentedControl {...choice} className="max-sm:*:px-2" />
    </div>
  );
}
