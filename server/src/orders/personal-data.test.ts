import { GUEST_DATA_LIFETIME_MS } from '@chicken-mutton/core';
import { expect, test } from 'vitest';
import { openPune } from '../testing/fixtures';
import { pay, placeOrder, signIn } from '../testing/people';
import type { TestServer } from '../testing/test-server';

const BLANK = { userId: null, customerName: null, contactPhone: null, address: null, note: null, totalPaise: 45000 };

const stored = (server: TestServer, id: string) =>
  server.running.context.db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

test('deleting an account cancels what is placed, blanks what has ended, and lets what is cooking arrive', async () => {
  const { server, rider, takeTo } = await openPune();
  const asha = await signIn(server, '9876543210');
  const ids = [];
  for (const paymentMethod of ['upi', 'cod', 'cod'])
    ids.push((await placeOrder(server, { paymentMethod, note: 'Gate 2' }, asha)).order.id);
  const [placed, cooking, delivered] = ids as [string, string, string];
  await pay(asha, placed);
  await takeTo(cooking, 'preparing');
  await takeTo(delivered, 'delivered');

  await asha.delete('/me');

  expect(await stored(server, placed)).toMatchObject({ ...BLANK, status: 'cancelled', paymentStatus: 'refunded' });
  expect(await stored(server, delivered)).toMatchObject({ ...BLANK, lines: expect.stringContaining('Seekh') });
  await takeTo(cooking, 'picked_up');
  expect((await rider.get(`/orders/${cooking}`)).body.addressSnapshot.line1).toBe('Flat 4B');
  await takeTo(cooking, 'delivered');
  expect(await stored(server, cooking)).toMatchObject(BLANK);
  const actors = await server.running.context.db.selectFrom('statusEvents').select('actorId').distinct().execute();
  expect(actors).toEqual([{ actorId: null }]);
});

test("a guest's token deletes their data, and with it the token and its socket", async () => {
  const { server } = await openPune();
  const { order, customer } = await placeOrder(server);
  const socket = await server.connect(customer.token);

  expect((await customer.delete(`/orders/${order.id}/personal-data`)).status).toBe(200);

  expect(await stored(server, order.id)).toMatchObject({ ...BLANK, status: 'cancelled' });
  expect((await customer.get(`/orders/${order.id}`)).status).toBe(404);
  await expect.poll(() => socket.connected).toBe(false);
});

test("a guest's order is blanked after 30 days, and an account's is not", async () => {
  const { server, takeTo } = await openPune();
  const guests = (await placeOrder(server)).order.id;
  const accounts = (await placeOrder(server, {}, await signIn(server, '9876543210'))).order.id;
  await takeTo(guests, 'delivered');

  await server.advance(GUEST_DATA_LIFETIME_MS - 1);
  expect((await stored(server, guests)).customerName).toBe('Imran Shaikh');
  await server.advance(1);

  expect(await stored(server, guests)).toMatchObject(BLANK);
  expect((await stored(server, accounts)).customerName).toBe('Asha Rao');
});
