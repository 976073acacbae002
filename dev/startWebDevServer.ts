import {join} from 'node:path';
import {createServer, type ViteDevServer} from 'vite';
import {LOOPBACK} from './findFreePort';

/** Serves the web app's sources at /app/, and proxies every other path to apiUrl. */
export async function startWebDevServer(
  apiUrl: string,
  port: number,
): Promise<ViteDevServer> {
  const server = await createServer({
    configFile: join(import.meta.dirname, '../apps/web/vite.config.ts'),
    logLevel: 'error',
    clearScreen: false,
    server: {
      host: LOOPBACK,
      port,
      strictPort: true,
      proxy: {'^/(?!app(/|$)|$)': {target: apiUrl, ws: true}},
    },
  });
  return server.listen();
}
