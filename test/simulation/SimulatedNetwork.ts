import {setImmediate as waitForMicrotasks} from 'node:timers/promises';

const FAULT_WEIGHTS = {
  none: 70,
  dropRequest: 4,
  dropResponse: 6,
  answerGatewayTimeout: 2,
  repeatRequest: 5,
  delayRequest: 4,
  delayResponse: 5,
  deliverAfterTimeout: 4,
};

/** Carries requests to the real server's request handler, and drops, delays or repeats some. */
export class SimulatedNetwork {
  hasFaults = false;
  /** The answers that no request from a correct client may get. */
  unexpectedResponses = [];
  private app;
  private activeRequests = new Set();
  private delayedDeliveries = [];

  constructor(app) {
    this.app = app;
  }

  /** Resolves to the response, or to null when the device gets none. */
  async sendRequest(request, random, logEvent) {
    const fault = this.hasFaults
      ? random.pickKeyByWeight(FAULT_WEIGHTS)
      : 'none';
    if (fault !== 'none') {
      logEvent(fault, request.url.pathname);
    }
    switch (fault) {
      case 'dropRequest':
        return null;
      case 'dropResponse':
        return this.deliverRequest(request).then(() => null);
      case 'answerGatewayTimeout':
        return this.deliverRequest(request).then(() => ({
          status: 504,
          text: 'Gateway Timeout',
        }));
      case 'repeatRequest':
        void this.deliverRequest(request);
        return this.deliverRequest(request);
      case 'delayRequest':
        return this.waitForRelease().then(() => this.deliverRequest(request));
      case 'delayResponse':
        return this.deliverRequest(request).finally(() =>
          this.waitForRelease(),
        );
      case 'deliverAfterTimeout':
        void this.waitForRelease().then(() => this.deliverRequest(request));
        return null;
      default:
        return this.deliverRequest(request);
    }
  }

  async deliverRequest({method, url, headers, text}) {
    const request = Promise.resolve(
      this.app.inject({
        method,
        url: url.pathname + url.search,
        headers,
        payload: text,
      }),
    );
    this.activeRequests.add(request);
    const {statusCode, body} = await request;
    this.activeRequests.delete(request);
    if (statusCode >= 500 || statusCode === 400) {
      this.unexpectedResponses.push(`${method} ${url.pathname}: ${body}`);
    }
    return {status: statusCode, text: body};
  }

  /** The delayed requests reach the server together, so they race there. */
  releaseDelayedDeliveries() {
    this.delayedDeliveries.splice(0).forEach(release => release());
  }

  /** Resolves once the devices can do nothing more until a timer fires or a delayed delivery is released. */
  async waitUntilIdle() {
    do {
      await Promise.all(this.activeRequests);
      await waitForMicrotasks();
    } while (this.activeRequests.size > 0);
  }

  private waitForRelease() {
    return new Promise(resolve => this.delayedDeliveries.push(resolve));
  }
}
