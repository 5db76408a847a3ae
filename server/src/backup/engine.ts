import type { Progress } from '../progress';

/** What backing up and restoring need of SQLite or PostgreSQL. Paths name uncompressed copies. */
export interface BackupEngine {
  name: keyof typeof SIGNATURES;
  /** Writes the database as it is at one moment, while a server goes on writing to it. */
  copyTo(path: string, onProgress?: Progress): Promise<void>;
  /** Whether a copy is whole and is of this product's database. */
  isSound(path: string): Promise<boolean>;
  /**
   * Puts a copy in the database's place, whole or not at all. Refuses while anything else is connected.
   * If the database holds data, `keep` first gets a copy of it, and may throw to stop.
   */
  replaceWith(path: string, keep: (copyTo: (path: string) => Promise<void>) => Promise<void>): Promise<void>;
}

/** How each database's copies begin. */
export const SIGNATURES = { SQLite: 'SQLite format 3', PostgreSQL: 'PGDMP' };

/** These have rows even in a database that nobody has used. */
export const BOOKKEEPING_TABLE = /^(storedSettings$|kysely_|sqlite_|socket_io_)/;

export function inUse(): Error {
  return new Error('A server or another program is using the database. Stop it, then restore. Nothing was changed.');
}
