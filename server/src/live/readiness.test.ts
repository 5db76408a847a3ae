import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openContext } from '../context';
import { loadSampleData } from '../demo/sample-data';
import { createLog } from '../log';
import { packageRoot } from '../package-root';
import { readSettings, SETTING_NAMES } from '../settings';
import { createScratchDatabase } from '../testing/databases';
import { makeCertificate, scratchFolder } from '../testing/live-server';
import { startTestServer } from '../testing/test-server';
import { checkReadiness } from './readiness';

async function newInstall() {
  const database = await createScratchDatabase();
  onTestFinished(database.remove);
  const webRoot = scratchFolder();
  writeFileSync(join(webRoot, 'index.html'), '');
  const check = (more: Record<string, string> = { TRUSTED_PROXY: 'loopback' }) =>
    checkReadiness(readSettings({ ...database.environment, ...more }), webRoot);
  return { database, check };
}

/** Complete kitchens, in a database that no server has marked. */
async function withOwnersData() {
  const install = await newInstall();
  const context = await openContext(readSettings(install.database.environment), createLog('silent'));
  onTestFinished(() => context.db.destroy());
  await loadSampleData(context, { photos: false });
  return { ...install, db: context.db };
}

const naming = (...causes: string[]) => causes.map((cause) => expect.stringContaining(cause));

test('one run names every problem of a new install', async () => {
  const { check } = await newInstall();

  const { problems } = await check({
    PAYMENT_GATEWAY: 'no.mjs',
    MAP_STREETS_FILE: 'no.json',
    SMTP_URL: 'smtp://127.0.0.1',
  });

  expect(problems).toEqual(
    expect.arrayContaining(
      naming('needs HTTPS', 'import kitchens', 'SMTP_FROM', 'PAYMENT_GATEWAY', 'MAP_STREETS_FILE'),
    ),
  );
});

test('a complete install is ready, and each kitchen that cannot deliver is named', async () => {
  const { check, db } = await withOwnersData();
  expect(await check(makeCertificate(undefined, 3).files)).toEqual({
    problems: [],
    notes: naming('expires within a week', 'staff code', 'cash on delivery'),
  });

  const pune = await db.selectFrom('kitchens').select('id').where('name', '=', 'Pune').executeTakeFirstOrThrow();
  await db.updateTable('dishes').set({ available: 0 }).where('kitchenId', '=', pune.id).execute();
  await db.updateTable('kitchens').set({ open: 0 }).where('name', '=', 'Lucknow').execute();
  await db.updateTable('users').set({ deletionRequestedAt: 1 }).where('phone', '=', '9000000012').execute();

  expect((await check()).problems).toEqual(
    naming('Pune is sold out', 'Hyderabad has nobody with the role "rider"', 'Lucknow is switched to closed'),
  );
});

test("the demo's database is not ready, and an owner's unmarked one never becomes a demo", async () => {
  const tried = await newInstall();
  await (await startTestServer({ database: tried.database })).close();
  expect((await tried.check()).problems).toEqual(naming('holds demo data'));

  const owners = await withOwnersData();
  await expect(startTestServer({ database: owners.database })).rejects.toThrow('holds live data');
  expect((await owners.check()).problems).toEqual([]);
});

test('processes on one database share its secret, unless SECRET is set', async () => {
  const { database } = await newInstall();
  async function secretWith(more = {}) {
    const { db, secret } = await openContext(readSettings({ ...database.environment, ...more }), createLog('silent'));
    await db.destroy();
    return secret;
  }

  expect(await secretWith()).toBe(await secretWith());
  expect(await secretWith({ SECRET: 's'.repeat(32) })).toBe('s'.repeat(32));
  await expect(secretWith({ SECRET: 'short' })).rejects.toThrow('Setting SECRET');
});

test('the docs list every setting', () => {
  const page = readFileSync(join(packageRoot, 'docs/settings.md'), 'utf8');

  expect(SETTING_NAMES.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
