import type {TFunction} from 'i18next';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import errors from '../locales/en/errors.json';
import {toApiError} from './errors';

function isKeyOf<Value extends object>(
  value: Value,
  key: string,
): key is keyof Value & string {
  return Object.keys(value).includes(key);
}

/** Translates anything that was thrown: by its code, else by its HTTP status. */
export function getErrorMessage(
  error: unknown,
  t: TFunction<'errors'>,
): string {
  const {code, status} = toApiError(error);
  const statusKey = String(status);
  if (isKeyOf(errors.codes, code)) {
    return t(`codes.${code}`);
  }
  if (isKeyOf(errors.statuses, statusKey)) {
    return t(`statuses.${statusKey}`);
  }
  return status !== null && status >= 500 ? t('server') : t('unknown');
}

export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation('errors');
  return useCallback(error => getErrorMessage(error, t), [t]);
}
