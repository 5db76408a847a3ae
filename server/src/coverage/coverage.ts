import type { Coverage } from '@chicken-mutton/core';
import { type Context, oncePerContext } from '../context';
import { readStoredSetting } from '../db/stored-settings';
import { toKitchen } from '../menu/kitchens';
import type { Area } from './areas';

interface Reach {
  cities: string[];
  /** The oldest kitchen that delivers anywhere; visitors from outside browse its menu. */
  firstKitchenId: string | null;
}

const keptOf = oncePerContext((): { version?: string; reach?: Reach } => ({}));

async function currentReach(context: Context): Promise<Reach> {
  const kept = keptOf(context);
  const version = await readStoredSetting(context.db, 'areasVersion');
  if (kept.reach && kept.version === version) return kept.reach;

  const areas = await context.db
    .selectFrom('serviceAreas')
    .select(['city', 'kitchenId'])
    .where('active', '=', 1)
    .orderBy('kitchenId')
    .execute();
  const reach = {
    cities: [...new Set(areas.map(({ city }) => city))].sort(),
    firstKitchenId: areas[0]?.kitchenId ?? null,
  };
  Object.assign(kept, { version, reach });
  return reach;
}

export async function describeCoverage(context: Context, area: Area | undefined, asked?: string): Promise<Coverage> {
  const { cities, firstKitchenId } = await currentReach(context);
  const active = area?.active ? area : undefined;
  const served = active !== undefined && toKitchen(active.kitchen, context.clock.now()).takingOrders;
  return {
    served,
    kitchenClosed: active !== undefined && !served,
    pincode: area?.pincode ?? asked ?? null,
    city: area?.city ?? null,
    state: area?.state ?? null,
    lat: area?.centre.lat ?? null,
    lng: area?.centre.lng ?? null,
    cities,
    kitchenId: active?.kitchen.id ?? null,
    browseKitchenId: active?.kitchen.id ?? firstKitchenId,
    minOrderPaise: active?.minOrderPaise ?? null,
    deliveryFeePaise: active?.deliveryFeePaise ?? null,
  };
}
