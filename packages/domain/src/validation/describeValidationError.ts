import type * as z from 'zod';

const MAX_DESCRIBED_ISSUES = 5;

/** Returns a technical message that names each invalid field, for API responses and logs. */
export function describeValidationError(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_DESCRIBED_ISSUES)
    .map(({path, code, message}) => {
      const separator = code === 'custom' ? ' ' : ': ';
      return path.length > 0
        ? `${path.join('.')}${separator}${message}`
        : message;
    })
    .join('; ');
}
