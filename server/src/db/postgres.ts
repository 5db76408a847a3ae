import pg from 'pg';
import type { Logger } from '../log';

// Moments and counts fit a JavaScript number; pg would return them as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresPool(connectionString: string, log: Logger, size = 10): pg.Pool {
  const pool = new pg.Pool({ connectionString, max: size, connectionTimeoutMillis: 5_000 });
  // Without a listener on each client and on the pool, a restart of PostgreSQL ends the process.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => undefined);
  return pool;
}
