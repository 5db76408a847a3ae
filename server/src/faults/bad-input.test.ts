import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openPune, openScene } from '../testing/fixtures';
import { rawRequest } from '../testing/live-server';
import { EVENTS, requestLine, ROUTES } from '../testing/route-table';
import { SOCKET_EVENT_LIMIT } from '../tracking/socket-events';

const SEED = 20270108;
const ODD = [
  null,
  '',
  ' ',
  '\u0000',
  '\ud800',
  "'; drop table orders;--",
  '__proto__',
  'x'.repeat(3000),
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  {},
  [[]],
  true,
];
const oddValue = fc.oneof(fc.constantFrom(...ODD), fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }));

function pathsIn(value: unknown, path: string[] = []): string[][] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))];
}

function replaced(value: unknown, [key, ...rest]: string[], replacement: unknown): unknown {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value as object), { [key]: replaced(value[key], rest, replacement) });
}

/** Copies of a valid value, each with one part swapped for something odd. */
function spoil(valid: unknown, numRuns: number): unknown[] {
  const spoiled = fc
    .tuple(fc.constantFrom(...pathsIn(valid)), oddValue)
    .map(([path, odd]) => replaced(valid, path, odd));
  return fc.sample(spoiled, { seed: SEED, numRuns });
}

const faultsIn = (logLines: string[]) => logLines.filter((line) => JSON.parse(line).level >= 50);

test.each(ROUTES.filter(([, , prepare]) => prepare))(
  '%s answers malformed input with no fault',
  async (route, [name], prepare) => {
    const scene = await openScene();
    const call = await prepare(scene);
    const { token } = scene.callers[name];
    const headers = {
      'content-type': 'application/json',
      'idempotency-key': 'k',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    async function send(change: object, body?: string) {
      const { method, path } = requestLine(route, { ...call, ...change });
      const reply = await rawRequest(scene.server.url, { method, path: `/api${path}`, headers, body });
      expect(reply.status, `${path} ${body?.slice(0, 300)}`).toBeLessThan(500);
      if (reply.status >= 400)
        expect(reply.body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      return reply.status;
    }

    const valid = call.body && JSON.stringify(call.body);
    if (call.id)
      for (const id of ['%00', '%ff', '..%2F..', 'x'.repeat(500), "'"])
        expect(await send({ id }, valid)).toBeGreaterThan(399);
    if (call.query) for (const query of spoil(call.query, 40)) await send({ query: { ...(query as object) } });
    if (call.body) {
      expect(await send({}, JSON.stringify({ ...call.body, padding: 'x'.repeat(40_000) }))).toBe(413);
      for (const body of ['{', '['.repeat(15_000) + ']'.repeat(15_000), '{"__proto__":{"role":"kitchen"}}']) {
        expect(await send({}, body)).toBeGreaterThan(399);
      }
      for (const body of spoil(call.body, 60)) await send({}, JSON.stringify(body));
    }
    expect(faultsIn(scene.server.logLines)).toEqual([]);
  },
);

test.each(EVENTS)('the socket event %s answers malformed input with no fault', async (event, [name], prepare) => {
  const scene = await openScene();
  const { body } = await prepare(scene);
  const socket = await scene.server.connect(scene.callers[name].token);

  socket
    .emit(event)
    .emit(event, body, 'not a function')
    .emit('constructor', body)
    .emit(7 as never, body);
  for (const payload of spoil(body, 60)) expect((await socket.emitWithAck(event, payload)).code).not.toBe('internal');
  expect(faultsIn(scene.server.logLines)).toEqual([]);

  socket.emit(event, { ...body, padding: 'x'.repeat(5_000) });
  await expect.poll(() => socket.connected).toBe(false);

  const hasty = await scene.server.connect(scene.callers[name].token);
  for (let sent = 0; sent <= SOCKET_EVENT_LIMIT.events; sent++) hasty.emit(event, body);
  await expect.poll(() => hasty.connected).toBe(false);
});

test('past the rate limit every route answers 429', async () => {
  const { server } = await openPune({ environment: { RATE_LIMIT_SCALE: '0.02' } });
  for (let sent = 0; sent < 120; sent++) await server.as().get('/health');

  for (const [route] of ROUTES) {
    const { method, path } = requestLine(route, { id: 'any' });
    const { status, headers } = await server.as()[method.toLowerCase()](path);
    expect([status, Number(headers.get('retry-after')) > 0], route).toEqual([429, true]);
  }
});
