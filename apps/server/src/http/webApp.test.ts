import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, it} from 'vitest';
import {startTestServer} from '../../../../test/support/server';

const PAGE = '<!doctype html><title>Counterfoil</title>';
const SCRIPT = 'console.log(1);'.repeat(500);

const directory = await mkdtemp(join(tmpdir(), 'counterfoil-web-'));
await mkdir(join(directory, 'assets'));
await writeFile(join(directory, 'index.html'), PAGE);
await writeFile(join(directory, 'assets/main-abc.js'), SCRIPT);
const server = await startTestServer({settings: {webAppDirectory: directory}});
afterAll(async () => {
  await server.close();
  await rm(directory, {recursive: true});
});

it.each(['/', '/app'])('redirects %s to /app/', async path => {
  expect(
    (await server.client.request('GET', path)).headers.get('location'),
  ).toBe('/app/');
});

it.each(['/app/', '/app/bills/42?search=a.b'])(
  'serves an uncached index.html with a strict policy at %s',
  async path => {
    const {status, headers, body} = await server.client.request('GET', path);
    expect({status, body}).toEqual({status: 200, body: PAGE});
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
  },
);

it('compresses hashed assets and lets browsers keep them', async () => {
  const {headers, body} = await server.client.request(
    'GET',
    '/app/assets/main-abc.js',
  );
  expect(String(body)).toBe(SCRIPT);
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
});

it.each(['/app/assets/missing.js', '/unknown'])(
  'returns a JSON 404 for %s',
  async path => {
    expect(await server.client.request('GET', path)).toMatchObject({
      status: 404,
      body: {code: 'NOT_FOUND'},
    });
  },
);
