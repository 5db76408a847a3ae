import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { notFound } from '../api-error';
import type { Context } from '../context';

const PHOTO_NAME = /^[0-9a-f]{32}(-small)?\.webp$/;

/** Serves photos from the database, so that every process has them. A name's picture never changes. */
export function addPhotoRoutes(app: FastifyInstance, { db }: Context): void {
  const recent = new LRUCache<string, Buffer>({ maxSize: 16 * 1024 * 1024, sizeCalculation: (bytes) => bytes.length });

  async function readPhoto(name: string): Promise<Buffer> {
    const { bytes } = await db
      .selectFrom('photos')
      .select('bytes')
      .where('name', '=', name)
      .executeTakeFirstOrThrow(() => notFound('photo'));
    recent.set(name, bytes);
    return bytes;
  }

  app.get<{ Params: { name: string } }>('/photos/:name', async ({ params: { name } }, reply) => {
    if (!PHOTO_NAME.test(name)) throw notFound('photo');
    const bytes = recent.get(name) ?? (await readPhoto(name));
    return reply
      .type('image/webp')
      .headers({
        'cache-control': 'public, max-age=31536000, immutable',
        'cross-origin-resource-policy': 'cross-origin',
      })
      .send(bytes);
  });
}
