import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { type Context, openContext } from '../context';
import { createLog } from '../log';
import { packageRoot } from '../package-root';
import { readSettings } from '../settings';
import { startTestServer, type TestServerOptions } from './test-server';

/** A folder that lasts until the test ends. `save` writes a file in it. */
export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'chicken-mutton-files-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  async function save(content: string | Uint8Array, name = 'file.csv'): Promise<{ path: string }> {
    const path = join(folder, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
    return { path };
  }
  return { folder, save };
}

/** A running demo, and the separate connection to its database that an owner's command would have. */
export async function startWithOwner(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const owner: Context = await openContext(
    readSettings(server.database.environment),
    createLog('silent'),
    server.clock,
  );
  onTestFinished(async () => {
    await owner.db.destroy();
    await server.close();
  });
  return { server, owner, ...(await scratchFolder()) };
}

/** Runs the real command in a process of its own. */
export function runCommand(environment: object, ...args: string[]) {
  const command = ['--import', 'tsx', 'server/src/cli/main.ts', ...args];
  const options = { cwd: packageRoot, env: { ...process.env, DATABASE_URL: '', ...environment } };
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, command, options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}
