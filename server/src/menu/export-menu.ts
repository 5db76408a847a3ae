import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import type { Portion } from '@chicken-mutton/core';
import type { Database, DishRow } from '../db/tables';
import { csvOpening, csvRupees } from '../spreadsheets/write-csv';
import { toDish } from './dishes';
import { kitchenNamed } from './kitchens';
import { MENU_COLUMNS } from './menu-file';

type Heading = keyof typeof MENU_COLUMNS;
const HEADINGS = Object.keys(MENU_COLUMNS) as Heading[];

function toCells(row: DishRow, portion: Portion, photoPrefix: string): Record<Heading, string | null> {
  const { category, name, description, group, heat, bone, preparation, allergens, photoCredit } = toDish(row);
  return {
    ...{ category, name, description, group, heat, bone, preparation },
    portion: portion.name,
    price: csvRupees(portion.pricePaise),
    photo: row.largePhoto && photoPrefix + row.largePhoto,
    'photo credit': photoCredit,
    size: portion.size,
    // Excel would open "2-3" as a date.
    serves: portion.serves?.replace('-', ' to ') ?? null,
    allergens: allergens && (allergens.join(', ') || 'none'),
    available: row.available ? 'yes' : 'no',
  };
}

async function savePhotos(db: Database, dishes: DishRow[], folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const name of new Set(dishes.flatMap(({ largePhoto }) => largePhoto ?? []))) {
    const { bytes } = await db.selectFrom('photos').select('bytes').where('name', '=', name).executeTakeFirstOrThrow();
    await writeFile(join(folder, name), bytes);
  }
}

/**
 * A kitchen's menu as CSV that imports unchanged. A photo is given by its stored name.
 * With `photosFolder` the pictures are saved too, so that the file also imports into another database.
 */
export async function exportMenu(db: Database, kitchen: string, photosFolder?: string): Promise<string> {
  const dishes = await db
    .selectFrom('dishes')
    .selectAll()
    .where('kitchenId', '=', (await kitchenNamed(db, kitchen)).id)
    .where('retired', '=', 0)
    .orderBy('position')
    .execute();
  if (photosFolder) await savePhotos(db, dishes, photosFolder);

  const photoPrefix = photosFolder ? `${basename(resolve(photosFolder))}/` : '';
  const rows = dishes.flatMap((dish) => toDish(dish).portions.map((portion) => toCells(dish, portion, photoPrefix)));
  return csvOpening(
    HEADINGS,
    rows.map((cells) => HEADINGS.map((heading) => cells[heading])),
  );
}
