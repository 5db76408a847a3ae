/**
 * Builds the web app into dist/web. `--quick` leaves out the slow brotli pass, for development.
 */
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { generateSW } from 'workbox-build';
import { addCompileHints, appDir, expoExport, listFiles, precompress } from './expo-export';

const root = path.resolve(import.meta.dirname, '..');
const outputDir = path.join(root, 'dist/web');
// A failed build must not replace a working one, so the result is moved into place last.
const stagingDir = path.join(appDir, 'dist/web');

/** Leaves exactly one file for each route: `/path` is `path.html`. */
async function tidyPages(): Promise<void> {
  // Expo writes each page again under every route group, such as `(customer)/cart.html`; nothing links to those.
  const groups = (await readdir(stagingDir)).filter((name) => name.startsWith('('));
  await Promise.all(groups.map((name) => rm(path.join(stagingDir, name), { recursive: true })));

  const folderPages = (await listFiles(stagingDir)).filter(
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

const { values } = parseArgs({ options: { quick: { type: 'boolean', default: false } } });

expoExport(['--platform', 'web', '--output-dir', stagingDir]);
await tidyPages();
await addCompileHints(stagingDir);
await addServiceWorker();
await precompress(stagingDir, !values.quick);
await rm(outputDir, { recursive: true, force: true });
await mkdir(path.dirname(outputDir), { recursive: true });
await rename(stagingDir, outputDir);
console.log(`The web app is in ${path.relative(process.cwd(), outputDir)}`);
