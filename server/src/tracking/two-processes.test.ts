import { PAYMENT_WINDOW_MS } from '@chicken-mutton/core';
import { expect, onTestFinished, test } from 'vitest';
import { demoEdition } from '../demo/edition';
import { createScratchDatabase } from '../testing/databases';
import { heard, recordingGateway } from '../testing/fixtures';
import { findDish, move, orderRequest, pay, placeOrder, puneCrew, sendOrder } from '../testing/people';
import { startServerProcess } from '../testing/server-process';
import { startTestServer, testClock } from '../testing/test-server';

const onPostgres = test.runIf(process.env.SCRATCH_POSTGRES_URL);

onPostgres('a customer on one process follows a kitchen and rider on another', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.remove);
  const first = await startTestServer({ database, clock: testClock(), edition: demoEdition({ photos: true }) });
  onTestFinished(first.close);
  // Another machine would share the database and no folder.
  const second = await startServerProcess({
    ...database.environment,
    DATA_DIR: `${database.environment.DATA_DIR}/other`,
  });
  onTestFinished(second.kill);
  const { kitchen, rider, takeTo } = await puneCrew(second);
  const tickets = heard(await second.connect(kitchen.token), 'queue');

  const request = await orderRequest(first);
  const [here, there] = await Promise.all([first, second].map((server) => sendOrder(server.as(), request, 'same-key')));
  const { id } = here.body.order;
  expect(there.body.order.id).toBe(id);
  const socket = await first.connect(there.body.guestToken);
  await socket.emitWithAck('subscribe', { orderId: id });
  const [statuses, positions] = [heard(socket, 'status'), heard(socket, 'rider')];
  await takeTo(id, 'picked_up');
  await (await second.connect(rider.token)).emitWithAck('rider.location', { orderId: id, lat: 18.52, lng: 73.86 });
  await takeTo(id, 'delivered');

  await expect.poll(() => statuses).toContainEqual(expect.objectContaining({ status: 'delivered' }));
  expect(positions).toMatchObject([{ lat: 18.52 }]);
  expect(tickets.filter(({ status }) => status === 'placed')).toHaveLength(1);

  const { demoCode } = (await first.as().post('/auth/otp/request', { phone: '9876543210' })).body;
  expect((await second.as().post('/auth/otp/request', { phone: '09876543210' })).status).toBe(429);
  expect(
    (await second.as().post('/auth/otp/verify', { phone: '9876543210', code: demoCode, name: 'Asha' })).status,
  ).toBe(200);

  const { thumbnailUrl } = await findDish(first, 'Butter Chicken');
  const [one, other] = await Promise.all(
    [first, second].map(({ url }) => fetch(url + thumbnailUrl).then((reply) => reply.arrayBuffer())),
  );
  expect(one.byteLength).toBeGreaterThan(5_000);
  expect(Buffer.from(other).equals(Buffer.from(one))).toBe(true);
});

onPostgres('with two servers at work, each expiry and each refund happens once', async () => {
  const provider = recordingGateway();
  const options = {
    database: await createScratchDatabase(),
    clock: testClock(),
    edition: { gateway: provider.gateway },
  };
  onTestFinished(options.database.remove);
  const servers = [await startTestServer(options), await startTestServer(options)];
  for (const server of servers) onTestFinished(server.close);
  const placed = await Promise.all(
    Array.from({ length: 16 }, (_, at) => placeOrder(servers[at % 2], { paymentMethod: 'upi' })),
  );
  for (const { order, customer } of placed.slice(8)) await pay(customer, order.id);
  await Promise.all(placed.slice(8).map(({ order, customer }) => move(customer, order.id, 'cancelled')));

  await Promise.all(servers.map((server) => server.advance(PAYMENT_WINDOW_MS / 2)));
  await Promise.all(servers.map((server) => server.advance(0)));

  expect(provider.refunds).toHaveLength(8);
  for (const { order, customer } of placed) {
    expect((await customer.get(`/orders/${order.id}`)).body.events).toMatchObject([
      { status: 'placed' },
      { status: 'cancelled' },
    ]);
  }
});
