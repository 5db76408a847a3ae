/**
 * Builds the web app into dist/web. `--quick` leaves out the slow brotli pass, for development.
 */
import { execFileSync } from 'node:child_process';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const root = path.resolve(import.meta.dirname, '..');
const appDir = path.join(root, 'mobile');
const outputDir = path.join(root, 'dist/web');
// A failed build must not replace a working one, so the result is moved into place last.
const stagingDir = path.join(appDir, 'dist/web');

function exportPages(): void {
  const expo = createRequire(path.join(appDir, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', stagingDir], {
    cwd: appDir,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
  });
}

async function listFiles(): Promise<string[]> {
  const entries = await readdir(stagingDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

/** Leaves exactly one file for each route: `/path` is `path.html`. */
async function tidyPages(): Promise<void> {
  // Expo writes each page again under every route group, such as `(customer)/cart.html`; nothing links to those.
  const groups = (await readdir(stagingDir)).filter((name) => name.startsWith('('));
  await Promise.all(groups.map((name) => rm(path.join(stagingDir, name), { recursive: true })));

  const folderPages = (await listFiles()).filter(
    (file) => path.basename(file) === 'index.html' && path.dirname(file) !== stagingDir,
  );
  await Promise.all(folderPages.map((file) => rename(file, `${path.dirname(file)}.html`)));
}

async function addServiceWorker(): Promise<void> {
  await generateSW({
    globDirectory: stagingDir,
    globPatterns: ['**/*.{html,js,css,woff2,svg,ico,wav}'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    swDest: path.join(stagingDir, 'sw.js'),
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    ignoreURLParametersMatching: [/./],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    clientsClaim: true,
    // A new version waits for open tabs to close, since they may still need the old version's chunks.
    skipWaiting: false,
    runtimeCaching: [
      {
        urlPattern: /\/photos\//,
        handler: 'CacheFirst',
        options: { cacheName: 'photos', expiration: { maxEntries: 1200, purgeOnQuotaError: true } },
      },
    ],
  });
}

async function precompress(withBrotli: boolean): Promise<void> {
  const files = (await listFiles()).filter((file) => /\.(html|js|css|svg|json|ico)$/.test(file));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
      if (withBrotli) await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
    }),
  );
}

const { values } = parseArgs({ options: { quick: { type: 'boolean', default: false } } });

exportPages();
await tidyPages();
await addServiceWorker();
await precompress(!values.quick);
await rm(outputDir, { recursive: true, force: true });
await mkdir(path.dirname(outputDir), { recursive: true });
await rename(stagingDir, outputDir);
console.log(`The web app is in ${path.relative(process.cwd(), outputDir)}`);
