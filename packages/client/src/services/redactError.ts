import {toApiError} from './errors';

/**
 * Returns the error to give a CrashReporter. A message can quote a token, a stored
 * row or a customer, so only the name, code, status and stack frames are kept.
 */
export function redactError(operation: string, error: unknown): Error {
  const {code, status, message} = toApiError(error);
  const {name, stack} = Object(error) as Partial<Error>;
  const redacted = new Error(
    `${operation} failed: name ${name}, code ${code}, status ${status}`,
  );
  redacted.stack = stack?.replace(message, redacted.message) ?? redacted.stack;
  return redacted;
}
