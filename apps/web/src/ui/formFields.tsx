import {parseIntegerInput} from '@counterfoil/client/features/forms';
import clsx from 'clsx';
import type {InputHTMLAttributes, ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {Field, type FieldLayoutProps} from './Field';
import type {Option} from './option';
import {Select} from './Select';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FormBinding<Values, Output>,
    FieldLayoutProps,
    Omit<
      InputHTMLAttributes<HTMLInputElement | HTMLTextAreaElement>,
      'name' | 'value' | 'onChange' | 'onBlur'
    > {
  /** Makes the field a text area with this many rows. */
  rows?: number;
  /** Converts the typed text to the form value. */
  parseText?: (text: string) => unknown;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  isOptional,
  hint,
  accessory,
  className,
  parseText = text => text,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const Input = inputProps.rows ? 'textarea' : 'input';
  return (
    <Field
      {...{label, isLabelHidden, isOptional, hint, accessory, className}}
      errorMessage={fieldState.error?.message}>
      {attributes => (
        <Input
          autoComplete="off"
          {...attributes}
          {...field}
          value={field.value ?? ''}
          onChange={event => field.onChange(parseText(event.target.value))}
          {...inputProps}
          className={clsx('control tabular-nums', inputProps.rows && 'py-2')}
        />
      )}
    </Field>
  );
}

/** A text input, because type="number" reports a mistyped value as empty and changes on scroll. */
export function DecimalField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      onFocus={event => event.target.select()}
      {...props}
    />
  );
}

export function IntegerField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      maxLength={15}
      parseText={parseIntegerInput}
      {...props}
    />
  );
}

/** The value is YYYY-MM-DD. */
export function DateField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField type="date" {...props} />;
}

interface SelectFieldProps<Values extends FieldValues, Output>
  extends FormBinding<Values, Output>, FieldLayoutProps {
  options: readonly Option[];
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  disabled,
  ...layoutProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <Field {...layoutProps} errorMessage={fieldState.error?.message}>
      {attributes => (
        <Select
          {...attributes}
          disabled={disabled}
          {...field}
          value={field.value ?? ''}
          options={options}
          placeholder={placeholder}
        />
      )}
    </Field>
  );
}
