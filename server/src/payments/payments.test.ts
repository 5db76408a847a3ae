import { PAYMENT_WINDOW_MS } from '@chicken-mutton/core';
import { expect, test } from 'vitest';
import { heard, openPune, recordingGateway } from '../testing/fixtures';
import { move, pay, placeOrder } from '../testing/people';

async function unpaidOrder() {
  const provider = recordingGateway();
  const pune = await openPune({ edition: { gateway: provider.gateway } });
  const tickets = heard(await pune.server.connect(pune.kitchen.token), 'queue');
  const { order, customer } = await placeOrder(pune.server, { paymentMethod: 'upi' });
  const { providerOrderId } = (await customer.post(`/orders/${order.id}/payments`)).body;
  return {
    ...{ ...pune, provider, tickets, customer, providerOrderId, id: order.id },
    confirm: async (outcome: string) =>
      (await customer.post(`/orders/${order.id}/payments/confirm`, { providerOrderId, outcome })).body,
    current: async () => (await customer.get(`/orders/${order.id}`)).body,
  };
}

test('the kitchen gets an order only once it is paid, and a late failure does not unpay it', async () => {
  const { kitchen, tickets, id, confirm, customer, providerOrderId } = await unpaidOrder();
  expect((await kitchen.get('/kitchen/orders')).body.orders).toEqual([]);
  expect([(await kitchen.get(`/orders/${id}`)).status, (await move(kitchen, id, 'accepted')).status]).toEqual([
    404, 404,
  ]);
  expect((await customer.post(`/orders/${id}/payments`)).body).toEqual({ providerOrderId });

  expect(await confirm('success')).toMatchObject({ status: 'captured', order: { paymentStatus: 'paid', payBy: null } });
  expect(await confirm('failure')).toMatchObject({ status: 'captured', order: { status: 'placed', version: 2 } });

  expect((await kitchen.get('/kitchen/orders')).body.orders).toMatchObject([{ id }]);
  await expect.poll(() => tickets).toMatchObject([{ orderId: id, paymentStatus: 'paid' }]);
  expect((await customer.post(`/orders/${id}/payments`)).body.code).toBe('payment_not_due');
});

test('a declined payment cancels the order at once', async () => {
  const { kitchen, tickets, id, confirm } = await unpaidOrder();

  expect(await confirm('failure')).toMatchObject({
    status: 'failed',
    reason: 'Your bank declined the payment.',
    order: { status: 'cancelled', paymentStatus: 'failed' },
  });
  expect([(await kitchen.get(`/orders/${id}`)).status, tickets]).toEqual([404, []]);
});

test('silence cancels the order after 15 minutes, also across a restart', async () => {
  const { server, current } = await unpaidOrder();
  await server.advance(PAYMENT_WINDOW_MS - 1);
  expect((await current()).status).toBe('placed');

  await server.restart(() => server.clock.advance(1));
  await server.advance(0);

  expect(await current()).toMatchObject({ status: 'cancelled', paymentStatus: 'failed' });
});

test.each(['before', 'after'])(
  'scenario 3: a capture 5 s too late, %s the timer ran, is refunded once',
  async (when) => {
    const { server, kitchen, provider, tickets, id, confirm, current } = await unpaidOrder();
    server.clock.advance(PAYMENT_WINDOW_MS + 5_000);
    if (when === 'after') await server.advance(0);

    await Promise.all([confirm('success'), confirm('success')]);
    await server.advance(1_000);
    await confirm('success');
    await server.advance(3_600_000);

    expect(await current()).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
      refundedAt: expect.any(String),
    });
    expect(provider.refunds).toMatchObject([{ amountPaise: 45000 }]);
    expect([(await kitchen.get(`/orders/${id}`)).status, tickets]).toEqual([404, []]);
  },
);

test('a refund is retried until it succeeds, across a restart', async () => {
  const { server, kitchen, provider, id, confirm, current } = await unpaidOrder();
  await confirm('success');
  provider.down = true;
  await move(kitchen, id, 'rejected');
  for (let hour = 0; hour < 3; hour++) await server.advance(3_600_000);
  expect(await current()).toMatchObject({ paymentStatus: 'refunded', refundedAt: null });

  await server.restart(() => (provider.down = false));
  await server.advance(3_600_000);

  expect(provider.refunds).toHaveLength(1);
  expect((await current()).refundedAt).not.toBeNull();
});

test("a cheap order's payment cannot pay for another", async () => {
  const { server, providerOrderId } = await unpaidOrder();
  const other = await placeOrder(server, { paymentMethod: 'card' });

  const reply = await other.customer.post(`/orders/${other.order.id}/payments/confirm`, {
    providerOrderId,
    outcome: 'success',
  });

  expect(reply.status).toBe(404);
  expect((await other.customer.get(`/orders/${other.order.id}`)).body.paymentStatus).toBe('pending');
});

test('a gateway that fails leaves the order waiting, and shows nothing of its error', async () => {
  const { gateway } = recordingGateway();
  const confirm = () => Promise.reject(new Error('key sk_live_123 refused'));
  const { server } = await openPune({ edition: { gateway: { ...gateway, confirm } } });
  const { order, customer } = await placeOrder(server, { paymentMethod: 'wallet' });

  const { status, body } = await pay(customer, order.id);

  expect([status, body.message]).toEqual([502, 'We could not reach the payment service. Please try again.']);
  expect((await customer.get(`/orders/${order.id}`)).body.paymentStatus).toBe('pending');
});
