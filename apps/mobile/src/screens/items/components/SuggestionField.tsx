import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {ChipGroup, Column, TextField} from '../../../components';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
  label: string;
  placeholder?: string;
  suggestions: readonly string[];
}

/** A text field that offers the matching suggestions as chips. */
export function SuggestionField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: SuggestionFieldProps<Values>): ReactElement {
  const {field} = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  const text = String(field.value ?? '').trim();
  const matches = suggestions.includes(text)
    ? []
    : suggestions
        .filter(suggestion =>
          suggestion.toLowerCase().includes(text.toLowerCase()),
        )
        .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Column gap="none">
      <TextField {...fieldProps} />
      {matches.length > 0 && (
        <ChipGroup
          options={matches.map(value => ({value, label: value}))}
          value={text}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
