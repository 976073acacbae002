import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {SubmitForm} from '../forms';

/** For a long form, whose invalid field can be out of view when Save is pressed. */
export function useFormErrorMessage<Values extends FieldValues>({
  form,
  errorMessage,
}: SubmitForm<Values>): string | null {
  const {t} = useTranslation('items');
  const {isSubmitted, errors} = form.formState;
  return isSubmitted && Object.keys(errors).length > 0
    ? t('form.checkFields')
    : errorMessage;
}
