import {useRef, useState} from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import {useErrorMessage} from '../../services';
import {useSchemaResolver} from './useSchemaResolver';

interface SubmitFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output>;
  defaultValues: DefaultValues<Values>;
  /** A rejection is shown as errorMessage, and the typed values are kept. */
  onSubmit(output: Output): Promise<void>;
}

export interface SubmitForm<Values extends FieldValues, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  control: Control<Values, unknown, Output>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** True once the latest submission has succeeded. */
  isSaved: boolean;
  errorMessage: string | null;
  /** Never rejects, and is ignored while an earlier call is pending. */
  submit(): Promise<void>;
}

export function useSubmitForm<Values extends FieldValues, Output = Values>({
  schema,
  defaultValues,
  onSubmit,
}: SubmitFormOptions<Values, Output>): SubmitForm<Values, Output> {
  const getErrorMessage = useErrorMessage();
  const resolver = useSchemaResolver<Values, Output>(schema);
  const form = useForm<Values, unknown, Output>({resolver, defaultValues});
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const isPending = useRef(false);

  async function submit(): Promise<void> {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setErrorMessage(null);
    setIsSaved(false);
    try {
      await form.handleSubmit(async output => {
        await onSubmit(output);
        form.reset(form.getValues());
        setIsSaved(true);
      })();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isPending.current = false;
    }
  }

  const {isDirty, isSubmitting} = form.formState;
  return {
    form,
    control: form.control,
    isDirty,
    isSubmitting,
    isSaved,
    errorMessage,
    submit,
  };
}
