import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WEB_APP_MISSING, WEB_ROOT } from '../http/web-app';
import { packageRoot } from '../package-root';
import { createScratchDatabase } from '../testing/databases';
import { makeCertificate, rawRequest, scratchFolder } from '../testing/live-server';
import { startTestServer } from '../testing/test-server';

const GUIDE = readFileSync(join(packageRoot, 'docs/going-live.md'), 'utf8');
const CLI = [
  '--import',
  join(packageRoot, 'node_modules/tsx/dist/loader.mjs'),
  join(packageRoot, 'server/src/cli/main.ts'),
];

/** The guide's own command lines that begin with these words. */
const documented = (words: string) => [...GUIDE.matchAll(new RegExp(`[\n\`]chicken-mutton (${words}[^\n\`]*)`, 'g'))];

function terminal(cwd: string, settings: Record<string, string>) {
  function start(line: string) {
    const words = line.match(/"[^"]*"|\S+/g)!.map((word) => word.replaceAll('"', ''));
    const child = spawn(process.execPath, [...CLI, ...words], { cwd, env: { PATH: process.env.PATH, ...settings } });
    onTestFinished(() => void child.kill('SIGKILL'));
    const job = { child, output: '', exit: once(child, 'close').then(([code]) => code) };
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (job.output += text));
    return job;
  }
  async function run(line: string) {
    const job = start(line);
    return { code: await job.exit, output: job.output };
  }
  async function follow(words: string) {
    const outputs = [];
    for (const [, line] of documented(words)) {
      const { code, output } = await run(line);
      expect(code, output).toBe(0);
      outputs.push(output);
    }
    expect(outputs, `the guide shows "${words}"`).not.toEqual([]);
    return outputs;
  }
  return { start, run, follow };
}

test('from an empty folder to a delivered order over HTTPS, by the guide alone', { timeout: 240_000 }, async () => {
  const folder = scratchFolder();
  const database = await createScratchDatabase();
  onTestFinished(database.remove);
  const { files, ca } = makeCertificate();
  const settings = { ...database.environment, PORT: '0', HOST: '127.0.0.1' };
  const owner = terminal(folder, { ...settings, ...files });

  for (const [, name, content] of GUIDE.matchAll(/`(\w+\.csv)`\s+```csv\n([^`]*)```/g)) {
    // The server keeps real time here, and the test must pass at night too.
    writeFileSync(join(folder, name), content.replace('11:00-23:00', '24 hours'));
  }
  await owner.follow('import');
  const careless = terminal(folder, settings);
  expect(await careless.run('serve')).toMatchObject({ code: 1, output: expect.stringContaining('needs HTTPS') });
  expect(await careless.run('demo')).toMatchObject({ code: 1, output: expect.stringContaining('holds live data') });
  await owner.follow('staff add');
  if (existsSync(join(WEB_ROOT, 'index.html'))) await owner.follow('check');
  else expect((await owner.run('check')).output).toContain(`Not ready:\n  - ${WEB_APP_MISSING}\n\n`);

  const server = owner.start(documented('serve')[0][1]);
  const port = await vi.waitFor(() => /"port":(\d+)/.exec(server.output)![1], 60_000);
  const url = `https://127.0.0.1:${port}`;
  const as = (token?: string) => (path: string, body?: object, method?: string) =>
    rawRequest(url, {
      ...{ ca, path: `/api${path}`, body, ...(method && { method }) },
      headers: { 'idempotency-key': randomUUID(), ...(token && { authorization: `Bearer ${token}` }) },
    });
  const anyone = as();

  // No sign-in code, and none of the demo.
  const config = (await anyone('/config')).body;
  expect(config).toMatchObject({ mode: 'live', paymentMethods: ['cod'], signInChannels: [] });
  expect(config).not.toHaveProperty('demo');
  expect(Object.keys((await anyone('/openapi.json')).body.paths).join()).not.toMatch(/demo/);
  const codes = (await owner.follow('staff code')).map((output) => /\b\d{6}\b/.exec(output)![0]);
  const tokens: string[] = [];
  for (const [at, phone] of ['9876500001', '9876500002'].entries()) {
    expect((await anyone('/auth/otp/request', { phone })).body.code).toBe('channel_unavailable');
    expect((await anyone('/auth/otp/verify', { phone: '9000000001', code: codes[at], name: 'X' })).status).toBe(400);
    tokens.push((await anyone('/auth/otp/verify', { phone, code: codes[at] })).body.token);
  }
  const [cook, rider] = tokens.map(as);

  // No free order.
  const { kitchenId } = (await anyone('/coverage?pincode=411001')).body;
  const [dish] = (await anyone(`/kitchens/${kitchenId}/menu`)).body.dishes;
  const cart = {
    lines: [{ dishId: dish.id, portion: 'half', qty: 2, unitPricePaise: 1 }],
    ...{ totalPaise: 1, paymentStatus: 'paid', paymentMethod: 'cod' },
    ...{ guestName: 'Zoya Kapadia', guestPhone: '9812345678', address: { line1: 'Gulmohar 7', pincode: '411001' } },
  };
  expect((await anyone('/orders', { ...cart, paymentMethod: 'upi' })).body.code).toBe('method_unavailable');
  const { order, guestToken } = (await anyone('/orders', cart)).body;
  const [guest, path] = [as(guestToken), `/orders/${order.id}`];
  expect(order).toMatchObject({ totalPaise: 45_000, paymentStatus: 'cod_due' });
  expect((await guest(`${path}/payments`, {})).status).toBeGreaterThanOrEqual(400);
  expect((await guest(`${path}/payments/confirm`, { providerOrderId: 'x', outcome: 'success' })).status).toBe(404);
  expect((await anyone('/payments/callback', { status: 'captured' })).status).toBe(404);
  expect((await guest(`${path}/cash-collected`, {})).status).toBe(403);

  // Nobody else's data, not even with the same phone number.
  const stranger = as((await anyone('/orders', cart)).body.guestToken);
  for (const other of [anyone, stranger]) {
    expect((await other(path)).status).toBeOneOf([401, 404]);
    expect((await other(`${path}/personal-data`, undefined, 'DELETE')).status).toBeOneOf([401, 404]);
    for (const list of ['/orders', '/kitchen/orders', '/rider/orders', '/addresses']) {
      expect((await other(list)).status).toBeOneOf([401, 403]);
    }
  }

  const socket = io(url, { transports: ['websocket'], auth: { token: guestToken }, ca: ca.toString() });
  onTestFinished(() => void socket.close());
  const heard = new Set<string>();
  socket.on('status', ({ status }) => heard.add(status));
  expect(await socket.emitWithAck('subscribe', { orderId: order.id })).toEqual({ ok: true });
  for (const status of ['accepted', 'preparing', 'ready']) await cook(`${path}/status`, { status, prepMinutes: 20 });
  await rider(`${path}/status`, { status: 'picked_up' });
  expect((await rider(`${path}/status`, { status: 'delivered' })).body.code).toBe('cash_not_collected');
  await rider(`${path}/cash-collected`, {});
  await rider(`${path}/status`, { status: 'delivered' });

  await vi.waitFor(() => expect([...heard]).toEqual(['accepted', 'preparing', 'ready', 'picked_up', 'delivered']));
  expect((await guest(path)).body).toMatchObject({ status: 'delivered', paymentStatus: 'cod_collected' });
  expect((await owner.follow('report day'))[0]).toMatch(/Camp rider.*₹450/);
  // On PostgreSQL a backup needs its own tools, and has tests of its own.
  if (!settings.DATABASE_URL) await owner.follow('backup');

  server.child.kill('SIGTERM');
  expect(await server.exit).toBe(0);
  for (const secret of [...codes, ...tokens, guestToken, 'Zoya', 'Gulmohar', '9812345678', '9876500001']) {
    expect(server.output).not.toMatch(new RegExp(`\\b${secret}\\b`));
  }
});

test('the demo says what to try, names a taken port, and stops on Ctrl+C', { timeout: 120_000 }, async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.remove);
  // Loaded beforehand, to spare the command making the photos.
  await (await startTestServer({ database })).close();

  const demo = terminal(scratchFolder(), { ...database.environment, PORT: '0' }).start('demo');
  const [url, PORT] = await vi.waitFor(() => [.../http:\/\/127\.0\.0\.1:(\d+)/.exec(demo.output)!], 60_000);
  expect((await fetch(`${url}/api/health`)).status).toBe(200);
  const second = await terminal(scratchFolder(), { ...database.environment, PORT }).run('demo');
  demo.child.kill('SIGINT');

  expect(second).toEqual({ code: 1, output: expect.stringMatching(`^Port ${PORT} is taken`) });
  expect(await demo.exit).toBe(0);
  expect(demo.output).toMatch(/411001[^]*9000000001[^{]*$/);
});
