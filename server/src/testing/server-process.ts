import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { packageRoot } from '../package-root';
import { apiClient, connectSocket } from './api-client';

export const BUILT_COMMAND = join(packageRoot, 'dist/cli/main.js');

/** The built command as a process of its own, on a free loopback port. */
export async function startServerProcess(
  environment: Record<string, string | undefined>,
  args = [BUILT_COMMAND, 'demo'],
) {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, PORT: '0', HOST: '127.0.0.1', RATE_LIMIT_SCALE: '100000', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findPort(chunk) {
      const found = /(?:127\.0\.0\.1:|"port":)(\d+)/.exec(String(chunk));
      if (!found) return;
      child.stdout.off('data', findPort).resume();
      resolve(found[1]);
    });
    void exited.then(([code]) => reject(new Error(`The server exited with ${code}.`)));
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    child,
    as: (token?: string) => apiClient(url, token),
    connect: (token?: string) => connectSocket(url, token),
    /** Ends it with no chance to tidy up. */
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
