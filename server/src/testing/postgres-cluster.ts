import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const output = (command: string, ...args: string[]) => execFileSync(command, args, { encoding: 'utf8' }).trim();

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL server of one's own, free to be stopped. Needs PostgreSQL's programs, found through pg_config. */
export async function startPostgresCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'chicken-mutton-postgres-'));
  // PostgreSQL refuses to run as root.
  const uid = process.getuid?.() === 0 ? Number(output('id', '-u', 'postgres')) : undefined;
  if (uid) chownSync(folder, uid, 0);
  const programs = output('pg_config', '--bindir');
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(programs, program), ['-D', join(folder, 'data'), ...args], {
      uid,
      cwd: folder,
      stdio: 'ignore',
    });

  const port = await freePort();
  const start = () => run('pg_ctl', '-w', '-o', `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  run('initdb', '--no-sync', '-A', 'trust', '-E', 'UTF8', '-U', 'postgres');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}
