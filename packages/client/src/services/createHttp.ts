import {errorResponseSchema} from '@counterfoil/domain/schemas';
import axios, {isAxiosError, isCancel, type AxiosInstance} from 'axios';
import type {ClientServices} from '../platform';
import {ClientError} from './errors';

const REQUEST_TIMEOUT_MS = 30_000;

export type HttpServices = Pick<ClientServices, 'apiUrl' | 'httpAdapter'>;

/** A failed download has its JSON error as UTF-8 bytes, and Hermes has no TextDecoder. */
function parseErrorBytes(bytes: Uint8Array): unknown {
  const escapedText = Array.from(
    bytes,
    byte => `%${byte.toString(16).padStart(2, '0')}`,
  ).join('');
  try {
    return JSON.parse(decodeURIComponent(escapedText));
  } catch {
    return null;
  }
}

/** Drops the axios error, whose request holds tokens and customer data. */
function convertAxiosError(error: unknown): never {
  if (isCancel(error)) {
    throw new ClientError('ABORTED', 'The request was aborted');
  }
  if (!isAxiosError(error)) {
    throw error;
  }
  if (!error.response?.status || error.response.status < 300) {
    throw new ClientError('NETWORK', error.message);
  }
  const {status, data} = error.response;
  const {data: body} = errorResponseSchema.safeParse(
    error.config?.responseType === 'arraybuffer'
      ? parseErrorBytes(new Uint8Array(data))
      : data,
  );
  throw new ClientError(
    body?.code ?? `HTTP_${status}`,
    body?.message ?? error.message,
    {status},
  );
}

/** Returns an axios instance without credentials that rejects with ClientError. */
export function createHttp({apiUrl, httpAdapter}: HttpServices): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    // The server sets no XSRF cookie, and axios's lookup of one holds each request until after the next frame.
    withXSRFToken: false,
    adapter: httpAdapter,
  });
  http.interceptors.response.use(undefined, convertAxiosError);
  return http;
}
