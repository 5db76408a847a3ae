import { sql } from 'kysely';
import type { Database } from '../db/tables';

/** Puts the tables back as 0.1.0 had them, so that the next start has every later migration to run. */
export async function rewindToFirstRelease(db: Database): Promise<void> {
  for (const undo of [
    'drop index "paymentsToCheck"',
    'alter table "paymentAttempts" drop column "checkDueAt"',
    'alter table "addresses" drop column "approximate"',
    `delete from kysely_migration where name <> '001-first-tables'`,
  ]) {
    await sql.raw(undo).execute(db);
  }
}
