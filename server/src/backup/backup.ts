import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { Transform } from 'node:stream';
import { createGunzip, createGzip } from 'node:zlib';
import { indianDateTime } from '@chicken-mutton/core';
import { sqlitePath } from '../db/connection';
import type { Progress } from '../progress';
import type { Settings } from '../settings';
import { type BackupEngine, SIGNATURES } from './engine';
import { postgresEngine } from './postgres';
import { sqliteEngine } from './sqlite';

/** Gives the way to show the progress of one step. */
type Steps = (step: string) => Progress;

const engineOf = ({ DATA_DIR, DATABASE_URL }: Settings): BackupEngine =>
  DATABASE_URL ? postgresEngine(DATABASE_URL) : sqliteEngine(sqlitePath(resolve(DATA_DIR)));

function freshName(folder: string, prefix: string): string {
  const stamp = indianDateTime(Date.now()).replace('T', '-').replaceAll(':', '');
  for (let count = 1; ; count += 1) {
    const path = join(folder, `${prefix}-${stamp}${count > 1 ? `-${count}` : ''}.backup.gz`);
    if (!existsSync(path)) return path;
  }
}

/** Work in progress stays in a private folder beside its destination, so finishing is one rename. */
async function withScratch<Result>(parent: string, work: (folder: string) => Promise<Result>): Promise<Result> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(parent, '.unfinished-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

async function convert(from: string, through: Transform, to: string, onProgress?: Progress): Promise<void> {
  const { size } = statSync(from);
  const source = createReadStream(from, { highWaterMark: 1024 * 1024 });
  const finished = pipeline(source, through, createWriteStream(to, { mode: 0o600, flush: true }));
  source.on('data', () => onProgress?.(source.bytesRead, size));
  await finished;
}

/** A backup is the database's own kind of copy, gzipped. The gzip checksum is what reveals later damage. */
function writeBackup(path: string, copyTo: (copy: string) => Promise<void>, steps?: Steps): Promise<void> {
  return withScratch(dirname(path), async (folder) => {
    await copyTo(join(folder, 'copy'));
    await convert(join(folder, 'copy'), createGzip({ level: 1 }), join(folder, 'packed'), steps?.('Compressing'));
    await rename(join(folder, 'packed'), path);
  });
}

/** `destination` is a new file, or a folder to put a dated one in. Returns the file's path. */
export async function backUp(settings: Settings, destination: string, steps?: Steps): Promise<string> {
  const isFolder = /[/\\]$/.test(destination) || statSync(destination, { throwIfNoEntry: false })?.isDirectory();
  const path = resolve(isFolder ? freshName(destination, 'chicken-mutton') : destination);
  if (existsSync(path)) throw new Error(`${path} exists already. Give a new name, or a folder.`);

  const engine = engineOf(settings);
  const copyAndCheck = async (copy: string): Promise<void> => {
    await engine.copyTo(copy, steps?.('Copying'));
    if (!(await engine.isSound(copy)))
      throw new Error('The database is damaged or was never set up. No backup was made.');
  };
  await writeBackup(path, copyAndCheck, steps);
  return path;
}

async function unpack(backup: string, copy: string, engine: BackupEngine, steps?: Steps): Promise<void> {
  const damaged = new Error(`${backup} is damaged, or is not a backup of this product. Nothing was changed.`);
  await convert(backup, createGunzip(), copy, steps?.('Unpacking')).catch((error: NodeJS.ErrnoException) => {
    throw error.code?.startsWith('Z_') ? damaged : error;
  });
  const start = await text(createReadStream(copy, { end: 20 }));
  const [madeBy] = Object.entries(SIGNATURES).find(([, signature]) => start.startsWith(signature)) ?? [];
  if (madeBy && madeBy !== engine.name) {
    throw new Error(
      `${backup} is a ${madeBy} backup, but the settings name a ${engine.name} database. Check DATABASE_URL.`,
    );
  }
  if (!madeBy || !(await engine.isSound(copy))) throw damaged;
}

/** Data that is there already goes only with `replace`, and is backed up first. Returns where it was kept. */
export async function restore(
  settings: Settings,
  backup: string,
  { replace = false, steps }: { replace?: boolean; steps?: Steps } = {},
): Promise<string | undefined> {
  if (!statSync(backup, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file at ${backup}.`);
  const engine = engineOf(settings);
  const dataDir = resolve(settings.DATA_DIR);
  let kept: string | undefined;

  await withScratch(dataDir, async (folder) => {
    const copy = join(folder, 'copy');
    await unpack(backup, copy, engine, steps);
    await engine.replaceWith(copy, async (copyTo) => {
      if (!replace) throw new Error('The database holds data. Add --replace to back that up and then overwrite it.');
      kept = freshName(dataDir, 'before-restore');
      await writeBackup(kept, copyTo, steps);
    });
  });
  return kept;
}
