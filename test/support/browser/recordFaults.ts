import type {BrowserContext} from 'playwright-core';

/** Appends each uncaught error, Content-Security-Policy violation and request to another host to faults. */
export async function recordFaults(
  context: BrowserContext,
  serverUrl: string,
  faults: string[],
) {
  const serverHost = new URL(serverUrl).host;
  function checkRequest(request: {url(): string}) {
    // A data: or blob: URL has no host.
    const {host} = new URL(request.url());
    if (host && host !== serverHost) {
      faults.push(`request to another host: ${request.url()}`);
    }
  }

  context.on('request', checkRequest);
  context.on('page', page => page.on('websocket', checkRequest));
  context.on('weberror', webError =>
    faults.push(
      `uncaught error on ${webError.page()?.url()}: ${webError.error().stack || webError.error().message}`,
    ),
  );
  await context.exposeFunction('recordCspViolation', (description: string) =>
    faults.push(`CSP violation: ${description}`),
  );
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', event => {
      globalThis.recordCspViolation(
        `${event.violatedDirective} blocked ${event.blockedURI} from ${event.sourceFile} on ${event.documentURI}`,
      );
    });
  });
}
