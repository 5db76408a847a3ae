import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { sqlitePath } from '../db/connection';
import { importMenu } from '../menu/import-menu';
import { readSettings } from '../settings';
import { createScratchDatabase } from '../testing/databases';
import { scratchFolder } from '../testing/owner-files';
import { findDish, placeOrder } from '../testing/people';
import { startTestServer } from '../testing/test-server';
import { backUp, restore } from './backup';
import { toolConnection } from './postgres';

async function setUp() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return { server, settings: readSettings(server.database.environment), ...(await scratchFolder()) };
}

const statusOf = async (server, { order, customer }) =>
  (await server.as(customer.token).get(`/orders/${order.id}`)).status;

test('a backup made during a rush restores elsewhere with its orders, tokens and photos', async () => {
  const { server, settings, folder, save } = await setUp();
  await save(
    await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
      .png()
      .toBuffer(),
    'a.png',
  );
  const menu = await save('category,name,portion,price,photo\nmutton,Paya,full,300,a.png');
  await importMenu(server.running.context, menu, { kitchen: 'Lucknow' });
  const earlier = await placeOrder(server);
  let finished = false;
  const rush = Array.from({ length: 4 }, async () => {
    for (let count = 0; count < 200 && !finished; count += 1) await placeOrder(server);
  });

  const path = await backUp(settings, join(folder, 'backups/')).finally(() => (finished = true));
  await Promise.all(rush);
  const database = await createScratchDatabase();
  expect(await restore(readSettings(database.environment), path)).toBeUndefined();

  const copy = await startTestServer({ database });
  onTestFinished(() => copy.close().then(database.remove));
  const count = async (table) => (await copy.running.context.db.selectFrom(table).selectAll().execute()).length;
  expect(await statusOf(copy, earlier)).toBe(200);
  expect(await count('statusEvents')).toBe(await count('orders'));
  expect((await fetch(copy.url + (await findDish(copy, 'Paya', '226001')).imageUrl)).status).toBe(200);
  expect((await placeOrder(copy)).order.number).toBe(await count('orders'));
  expect((await stat(path)).mode & 0o077).toBe(0);
  expect(await readdir(dirname(path))).toHaveLength(1);
  await expect(backUp(settings, path)).rejects.toThrow('exists already');
});

test('restoring needs a stopped server and --replace, and what it replaces can be brought back', async () => {
  const { server, settings, folder } = await setUp();
  const path = await backUp(settings, folder);
  const later = await placeOrder(server);
  await expect(restore(settings, path, { replace: true })).rejects.toThrow('Stop it, then restore');
  expect(await statusOf(server, later)).toBe(200);

  let kept;
  await server.restart(async () => {
    await expect(restore(settings, path)).rejects.toThrow('Add --replace');
    kept = await restore(settings, path, { replace: true });
  });
  expect(await statusOf(server, later)).toBe(404);

  await server.restart(() => restore(settings, kept, { replace: true }));
  expect(await statusOf(server, later)).toBe(200);
});

test('a damaged or foreign file is refused, and the database is untouched', async () => {
  const { server, settings, folder, save } = await setUp();
  const good = await readFile(await backUp(settings, folder));
  const later = await placeOrder(server);
  const flipped = good.map((byte, at) => (at === good.length >> 1 ? byte ^ 1 : byte));
  const otherEngine = gzipSync(settings.DATABASE_URL ? 'SQLite format 3\0' : 'PGDMP');

  await server.restart(async () => {
    const attempt = async (bytes) => restore(settings, (await save(bytes, 'bad.gz')).path, { replace: true });
    for (const bytes of [flipped, good.subarray(0, -9), '', 'name,price', gzipSync('name,price')]) {
      await expect(attempt(bytes)).rejects.toThrow('is damaged, or is not a backup');
    }
    await expect(attempt(otherEngine)).rejects.toThrow('Check DATABASE_URL');
  });

  expect(await statusOf(server, later)).toBe(200);
});

test.skipIf(process.env.SCRATCH_POSTGRES_URL)('a ruined SQLite file can be restored over', async () => {
  const { server, settings, folder } = await setUp();
  const earlier = await placeOrder(server);
  const path = await backUp(settings, folder);

  await server.restart(async () => {
    await writeFile(sqlitePath(settings.DATA_DIR), 'ruined'.repeat(1_000));
    await expect(backUp(settings, folder)).rejects.toThrow('not a database');
    await restore(settings, path, { replace: true });
  });

  expect(await statusOf(server, earlier)).toBe(200);
});

test("PostgreSQL's password stays off the command line", () => {
  expect(toolConnection('postgres://cook:p%40ss@127.0.0.1/shop?sslmode=require')).toEqual({
    dbname: 'postgres://cook@127.0.0.1/shop?sslmode=require',
    env: { PGPASSWORD: 'p@ss' },
  });
  expect(toolConnection('postgres:///shop?host=/run&password=secret')).toEqual({
    dbname: 'postgres:///shop?host=/run',
    env: { PGPASSWORD: 'secret' },
  });
});
