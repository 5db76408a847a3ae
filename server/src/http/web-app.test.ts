import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { scratchFolder, startLiveServer } from '../testing/live-server';

const BUNDLE = `_expo/static/js/web/entry-${'0a'.repeat(16)}.js`;
const pageWith = (script: string) => `<script type="module">${script}</script><script src="/${BUNDLE}" defer></script>`;
const hashOf = (script: string) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`;

async function serve(files: Record<string, string | Buffer>, environment = {}) {
  const root = join(scratchFolder(), 'web');
  function build(built: typeof files) {
    rmSync(root, { recursive: true, force: true });
    for (const [name, content] of Object.entries(built)) {
      mkdirSync(dirname(join(root, name)), { recursive: true });
      writeFileSync(join(root, name), content);
    }
  }
  build(files);
  const { ask } = await startLiveServer(environment, root);
  return { build, get: (path: string, headers = {}) => ask(path, undefined, headers) };
}

test('paths find their pages, and nothing outside the build', async () => {
  const names = ['index.html', 'kitchen.html', 'kitchen/menu.html', 'rider/index.html', '+not-found.html'];
  const { get } = await serve({ ...Object.fromEntries(names.map((name) => [name, name])), '../private.txt': 'x' });

  for (const [path, status, page] of [
    ['/', 200, 'index.html'],
    ['/kitchen?id=1', 200, 'kitchen.html'],
    ['/kitchen/menu/', 200, 'kitchen/menu.html'],
    ['/rider', 200, 'rider/index.html'],
    ['/no/such/page', 404, '+not-found.html'],
  ] as const) {
    expect(await get(path)).toMatchObject({ status, body: page, headers: { 'cache-control': 'no-cache' } });
  }
  for (const path of ['/api/nothing', `/${BUNDLE}`, '/../private.txt', '/%2e%2e%2fprivate.txt', '/a%00.html']) {
    expect(await get(path), path).toMatchObject({ status: 404, body: { code: 'not_found' } });
  }
});

test('hashed files are kept for good and sent compressed; the service worker is always checked', async () => {
  const code = 'console.log(1);';
  const compressed = { [`${BUNDLE}.br`]: brotliCompressSync(code), [`${BUNDLE}.gz`]: gzipSync(code) };
  const { get } = await serve({ [BUNDLE]: code, ...compressed, 'sw.js': code });

  const brotli = await get(`/${BUNDLE}`, { 'accept-encoding': 'gzip, br' });
  expect(brotliDecompressSync(brotli.bytes).toString()).toBe(code);
  expect(brotli.headers['cache-control']).toContain('immutable');
  expect(brotli.headers['content-type']).toContain('javascript');
  expect(gunzipSync((await get(`/${BUNDLE}`, { 'accept-encoding': 'gzip' })).bytes).toString()).toBe(code);

  const worker = await get('/sw.js', { 'accept-encoding': 'br' });
  expect(worker).toMatchObject({ body: code, headers: { 'cache-control': 'no-cache' } });
  expect((await get('/sw.js', { 'if-none-match': worker.headers.etag })).status).toBe(304);
});

test('a build that appears or changes is served at once, with the hashes of its own scripts', async () => {
  const { get, build } = await serve({});
  expect((await get('/')).body.message).toContain('not built');

  for (const script of ['first("₹")', 'second()']) {
    build({ 'index.html': pageWith(script) });
    const policy = (await get('/')).headers['content-security-policy'];
    expect(policy).toContain(`script-src 'self' ${hashOf(script)};`);
    expect(policy).not.toContain('http');
  }
});

test('images may come from the tile host once there is one', async () => {
  const MAP_TILE_URL = 'https://{s}.tiles.example/{z}/{x}/{y}.png?key=abc';
  const { get } = await serve({ 'index.html': '' }, { MAP_TILE_URL });

  expect((await get('/')).headers['content-security-policy']).toContain('blob: https://*.tiles.example;');
  expect((await get('/api/config')).body.map.tileUrl).toBe(MAP_TILE_URL);
});
