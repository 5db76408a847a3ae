import { DAY_MS, PAYMENT_WINDOW_MS } from '@chicken-mutton/core';
import { expect, test } from 'vitest';
import { rewindToFirstRelease } from '../testing/first-release';
import { openPune, recordingGateway } from '../testing/fixtures';
import { placeOrder } from '../testing/people';

const CAPTURED = { status: 'captured', providerPaymentId: 'pay_1' };

/** A customer opens the provider's page and is never heard from again. The provider has no callback. */
async function leftPayment() {
  const provider = Object.assign(recordingGateway(), { verdict: { status: 'pending' } as object, asked: 0 });
  const gateway = {
    ...provider.gateway,
    createPayment: async (orderId) => ({ providerOrderId: orderId, checkoutUrl: 'https://pay.example/page' }),
    async confirm() {
      provider.asked += 1;
      if (provider.down) throw new Error('The provider is down.');
      return provider.verdict;
    },
  };
  const { server, kitchen } = await openPune({ edition: { gateway } });
  const { order, customer } = await placeOrder(server, { paymentMethod: 'upi' });
  const { providerOrderId } = (await customer.post(`/orders/${order.id}/payments`)).body;
  return {
    ...{ server, kitchen, provider },
    confirm: () => customer.post(`/orders/${order.id}/payments/confirm`, { providerOrderId }),
    current: async () => (await customer.get(`/orders/${order.id}`)).body,
  };
}

test('a payment that nobody reports reaches the kitchen, and is then asked about no more', async () => {
  const { server, kitchen, provider } = await leftPayment();
  await server.advance(30_000);
  expect((await kitchen.get('/kitchen/orders')).body.orders).toEqual([]);

  provider.verdict = CAPTURED;
  await server.advance(30_000);
  expect((await kitchen.get('/kitchen/orders')).body.orders).toMatchObject([{ paymentStatus: 'paid' }]);
  await server.advance(DAY_MS);
  expect(provider.asked).toBe(2);
});

test('an unreported payment made 6 seconds before the deadline still reaches the kitchen', async () => {
  const { server, provider, current } = await leftPayment();
  const payBy = Date.parse((await current()).payBy);
  while (server.clock.now() < payBy - 40_000) await server.advance(20_000);
  await server.advance(payBy - 6_000 - server.clock.now());
  provider.verdict = CAPTURED;
  for (let second = 0; second < 10; second++) await server.advance(1_000);
  expect(await current()).toMatchObject({ status: 'placed', paymentStatus: 'paid' });
});

test('a payment that the app has reported is not asked about again', async () => {
  const { server, provider, confirm } = await leftPayment();
  provider.verdict = CAPTURED;
  await confirm();
  await server.advance(DAY_MS);
  expect(provider.asked).toBe(1);
});

test('an unreported payment of an expired order is refunded once, however long the provider is down', async () => {
  const { server, provider, current } = await leftPayment();
  await server.advance(PAYMENT_WINDOW_MS);
  Object.assign(provider, { verdict: CAPTURED, down: true });
  await server.advance(4 * DAY_MS);
  expect(await current()).toMatchObject({ status: 'cancelled', paymentStatus: 'failed' });

  await server.restart(() => (provider.down = false));
  for (let day = 0; day < 3; day++) await server.advance(DAY_MS);
  expect(await current()).toMatchObject({ status: 'cancelled', paymentStatus: 'refunded' });
  expect(provider.refunds).toHaveLength(1);
});

test('a payment with no outcome after three days is asked about no more', async () => {
  const { server, provider } = await leftPayment();
  for (let day = 0; day < 5; day++) await server.advance(DAY_MS);
  expect(provider.asked).toBe(3);
});

test('a database from 0.1.0 opens, and its unreported payments are refunded', async () => {
  const { server, provider, current } = await leftPayment();
  await server.advance(PAYMENT_WINDOW_MS);
  await rewindToFirstRelease(server.running.context.db);

  await server.restart(() => (provider.verdict = CAPTURED));
  await server.advance(10 * DAY_MS);
  expect(await current()).toMatchObject({ status: 'cancelled', paymentStatus: 'refunded' });
  expect(provider.refunds).toHaveLength(1);
});
