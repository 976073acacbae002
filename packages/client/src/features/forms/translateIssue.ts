import type {RuleViolation} from '@counterfoil/domain/validation';
import type {TFunction} from 'i18next';
import type * as z from 'zod';

const NAMED_FORMATS = ['email', 'date'] as const;

/** issue must come from a parse with reportInput. A custom issue without a rule keeps its message. */
export function translateIssue(
  issue: z.core.$ZodIssue,
  t: TFunction<'validation'>,
): string {
  if (issue.code === 'custom') {
    const {rule, limit}: Partial<RuleViolation['params']> = issue.params ?? {};
    return rule ? t(`rules.${rule}`, {limit}) : issue.message;
  }
  if (issue.input == null) {
    return t('required');
  }
  switch (issue.code) {
    case 'too_big':
      return t(`maximum.${getSizeKind(issue.origin)}`, {limit: issue.maximum});
    case 'too_small':
      return t(`minimum.${getSizeKind(issue.origin)}`, {limit: issue.minimum});
    case 'invalid_format':
      return t(NAMED_FORMATS.find(name => name === issue.format) ?? 'invalid');
    case 'invalid_type':
      return t(
        issue.expected === 'int' || issue.expected === 'number'
          ? 'wholeNumber'
          : 'invalid',
      );
    default:
      return t('invalid');
  }
}

function getSizeKind(origin: string): 'string' | 'array' | 'number' {
  return origin === 'string' || origin === 'array' ? origin : 'number';
}
