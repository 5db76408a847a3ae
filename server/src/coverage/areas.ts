import { COVERAGE_RADIUS_METRES, distanceMetres, METRES_PER_DEGREE, type Point } from '@chicken-mutton/core';
import type { Database, KitchenRow } from '../db/tables';

/** A PIN code with its area's terms and kitchen. */
export interface Area {
  pincode: string;
  centre: Point;
  city: string;
  state: string;
  active: boolean;
  minOrderPaise: number;
  deliveryFeePaise: number;
  kitchen: KitchenRow;
}

export async function findArea(db: Database, pincode: string): Promise<Area | undefined> {
  const row = await db
    .selectFrom('pincodes')
    .innerJoin('serviceAreas', 'serviceAreas.id', 'pincodes.areaId')
    .innerJoin('kitchens', 'kitchens.id', 'serviceAreas.kitchenId')
    .selectAll('kitchens')
    .select(['pincodes.lat as centreLat', 'pincodes.lng as centreLng'])
    .select(['city', 'state', 'active', 'minOrderPaise', 'deliveryFeePaise'])
    .where('pincode', '=', pincode)
    .executeTakeFirst();
  if (!row) return undefined;
  const { centreLat, centreLng, city, state, active, minOrderPaise, deliveryFeePaise, ...kitchen } = row;
  const centre = { lat: centreLat, lng: centreLng };
  return { pincode, centre, city, state, active: active === 1, minOrderPaise, deliveryFeePaise, kitchen };
}

export async function findNearestArea(db: Database, position: Point): Promise<Area | undefined> {
  // A degree of longitude is shorter than one of latitude, by less than half anywhere in India.
  const reach = COVERAGE_RADIUS_METRES / METRES_PER_DEGREE;
  const centres = await db
    .selectFrom('pincodes')
    .select(['pincode', 'lat', 'lng'])
    .where((row) => row.between('lat', position.lat - reach, position.lat + reach))
    .where((row) => row.between('lng', position.lng - 2 * reach, position.lng + 2 * reach))
    .execute();
  const [nearest] = centres
    .map((centre) => ({ pincode: centre.pincode, metres: distanceMetres(position, centre) }))
    .filter(({ metres }) => metres <= COVERAGE_RADIUS_METRES)
    .sort((a, b) => a.metres - b.metres);
  return nearest && findArea(db, nearest.pincode);
}
