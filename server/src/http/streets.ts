import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { z } from 'zod';
import { notFound } from '../api-error';
import type { Api } from './api';

export const STREETS_PATH = '/map/streets';

/** Five decimals of a degree are about a metre. */
const degrees = (limit: number): z.ZodType<number> =>
  z
    .number('Coordinates must be numbers')
    .refine((value) => Math.abs(value) <= limit, 'Coordinates must be longitude and latitude in degrees')
    .transform((value) => Math.round(value * 1e5) / 1e5);
const line = z.array(z.tuple([degrees(180), degrees(90)], z.unknown()).transform(([lng, lat]) => [lng, lat]));
const label = z.string().optional().catch(undefined);

const streetSchema = z.object({
  type: z.literal('Feature'),
  properties: z.object({ highway: label, name: label }).catch({}),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('LineString'), coordinates: line }),
    z.object({ type: z.literal('MultiLineString'), coordinates: z.array(line) }),
  ]),
});
const collectionSchema = z.object({
  features: z.array(
    z.looseObject({ geometry: z.looseObject({ type: z.string() }).nullish() }),
    'This is not a GeoJSON FeatureCollection',
  ),
});

/** The owner's GeoJSON, cut down to what the map draws. */
export async function readStreets(path: string): Promise<string> {
  try {
    const { features } = collectionSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
    const lines = features.filter(({ geometry }) => geometry?.type.endsWith('LineString'));
    if (lines.length === 0) throw new Error('It holds no lines.');
    return JSON.stringify({ type: 'FeatureCollection', features: lines.map((street) => streetSchema.parse(street)) });
  } catch (error) {
    const cause = error instanceof z.ZodError ? error.issues[0]?.message : (error as Error).message;
    throw new Error(`Setting MAP_STREETS_FILE: cannot use ${path}. ${cause}`, { cause: error });
  }
}

export async function addStreetsRoute(api: Api, path: string | undefined): Promise<void> {
  const plain = path && (await readStreets(path));
  const streets = plain && { plain, gzipped: await promisify(gzip)(plain), etag: `"${hash('sha1', plain)}"` };

  api.get(
    STREETS_PATH,
    { config: { access: 'public' }, schema: { summary: "The web map's streets, as GeoJSON" } },
    (request, reply) => {
      if (!streets) throw notFound('map');
      reply.headers({ etag: `W/${streets.etag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
      if (request.headers['if-none-match']?.includes(streets.etag)) return reply.code(304).send();
      reply.type('application/geo+json; charset=utf-8');
      if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(streets.plain);
      return reply.header('content-encoding', 'gzip').send(streets.gzipped);
    },
  );
}
