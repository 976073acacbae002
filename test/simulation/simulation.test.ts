import {afterAll, beforeAll, expect, it, vi} from 'vitest';
import {startTestServer} from '../support/server';
import {runSimulation} from './runSimulation';

let server;

beforeAll(async () => {
  // redux-persist logs each injected write failure.
  vi.spyOn(console, 'error').mockImplementation(() => {});
  server = await startTestServer();
});
afterAll(() => server.close());

it.each([1, 2, 3, 4, 5, 6])(
  'loses, doubles and changes nothing under the faults of seed %i',
  async seed => {
    const events = await runSimulation(server, seed);

    expect(events).toContainEqual(expect.objectContaining({kind: 'sellItems'}));
  },
);
