/** A failure in serializable form. status is null when the server did not answer. */
export interface ApiError {
  status: number | null;
  code: string;
  message: string;
}

/** A failure whose code selects the text in errors.json. */
export class ClientError extends Error implements ApiError {
  override readonly name = 'ClientError';
  readonly code: string;
  readonly status: number | null;

  constructor(
    code: string,
    message: string,
    {status, cause}: {status?: number; cause?: unknown} = {},
  ) {
    super(message, {cause});
    this.code = code;
    this.status = status ?? null;
  }
}

export function createNotWriterError(): ClientError {
  return new ClientError('NOT_WRITER', 'Another tab holds the writer lock');
}

/** Accepts anything that was thrown, or the error of an RTK Query result. */
export function toApiError(error: unknown): ApiError {
  const {status, code, message} = Object(error) as Record<string, unknown>;
  return {
    status: typeof status === 'number' ? status : null,
    code: typeof code === 'string' ? code : 'UNKNOWN',
    message: typeof message === 'string' ? message : String(error),
  };
}

export function isNetworkError(error: unknown): boolean {
  return toApiError(error).code === 'NETWORK';
}
