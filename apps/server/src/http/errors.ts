/** An error that the client receives as `{code, message}` with statusCode. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function createNotFoundError(entity: string, id: string): HttpError {
  return new HttpError(404, 'NOT_FOUND', `${entity} ${id} does not exist`);
}

/** Returns value, or throws a 404. Another store's row is not found either, since every query is scoped. */
export function requireFound<Value>(
  value: Value | null | undefined,
  entity: string,
  id: string,
): Value {
  if (value == null) {
    throw createNotFoundError(entity, id);
  }
  return value;
}
