import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { scratchFolder, startLiveServer } from '../testing/live-server';

const feature = (type: string, coordinates: unknown, properties: unknown = null) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const collection = (...features: unknown[]) => ({ type: 'FeatureCollection', features });

function fileOf(content: string) {
  const path = join(scratchFolder(), 'streets.geojson');
  writeFileSync(path, content);
  return path;
}

test('streets are cut down to their lines and names, compressed and revalidated', async () => {
  const owners = collection(
    feature('LineString', [[73.8567891, 18.5153219, 560]], { highway: 'primary', name: 'लक्ष्मी रस्ता', lanes: 2 }),
    feature('Point', [73.85, 18.51], { name: 'Temple' }),
    feature('MultiLineString', [[[73.1, 18.1]]]),
    { type: 'Feature', geometry: null },
  );
  const MAP_STREETS_FILE = fileOf(`\ufeff${JSON.stringify(owners)}`);
  const { ask } = await startLiveServer({ MAP_STREETS_FILE, MAP_ATTRIBUTION: '© Mappers' });

  const { map } = (await ask('/api/config')).body;
  const reply = await ask(map.streetsUrl, undefined, { 'accept-encoding': 'gzip' });

  expect(map.attribution).toBe('© Mappers');
  expect(JSON.parse(gunzipSync(reply.bytes).toString())).toEqual(
    collection(
      feature('LineString', [[73.85679, 18.51532]], { highway: 'primary', name: 'लक्ष्मी रस्ता' }),
      feature('MultiLineString', [[[73.1, 18.1]]], {}),
    ),
  );
  expect((await ask(map.streetsUrl, undefined, { 'if-none-match': reply.headers.etag! })).status).toBe(304);
});

test.each([
  ['<osm/>', 'JSON'],
  ['{"elements": []}', 'not a GeoJSON FeatureCollection'],
  [JSON.stringify(collection(feature('Point', [73, 18]))), 'no lines'],
  [JSON.stringify(collection(feature('LineString', [[8221000, 2097000]]))), 'in degrees'],
])('the server does not start on %s', async (content, cause) => {
  const starting = startLiveServer({ MAP_STREETS_FILE: fileOf(content) });

  await expect(starting).rejects.toThrow(new RegExp(`MAP_STREETS_FILE.*${cause}`));
});
