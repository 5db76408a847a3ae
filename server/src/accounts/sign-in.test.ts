import { once } from 'node:events';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/test-server';
import { issueStaffCode } from './codes';

const MINUTE = 60_000;
let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

let lastPhone = 9_800_000_000;
const newPhone = () => String((lastPhone += 1));
const request = (contact: object, on = server) => on.as().post('/auth/otp/request', contact);
const verify = (answer: object, on = server) => on.as().post('/auth/otp/verify', { name: 'Asha', ...answer });
const codeFor = async (phone: string) => (await request({ phone })).body.demoCode as string;
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('a new person gives a name with the same code, which then works no more', async () => {
  const phone = newPhone();
  const code = await codeFor(phone);

  for (let attempt = 0; attempt < 6; attempt += 1) {
    expect(await verify({ phone, code, name: ' ' })).toMatchObject({ status: 422, body: { code: 'name_required' } });
  }
  const { body } = await verify({ phone, code, name: 'आशा  जोशी', role: 'kitchen' });

  expect(body.user).toMatchObject({ name: 'आशा जोशी', phone, role: 'customer', kitchenId: null });
  expect((await server.as(body.token).get('/me')).body).toEqual(body.user);
  expect(await verify({ phone, code })).toMatchObject({ status: 400, body: { code: 'code_expired' } });
});

test('signing in again straight away needs no wait and renames nobody', async () => {
  const phone = newPhone();
  const first = await verify({ phone, code: await codeFor(phone) });
  const second = await verify({ phone, code: await codeFor(phone), name: 'Someone Else' });

  expect(second.body.user).toEqual(first.body.user);
  expect(second.body.token).not.toBe(first.body.token);
});

test('scenario 14: three spellings of a number are one account and one throttle, across processes', async () => {
  const other = await startTestServer({ database: server.database, clock: server.clock });
  onTestFinished(other.close);
  const spellings = ['09876543210', '+91 98765-43210', '9876543210'];

  const replies = await Promise.all(spellings.map((phone, at) => request({ phone }, at === 1 ? other : server)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
  const refused = replies.find(({ status }) => status === 429)!;
  expect(refused.body).toMatchObject({ code: 'too_many_requests', retryAfterSeconds: 30 });
  expect(refused.headers.get('retry-after')).toBe('30');

  server.clock.advance(30_000);
  const ids = new Set();
  for (const phone of spellings) ids.add((await verify({ phone, code: await codeFor(phone) }, other)).body.user.id);
  expect(ids.size).toBe(1);
});

test('a code lasts 5 minutes, and a newer one replaces it', async () => {
  const phone = newPhone();
  const old = await codeFor(phone);
  server.clock.advance(30_000);
  const code = await codeFor(phone);
  if (old !== code) expect((await verify({ phone, code: old })).body.code).toBe('wrong_code');

  server.clock.advance(5 * MINUTE - 1);
  expect((await verify({ phone, code, name: null })).body.code).toBe('name_required');
  server.clock.advance(1);
  expect((await verify({ phone, code })).body.code).toBe('code_expired');
});

test('of 20 guesses at once only 5 are judged, and the code is then dead', async () => {
  const phone = newPhone();
  const code = await codeFor(phone);

  const guesses = await Promise.all(Array.from({ length: 20 }, () => verify({ phone, code: otherThan(code) })));

  expect(guesses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
  expect(guesses.every(({ status }) => status === 400)).toBe(true);
  expect((await verify({ phone, code })).body.code).toBe('code_expired');
});

test('the right code sent five times at once signs in once', async () => {
  const phone = newPhone();
  const code = await codeFor(phone);

  const replies = await Promise.all(Array.from({ length: 5 }, () => verify({ phone, code })));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
});

test('five unused codes slow the next to one an hour, until a quiet day has passed', async () => {
  const phone = newPhone();
  const waits = [];
  for (let sent = 0; sent < 6; sent += 1) {
    const { resendAfterSeconds } = (await request({ phone })).body;
    waits.push(resendAfterSeconds);
    server.clock.advance(resendAfterSeconds * 1000 - 1);
    expect((await request({ phone })).status).toBe(429);
    server.clock.advance(1);
  }
  expect(waits).toEqual([30, 30, 30, 30, 3600, 3600]);

  await server.advance(24 * 60 * MINUTE);
  expect(await server.running.context.db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
  expect((await request({ phone })).body.resendAfterSeconds).toBe(30);
});

test('neither the database nor the log holds a code, a token or an unregistered number', async () => {
  const [phone, stranger] = [newPhone(), newPhone()];
  const { token } = (await verify({ phone, code: await codeFor(phone) })).body;
  const code = await codeFor(stranger);

  const { db } = server.running.context;
  const rows = await Promise.all(
    (['signInCodes', 'sessions'] as const).map((t) => db.selectFrom(t).selectAll().execute()),
  );
  const kept = JSON.stringify(rows) + server.logLines.join();
  expect(kept).not.toMatch(new RegExp(`\\b${code}\\b|${token}|${stranger}|${phone}`));
});

test("a code from the owner outlives an app's request for another", async () => {
  const code = await issueStaffCode(server.running.context, 'phone:9000000001');
  expect((await request({ phone: '9000000001' })).status).toBe(200);

  expect((await verify({ phone: '9000000001', code })).body.user.role).toBe('kitchen');
  expect((await verify({ phone: '9000000001', code })).status).toBe(400);
});

test('an e-mail account may keep a contact number, which is never a login', async () => {
  const phone = newPhone();
  const { demoCode: code } = (await request({ email: ' Asha@Example.COM ' })).body;
  const byEmail = (await verify({ email: 'asha@example.com', code })).body;

  const changed = await server.as(byEmail.token).patch('/me', { phone: `+91 ${phone}`, name: 'Asha J' });
  expect(changed.body).toMatchObject({ phone, name: 'Asha J', email: 'asha@example.com' });

  const byPhone = (await verify({ phone, code: await codeFor(phone) })).body;
  expect(byPhone.user.id).not.toBe(byEmail.user.id);
  expect((await server.as(byPhone.token).patch('/me', { phone: newPhone() })).body.field).toBe('phone');
  expect((await server.as(byPhone.token).patch('/me', {})).body).toEqual(byPhone.user);
});

test('signing out ends that session and its socket, and no other', async () => {
  const phone = newPhone();
  const signIn = async () => (await verify({ phone, code: await codeFor(phone) })).body.token;
  const [here, there] = [await signIn(), await signIn()];
  const [socketHere, socketThere] = [await server.connect(here), await server.connect(there)];

  await Promise.all([once(socketHere as never, 'disconnect'), server.as(here).post('/auth/sign-out')]);

  expect((await server.as(here).get('/me')).status).toBe(401);
  await expect(server.connect(here)).rejects.toThrow('token_refused');
  expect((await server.as(there).get('/me')).status).toBe(200);
  expect(socketThere.connected).toBe(true);
});

test('deleting an account ends its sockets and addresses, and frees its number', async () => {
  const phone = newPhone();
  const { token, user } = (await verify({ phone, code: await codeFor(phone) })).body;
  await server.as(token).post('/addresses', { line1: 'Flat 4', pincode: '411001' });
  const socket = await server.connect(token);

  await Promise.all([once(socket as never, 'disconnect'), server.as(token).delete('/me')]);

  expect((await server.as(token).get('/me')).status).toBe(401);
  const addresses = server.running.context.db.selectFrom('addresses').selectAll().where('userId', '=', user.id);
  expect(await addresses.execute()).toEqual([]);
  expect((await verify({ phone, code: await codeFor(phone), name: null })).body.code).toBe('name_required');
});

test('staff cannot delete their own account', async () => {
  const { token } = (await verify({ phone: '9000000002', code: await codeFor('9000000002') })).body;

  expect((await server.as(token).delete('/me')).status).toBe(403);
  expect((await server.as(token).get('/me')).status).toBe(200);
});
