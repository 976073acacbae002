import {extname, join, sep} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {handleNotFound} from './errorHandler';

export const WEB_APP_PREFIX = '/app';

export const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // The barcode decoder is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  // PDFs are fetched with a token, then shown and printed from blob URLs.
  frameSrc: ["'self'", 'blob:'],
  objectSrc: ['blob:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
};

/** Serves the built web app. A path without a file extension is a page of the app, so it gets index.html. */
export async function serveWebApp(
  app: FastifyInstance,
  {directory}: {directory: string},
): Promise<void> {
  // Vite puts a content hash in the name of every file under assets/.
  const hashedPathPrefix = join(directory, 'assets') + sep;
  await app.register(fastifyStatic, {
    root: directory,
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.header(
        'cache-control',
        path.startsWith(hashedPathPrefix)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
  app.get(
    '/',
    {prefixTrailingSlash: 'no-slash', schema: {hide: true}},
    (_request, reply) => reply.redirect(`${WEB_APP_PREFIX}/`),
  );
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    return request.method === 'GET' && extname(path) === ''
      ? reply.sendFile('index.html')
      : handleNotFound(request);
  });
}
