import { nameKey, withLatinDigits } from '@chicken-mutton/core';
import { v7 as newId } from 'uuid';
import type { Context } from '../context';
import { takeTurn } from '../db/engine';
import type { Database, KitchenRow } from '../db/tables';
import { asTyped, BadCell, type CellParser, latitude, longitude, quoted, text } from '../spreadsheets/cells';
import { type Change, differences, givenOr, type ImportOptions, type ImportResult } from '../spreadsheets/changes';
import { openingHours } from '../spreadsheets/hours';
import { optional, readTable, required, type Table, type TableSource } from '../spreadsheets/read-table';
import { listKitchens, markMenuChanged } from './kitchens';

const MAX_KITCHENS = 1_000;

function code(pattern: RegExp, expected: string): CellParser<string> {
  return (cell) => {
    const value = pattern.exec(withLatinDigits(asTyped(cell).toUpperCase()).replace(/[\s().-]/g, ''))?.[1];
    if (value) return value;
    throw new BadCell(`${quoted(cell)} is not ${expected}.`);
  };
}

const phone = code(/^(?:(?:\+|00)?91)?0?([1-9]\d{9})$/, 'one mobile number, or one landline with its STD code');
const fssai = code(/^(\d{14})$/, 'a 14-digit FSSAI number');
const gstin = code(/^(\d\d[A-Z]{5}\d{4}[A-Z][\dA-Z]{3})$/, 'a 15-character GSTIN like 27AAAAA0000A1Z5');

const COLUMNS = {
  name: required(text(80), 'kitchen', 'kitchen name'),
  lat: required(latitude, 'latitude'),
  lng: required(longitude, 'longitude', 'lon', 'long'),
  address: optional(text(300)),
  phone: optional(phone, 'phone number', 'phone no', 'mobile', 'contact'),
  hours: optional(openingHours, 'opening hours', 'timings', 'timing'),
  fssai: optional(fssai, 'fssai number', 'fssai no', 'fssai licence', 'fssai license'),
  gstin: optional(gstin, 'gst', 'gst number', 'gst no'),
};

const LABELS = {
  ...{ name: 'spelling', lat: 'position', lng: 'position', address: 'address' },
  ...{ phone: 'phone', hours: 'hours', fssai: 'FSSAI number', gstin: 'GSTIN' },
};

export type KitchensFile = Table<typeof COLUMNS>;

export async function readKitchensFile(source: TableSource): Promise<KitchensFile> {
  const file = await readTable(source, COLUMNS, MAX_KITCHENS);
  const firstRows = new Map<string, number>();
  for (const { name, row } of file.rows) {
    const first = firstRows.get(nameKey(name));
    if (first) file.problems.add(row, 'name', `${quoted(name)} is also in row ${first}.`);
    else firstRows.set(nameKey(name), row);
  }
  file.problems.throwIfAny();
  return file;
}

/** Call it in a transaction. Kitchens that the file leaves out, and every open switch, stay as they are. */
export async function applyKitchens(
  db: Database,
  file: KitchensFile,
  { dryRun }: ImportOptions = {},
): Promise<ImportResult & { changedIds: string[] }> {
  await takeTurn(db, 'import');
  const stored = new Map((await listKitchens(db)).map((kitchen) => [kitchen.nameKey, kitchen]));
  const changes: Change[] = [];
  const changedIds: string[] = [];

  for (const { name, lat, lng, ...given } of file.rows) {
    const before = stored.get(nameKey(name));
    const details = {
      ...{ name, lat, lng },
      hours: givenOr(given.hours && JSON.stringify(given.hours), before?.hours) ?? '[]',
      address: givenOr(given.address, before?.address),
      phone: givenOr(given.phone, before?.phone),
      fssai: givenOr(given.fssai, before?.fssai),
      gstin: givenOr(given.gstin, before?.gstin),
    };
    if (!before) {
      changes.push({ kind: 'added', name, detail: '' });
      const kitchen: KitchenRow = { ...details, id: newId(), nameKey: nameKey(name), open: 1, menuVersion: 1 };
      if (!dryRun) await db.insertInto('kitchens').values(kitchen).execute();
      continue;
    }
    const detail = differences(before, { ...before, ...details }, LABELS).join(', ');
    if (!detail) continue;
    changes.push({ kind: 'changed', name, detail });
    if (dryRun) continue;
    await db.updateTable('kitchens').set(details).where('id', '=', before.id).execute();
    await markMenuChanged(db, before.id);
    changedIds.push(before.id);
  }
  return { changes, changedIds, unchanged: file.rows.length - changes.length, notes: file.notes };
}

export async function importKitchens(
  context: Context,
  source: TableSource,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const file = await readKitchensFile(source);
  const { changedIds, ...result } = await context.db.transaction().execute((db) => applyKitchens(db, file, options));
  for (const kitchenId of changedIds) await context.announce({ type: 'menu', message: { kitchenId } });
  return result;
}
