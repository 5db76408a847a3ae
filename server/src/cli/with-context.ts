import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Context } from '../context';

/** Runs a command on the database that the settings name. Only `mayCreate` lets a mistyped DATA_DIR start a new one. */
export async function withContext<Result>(
  work: (context: Context) => Promise<Result>,
  { mayCreate = false } = {},
): Promise<Result> {
  const [{ openContext }, { sqlitePath }, { createLog }, { readSettings }] = await Promise.all([
    import('../context'),
    import('../db/connection'),
    import('../log'),
    import('../settings'),
  ]);
  const settings = readSettings(process.env);
  if (!mayCreate && !settings.DATABASE_URL && !existsSync(sqlitePath(settings.DATA_DIR))) {
    throw new Error(
      `There is no database in ${resolve(settings.DATA_DIR)}. Set DATA_DIR or DATABASE_URL, or begin with "import kitchens".`,
    );
  }

  // Standard output may be a CSV file, so the log stays out of it.
  const context = await openContext(settings, createLog('warn', process.stderr)).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(`Could not open the database: ${error.message || error.code}`);
    },
  );
  try {
    return await work(context);
  } finally {
    await context.db.destroy();
  }
}
