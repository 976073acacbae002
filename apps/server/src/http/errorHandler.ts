import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isConnectionError} from '../database/isConnectionError';
import {HttpError} from './errors';

const MAX_MESSAGE_LENGTH = 1000;

const CODES_BY_STATUS: Record<number, string> = {
  403: 'FORBIDDEN',
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

// PostgreSQL refuses some values that pass validation, such as year 0000 or offset +23:00.
const OUT_OF_RANGE_CODE = /^2200[3789]$/;

function toHttpError(error: FastifyError, requestId: string): HttpError {
  const {statusCode = 500, code, message} = error;
  if (statusCode < 500) {
    return new HttpError(
      statusCode,
      CODES_BY_STATUS[statusCode] ?? 'INVALID_REQUEST',
      message.slice(0, MAX_MESSAGE_LENGTH),
    );
  }
  if (OUT_OF_RANGE_CODE.test(code)) {
    return new HttpError(400, 'INVALID_REQUEST', message);
  }
  return isConnectionError(error)
    ? new HttpError(
        503,
        'UNAVAILABLE',
        'the database is unavailable; retry the request',
      )
    : new HttpError(500, 'INTERNAL_ERROR', `request ${requestId} failed`);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, code, message} =
    error instanceof HttpError ? error : toHttpError(error, request.id);
  if (statusCode >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  // A download route may have set its headers before it failed.
  reply.removeHeader('content-disposition');
  reply.status(statusCode).type('application/json').send({code, message});
}

export function handleNotFound(request: FastifyRequest): never {
  throw new HttpError(
    404,
    'NOT_FOUND',
    `no ${request.method} route matches the path`,
  );
}
