async function readBody(response: Response) {
  const contentType = response.headers.get('content-type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  if (bytes.length === 0) {
    return undefined;
  }
  if (contentType.startsWith('application/json')) {
    return JSON.parse(bytes.toString());
  }
  return /^(text\/|application\/xml)/.test(contentType)
    ? bytes.toString()
    : bytes;
}

function appendQuery(path: string, query: object = {}) {
  const entries = Object.entries(query).filter(([, value]) => value != null);
  return entries.length > 0 ? `${path}?${new URLSearchParams(entries)}` : path;
}

/**
 * `request` returns {status, headers, body} for any status. The other methods return
 * the body, as JSON, text or a Buffer, and throw unless the status is below 400.
 */
export function createHttpClient(
  baseUrl: string,
  defaultHeaders: Record<string, string> = {},
) {
  /** A string or Buffer body is sent as it is; any other value is sent as JSON. */
  async function request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...defaultHeaders,
        ...headers,
      },
      body: isRaw ? (body as string) : JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
    };
  }

  async function requestBody(method: string, path: string, body?: unknown) {
    const response = await request(method, path, body);
    if (response.status >= 400) {
      const message = `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`;
      throw Object.assign(new Error(message), {
        status: response.status,
        code: response.body?.code,
      });
    }
    return response.body;
  }

  return {
    request,
    get: (path: string, query?: object) =>
      requestBody('GET', appendQuery(path, query)),
    post: (path: string, body?: unknown) => requestBody('POST', path, body),
    put: (path: string, body?: unknown) => requestBody('PUT', path, body),
    patch: (path: string, body?: unknown) => requestBody('PATCH', path, body),
    delete: (path: string) => requestBody('DELETE', path),
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
