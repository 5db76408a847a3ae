import type { Mode } from '@chicken-mutton/core';
import { readStoredSetting, settleStoredSetting } from './stored-settings';
import type { Database } from './tables';

/** The demo marks a database before it loads anything, so kitchens with no mark are an owner's. */
async function modeOf(db: Database): Promise<string | undefined> {
  const kitchen = await db.selectFrom('kitchens').select('id').limit(1).executeTakeFirst();
  return (await readStoredSetting(db, 'mode')) ?? (kitchen && 'live');
}

export async function refuseOtherMode(db: Database, mode: Mode): Promise<void> {
  const held = (await modeOf(db)) ?? mode;
  if (held !== mode)
    throw new Error(`This database holds ${held} data. Point DATA_DIR or DATABASE_URL at another one.`);
}

/** Marks the database for this mode, unless it belongs to the other. */
export async function claimDatabase(db: Database, mode: Mode): Promise<void> {
  await refuseOtherMode(db, mode);
  // A process of the other mode may have marked it in between.
  if ((await settleStoredSetting(db, 'mode', mode)) !== mode) await refuseOtherMode(db, mode);
}
