import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import pg from 'pg';
import { type BackupEngine, BOOKKEEPING_TABLE, inUse } from './engine';

/** Anyone on the machine can read a command line, so the password travels in the environment. */
export function toolConnection(databaseUrl: string): { dbname: string; env: { PGPASSWORD?: string } } {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  url.search = url.search.replace(/(?<=[?&])password=[^&]*&?/, '').replace(/[?&]$/, '');
  return { dbname: url.href, env: password ? { PGPASSWORD: password } : {} };
}

async function runTool(tool: 'pg_dump' | 'pg_restore', options: string[], env = {}): Promise<string> {
  try {
    return (await promisify(execFile)(tool, options, { env: { ...process.env, ...env } })).stdout;
  } catch (error) {
    const { code, stderr, message } = error as NodeJS.ErrnoException & { stderr?: string };
    if (code !== 'ENOENT') throw new Error(`${tool} failed, and nothing was changed:\n${stderr?.trim() || message}`);
    throw new Error(`${tool} is not installed. Install PostgreSQL's client tools, at least as new as the server.`);
  }
}

/** Refuses a database that is in use, and says whether there is anything to lose. */
async function inspect(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    const others = await client.query(
      `select 1 from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()
       and usename is not null and coalesce(backend_type, 'client backend') = 'client backend'`,
    );
    if (others.rowCount) throw inUse();
    const tables = await client.query('select tablename from pg_tables where schemaname = current_schema()');
    for (const { tablename } of tables.rows.filter((table) => !BOOKKEEPING_TABLE.test(table.tablename))) {
      if ((await client.query(`select 1 from ${pg.escapeIdentifier(tablename)} limit 1`)).rowCount) return true;
    }
    return false;
  } finally {
    await client.end();
  }
}

export function postgresEngine(databaseUrl: string): BackupEngine {
  const { dbname, env } = toolConnection(databaseUrl);
  const connection = [`--dbname=${dbname}`, '--no-password'];
  const copyTo = async (path: string): Promise<void> =>
    void (await runTool('pg_dump', [...connection, '--format=custom', '--compress=0', `--file=${path}`], env));

  return {
    name: 'PostgreSQL',
    copyTo,
    isSound: async (path) => / TABLE \S+ storedSettings /.test(await runTool('pg_restore', ['--list', path])),
    async replaceWith(path, keep) {
      if (await inspect(databaseUrl)) await keep(copyTo);
      const options = ['--clean', '--if-exists', '--single-transaction', '--no-owner', '--no-privileges'];
      await runTool('pg_restore', [...connection, ...options, path], env);
    },
  };
}
