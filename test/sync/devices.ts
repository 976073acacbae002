import {claimCounter} from '@counterfoil/client/features/session';
import {syncNow} from '@counterfoil/client/sync';
import {expect, onTestFinished} from 'vitest';
import {
  createHttpAdapter,
  createTestServices,
  signInClient,
  startTestClient,
} from '../support/client';

/** Carries one device's requests to server, with a cookie jar. A test may replace server. */
export class Connection {
  server;
  isUnreachable = false;
  /** The path of the next request whose response is lost after the server has handled it. */
  lostResponsePath = null;
  requestedPaths = [];
  private cookies = {};

  constructor(server) {
    this.server = server;
  }

  httpAdapter = createHttpAdapter(async ({method, url, headers, text}) => {
    if (this.isUnreachable) {
      return null;
    }
    this.requestedPaths.push(url.pathname);
    const {statusCode, body, cookies} = await this.server.app.inject({
      method,
      url: url.pathname + url.search,
      headers,
      cookies: this.cookies,
      payload: text,
    });
    if (url.pathname === this.lostResponsePath) {
      this.lostResponsePath = null;
      return null;
    }
    cookies.forEach(({name, value}) => (this.cookies[name] = value));
    return {status: statusCode, text: body};
  });
}

/** The network status is offline, so the client syncs only when the test asks it to. */
export async function startDevice(connection, serviceOverrides = {}) {
  const services = createTestServices({
    httpAdapter: connection.httpAdapter,
    connectSocket: () => () => {},
    ...serviceOverrides,
  });
  services.network.set(false);
  const device = await startTestClient(services);
  onTestFinished(device.client.stop);
  return {...device, connection};
}

export async function startReadyDevice(
  server,
  {email},
  counter,
  serviceOverrides = {},
) {
  const device = await startDevice(new Connection(server), serviceOverrides);
  await signInClient(device, server, email);
  await device.dispatch(claimCounter(counter.id));
  return device;
}

/** Syncs the devices in order. */
export async function syncDevices(...devices) {
  for (const {dispatch, services} of devices) {
    const isSuccessful = await dispatch(syncNow());
    expect(isSuccessful, String(services.crashReporter.errors)).toBe(true);
  }
}
