import { pointBetween } from '@chicken-mutton/core';
import { expect, test } from 'vitest';
import { heard, openPune } from '../testing/fixtures';
import { placeOrder, signIn, STAFF } from '../testing/people';

const MINUTE = 60_000;

async function trackedOrder() {
  const pune = await openPune();
  const { order, customer } = await placeOrder(pune.server);
  const socket = await pune.server.connect(customer.token);
  expect(await socket.emitWithAck('subscribe', { orderId: order.id })).toEqual({ ok: true });
  const riderSocket = await pune.server.connect(pune.rider.token);
  return {
    ...{ ...pune, order, customer, socket },
    statuses: heard(socket, 'status'),
    positions: heard(socket, 'rider'),
    share: (fix: object) =>
      riderSocket.emitWithAck('rider.location', { orderId: order.id, lat: 18.52, lng: 73.86, ...fix }),
    current: async () => (await customer.get(`/orders/${order.id}`)).body,
  };
}

test('a subscriber hears each step once, with a rising version, however often it subscribed', async () => {
  const { order, socket, statuses, takeTo } = await trackedOrder();
  await socket.emitWithAck('subscribe', { orderId: order.id });

  for (const [at, status] of (['accepted', 'preparing', 'ready', 'picked_up'] as const).entries()) {
    const { etaAt } = await takeTo(order.id, status);
    await expect.poll(() => statuses.slice(at)).toMatchObject([{ orderId: order.id, status, etaAt, version: at + 2 }]);
  }
});

test("only the order's rider publishes, only on the road, and the position goes when the order ends", async () => {
  const { server, order, customer, positions, share, current, takeTo } = await trackedOrder();
  const elsewhere = { lat: 1, lng: 1 };
  await takeTo(order.id, 'ready');
  expect(await share(elsewhere)).toMatchObject({ ok: false, code: 'invalid_move' });
  await takeTo(order.id, 'picked_up');
  expect((await (await signIn(server, STAFF.secondRider)).post(`/orders/${order.id}/location`, elsewhere)).status).toBe(
    404,
  );
  expect((await customer.post(`/orders/${order.id}/location`, elsewhere)).status).toBe(403);

  expect(await share({ heading: 90 })).toEqual({ ok: true });

  await expect.poll(() => positions).toMatchObject([{ orderId: order.id, lat: 18.52, lng: 73.86, heading: 90 }]);
  await server.restart();
  expect((await current()).riderLocation).toMatchObject({ lat: 18.52 });
  await takeTo(order.id, 'delivered');
  expect(await server.running.context.db.selectFrom('riderLocations').selectAll().execute()).toEqual([]);
});

test("a position's time runs from the fix, and an older fix never replaces a newer one", async () => {
  const { server, order, share, current, takeTo } = await trackedOrder();
  await takeTo(order.id, 'picked_up');

  await share({ ageMs: 20_000, heading: -1 });
  await share({ ageMs: 45_000, lat: 18.4 });
  await share({ ageMs: 1e300, lat: 18.3 });

  expect((await current()).riderLocation).toMatchObject({
    lat: 18.52,
    heading: null,
    at: new Date(server.clock.now() - 20_000).toISOString(),
  });
});

test("of fixes that arrive together, the newest from the order's own rider is kept", async () => {
  const { server, order, share, current, takeTo } = await trackedOrder();
  await takeTo(order.id, 'picked_up');
  const stranger = await server.connect((await signIn(server, STAFF.secondRider)).token);

  const replies = await Promise.all([
    share({ ageMs: 9_000, lat: 18.51 }),
    share({ ageMs: 1_000, lat: 18.53 }),
    share({ ageMs: 5_000, lat: 18.52 }),
    stranger.emitWithAck('rider.location', { orderId: order.id, lat: 18.4, lng: 73.86 }),
  ]);

  expect(replies.map(({ ok }) => ok)).toEqual([true, true, true, false]);
  expect((await current()).riderLocation).toMatchObject({ lat: 18.53 });
});

test('the ETA stays put through small changes, moves when the rider is held up, and is never in the past', async () => {
  const { server, order, share, current, takeTo } = await trackedOrder();
  const { etaAt, version } = await takeTo(order.id, 'picked_up');
  const justOutside = pointBetween(order.kitchen, order.addressSnapshot, 0.02);

  await server.advance(10_000);
  await share(justOutside);
  expect(await current()).toMatchObject({ etaAt, version });

  await server.advance(6 * MINUTE);
  await share(justOutside);
  expect(Date.parse((await current()).etaAt)).toBeGreaterThan(Date.parse(etaAt) + 2 * MINUTE);

  await server.advance(180 * MINUTE);
  expect(Date.parse((await current()).etaAt)).toBeGreaterThan(server.clock.now());
});

test('the ETA moves when the kitchen runs late', async () => {
  const { server, order, statuses, takeTo } = await trackedOrder();
  const { etaAt } = await takeTo(order.id, 'accepted');

  await server.advance(21 * MINUTE);
  await server.advance(4 * MINUTE);

  const postponed = new Date(Date.parse(etaAt) + 5 * MINUTE).toISOString();
  await expect.poll(() => statuses).toMatchObject([{ etaAt }, { status: 'accepted', etaAt: postponed }]);
});
