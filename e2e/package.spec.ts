import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packageRoot } from '../server/src/package-root';
import { startServerProcess } from '../server/src/testing/server-process';
import { button, orderAsGuest } from './support/checkout-steps';
import { chooseArea } from './support/profile-steps';
import { test } from './support/test';
import { expectReached } from './support/tracking-steps';

/** Installs what `npm pack` makes into `folder`, and gives the path of its command. */
function installPackage(folder: string): string {
  const npm = (cwd: string, ...args: string[]) =>
    execFileSync('npm', [...args, '--loglevel=error'], {
      cwd,
      encoding: 'utf8',
      env: { ...process.env, SKIP_BUILD: '1' },
    });
  const [{ filename }] = JSON.parse(npm(packageRoot, 'pack', '--json', '--pack-destination', folder));

  // Compiling SQLite again would take minutes, so this installs the checkout's version and borrows its binary.
  const sqlite = 'node_modules/better-sqlite3';
  const { version } = JSON.parse(readFileSync(join(packageRoot, sqlite, 'package.json'), 'utf8'));
  npm(
    folder,
    'install',
    '--prefix',
    '.',
    '--ignore-scripts',
    '--prefer-offline',
    filename,
    `better-sqlite3@${version}`,
  );
  const binary = `${sqlite}/build/Release/better_sqlite3.node`;
  cpSync(join(packageRoot, binary), join(folder, binary));
  return join(folder, 'node_modules/.bin/chicken-mutton');
}

test('installed outside the checkout, the packed demo takes an order through its web app', async ({ newDevice }) => {
  test.setTimeout(400_000);
  const folder = mkdtempSync(join(tmpdir(), 'chicken-mutton-package-'));
  const demo = await startServerProcess({ DATA_DIR: join(folder, 'data') }, [installPackage(folder), 'demo']);
  try {
    const guest = await newDevice({ baseURL: demo.url });
    await guest.goto('/');
    await chooseArea(guest, '411001');
    await guest.getByRole('searchbox', { name: 'Search dishes' }).fill('butter chicken');
    await button(guest, 'Add Butter Chicken').click();
    await guest.getByRole('radio', { name: /^Full/ }).click();
    await button(guest, /^Add to cart/).click();
    await button(guest, /^View cart/).click();
    await orderAsGuest(guest);

    await expectReached(guest, 'Placed');
  } finally {
    await demo.kill();
    rmSync(folder, { recursive: true });
  }
});
