import { expect, test } from 'vitest';
import { openPune } from '../testing/fixtures';
import { pay, placeOrder } from '../testing/people';

test.each([
  ['The kitchen has closed.', (kitchen) => kitchen.patch('/kitchen', { open: false })],
  ['Chicken Seekh Kebab is sold out just now.', (kitchen, id) => kitchen.patch(`/dishes/${id}`, { available: false })],
])('scenario 5, after placing: no payment starts, and a paid order stands. %s', async (cancelReason, change) => {
  const { server, kitchen } = await openPune();
  const paid = await placeOrder(server, { paymentMethod: 'upi' });
  await pay(paid.customer, paid.order.id);
  const { order, customer } = await placeOrder(server, { paymentMethod: 'upi' });
  await change(kitchen, order.lines[0].dishId);

  expect(await customer.post(`/orders/${order.id}/payments`)).toMatchObject({
    status: 409,
    body: { code: 'payment_not_due', order: { status: 'cancelled', paymentStatus: 'failed', cancelReason } },
  });
  await paid.customer.post(`/orders/${paid.order.id}/payments`);
  expect((await kitchen.get('/kitchen/orders')).body.orders).toMatchObject([{ id: paid.order.id }]);
});
