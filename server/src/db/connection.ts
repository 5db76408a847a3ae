import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import type { Logger } from '../log';
import type { Settings } from '../settings';
import * as firstTables from './migrations/001-first-tables';
import * as paymentChecks from './migrations/002-payment-checks';
import * as approximateAddresses from './migrations/003-approximate-addresses';
import { postgresPool } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

const MIGRATIONS = {
  '001-first-tables': firstTables,
  '002-payment-checks': paymentChecks,
  '003-approximate-addresses': approximateAddresses,
};

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'chicken-mutton.sqlite');
}

/** Opens the database that the settings name, and brings its tables up to date. */
export async function openDatabase({ DATA_DIR, DATABASE_URL }: Settings, log: Logger): Promise<Database> {
  if (!DATABASE_URL) mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const dialect = DATABASE_URL
    ? new PostgresDialect({ pool: postgresPool(DATABASE_URL, log) })
    : sqliteDialect(sqlitePath(DATA_DIR));
  const db = new Kysely<Tables>({ dialect });

  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
