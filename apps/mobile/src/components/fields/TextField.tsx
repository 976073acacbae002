import {parseIntegerInput} from '@counterfoil/client/features/forms';
import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../AppText';
import {
  FieldFrame,
  type BoundFieldProps,
  type FieldFrameProps,
} from './FieldFrame';
import {InputBox, type InputBoxProps} from './InputBox';

const MAX_INTEGER_DIGITS = 9;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface LabeledInputProps extends FieldFrameProps, InputBoxProps {
  prefix?: string;
  suffix?: string;
}

export function LabeledInput({
  label,
  hint,
  error,
  flex,
  prefix,
  suffix,
  ...inputProps
}: LabeledInputProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error} flex={flex}>
      <InputBox
        aria-label={label}
        isInvalid={Boolean(error)}
        leading={
          prefix ? <AppText color="secondaryText">{prefix}</AppText> : null
        }
        trailing={
          suffix ? <AppText color="secondaryText">{suffix}</AppText> : null
        }
        {...inputProps}
      />
    </FieldFrame>
  );
}

type TextFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  LabeledInputProps,
  Values,
  Output
> & {
  /** Shows "Optional" as the placeholder. */
  optional?: boolean;
  /** Converts typed text to the form value. */
  parseText?: (text: string) => unknown;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  optional,
  parseText = text => text,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {t} = useTranslation('common');
  const {field, fieldState} = useController({control, name});
  return (
    <LabeledInput
      placeholder={optional ? t('fields.optional') : undefined}
      {...inputProps}
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={text => field.onChange(parseText(text))}
    />
  );
}

/** Stores the text as typed; the form's decimal schema validates it. */
export function DecimalField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export function IntegerField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      maxLength={MAX_INTEGER_DIGITS}
      parseText={parseIntegerInput}
      {...props}
    />
  );
}
