import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { postgresPool } from '../db/postgres';
import type { Logger } from '../log';

/**
 * Carries socket events between the server processes that share one PostgreSQL database.
 * `afterGap` runs when it is back after losing the database, and with it whatever the others sent meanwhile.
 */
export function openRelay(
  databaseUrl: string,
  log: Logger,
  afterGap: () => void,
): { adapter: ReturnType<typeof createAdapter>; close(): Promise<void> } {
  const onError = (err: Error): void => log.warn({ err }, 'event relay failed');
  const pool = postgresPool(databaseUrl, log, 3);
  let listener: pg.Client | undefined;
  let closed = false;

  // The adapter never gives back a listening connection that broke, which would drain a pool one restart at a time.
  // So it listens on a connection of its own.
  async function connect(): Promise<pg.Client> {
    // A promise that never settles ends the adapter's retries.
    if (closed) return new Promise(() => undefined);
    const isReturn = listener !== undefined;
    listener = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000, keepAlive: true });
    await listener.on('error', onError).connect();
    if (isReturn) afterGap();
    return Object.assign(listener, { release: () => undefined });
  }

  return {
    adapter: createAdapter({ connect, query: pool.query.bind(pool) } as unknown as pg.Pool, { errorHandler: onError }),
    async close() {
      closed = true;
      await Promise.all([listener?.removeAllListeners('end').end(), pool.end()]);
    },
  };
}
