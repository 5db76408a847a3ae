import { expect, test } from 'vitest';
import { openPune } from '../testing/fixtures';
import { findDish, placeOrder, signIn } from '../testing/people';

test('orders come newest first, a page at a time, even while new ones arrive', async () => {
  const { server } = await openPune();
  const asha = await signIn(server, '9876543210');
  for (let count = 0; count < 23; count++) await placeOrder(server, { paymentMethod: 'upi' }, asha);
  await placeOrder(server, { guestPhone: '9876543210' });

  const first = (await asha.get('/orders')).body;
  await placeOrder(server, {}, asha);
  const second = (await asha.get(`/orders?cursor=${first.nextCursor}`)).body;

  const numbers = [...first.orders, ...second.orders].map(({ number }) => number);
  expect(numbers).toEqual(Array.from({ length: 23 }, (_, at) => 23 - at));
  expect(second.nextCursor).toBeNull();
});

test("reorder skips what is sold out, and finds the same dishes in another city's kitchen", async () => {
  const { server, kitchen } = await openPune();
  const asha = await signIn(server, '9876543210');
  const [kebab, nihari] = [await findDish(server, 'Chicken Seekh Kebab'), await findDish(server, 'Mutton Nihari')];
  const lines = [kebab, nihari].map(({ id }) => ({ dishId: id, portion: 'full', qty: 2 }));
  const { order } = await placeOrder(server, { lines }, asha);
  await kitchen.patch(`/dishes/${nihari.id}`, { available: false });

  const here = (await asha.post(`/orders/${order.id}/reorder`)).body;
  const away = (await asha.post(`/orders/${order.id}/reorder`, { pincode: '226001' })).body;

  expect(here).toMatchObject({
    lines: [{ dishId: kebab.id, qty: 2 }],
    dropped: [{ name: 'Mutton Nihari', reason: 'sold_out' }],
  });
  const lucknowNihari = await findDish(server, 'Mutton Nihari', '226001');
  expect(away).toMatchObject({
    kitchenId: lucknowNihari.kitchenId,
    lines: [{}, { dishId: lucknowNihari.id }],
    dropped: [],
  });
});
