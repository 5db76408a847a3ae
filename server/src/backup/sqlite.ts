import { existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { type BackupEngine, BOOKKEEPING_TABLE, inUse } from './engine';

const PAGES_PER_STEP = 2_000;

const isDamage = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError && /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

const tablesOf = (file: Sqlite.Database): string[] =>
  file.prepare<[], string>(`select name from sqlite_schema where type = 'table'`).pluck().all();

/** Refuses a database that is in use, and says whether there is anything to lose. */
function inspect(databasePath: string): boolean {
  const file = new Sqlite(databasePath, { timeout: 1_000 });
  try {
    // Leaving WAL mode folds the log into the file, and works only when nobody else has it open.
    file.pragma('journal_mode = DELETE');
    return tablesOf(file)
      .filter((table) => !BOOKKEEPING_TABLE.test(table))
      .some((table) => file.prepare(`select 1 from "${table}" limit 1`).get());
  } catch (error) {
    // Damage is a common reason to restore, and what is left may still be worth keeping.
    if (isDamage(error)) return true;
    throw error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY') ? inUse() : error;
  } finally {
    file.close();
  }
}

export function sqliteEngine(databasePath: string): BackupEngine {
  return {
    name: 'SQLite',

    async copyTo(path, onProgress) {
      if (!existsSync(databasePath)) throw new Error(`There is no database at ${databasePath}. Check DATA_DIR.`);
      const file = new Sqlite(databasePath, { timeout: 10_000 });
      try {
        // An open read pins one moment. Without it, SQLite starts the copy again after each write by the server.
        file.exec('begin');
        tablesOf(file);
        await file.backup(path, {
          progress({ totalPages, remainingPages }) {
            onProgress?.(totalPages - remainingPages, totalPages);
            return PAGES_PER_STEP;
          },
        });
      } finally {
        file.close();
      }
    },

    async isSound(path) {
      const file = new Sqlite(path);
      try {
        return file.pragma('quick_check', { simple: true }) === 'ok' && tablesOf(file).includes('storedSettings');
      } catch (error) {
        if (isDamage(error)) return false;
        throw error;
      } finally {
        file.close();
      }
    },

    async replaceWith(path, keep) {
      if (inspect(databasePath)) {
        await keep((copy) => copyFile(databasePath, copy));
        // A supervisor may have started the server again meanwhile.
        inspect(databasePath);
      }
      // A damaged database may have left its log, which SQLite would replay into the restored file.
      const log = `${databasePath}-wal`;
      if (existsSync(log)) await rename(log, `${log}.before-restore-${Date.now()}`);
      await rename(path, databasePath);
    },
  };
}
