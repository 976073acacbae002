import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

/** Starts a loopback server with Kannel's sendsms interface, for a server that runs in another process. */
export async function startFakeKannel() {
  const server = createServer(async (request, response) => {
    const query = Object.fromEntries(
      new URL(request.url!, kannel.url).searchParams,
    );
    kannel.requests.push(query);
    response.writeHead(await kannel.getStatus(query)).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  const kannel = {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=shop&password=gateway-secret`,
    /** The query of every request, whatever its answer. */
    requests: [] as Record<string, string>[],
    getStatus: (_query: Record<string, string>): number | Promise<number> =>
      202,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return kannel;
}
