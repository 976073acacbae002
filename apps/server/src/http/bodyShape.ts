import type {FastifyRequest} from 'fastify';
import {HttpError} from './errors';

const MAX_BODY_DEPTH = 32;
/** Validation reports an issue for each invalid array element, so their total bounds its time and memory. */
const MAX_BODY_ARRAY_ELEMENTS = 200_000;

function countArrayElements(value: unknown, depth: number): number {
  if (typeof value !== 'object' || value === null) {
    return 0;
  }
  if (depth > MAX_BODY_DEPTH) {
    throw new HttpError(
      400,
      'INVALID_REQUEST',
      `body must be nested at most ${MAX_BODY_DEPTH} levels deep`,
    );
  }
  const isArray = Array.isArray(value);
  let elementCount = isArray ? value.length : 0;
  for (const child of isArray ? value : Object.values(value)) {
    elementCount += countArrayElements(child, depth + 1);
  }
  return elementCount;
}

/** Refuses a JSON body that fits the byte limit but would be slow to validate. An upload is a Buffer, whatever its content type. */
export async function checkBodyShape({body}: FastifyRequest): Promise<void> {
  if (
    !Buffer.isBuffer(body) &&
    countArrayElements(body, 1) > MAX_BODY_ARRAY_ELEMENTS
  ) {
    throw new HttpError(
      413,
      'PAYLOAD_TOO_LARGE',
      `body must hold at most ${MAX_BODY_ARRAY_ELEMENTS} array elements in total`,
    );
  }
}
