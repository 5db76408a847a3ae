import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface ScratchDatabase {
  /** The settings that name it, as environment variables. */
  environment: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function administer(adminUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the PostgreSQL server at `adminUrl` if there is one, or else SQLite in a new folder. */
export async function createScratchDatabase(adminUrl = process.env.SCRATCH_POSTGRES_URL): Promise<ScratchDatabase> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'chicken-mutton-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!adminUrl) return { environment: { DATA_DIR }, remove: removeFolder };

  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    environment: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administer(adminUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
