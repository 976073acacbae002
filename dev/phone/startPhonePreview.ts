import {join} from 'node:path';
import {createServer, preview, type InlineConfig} from 'vite';

const BASE_CONFIG: InlineConfig = {
  configFile: join(import.meta.dirname, 'vite.config.ts'),
  logLevel: 'error',
  clearScreen: false,
};

interface PhonePreviewOptions {
  apiUrl: string;
  /** The next free port is used when this one is taken. */
  port: number;
  /** Serves the output of `vite build` instead of the sources. */
  buildDirectory?: string;
}

export interface PhonePreview {
  url: string;
  close(): Promise<void>;
}

/** Serves the phone app through react-native-web, and proxies /api to apiUrl. */
export async function startPhonePreview({
  apiUrl,
  port,
  buildDirectory,
}: PhonePreviewOptions): Promise<PhonePreview> {
  const serverOptions = {
    host: '127.0.0.1',
    port,
    proxy: {
      '/api/': {
        target: apiUrl,
        ws: true,
        rewrite: (path: string) => path.slice('/api'.length),
      },
    },
  };
  const server = buildDirectory
    ? await preview({
        ...BASE_CONFIG,
        build: {outDir: buildDirectory},
        preview: serverOptions,
      })
    : await (
        await createServer({...BASE_CONFIG, server: serverOptions})
      ).listen();
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    close: () => server.close(),
  };
}
