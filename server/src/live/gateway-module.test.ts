import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadSampleData } from '../demo/sample-data';
import { packageRoot } from '../package-root';
import { scratchFolder, startLiveServer } from '../testing/live-server';
import { loadGateway } from './gateway-module';

const DOCUMENTED_GATEWAY = /```js\n([^]*?)\n```/.exec(readFileSync(join(packageRoot, 'docs/payments.md'), 'utf8'))![1];

/** The made-up provider of the documented example. It never reports an order as paid when asked. */
async function startProvider() {
  const refunds: object[] = [];
  const server = createServer(async (request, response) => {
    const sent = request.method === 'POST' ? await json(request) : {};
    if (request.url === '/refunds') refunds.push(sent);
    response.end(JSON.stringify({ id: 'p_1', state: 'open', pageUrl: `https://pay.example/${sent.amount}` }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  vi.stubEnv('PAY_URL', `http://127.0.0.1:${server.address().port}`).stubEnv('PAY_WEBHOOK_SECRET', 'shared');
  onTestFinished(() => {
    vi.unstubAllEnvs();
    server.close().closeAllConnections();
  });
  return { refunds };
}

function moduleOf(source: string) {
  const path = join(scratchFolder(), 'gateway.mjs');
  writeFileSync(path, source);
  return path;
}

test("an owner's module takes a payment through its signed callback, and refunds it", async () => {
  const provider = await startProvider();
  const { ask, running } = await startLiveServer({ PAYMENT_GATEWAY: moduleOf(DOCUMENTED_GATEWAY) });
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
  const notice = `{ "id" :  "${providerOrderId}", "state": "paid", "paymentId": "pay_1" }`;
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
  expect(provider.refunds).toEqual([{ paymentId: 'pay_1', amount: order.totalPaise }]);
});

test.each([
  ['export default async () => ({ createPayment() {}, confirm() {} });', 'has no function refund'],
  ['export const gateway = {};', 'has no function createPayment, confirm, refund'],
  ['export default () => { throw new Error("Set MY_KEY."); };', 'Set MY_KEY.'],
])('the server does not start on: %s', async (source, cause) => {
  await expect(loadGateway(moduleOf(source))).rejects.toThrow(cause);
});

test("the demo's gateway cannot be plugged in", async () => {
  await expect(loadGateway(join(import.meta.dirname, '../demo/local-gateway.ts'))).rejects.toThrow('has no function');
});
