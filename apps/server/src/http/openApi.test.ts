import {expect, it, onTestFinished} from 'vitest';
import {startTestServer} from '../../../../test/support/server';

it('matches docs/openapi.json; `npm run openapi -w @counterfoil/server` regenerates it', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  await expect(
    `${JSON.stringify(server.app.swagger(), null, 1)}\n`,
  ).toMatchFileSnapshot('../../../../docs/openapi.json');
});
