import type { Dish, Portion } from '@chicken-mutton/core';
import { type Context, oncePerContext } from '../context';
import type { DishRow, KitchenRow } from '../db/tables';

const photoUrl = (name: string | null): string | null => name && `/photos/${name}`;

export function toDish(row: DishRow): Dish {
  const { id, kitchenId, category, name, description, blurhash, photoCredit, heat, bone, preparation } = row;
  return {
    ...{ id, kitchenId, category, name, description, blurhash, photoCredit, heat, bone, preparation },
    imageUrl: photoUrl(row.largePhoto),
    thumbnailUrl: photoUrl(row.thumbnailPhoto),
    group: row.groupName,
    allergens: row.allergens === null ? null : (JSON.parse(row.allergens) as string[]),
    portions: JSON.parse(row.portions) as Portion[],
    available: row.available === 1,
  };
}

const menusOf = oncePerContext(() => new Map<string, { version: number; dishes: Dish[] }>());

/** A kitchen's dishes in the owner's order, read again only when its `menuVersion` has moved. */
export async function currentDishes(context: Context, { id, menuVersion }: KitchenRow): Promise<Dish[]> {
  const kept = menusOf(context).get(id);
  if (kept?.version === menuVersion) return kept.dishes;

  const rows = await context.db
    .selectFrom('dishes')
    .selectAll()
    .where('kitchenId', '=', id)
    .where('retired', '=', 0)
    .orderBy('position')
    .execute();
  const dishes = rows.map(toDish);
  menusOf(context).set(id, { version: menuVersion, dishes });
  return dishes;
}
