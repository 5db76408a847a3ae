import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root, step, TO_STDERR } from './run.js';

const NOT_SOURCE = /^(node_modules|dist|android|ios|testing|\..*|.*\.test\.tsx?|.*\.tsbuildinfo|expo-env\.d\.ts)$/;

function lockedPackages(file) {
  return existsSync(join(root, file)) ? JSON.parse(readFileSync(join(root, file), 'utf8')).packages : {};
}

export async function ensureInstalled() {
  const installed = lockedPackages('node_modules/.package-lock.json');
  const upToDate = Object.entries(lockedPackages('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.startsWith('node_modules/') || optional || installed[path]?.version === version,
  );
  if (upToDate) return;
  await step('Installing libraries (a few minutes if SQLite has to be compiled)', () =>
    npm(['ci', '--include=dev', '--no-audit', '--no-fund'], { ...TO_STDERR, env: { ...process.env, SKIP_BUILD: '1' } }),
  );
}

function addToHash(hash, path) {
  for (const entry of readdirSync(join(root, path), { withFileTypes: true })) {
    if (NOT_SOURCE.test(entry.name)) continue;
    const child = join(path, entry.name);
    if (entry.isDirectory()) addToHash(hash, child);
    else hash.update(child).update(readFileSync(join(root, child)));
  }
}

/** Runs `build` unless `output` was built from these very sources. */
async function ensureBuilt(output, sourceFolders, build) {
  const hash = createHash('sha256').update(readFileSync(join(root, 'package-lock.json')));
  for (const folder of [...sourceFolders, 'scripts']) addToHash(hash, folder);
  const fingerprint = hash.digest('hex');

  const stamp = join(root, output, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await build();
  writeFileSync(stamp, fingerprint);
}

export function ensureServerBuilt() {
  return ensureBuilt('dist/cli', ['core/src', 'server/src'], async () => {
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
    rmSync(join(root, 'dist/cli'), { recursive: true, force: true });
    await build({
      absWorkingDir: root,
      entryPoints: ['server/src/cli/main.ts'],
      outdir: 'dist/cli',
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(dependencies),
    });
  });
}

export function ensureWebBuilt() {
  return ensureBuilt('dist/web', ['core/src', 'mobile'], () =>
    step('Building the web app (a minute or two)', () => npm(['exec', '--', 'tsx', 'scripts/build-web.ts'], TO_STDERR)),
  );
}

export async function setUp() {
  await ensureInstalled();
  await ensureServerBuilt();
  await ensureWebBuilt();
}

/** Runs the `chicken-mutton` command in this process, so that signals reach the server itself. */
export async function runCommand(args) {
  process.argv.splice(2, Infinity, ...args);
  await import('../dist/cli/main.js');
}
