// The scripts in plain JavaScript run on a fresh clone, before any library is installed.
import { spawn } from 'node:child_process';
import { resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '..');

/** Runs a program at the project's root and resolves with its exit code. */
export function run(command, args, options = {}) {
  return new Promise((resolveCode, reject) => {
    spawn(command, args, { cwd: root, stdio: 'inherit', ...options })
      .on('error', reject)
      .on('close', (code) => resolveCode(code ?? 1));
  });
}

/** Runs the npm that started this script, which needs no shell on any system. */
export function npm(args, options) {
  return run(process.execPath, [process.env.npm_execpath, ...args], options);
}

/** Output for standard error alone, so that a command's own output can be piped. */
export const TO_STDERR = { stdio: ['ignore', 2, 2] };

/** Announces slow work, shows that it is still going, and stops the script if it fails. */
export async function step(title, work) {
  const startedAt = Date.now();
  const seconds = () => Math.round((Date.now() - startedAt) / 1000);
  console.error(`▸ ${title}`);
  const heartbeat = setInterval(() => console.error(`  … still working (${seconds()} s)`), 20_000);
  const code = await work().finally(() => clearInterval(heartbeat));
  if (code) {
    console.error(`✗ Failed: ${title}`);
    process.exit(code);
  }
  console.error(`✓ Done in ${seconds()} s`);
}
