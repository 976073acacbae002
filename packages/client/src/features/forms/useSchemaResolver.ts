import {toNestErrors} from '@hookform/resolvers';
import {isPlainObject} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import type {FieldError, FieldValues, Resolver} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {translateIssue} from './translateIssue';

export type ValidationResult<Value> =
  {value: Value; error: null} | {value: null; error: string};

export type ValueValidator = <Value>(
  schema: z.ZodType<Value>,
  input: unknown,
) => ValidationResult<Value>;

function removeBlankText(value: unknown): unknown {
  if (typeof value === 'string') {
    return value.trim() === '' ? undefined : value;
  }
  if (Array.isArray(value)) {
    return value.map(removeBlankText);
  }
  return isPlainObject(value)
    ? Object.fromEntries(
        Object.entries(value).map(([name, field]) => [
          name,
          removeBlankText(field),
        ]),
      )
    : value;
}

function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): z.ZodSafeParseResult<Value> {
  return schema.safeParse(removeBlankText(input), {reportInput: true});
}

/** Returns a react-hook-form resolver that treats blank text as absent and translates each field's first issue. */
export function useSchemaResolver<Values extends FieldValues, Output = Values>(
  schema: z.ZodType<Output>,
): Resolver<Values, unknown, Output> {
  const {t} = useTranslation('validation');
  return useCallback<Resolver<Values, unknown, Output>>(
    (values, _context, options) => {
      const result = parseInput(schema, values);
      if (result.success) {
        return {values: result.data, errors: {}};
      }
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        errorsByPath[issue.path.join('.')] ??= {
          type: issue.code,
          message: translateIssue(issue, t),
        };
      }
      return {values: {}, errors: toNestErrors(errorsByPath, options)};
    },
    [schema, t],
  );
}

/** Validates one input outside a form, with the same messages. */
export function useValidateValue(): ValueValidator {
  const {t} = useTranslation('validation');
  return useCallback<ValueValidator>(
    (schema, input) => {
      const result = parseInput(schema, input);
      if (result.success) {
        return {value: result.data, error: null};
      }
      const [issue] = result.error.issues;
      return {
        value: null,
        error: issue ? translateIssue(issue, t) : t('invalid'),
      };
    },
    [t],
  );
}
