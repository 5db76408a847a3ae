import type { Dish, Kitchen } from '@chicken-mutton/core';
import { notFound } from '../api-error';
import type { Context } from '../context';
import { toFlag } from '../db/tables';
import { toDish } from './dishes';
import { markMenuChanged, toKitchen } from './kitchens';

export async function setKitchenOpen(context: Context, kitchenId: string, open: boolean): Promise<Kitchen> {
  const kitchen = await context.db.transaction().execute(async (db) => {
    await db
      .updateTable('kitchens')
      .set({ open: toFlag(open) })
      .where('id', '=', kitchenId)
      .execute();
    return markMenuChanged(db, kitchenId);
  });
  await context.announce({ type: 'menu', message: { kitchenId } });
  return toKitchen(kitchen, context.clock.now());
}

export async function setDishAvailable(
  context: Context,
  kitchenId: string,
  id: string,
  available: boolean,
): Promise<Dish> {
  const dish = await context.db.transaction().execute(async (db) => {
    await markMenuChanged(db, kitchenId);
    return db
      .updateTable('dishes')
      .set({ available: toFlag(available) })
      .where((row) => row.and({ id, kitchenId, retired: 0 }))
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('dish'));
  });
  await context.announce({ type: 'menu', message: { kitchenId, dish: { id, available } } });
  return toDish(dish);
}
