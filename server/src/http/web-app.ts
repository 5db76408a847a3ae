import { readFile, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError, notFound } from '../api-error';
import { packageRoot } from '../package-root';
import { pagePolicy } from './security-headers';

export const WEB_ROOT = join(packageRoot, 'dist/web');
export const WEB_APP_MISSING = 'The web app is not built. In a checkout, "npm start" builds it.';

const NOT_FOUND_PAGE = '+not-found.html';
/** Expo names a bundle or asset after the MD5 of its content. */
const HASHED_NAME = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Looks on the disk each time, because the build may be replaced while the server runs. */
async function firstFile(root: string, names: string[]): Promise<string | undefined> {
  for (const name of names) {
    if ((await stat(join(root, name)).catch(() => undefined))?.isFile()) return name;
  }
  return undefined;
}

/** Serves Expo's static export at every path that no other route has. */
export async function addWebApp(app: FastifyInstance, root: string, tileUrl: string | undefined): Promise<void> {
  await app.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false, lastModified: false });

  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, async (request, reply) => {
    const segments = request.params['*'].split(/[/\\]/).filter(Boolean);
    if (segments[0] === 'api' || segments.some((segment) => segment.startsWith('.'))) throw notFound('page');

    const path = segments.join('/') || 'index';
    const found = await firstFile(root, [path, `${path}.html`, `${path}/index.html`]);
    if (!found && extname(path)) throw notFound('file');
    const file = found ?? (await firstFile(root, [NOT_FOUND_PAGE]));
    if (!file) throw new ApiError('not_found', WEB_APP_MISSING);

    const html = file.endsWith('.html') ? await readFile(join(root, file), 'utf8') : '';
    return reply
      .code(found ? 200 : 404)
      .header('content-security-policy', pagePolicy(html, tileUrl))
      .header('cache-control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(file, root, { etag: Boolean(found), acceptRanges: Boolean(found) });
  });
}
