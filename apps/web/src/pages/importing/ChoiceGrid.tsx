import type {ImportChoice} from '@counterfoil/client/features/importing';
import type {ReactElement, ReactNode} from 'react';
import {Field, Select} from '../../ui';

interface ChoiceGridProps {
  choices: ImportChoice[];
  children?: ReactNode;
}

export function ChoiceGrid({choices, children}: ChoiceGridProps): ReactElement {
  return (
    <div className="grid grid-cols-[repeat(auto-fill,minmax(14rem,1fr))] gap-4 wrap-anywhere">
      {choices.map(({id, label, hint, emptyLabel, ...choice}) => (
        <Field key={id} label={label} hint={hint}>
          {attributes => (
            <Select {...attributes} {...choice} placeholder={emptyLabel} />
          )}
        </Field>
      ))}
      {children}
    </div>
  );
}
