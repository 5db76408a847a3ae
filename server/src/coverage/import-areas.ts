import { FIELDS, formatRupees, nameKey } from '@chicken-mutton/core';
import { v7 as newId } from 'uuid';
import type { Context } from '../context';
import { chunks } from '../db/chunks';
import { takeTurn } from '../db/engine';
import { readStoredSetting, writeStoredSetting } from '../db/stored-settings';
import { type Database, type ServiceAreaRow, type Tables, toFlag } from '../db/tables';
import { listKitchens, noSuchKitchen } from '../menu/kitchens';
import { asTyped, field, flag, latitude, longitude, text, wordKey } from '../spreadsheets/cells';
import { type Change, differences, type ImportOptions, type ImportResult } from '../spreadsheets/changes';
import { optional, readTable, required, type Table, type TableSource } from '../spreadsheets/read-table';
import { amount } from '../spreadsheets/rupees';

/** India has fewer than 20,000 PIN codes. */
const MAX_PINCODES = 50_000;

const pincode = field((cell) => FIELDS.pincode(asTyped(cell)));

const COLUMNS = {
  pincode: required(pincode, 'pin', 'postal code', 'postcode', 'zip'),
  city: required(field(FIELDS.city), 'town', 'district'),
  state: required(field(FIELDS.state), 'state name'),
  lat: required(latitude, 'latitude'),
  lng: required(longitude, 'longitude', 'lon', 'long'),
  kitchen: required(text(80), 'kitchen name'),
  'minimum order': required(amount, 'min order', 'minimum', 'minimum order value', 'min order value'),
  'delivery fee': required(amount, 'fee', 'delivery charge', 'delivery charges', 'delivery fees'),
  active: optional(flag),
};

const LABELS = {
  ...{ city: 'city', state: 'state', lat: 'position', lng: 'position', kitchenId: 'kitchen' },
  ...{ minOrderPaise: 'minimum order', deliveryFeePaise: 'delivery fee', active: 'active' },
};

export type AreasFile = Table<typeof COLUMNS>;

/** PIN codes with the same terms share one service area. */
type Terms = Omit<ServiceAreaRow, 'id'>;
type Place = Terms & Omit<Tables['pincodes'], 'areaId'>;

const termsKey = ({ city, state, kitchenId, active, minOrderPaise, deliveryFeePaise }: Terms): string =>
  JSON.stringify([city, state, kitchenId, active, minOrderPaise, deliveryFeePaise]);

export function readAreasFile(source: TableSource): Promise<AreasFile> {
  return readTable(source, COLUMNS, MAX_PINCODES);
}

async function storedPlaces(db: Database): Promise<Map<string, Place>> {
  const places = await db
    .selectFrom('pincodes')
    .innerJoin('serviceAreas', 'serviceAreas.id', 'pincodes.areaId')
    .select(['pincode', 'lat', 'lng', 'city', 'state', 'kitchenId', 'active', 'minOrderPaise', 'deliveryFeePaise'])
    .execute();
  return new Map(places.map((place) => [place.pincode, place]));
}

/** Makes "PUNE" and "Pune" one city in the list that customers see. Mixed case wins, and then the first. */
function oneSpelling(names: string[]): (name: string) => string {
  const isMixed = (name: string): boolean => name !== name.toUpperCase() && name !== name.toLowerCase();
  const best = [...new Set(names)].sort((a, b) => Number(isMixed(b)) - Number(isMixed(a)));
  const byKey = new Map(best.toReversed().map((name) => [wordKey(name), name]));
  const byName = new Map(best.map((name) => [name, byKey.get(wordKey(name))]));
  return (name) => byName.get(name) ?? name;
}

async function wantedPlaces(db: Database, file: AreasFile, stored: Map<string, Place>): Promise<Map<string, Place>> {
  const kitchens = await listKitchens(db);
  const kitchenIds = new Map(kitchens.map((kitchen) => [kitchen.nameKey, kitchen.id]));
  const wanted = new Map<string, Place & { row: number }>();
  const listed = new Set(file.rows.map(({ pincode }) => pincode));
  const staying = [...stored.values()].filter(({ pincode }) => !listed.has(pincode));
  const spelt = oneSpelling([...staying, ...file.rows].flatMap(({ city, state }) => [city, state]));
  for (const given of file.rows) {
    const { row, pincode, lat, lng } = given;
    const [city, state] = [spelt(given.city), spelt(given.state)];
    const kitchenId = kitchenIds.get(nameKey(given.kitchen));
    if (!kitchenId) {
      file.problems.add(row, 'kitchen', noSuchKitchen(given.kitchen, kitchens));
      continue;
    }
    const place = {
      ...{ row, pincode, city, state, lat, lng, kitchenId },
      minOrderPaise: given['minimum order'],
      deliveryFeePaise: given['delivery fee'],
      active: toFlag(given.active ?? stored.get(pincode)?.active !== 0),
    };
    const first = wanted.get(pincode);
    const clash = first && differences(first, place, LABELS).join(', ');
    if (clash) file.problems.add(row, 'pincode', `${pincode} is also in row ${first.row}, and differs in: ${clash}.`);
    if (!first) wanted.set(pincode, place);
  }
  file.problems.throwIfAny();
  return wanted;
}

async function writePlaces(db: Database, places: Place[]): Promise<void> {
  const areas = await db.selectFrom('serviceAreas').selectAll().execute();
  const areaIds = new Map(areas.map((area) => [termsKey(area), area.id]));
  const newAreas: ServiceAreaRow[] = [];
  const pincodes = places.map((place) => {
    const { pincode, lat, lng, city, state, kitchenId, active, minOrderPaise, deliveryFeePaise } = place;
    let areaId = areaIds.get(termsKey(place));
    if (!areaId) {
      areaId = newId();
      areaIds.set(termsKey(place), areaId);
      newAreas.push({ id: areaId, city, state, kitchenId, active, minOrderPaise, deliveryFeePaise });
    }
    return { pincode, lat, lng, areaId };
  });

  for (const chunk of chunks(newAreas)) await db.insertInto('serviceAreas').values(chunk).execute();
  for (const chunk of chunks(pincodes)) {
    await db
      .insertInto('pincodes')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column('pincode').doUpdateSet(({ ref }) => ({
          areaId: ref('excluded.areaId'),
          lat: ref('excluded.lat'),
          lng: ref('excluded.lng'),
        })),
      )
      .execute();
  }
  await db.deleteFrom('serviceAreas').where('id', 'not in', db.selectFrom('pincodes').select('areaId')).execute();
  await writeStoredSetting(db, 'areasVersion', newId());
}

function describeChange(before: Place | undefined, place: Place): Change {
  const name = `${place.pincode} ${place.city}`;
  if (!before) {
    const terms = `minimum ${formatRupees(place.minOrderPaise)}, fee ${formatRupees(place.deliveryFeePaise)}`;
    return { kind: 'added', name, detail: place.active ? terms : 'not active' };
  }
  const kind = before.active && !place.active ? 'retired' : 'changed';
  return { kind, name, detail: differences(before, place, LABELS).join(', ') };
}

interface Plan {
  /** The `areasVersion` that it was worked out from. */
  version: string | undefined;
  places: Place[];
  kitchenIds: Set<string>;
  result: ImportResult;
}

/** PIN codes that the file leaves out stay as they are. */
async function planAreas(db: Database, file: AreasFile): Promise<Plan> {
  const version = await readStoredSetting(db, 'areasVersion');
  const stored = await storedPlaces(db);
  const wanted = await wantedPlaces(db, file, stored);
  const altered = [...wanted.values()]
    .map((place) => ({ place, change: describeChange(stored.get(place.pincode), place) }))
    .filter(({ change }) => change.detail);
  const places = altered.map(({ place }) => place);

  const leftOut = [...stored.values()].filter(({ pincode, active }) => active && !wanted.has(pincode)).length;
  const stillServed = `PIN codes that are not in this file and are still served: ${leftOut}. To stop serving one, import it with "no" under "active".`;
  return {
    version,
    places,
    kitchenIds: new Set(places.flatMap((place) => [place.kitchenId, (stored.get(place.pincode) ?? place).kitchenId])),
    result: {
      changes: altered.map(({ change }) => change),
      unchanged: wanted.size - altered.length,
      notes: leftOut > 0 ? [...file.notes, stillServed] : file.notes,
    },
  };
}

/** Call it in a transaction. An `earlier` plan is used unless another import has overtaken it. */
export async function applyAreas(db: Database, file: AreasFile, earlier?: Plan): Promise<Plan> {
  await takeTurn(db, 'import');
  const stillHolds = earlier && earlier.version === (await readStoredSetting(db, 'areasVersion'));
  const plan = stillHolds ? earlier : await planAreas(db, file);
  await writePlaces(db, plan.places);
  return plan;
}

export async function importAreas(
  context: Context,
  source: TableSource,
  { dryRun }: ImportOptions = {},
): Promise<ImportResult> {
  const file = await readAreasFile(source);
  // Comparing a country's PIN codes is the slow half, and on SQLite orders wait for the transaction.
  const plan = await planAreas(context.db, file);
  if (dryRun || plan.places.length === 0) return plan.result;

  const { kitchenIds, result } = await context.db.transaction().execute((db) => applyAreas(db, file, plan));
  for (const kitchenId of kitchenIds) await context.announce({ type: 'menu', message: { kitchenId } });
  return result;
}
