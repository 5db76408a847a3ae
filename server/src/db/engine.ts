import { PostgresAdapter, type QueryExecutorProvider, sql } from 'kysely';

export function isPostgres(db: QueryExecutorProvider): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/**
 * Makes transactions that take the same name run one after another, across processes.
 * On SQLite they already do: each begins by taking the database's one write lock.
 */
export async function takeTurn(transaction: QueryExecutorProvider, name: string): Promise<void> {
  if (isPostgres(transaction)) await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(transaction);
}

const OUTAGE_CODE = /^(SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|ENOENT|08|53|57P|58)/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** True when the database is down, full or busy, rather than our query being wrong. */
export function isOutage(error: Error & { code?: unknown }): boolean {
  return OUTAGE_CODE.test(String(error.code)) || OUTAGE_MESSAGE.test(error.message);
}
