import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openScene } from '../testing/fixtures';
import { type CallerName, EVENTS, requestLine, ROUTES, type Scene } from '../testing/route-table';
import { SOCKET_HANDLERS } from '../tracking/socket-events';

const namesOf = (entries: [string, ...unknown[]][]) => [...new Set(entries.map(([name]) => name))].sort();

function everythingStored({ server }: Scene) {
  const tables = [
    'orders',
    'addresses',
    'users',
    'sessions',
    'dishes',
    'kitchens',
    'paymentAttempts',
    'riderLocations',
  ] as const;
  return Promise.all(tables.map((table) => server.running.context.db.selectFrom(table).selectAll().execute()));
}

test('the table has every route and every socket event', async () => {
  const { callers } = await openScene();
  const { paths } = (await callers.nobody.get('/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/^\/api/, '')}`),
  );

  expect(namesOf(ROUTES)).toEqual(routes.sort());
  expect(namesOf(EVENTS)).toEqual(Object.keys(SOCKET_HANDLERS).sort());
});

test.each(ROUTES)('%s is for %j alone', async (route, allowed, prepare) => {
  const scene = await openScene();
  const call = (await prepare?.(scene)) ?? {};
  const { method, path } = requestLine(route, call);
  const send = (name: CallerName) =>
    scene.callers[name][method.toLowerCase()](path, call.body, { 'idempotency-key': randomUUID() });
  const before = await everythingStored(scene);

  for (const name of Object.keys(scene.callers).filter((one) => !allowed.includes(one as CallerName)) as CallerName[]) {
    const { status, body } = await send(name);
    const isStranger = route.includes('/orders/{id}') && /^(other|wrong|nobody)/.test(name);
    expect(name === 'signedOut' ? [401] : isStranger ? [404] : [401, 403, 404], name).toContain(status);
    expect(Object.keys(body), name).toEqual(['code', 'message']);
  }
  expect(await everythingStored(scene)).toEqual(before);

  for (const name of allowed) {
    // Past the wait between sign-in codes.
    scene.server.clock.advance(route.includes('otp') ? 3_600_000 : 0);
    expect(call.answer ? [call.answer] : [200, 201], name).toContain((await send(name)).status);
  }
});

test.each(EVENTS)('the socket event %s is for %j alone', async (event, allowed, prepare) => {
  const scene = await openScene();
  const { body } = (await prepare?.(scene)) ?? {};
  const accepted: string[] = [];

  for (const [name, { token }] of Object.entries(scene.callers)) {
    const socket = await scene.server.connect(token).catch(() => undefined);
    if ((await socket?.emitWithAck(event, body))?.ok) accepted.push(name);
  }

  expect(accepted.sort()).toEqual([...allowed].sort());
});

test("only a kitchen's own staff hear its queue, and nobody hears an order they did not subscribe to", async () => {
  const { server, callers, order } = await openScene();
  const hearers = new Set<string>();
  const sockets = [];
  for (const [name, { token }] of Object.entries(callers)) {
    const socket = await server.connect(token).catch(() => undefined);
    if (socket) sockets.push(socket.onAny((event) => hearers.add(`${name} ${event}`)));
  }

  await callers.rider.post(`/orders/${await order('picked_up')}/location`, { lat: 18.52, lng: 73.86 });
  await Promise.all(sockets.map((socket) => socket.emitWithAck('subscribe', { orderId: 'none' })));

  expect([...hearers].sort()).toEqual(['kitchen queue', 'rider queue', 'secondRider queue']);
});
