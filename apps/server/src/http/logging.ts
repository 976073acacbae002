import {randomUUID} from 'node:crypto';
import type {IncomingMessage} from 'node:http';
import type {
  FastifyError,
  FastifyLoggerOptions,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import pg from 'pg';

export const REQUEST_ID_HEADER = 'x-request-id';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

type LoggedError = {
  type: string;
  code?: string;
  message: string;
  stack: string;
};

/** Keeps a proxy's request id when it is safe to log. */
export function getRequestId({headers}: IncomingMessage): string {
  const id = headers[REQUEST_ID_HEADER];
  return typeof id === 'string' && /^[\w-]{1,64}$/.test(id) ? id : randomUUID();
}

/** Omits the properties in which drivers attach row values and URLs with credentials. */
export function serializeError(error: FastifyError): LoggedError {
  const {name, code, message, stack = ''} = error;
  // The message of a data exception (SQLSTATE class 22) quotes the rejected value.
  if (error instanceof pg.DatabaseError && code.startsWith('22')) {
    const redacted = message.replace(/".*"/s, '"…"');
    return {
      type: name,
      code,
      message: redacted,
      stack: stack.replace(message, redacted),
    };
  }
  return {type: name, code, message, stack};
}

/** Logs the route's pattern and not its URL, because a path or query can hold a token or a customer's name. */
export async function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      clientAddress: request.ip,
      storeId: request.actor?.storeId,
      userId: request.actor?.userId,
    },
    'request completed',
  );
}
