import { formatRupees, nameKey, type Portion, PORTIONS } from '@chicken-mutton/core';
import { v7 as newId } from 'uuid';
import type { Context } from '../context';
import { chunks } from '../db/chunks';
import { takeTurn } from '../db/engine';
import { type Database, type DishRow, toFlag } from '../db/tables';
import type { Progress } from '../progress';
import { type Change, differences, givenOr, type ImportOptions, type ImportResult } from '../spreadsheets/changes';
import type { TableSource } from '../spreadsheets/read-table';
import { kitchenNamed, markMenuChanged } from './kitchens';
import { dishKey, type FileDish, type MenuFile, readMenuFile } from './menu-file';
import { type Photo, preparePhotos, settlePhotos } from './menu-photos';

const LABELS = {
  ...{ name: 'spelling', description: 'description', largePhoto: 'photo', photoCredit: 'photo credit' },
  ...{ groupName: 'group', heat: 'heat', bone: 'bone', allergens: 'allergens', preparation: 'preparation' },
};
const NO_PHOTO = { largePhoto: null, thumbnailPhoto: null, blurhash: null };

export interface PreparedMenu extends MenuFile {
  photos: Map<string, Photo>;
}

const portionsOf = (dish?: DishRow): Portion[] => (dish ? (JSON.parse(dish.portions) as Portion[]) : []);

function toRow(
  dish: FileDish,
  photo: Photo | undefined,
  before: DishRow | undefined,
): Omit<DishRow, 'kitchenId' | 'position'> {
  const portions = dish.rows.map(({ portion, price, size, serves }): Portion => {
    const old = portionsOf(before).find(({ name }) => name === portion);
    return { name: portion, pricePaise: price, size: givenOr(size, old?.size), serves: givenOr(serves, old?.serves) };
  });
  const { largePhoto, thumbnailPhoto, blurhash } = photo?.columns ?? ((dish.photo !== null && before) || NO_PHOTO);
  return {
    ...{ largePhoto, thumbnailPhoto, blurhash },
    id: before?.id ?? newId(),
    category: dish.category,
    name: dish.name,
    nameKey: nameKey(dish.name),
    description: givenOr(dish.description, before?.description) ?? '',
    // A credit belongs to its photo, and never passes to a new one.
    photoCredit: givenOr(dish['photo credit'], before?.largePhoto === largePhoto ? before.photoCredit : null),
    groupName: givenOr(dish.group, before?.groupName),
    heat: givenOr(dish.heat, before?.heat),
    bone: givenOr(dish.bone, before?.bone),
    allergens: givenOr(dish.allergens && JSON.stringify(dish.allergens), before?.allergens),
    preparation: givenOr(dish.preparation, before?.preparation),
    portions: JSON.stringify(portions),
    // Unless the file says otherwise, the kitchen's sold-out switch stands.
    available: toFlag(dish.available ?? (before?.retired === 0 ? before.available === 1 : true)),
    retired: 0,
  };
}

function portionChanges(before: DishRow | undefined, after: DishRow): string[] {
  return PORTIONS.flatMap((name) => {
    const [old, now] = [before, after].map((dish) => portionsOf(dish).find((portion) => portion.name === name));
    if (!now) return old ? [`no ${name}`] : [];
    if (!old) return [`${name} ${formatRupees(now.pricePaise)}`];
    const pricePaise = `${name} ${formatRupees(old.pricePaise)} → ${formatRupees(now.pricePaise)}`;
    return differences(old, now, { pricePaise, size: `${name} size`, serves: `${name} serves` });
  });
}

function describeChange(before: DishRow | undefined, after: DishRow): Change {
  const { name } = after;
  if (!before || before.retired) return { kind: 'added', name, detail: portionChanges(undefined, after).join(', ') };
  const fields = differences(before, after, { ...LABELS, available: after.available ? 'available' : 'sold out' });
  return { kind: 'changed', name, detail: [...portionChanges(before, after), ...fields].join(', ') };
}

/** Call it in a transaction. The file is the whole menu: dishes that it leaves out are retired, and keep their ids. */
export async function applyMenu(
  db: Database,
  kitchenId: string,
  menu: PreparedMenu,
  { dryRun }: ImportOptions = {},
): Promise<ImportResult & { wrote: boolean }> {
  await takeTurn(db, 'import');
  // A sold-out switch starts by writing this row, so none can slip in between our reading and writing the dishes.
  await db.updateTable('kitchens').set({ id: kitchenId }).where('id', '=', kitchenId).execute();
  const rows = await db
    .selectFrom('dishes')
    .selectAll()
    .where('kitchenId', '=', kitchenId)
    .orderBy('position')
    .execute();
  const stored = new Map(rows.map((dish) => [dishKey(dish), dish]));

  const listed = menu.dishes.map((dish, position) => {
    const before = stored.get(dishKey(dish));
    const after = { ...toRow(dish, menu.photos.get(dish.photo ?? ''), before), kitchenId, position };
    return { before, after, change: describeChange(before, after) };
  });
  const listedIds = new Set(listed.map(({ after }) => after.id));
  const leftOut = rows.filter(({ id, retired }) => !retired && !listedIds.has(id));
  const altered = listed.filter(({ change }) => change.detail);
  const toWrite = listed.filter(({ before, after, change }) => change.detail || before?.position !== after.position);

  const wrote = !dryRun && toWrite.length + leftOut.length > 0;
  if (wrote) {
    const added = toWrite.flatMap(({ before, after }) => (before ? [] : after));
    const updated = toWrite.flatMap(({ before, after }) => (before ? after : []));
    for (const chunk of chunks(added)) await db.insertInto('dishes').values(chunk).execute();
    for (const dish of [...updated, ...leftOut.map((dish): DishRow => ({ ...dish, retired: 1 }))]) {
      await db.updateTable('dishes').set(dish).where('id', '=', dish.id).execute();
    }
    await settlePhotos(db, [...menu.photos.values()]);
    await markMenuChanged(db, kitchenId);
  }

  const onlyMoved = altered.length + leftOut.length === 0 && toWrite.length > 0;
  return {
    wrote,
    changes: [
      ...altered.map(({ change }) => change),
      ...leftOut.map(({ name }): Change => ({ kind: 'retired', name, detail: 'not in the file' })),
    ],
    unchanged: listed.length - altered.length,
    notes: onlyMoved ? [...menu.notes, 'The dishes are in a new order.'] : menu.notes,
  };
}

export async function prepareMenu(db: Database, source: TableSource, onProgress?: Progress): Promise<PreparedMenu> {
  const file = await readMenuFile(source);
  const photos = await preparePhotos(db, source.path, file, onProgress);
  file.problems.throwIfAny();
  return { ...file, photos };
}

export async function importMenu(
  context: Context,
  source: TableSource,
  options: ImportOptions & { kitchen: string; onProgress?: Progress },
): Promise<ImportResult> {
  const kitchenId = (await kitchenNamed(context.db, options.kitchen)).id;
  const menu = await prepareMenu(context.db, source, options.onProgress);
  const { wrote, ...result } = await context.db.transaction().execute((db) => applyMenu(db, kitchenId, menu, options));
  if (wrote) await context.announce({ type: 'menu', message: { kitchenId } });
  return result;
}
