import type { Address } from '@chicken-mutton/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { ApiClient } from '../testing/api-client';
import { rewindToFirstRelease } from '../testing/first-release';
import { openPune } from '../testing/fixtures';
import { placeOrder, signIn } from '../testing/people';
import { startTestServer, type TestServer } from '../testing/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

let lastPhone = 9_700_000_000;
async function newCustomer() {
  const phone = String((lastPhone += 1));
  const code = (await server.as().post('/auth/otp/request', { phone })).body.demoCode;
  return server.as((await server.as().post('/auth/otp/verify', { phone, code, name: 'Asha' })).body.token);
}
const flat = (line1: string, more = {}) => ({ line1, pincode: '411001', ...more });
const bookOf = async (customer: ApiClient) => (await customer.get('/addresses')).body.addresses as Address[];
const summaryOf = async (customer: ApiClient) =>
  (await bookOf(customer)).map(({ line1, isDefault }) => (isDefault ? `*${line1}` : line1));

test('a known PIN code fills in the rest, and an unknown one needs a typed city', async () => {
  const customer = await newCustomer();

  const known = await customer.post('/addresses', flat('१२, शिवसदन', { pincode: '411 001' }));
  expect(known.body).toMatchObject({
    line1: '१२, शिवसदन',
    city: 'Pune',
    state: 'Maharashtra',
    lat: expect.any(Number),
  });

  const unknown = flat('B', { pincode: '302001' });
  expect(await customer.post('/addresses', unknown)).toMatchObject({
    status: 400,
    body: { field: expect.stringContaining('city') },
  });
  const typed = await customer.post('/addresses', { ...unknown, city: 'Jaipur', state: 'Rajasthan' });
  expect(await bookOf(customer)).toEqual([known.body, typed.body]);
});

test('there is always exactly one default', async () => {
  const customer = await newCustomer();
  const a = (await customer.post('/addresses', flat('A', { landmark: 'Temple' }))).body;
  await customer.post('/addresses', flat('B'));
  const c = (await customer.post('/addresses', flat('C', { isDefault: true }))).body;
  expect(await summaryOf(customer)).toEqual(['*C', 'A', 'B']);

  await customer.put(`/addresses/${c.id}`, flat('C2', { isDefault: false }));
  expect(await summaryOf(customer)).toEqual(['*C2', 'A', 'B']);

  const replaced = await customer.put(`/addresses/${a.id}`, flat('A2', { isDefault: true }));
  expect(replaced.body).toMatchObject({ id: a.id, landmark: null, isDefault: true });

  await customer.delete(`/addresses/${a.id}`);
  expect(await summaryOf(customer)).toEqual(['*B', 'C2']);
});

test('the limit and the single default hold when 25 are saved at once', async () => {
  const customer = await newCustomer();

  const replies = await Promise.all(
    Array.from({ length: 25 }, (_, at) => customer.post('/addresses', flat(`${at}`, { isDefault: true }))),
  );

  expect(replies.filter(({ body }) => body.code === 'too_many_addresses')).toHaveLength(5);
  const book = await bookOf(customer);
  expect(book).toHaveLength(20);
  expect(book.filter(({ isDefault }) => isDefault)).toHaveLength(1);
});

test("someone else's address is a 404, and stays as it was", async () => {
  const [owner, stranger] = [await newCustomer(), await newCustomer()];
  const address = (await owner.post('/addresses', flat('Mine'))).body;

  expect((await stranger.put(`/addresses/${address.id}`, flat('Theirs', { isDefault: true }))).status).toBe(404);
  expect((await stranger.delete(`/addresses/${address.id}`)).status).toBe(404);
  expect(await bookOf(stranger)).toEqual([]);
  expect(await bookOf(owner)).toEqual([address]);
});

test('saving the same address again, as after a lost reply, keeps one', async () => {
  const customer = await newCustomer();

  const [first, retry] = await Promise.all([1, 2].map(() => customer.post('/addresses', flat('A'))));
  await customer.post('/addresses', flat('A', { label: 'Work' }));

  expect(retry.body).toEqual(first.body);
  expect((await bookOf(customer)).map(({ label }) => label)).toEqual(['Home', 'Work']);
});

const PIN = { lat: 18.53, lng: 73.87 };

test('an address with no map pin is approximate until it gets one, also when it is saved back unchanged', async () => {
  const customer = await newCustomer();
  const { id, lat, lng, approximate } = (await customer.post('/addresses', flat('A'))).body;
  expect(approximate).toBe(true);
  expect((await customer.put(`/addresses/${id}`, flat('A', { lat, lng }))).body.approximate).toBe(true);
  expect((await customer.put(`/addresses/${id}`, flat('A', PIN))).body).toMatchObject({ ...PIN, approximate: false });
});

test("the rider is told when there is no pin, and gets the PIN code's centre as it now stands", async () => {
  const { server, rider, takeTo } = await openPune();
  const customer = await signIn(server, '9876543210');
  const unpinned = (await customer.post('/addresses', flat('A'))).body;
  const moved = { lat: 18.51, lng: 73.89 };
  await server.running.context.db.updateTable('pincodes').set(moved).where('pincode', '=', '411001').execute();

  const saved = await placeOrder(server, { address: undefined, addressId: unpinned.id }, customer);
  const guest = await placeOrder(server, { address: flat('B', PIN) });
  const doors = [];
  for (const { order } of [saved, guest]) {
    await takeTo(order.id, 'picked_up');
    doors.push((await rider.get(`/orders/${order.id}`)).body.addressSnapshot);
  }
  expect(doors).toMatchObject([
    { ...moved, approximate: true },
    { ...PIN, approximate: false },
  ]);
});

test('addresses and orders from 0.1.0 open whole, and addresses saved with no pin become approximate', async () => {
  const { server } = await openPune();
  const customer = await signIn(server, '9876543210');
  for (const address of [
    flat('A'),
    flat('B', PIN),
    flat('C', { pincode: '302001', city: 'Jaipur', state: 'Rajasthan' }),
  ])
    await customer.post('/addresses', address);
  const book = await bookOf(customer);
  expect(book.map(({ approximate }) => approximate)).toEqual([true, false, false]);
  const { order } = await placeOrder(server, {}, customer);
  const oldSnapshot = { ...order.addressSnapshot, approximate: undefined };
  const { db } = server.running.context;
  await db
    .updateTable('orders')
    .set({ address: JSON.stringify(oldSnapshot) })
    .execute();
  await rewindToFirstRelease(db);

  await server.restart();
  expect(await bookOf(customer)).toEqual(book);
  expect((await customer.get(`/orders/${order.id}`)).body.addressSnapshot).toEqual(oldSnapshot);
});
