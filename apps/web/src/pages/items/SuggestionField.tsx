import {useId, type ComponentProps, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {TextField} from '../../ui';

type SuggestionFieldProps<Values extends FieldValues> = ComponentProps<
  typeof TextField<Values, Values>
> & {suggestions: readonly string[]};

/** A text field with the browser's list of suggestions. */
export function SuggestionField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: SuggestionFieldProps<Values>): ReactElement {
  const listId = useId();
  return (
    <TextField
      {...fieldProps}
      list={listId}
      accessory={
        <datalist id={listId}>
          {suggestions.map(suggestion => (
            <option key={suggestion} value={suggestion} />
          ))}
        </datalist>
      }
    />
  );
}
