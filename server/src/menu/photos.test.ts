import { randomBytes } from 'node:crypto';
import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { isBlurhashValid } from 'blurhash';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startWithOwner } from '../testing/owner-files';
import { findDish } from '../testing/people';
import { exportMenu } from './export-menu';
import { importMenu } from './import-menu';
import { makePhotoVersions } from './photo-versions';

const picture = (background, width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background } });
const menuWith = (...photos) =>
  ['category,name,portion,price,photo', ...photos.map((photo, at) => `mutton,Dish ${at},full,300,${photo}`)].join('\n');

test('a photo is turned upright, loses its metadata and is served for good', async () => {
  const { server, owner, save } = await startWithOwner();
  const onItsSide = picture('red', 2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Private' } });
  await save(await onItsSide.jpeg().toBuffer(), 'Photos/Paya.JPG');

  await importMenu(owner, await save(menuWith('photos\\paya.jpg')), { kitchen: 'Pune' });

  const dish = await findDish(server, 'Dish 0');
  const [large, thumbnail] = await Promise.all(
    [dish.imageUrl, dish.thumbnailUrl].map((url) => fetch(server.url + url)),
  );
  const bytes = Buffer.from(await large.arrayBuffer());
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'webp', width: 900, height: 1200 });
  expect(bytes.toString('latin1')).not.toMatch(/Private|EXIF/);
  expect(await sharp(await thumbnail.arrayBuffer()).metadata()).toMatchObject({ width: 400, height: 300 });
  expect(thumbnail.headers.get('cache-control')).toContain('immutable');
  expect(isBlurhashValid(dish.blurhash).result).toBe(true);
  expect((await fetch(`${server.url}/photos/%00.webp`)).status).toBe(404);
});

test('a thumbnail is at most 25 kB, even of noise, and grey or see-through pictures work', async () => {
  const noise = sharp(
    randomBytes(400 * 300 * 3).map((byte) => (byte & 1) * 255),
    { raw: { width: 400, height: 300, channels: 3 } },
  );
  const others = [
    picture('grey').toColourspace('b-w').png(),
    picture('red').ensureAlpha(0).png(),
    picture('red').toColourspace('cmyk').jpeg(),
  ];

  for (const original of [noise.png(), ...others]) {
    const { thumbnail, blurhash } = await makePhotoVersions(await original.toBuffer());
    expect(thumbnail.length).toBeLessThanOrEqual(25_000);
    expect(isBlurhashValid(blurhash).result).toBe(true);
  }
});

test("photos come only from the menu file's folder, and each bad one is named", async () => {
  const { owner, save, folder } = await startWithOwner();
  const jpeg = await picture('red').jpeg().toBuffer();
  const outside = await save(jpeg, 'outside.jpg');
  await save(jpeg.subarray(0, jpeg.length / 2), 'menu/cut.jpg');
  await save('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'menu/drawing.jpg');
  await symlink(outside.path, join(folder, 'menu/link.jpg'));
  const cells = [
    '../outside.jpg',
    outside.path,
    'link.jpg',
    'https://photos.invalid/a.jpg',
    'gone.jpg',
    'cut.jpg',
    'drawing.jpg',
  ];

  const refusal = importMenu(owner, await save(menuWith(...cells), 'menu/menu.csv'), { kitchen: 'Pune' });

  expect((await refusal.catch(({ message }) => message)).split('\n').slice(1)).toEqual(
    [
      /Row 2.*outside the/,
      /Row 3.*outside the/,
      /Row 4.*outside the/,
      /Row 5.*not fetched/,
      /Row 6.*no file/,
      /Rows 7-8.*damaged/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test('an export keeps its photos, and a photo goes when the last dish stops showing it', async () => {
  const { server, owner, save, folder } = await startWithOwner();
  const load = async (csv, kitchen = 'Pune') => importMenu(owner, await save(csv), { kitchen });
  const stored = async () => (await owner.db.selectFrom('photos').select('name').execute()).length;
  await save(await picture('red').png().toBuffer(), 'red.png');
  await save(await picture('blue').png().toBuffer(), 'blue.png');
  await load(menuWith('red.png', 'red.png'));
  const dish = await findDish(server, 'Dish 0');

  expect((await load(await exportMenu(owner.db, 'Pune'))).changes).toEqual([]);
  expect((await load(menuWith('red.png', 'red.png'))).changes).toEqual([]);
  const portable = await exportMenu(owner.db, 'Pune', join(folder, 'saved'));
  await load(menuWith('red.png', 'blue.png'));
  expect([await findDish(server, 'Dish 0'), await stored()]).toEqual([dish, 4]);
  await load(menuWith('', 'blue.png'));
  expect([(await findDish(server, 'Dish 0')).imageUrl, await stored()]).toEqual([null, 2]);

  await load(portable, 'Lucknow');
  expect((await fetch(server.url + (await findDish(server, 'Dish 0', '226001')).imageUrl)).status).toBe(200);
});
