import type { Database } from './tables';

/** `areasVersion` changes with every import of areas, so each process can keep the list of cities until then. */
type Name = 'mode' | 'secret' | 'areasVersion';

export async function readStoredSetting(db: Database, name: Name): Promise<string | undefined> {
  const row = await db.selectFrom('storedSettings').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value;
}

export async function writeStoredSetting(db: Database, name: Name, value: string): Promise<void> {
  await db
    .insertInto('storedSettings')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Stores `first` unless a value is there already, and returns whichever stands. Processes that race agree. */
export async function settleStoredSetting(db: Database, name: Name, first: string): Promise<string> {
  const stored = await readStoredSetting(db, name);
  if (stored !== undefined) return stored;
  await db
    .insertInto('storedSettings')
    .values({ name, value: first })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return settleStoredSetting(db, name, first);
}
