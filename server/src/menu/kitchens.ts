import { isWithinHours, type Kitchen, nameKey, type OpeningSpell } from '@chicken-mutton/core';
import { notFound } from '../api-error';
import type { Database, KitchenRow } from '../db/tables';

export function toKitchen(row: KitchenRow, now: number): Kitchen {
  const { id, name, lat, lng, address, phone, fssai, gstin } = row;
  const hours = JSON.parse(row.hours) as OpeningSpell[];
  const open = row.open === 1;
  return {
    id,
    name,
    lat,
    lng,
    address,
    phone,
    fssai,
    gstin,
    hours,
    open,
    takingOrders: open && isWithinHours(hours, now),
  };
}

export async function readKitchen(db: Database, id: string): Promise<KitchenRow> {
  const kitchen = await db.selectFrom('kitchens').selectAll().where('id', '=', id).executeTakeFirst();
  if (!kitchen) throw notFound('kitchen');
  return kitchen;
}

/** Call it in the transaction that changes a kitchen or its dishes, and announce a `menu` after the commit. */
export function markMenuChanged(db: Database, kitchenId: string): Promise<KitchenRow> {
  return db
    .updateTable('kitchens')
    .set((row) => ({ menuVersion: row('menuVersion', '+', 1) }))
    .where('id', '=', kitchenId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listKitchens(db: Database): Promise<KitchenRow[]> {
  return db.selectFrom('kitchens').selectAll().orderBy('id').execute();
}

export function noSuchKitchen(name: string, kitchens: KitchenRow[]): string {
  const known = kitchens.map((kitchen) => kitchen.name).join(', ');
  return `No kitchen is named "${name}". ${known ? `The kitchens are: ${known}.` : 'Run "import kitchens" first.'}`;
}

export async function kitchenNamed(db: Database, name: string): Promise<KitchenRow> {
  const kitchens = await listKitchens(db);
  const kitchen = kitchens.find((other) => other.nameKey === nameKey(name));
  if (!kitchen) throw new Error(noSuchKitchen(name, kitchens));
  return kitchen;
}
