import { createHmac } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { loadSampleData } from '../demo/sample-data';
import { scratchFolder, startLiveServer } from '../testing/live-server';
import { loadGateway } from './gateway-module';

const SIGNED_GATEWAY = `
import { createHmac } from 'node:crypto';
import { appendFileSync } from 'node:fs';

export default async () => ({
  createPayment: async (orderId, paise) => ({ providerOrderId: 'p_' + orderId, checkoutUrl: 'https://pay.example/' + paise }),
  confirm: async () => ({ status: 'pending' }),
  refund: async (refund) => appendFileSync(new URL('refunds.txt', import.meta.url), JSON.stringify(refund)),
  async readCallback(body, headers) {
    if (headers['x-signature'] !== createHmac('sha256', 'shared').update(body).digest('hex')) return null;
    return { status: 'captured', providerOrderId: JSON.parse(body).order, providerPaymentId: 'pay_1' };
  },
});`;

function moduleOf(source: string) {
  const path = join(scratchFolder(), 'gateway.mjs');
  writeFileSync(path, source);
  return path;
}

test("an owner's module takes a payment through its signed callback, and refunds it", async () => {
  const PAYMENT_GATEWAY = moduleOf(SIGNED_GATEWAY);
  const { ask, running } = await startLiveServer({ PAYMENT_GATEWAY });
  await loadSampleData(running.context, { photos: false });
  expect((await ask('/api/config')).body.paymentMethods).toContain('upi');

  const { kitchenId } = (await ask('/api/coverage?pincode=411001')).body;
  const [dish] = (await ask(`/api/kitchens/${kitchenId}/menu`)).body.dishes;
  const cart = {
    lines: [{ dishId: dish.id, portion: 'full', qty: 2 }],
    paymentMethod: 'upi',
    ...{ guestName: 'Asha', guestPhone: '9876543210', address: { line1: 'Flat 4', pincode: '411001' } },
  };
  const { order, guestToken } = (await ask('/api/orders', cart, { 'idempotency-key': crypto.randomUUID() })).body;
  const asGuest = (path: string, body?: object) =>
    ask(`/api/orders/${order.id}${path}`, body, { authorization: `Bearer ${guestToken}` });
  const { providerOrderId, checkoutUrl } = (await asGuest('/payments', {})).body;
  expect(checkoutUrl).toBe(`https://pay.example/${order.totalPaise}`);

  // The odd spacing would not survive parsing, so the module must be given the exact bytes.
  const notice = `{ "order" :  "${providerOrderId}" }`;
  const callBack = (key: string) =>
    ask('/api/payments/callback', notice, {
      'content-type': 'application/json',
      'x-signature': createHmac('sha256', key).update(notice).digest('hex'),
    });
  expect((await asGuest('/payments/confirm', { providerOrderId, outcome: 'success' })).body.code).toBe(
    'payment_pending',
  );
  expect((await callBack('guessed')).body.code).toBe('bad_signature');
  expect((await asGuest('')).body).toMatchObject({ paymentStatus: 'pending', sentToKitchenAt: null });

  expect([(await callBack('shared')).status, (await callBack('shared')).status]).toEqual([200, 200]);
  expect((await asGuest('')).body).toMatchObject({ paymentStatus: 'paid', sentToKitchenAt: expect.any(String) });

  await asGuest('/status', { status: 'cancelled' });
  await running.runDueWork();
  const refund = JSON.parse(readFileSync(join(PAYMENT_GATEWAY, '../refunds.txt'), 'utf8'));
  expect(refund).toMatchObject({ providerOrderId, providerPaymentId: 'pay_1', amountPaise: order.totalPaise });
});

test.each([
  ['export default { createPayment() {}, confirm() {} };', 'has no function refund'],
  ['export const gateway = {};', 'has no function createPayment, confirm, refund'],
  ['export default () => { throw new Error("Set MY_KEY."); };', 'Set MY_KEY.'],
])('the server does not start on: %s', async (source, cause) => {
  await expect(loadGateway(moduleOf(source))).rejects.toThrow(cause);
});

test("the demo's gateway cannot be plugged in", async () => {
  await expect(loadGateway(join(import.meta.dirname, '../demo/local-gateway.ts'))).rejects.toThrow('has no function');
});
