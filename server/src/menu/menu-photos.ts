import { hash } from 'node:crypto';
import { readdir, readFile, realpath, stat } from 'node:fs/promises';
import { basename, dirname, isAbsolute, join, relative, resolve, sep } from 'node:path';
import { nameKey } from '@chicken-mutton/core';
import { chunks } from '../db/chunks';
import type { Database, DishRow, Tables } from '../db/tables';
import type { Progress } from '../progress';
import { BadCell, quoted } from '../spreadsheets/cells';
import type { MenuFile } from './menu-file';

const MAX_PHOTO_MB = 30;
const PHOTOS_AT_ONCE = 3;
/** Part of every name. Raise it when the sizes or the encoding change, since phones keep a name's picture for good. */
const RECIPE = 1;
const STORED_NAME = /^[0-9a-f]{32}\.webp$/;

export interface Photo {
  columns: Pick<DishRow, 'largePhoto' | 'thumbnailPhoto' | 'blurhash'>;
  /** Empty when the database has them already. */
  files: Tables['photos'][];
}

async function storedPhoto(db: Database, name: string): Promise<Photo | undefined> {
  const columns = await db
    .selectFrom('dishes')
    .select(['largePhoto', 'thumbnailPhoto', 'blurhash'])
    .where('largePhoto', '=', name)
    .limit(1)
    .executeTakeFirst();
  return columns && { columns, files: [] };
}

/** Windows and macOS ignore letter case in names, so a menu made there may not match its files exactly. */
async function findFile(folder: string, inside: string): Promise<string | undefined> {
  let path = folder;
  for (const part of inside.split(sep)) {
    const names = await readdir(path).catch((): string[] => []);
    const name = names.includes(part) ? part : names.find((other) => nameKey(other) === nameKey(part));
    if (!name) return undefined;
    path = join(path, name);
  }
  return realpath(path).catch(() => undefined);
}

async function readOriginal(folder: string, cell: string): Promise<Buffer> {
  if (/^([a-z]+:\/\/|www\.|data:)/i.test(cell)) {
    throw new BadCell('Photos are not fetched from the web. Save it beside the menu file and give its file name.');
  }
  const within = (path: string): string => {
    const inside = relative(folder, path);
    if (inside.split(sep)[0] !== '..' && !isAbsolute(inside) && !/^[a-z]:/i.test(inside)) return inside;
    throw new BadCell(`${quoted(cell)} is outside the menu file's folder. Move the photo there.`);
  };
  const path = await findFile(folder, within(resolve(folder, cell.replaceAll('\\', '/'))));
  // A link inside the folder may still lead out of it.
  const file = path && (await stat(join(folder, within(path))));
  if (!file || !file.isFile()) {
    const hint = STORED_NAME.test(basename(cell))
      ? ' This database does not hold it either: export with --photos.'
      : '';
    throw new BadCell(`There is no file ${quoted(cell)} beside the menu file.${hint}`);
  }
  if (file.size > MAX_PHOTO_MB * 1e6) throw new BadCell(`${quoted(cell)} is larger than ${MAX_PHOTO_MB} MB.`);
  return readFile(path);
}

async function preparePhoto(db: Database, folder: string, cell: string): Promise<Photo> {
  const exported = STORED_NAME.test(basename(cell)) && (await storedPhoto(db, basename(cell)));
  if (exported) return exported;

  // Naming a photo by its original spares a later import from converting it again.
  const original = await readOriginal(folder, cell);
  const id = hash('sha256', `${RECIPE}:${hash('sha256', original)}`).slice(0, 32);
  const [largePhoto, thumbnailPhoto] = [`${id}.webp`, `${id}-small.webp`];
  const stored = await storedPhoto(db, largePhoto);
  if (stored) return stored;

  const { large, thumbnail, blurhash } = await (await import('./photo-versions')).makePhotoVersions(original);
  return {
    columns: { largePhoto, thumbnailPhoto, blurhash },
    files: [
      { name: largePhoto, bytes: large },
      { name: thumbnailPhoto, bytes: thumbnail },
    ],
  };
}

/** Makes each photo that the menu names, by its cell. This is slow, so it happens before the import's transaction. */
export async function preparePhotos(
  db: Database,
  menuPath: string,
  { dishes, problems }: MenuFile,
  onProgress?: Progress,
): Promise<Map<string, Photo>> {
  const folder = await realpath(dirname(menuPath));
  const rows = dishes.flatMap((dish) => dish.rows);
  const waiting = [...new Set(dishes.flatMap(({ photo }) => photo ?? []))];
  const total = waiting.length;
  const photos = new Map<string, Photo>();
  let done = 0;

  async function work(): Promise<void> {
    for (let cell = waiting.shift(); cell; cell = waiting.shift()) {
      try {
        photos.set(cell, await preparePhoto(db, folder, cell));
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        for (const { photo, row } of rows) if (photo === cell) problems.add(row, 'photo', error.message);
      }
      onProgress?.(++done, total);
    }
  }
  await Promise.all(Array.from({ length: PHOTOS_AT_ONCE }, work));
  return photos;
}

/** Call it in the transaction that wrote the dishes. Stores the new photos and drops those that no dish shows. */
export async function settlePhotos(db: Database, photos: Photo[]): Promise<void> {
  const stored = new Set((await db.selectFrom('photos').select('name').execute()).map(({ name }) => name));
  if (photos.some(({ columns, files }) => files.length === 0 && !stored.has(columns.largePhoto ?? ''))) {
    throw new Error('Another import removed a photo of this menu just now. Nothing was changed; run this one again.');
  }
  const fresh = new Map(photos.flatMap(({ files }) => files).map((file) => [file.name, file]));
  const missing = [...fresh.values()].filter(({ name }) => !stored.has(name));
  for (const chunk of chunks(missing, 20)) await db.insertInto('photos').values(chunk).execute();

  const shown = (column: 'largePhoto' | 'thumbnailPhoto') =>
    db.selectFrom('dishes').select(column).where(column, 'is not', null).$castTo<{ name: string }>();
  await db
    .deleteFrom('photos')
    .where('name', 'not in', shown('largePhoto'))
    .where('name', 'not in', shown('thumbnailPhoto'))
    .execute();
}
